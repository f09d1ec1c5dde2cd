import { sortByText } from '@lanyard/domain/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FilterSheet } from '../../../components/FilterSheet';
import { toOptions } from '../../../components/OptionSheet';
import { SelectField } from '../../../components/SelectField';
import { useSites } from '../../../data/organisationQueries';
import { useWorkforce } from '../../../data/WorkforceProvider';
import { useManagedOrganisation } from '../../../session/SessionContext';
import type { AuditLog } from './useAuditLog';

function usePersonOptions() {
  const members = useWorkforce().data;
  return useMemo(
    () =>
      sortByText(members ?? [], ({ displayName }) => displayName)
        .filter(({ displayName }) => displayName !== '')
        .map(({ userId, displayName, companyName }) => ({
          value: userId,
          label: displayName,
          description: companyName ?? undefined,
        })),
    [members],
  );
}

export function FilterButton({
  log: { filters, changeFilters, clearFilters, isFiltered },
}: {
  log: AuditLog;
}) {
  const { t } = useTranslation();
  const { isAdmin } = useManagedOrganisation();
  const sites = useSites().data ?? [];
  const personOptions = usePersonOptions();
  const [isOpen, setIsOpen] = useState(false);
  const { siteId, userId, fromDate, toDate } = filters;
  const filterCount = [siteId, userId, fromDate, toDate].filter(Boolean).length;

  return (
    <>
      <Button
        compact
        variant="text"
        icon="tune-variant"
        label={filterCount > 0 ? t('records.log.filtersActive', { filterCount }) : t('filters.title')}
        onPress={() => setIsOpen(true)}
      />
      <FilterSheet
        visible={isOpen}
        dateRange={filters}
        doneLabel={t('common.done')}
        onChangeDateRange={changeFilters}
        onClear={isFiltered ? clearFilters : undefined}
        onClose={() => setIsOpen(false)}
      >
        <SelectField
          label={t('records.log.site')}
          placeholder={t('records.log.allSites')}
          options={toOptions(sites)}
          value={siteId}
          onChange={(value) => changeFilters({ siteId: value })}
          onClear={isAdmin ? () => changeFilters({ siteId: null }) : undefined}
        />
        <SelectField
          label={t('records.log.person')}
          placeholder={t('records.log.anyone')}
          options={personOptions}
          value={userId}
          onChange={(value) => changeFilters({ userId: value })}
          onClear={() => changeFilters({ userId: null })}
        />
      </FilterSheet>
    </>
  );
}
