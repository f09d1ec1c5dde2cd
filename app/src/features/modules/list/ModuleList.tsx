import type { Module } from '@lanyard/domain/entities/module';
import { createSearchMatcher } from '@lanyard/domain/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ExpandableList } from '../../../components/ExpandableList';
import { NoMatchState } from '../../../components/NoMatchState';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useDraftSessionGetter } from '../draft/useDraftSession';
import { ModuleCard } from './ModuleCard';

const FILTERS = ['active', 'draft', 'archived'] as const;
const PAGE_SIZE = 30;

type Filter = (typeof FILTERS)[number];

function isInFilter({ status, hasUnpublishedChanges }: Module, filter: Filter): boolean {
  if (status === 'archived') return filter === 'archived';
  if (filter === 'draft') return status === 'draft' || hasUnpublishedChanges === true;
  return filter === 'active';
}

export function ModuleList({ modules }: { modules: Module[] }) {
  const { t } = useTranslation();
  const getSession = useDraftSessionGetter();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('active');

  const isMatch = createSearchMatcher(query);

  function getSearchText({ id, title }: Module): string {
    return `${title} ${getSession(id).store.getState().draft?.content.title ?? ''}`;
  }

  const matchingModules = modules
    .filter((module) => isInFilter(module, filter) && isMatch(getSearchText(module)))
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));

  return (
    <>
      <SearchField label={t('modules.list.search')} value={query} onChangeText={setQuery} />
      <SegmentedControl
        accessibilityLabel={t('modules.list.filter')}
        options={FILTERS.map((value) => ({ value, label: t(`modules.list.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <ExpandableList
        items={matchingModules}
        pageSize={PAGE_SIZE}
        renderItem={(module) => <ModuleCard key={module.id} module={module} />}
      />
      {matchingModules.length === 0 &&
        (query ? (
          <NoMatchState onClear={() => setQuery('')} />
        ) : (
          <EmptyState compact pictureId="folder" title={t(`modules.list.none.${filter}`)} />
        ))}
    </>
  );
}
