import type { ReportFilters } from '@lanyard/domain/api/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FilterSheet } from '../../components/FilterSheet';
import { ListRow } from '../../components/ListRow';
import { toOptions, type SelectOption } from '../../components/OptionSheet';
import { SelectField } from '../../components/SelectField';
import { useModules, useSites } from '../../data/organisationQueries';
import { useFormatters } from '../../i18n/useFormatters';
import type { Report } from './useReport';
import { useWorkerOptions } from './useWorkerOptions';

interface ChoiceFilter {
  name: 'siteId' | 'moduleId' | 'userId';
  label: string;
  placeholder: string;
  hint?: string;
  options: SelectOption[];
}

/** Archived sites and modules are offered too, because their records remain. */
function useChoiceFilters(): ChoiceFilter[] {
  const { t } = useTranslation();
  const sites = useSites().data ?? [];
  const modules = useModules().data?.filter(({ currentVersion }) => currentVersion > 0) ?? [];
  const workerOptions = useWorkerOptions();
  return [
    {
      name: 'siteId',
      label: t('reports.site'),
      placeholder: t('reports.allSites'),
      hint: t('reports.siteHint'),
      options: toOptions(sites),
    },
    {
      name: 'moduleId',
      label: t('reports.module'),
      placeholder: t('reports.allModules'),
      options: modules.map(({ id, title }) => ({ value: id, label: title })),
    },
    {
      name: 'userId',
      label: t('reports.worker'),
      placeholder: t('reports.allWorkers'),
      options: workerOptions,
    },
  ];
}

function useDatesLabel({ fromDate, toDate }: ReportFilters): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const from = fromDate && formatDate(fromDate);
  const to = toDate && formatDate(toDate);
  if (from && to) return t('reports.dateRange', { from, to });
  if (from) return t('reports.dateFrom', { from });
  return to && t('reports.dateTo', { to });
}

export function FilterCard({
  report: { filters, changeFilters, clearFilters, isFiltered, preview },
}: {
  report: Report;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const choiceFilters = useChoiceFilters();
  const datesLabel = useDatesLabel(filters);
  const choiceLabels = choiceFilters.map(
    ({ name, options }) => options.find(({ value }) => value === filters[name])?.label,
  );
  const rowCount = preview.data?.rowCount;

  const doneLabel =
    rowCount === undefined
      ? t('reports.showResults')
      : t('reports.showCount', { count: rowCount, value: formatNumber(rowCount) });

  return (
    <Card padding="list">
      <ListRow
        icon="tune-variant"
        title={t('filters.title')}
        subtitle={
          isFiltered ? [...choiceLabels, datesLabel].filter(Boolean).join(' · ') : t('reports.filtersHint')
        }
        onPress={() => setIsOpen(true)}
      />
      <FilterSheet
        visible={isOpen}
        dateRange={filters}
        doneLabel={doneLabel}
        onChangeDateRange={changeFilters}
        onClear={isFiltered ? clearFilters : undefined}
        onClose={() => setIsOpen(false)}
      >
        {choiceFilters.map(({ name, ...fieldProps }) => (
          <SelectField
            key={name}
            {...fieldProps}
            value={filters[name]}
            onChange={(value) => changeFilters({ [name]: value })}
            onClear={() => changeFilters({ [name]: null })}
          />
        ))}
      </FilterSheet>
    </Card>
  );
}
