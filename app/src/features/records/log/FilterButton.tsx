import { sortByText } from '@lanyard/domain/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { toOptions } from '../../../components/OptionSheet';
import { SelectField } from '../../../components/SelectField';
import { Sheet } from '../../../components/Sheet';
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
        variant="secondary"
        icon="tune-variant"
        label={filterCount > 0 ? t('records.log.filtersActive', { filterCount }) : t('records.log.filters')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('records.log.filters')}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            {isFiltered && (
              <Button variant="text" label={t('records.log.clearFilters')} onPress={clearFilters} />
            )}
            <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
          </>
        }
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
        <DateField
          clearable
          label={t('records.log.fromDate')}
          placeholder={t('records.log.anyDate')}
          value={fromDate}
          maxDate={toDate ?? undefined}
          onChange={(value) => changeFilters({ fromDate: value })}
        />
        <DateField
          clearable
          label={t('records.log.toDate')}
          placeholder={t('records.log.anyDate')}
          value={toDate}
          minDate={fromDate ?? undefined}
          onChange={(value) => changeFilters({ toDate: value })}
        />
      </Sheet>
    </>
  );
}
