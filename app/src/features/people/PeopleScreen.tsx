import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoMatchState } from '../../components/NoMatchState';
import { Screen } from '../../components/Screen';
import { QueryContent } from '../../data/QueryContent';
import { useNow } from '../../data/useNow';
import type { RootScreenProps } from '../../navigation/types';
import { useManagedOrganisation } from '../../session/SessionContext';
import { BulkChangeButton } from './components/BulkChangeButton';
import { InvitationsLink } from './components/InvitationsLink';
import { MemberRow } from './components/MemberRow';
import { PeopleFilters } from './components/PeopleFilters';
import { SelectButton } from './components/SelectButton';
import { usePeople, type PeopleFilter } from './hooks/usePeople';
import { useSelection } from './hooks/useSelection';

const NO_FILTER: PeopleFilter = { query: '', siteId: undefined, category: 'active' };

export function PeopleScreen({ navigation, route }: RootScreenProps<'People'>) {
  const { t } = useTranslation();
  const { isAdmin } = useManagedOrganisation();
  const now = useNow();
  const [filter, setFilter] = useState({ ...NO_FILTER, siteId: route.params?.siteId });
  const { result, entriesByCategory, visibleEntries } = usePeople(filter);
  const { selectedIds, toggleId, selectIds, endSelection } = useSelection();
  const openMember = useCallback(
    (userId: string) => navigation.navigate('MemberDetail', { userId }),
    [navigation],
  );

  // A selection outlasts a search, so that people can be found and ticked one after another.
  const selectedMembers = selectedIds
    ? entriesByCategory.active.map(({ member }) => member).filter(({ userId }) => selectedIds.has(userId))
    : [];
  const isFiltered = filter.query !== '' || filter.category !== 'active';
  const canSelect = filter.category !== 'removed' && visibleEntries.length > 0;

  function renderFooter() {
    if (selectedIds && result.data) {
      return (
        <BulkChangeButton
          members={selectedMembers}
          siteId={filter.siteId}
          directory={result.data.directory}
          onSaved={endSelection}
        />
      );
    }
    return (
      isAdmin && (
        <Button
          label={t('people.invite.title')}
          icon="account-plus-outline"
          onPress={() => navigation.navigate('InvitePeople')}
        />
      )
    );
  }

  return (
    <Screen
      title={
        selectedIds ? t('people.list.selectedCount', { count: selectedMembers.length }) : t('people.title')
      }
      onBack={selectedIds ? undefined : navigation.goBack}
      onClose={selectedIds ? endSelection : undefined}
      trailing={
        canSelect && (
          <SelectButton
            visibleIds={visibleEntries.map(({ member }) => member.userId)}
            selectedIds={selectedIds}
            onSelect={selectIds}
          />
        )
      }
      subheader={
        result.data && (
          <PeopleFilters
            filter={filter}
            sites={result.data.directory.sites}
            entriesByCategory={entriesByCategory}
            onChange={setFilter}
          />
        )
      }
      scrollable={!result.data}
      footer={renderFooter()}
    >
      <QueryContent result={result}>
        {({ assignments }) => (
          <FlashList
            // A new list for each filter starts at the top.
            key={`${filter.siteId} ${filter.category}`}
            data={visibleEntries}
            keyExtractor={({ member }) => member.id}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            ListHeaderComponent={filter.query === '' ? <InvitationsLink /> : null}
            ListEmptyComponent={
              isFiltered ? (
                <NoMatchState onClear={() => setFilter(NO_FILTER)} />
              ) : (
                <EmptyState
                  pictureId="worker"
                  title={t('people.list.emptyTitle')}
                  message={t('people.list.emptyMessage')}
                />
              )
            }
            renderItem={({ item }) => {
              const isSelectable = item.member.status === 'active';
              const isSelected = isSelectable ? selectedIds?.has(item.member.userId) : undefined;
              return (
                <MemberRow
                  entry={item}
                  assignments={assignments}
                  siteId={filter.siteId}
                  now={now}
                  isSelected={isSelected}
                  onPress={isSelected === undefined ? openMember : toggleId}
                  onLongPress={isSelectable ? toggleId : openMember}
                />
              );
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
