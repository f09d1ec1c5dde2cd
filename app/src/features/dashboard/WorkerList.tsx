import type { WorkerFilter } from '@lanyard/domain/dashboard/workerList';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipScroller } from '../../components/ChipScroller';
import { ChoiceChip } from '../../components/ChoiceChip';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { NoMatchState } from '../../components/NoMatchState';
import { Row } from '../../components/Row';
import { SearchField } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import { useModules } from '../../data/organisationQueries';
import { QueryContent } from '../../data/QueryContent';
import { spacing } from '../../theme/spacing';
import type { WorkerListState } from './useWorkerList';
import { WorkerRow } from './WorkerRow';

interface WorkerListProps {
  list: WorkerListState;
  filters: WorkerFilter[];
  /** An assignment's list says "Done" instead of "Complete". */
  wording: 'dashboard' | 'assignments';
  header?: ReactNode;
}

export function WorkerList({ list, filters, wording, header }: WorkerListProps) {
  const { t } = useTranslation();
  const modules = useModules().data;
  const workers = list.result.data;
  const isAssignment = wording === 'assignments';

  const listHeader = (
    <Stack style={[styles.header, !workers && header !== undefined && styles.headerAboveState]}>
      {header}
      {workers && (
        <>
          <SearchField
            label={t('dashboard.list.search')}
            value={list.searchText}
            onChangeText={list.setSearchText}
          />
          <ChipScroller isInsidePadding>
            <Row role="radiogroup" gap="sm">
              {filters.map((filter) => (
                <ChoiceChip
                  key={filter}
                  label={`${t(`${wording}.filters.${filter}`)} ${list.countWorkers(filter)}`}
                  selected={filter === list.filter}
                  onPress={() => list.setFilter(filter)}
                />
              ))}
            </Row>
          </ChipScroller>
          <AppText variant="captionStrong" color="textMuted" aria-live="polite">
            {t('dashboard.list.count', { count: workers.length })}
          </AppText>
        </>
      )}
    </Stack>
  );

  return (
    <FlashList
      data={workers}
      keyExtractor={({ member }) => member.id}
      renderItem={({ item }) => (
        <WorkerRow
          worker={item}
          modules={isAssignment ? undefined : modules}
          statusLabel={isAssignment ? t(`assignments.filters.${item.clearance}`) : undefined}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={
        <QueryContent result={list.result} compact>
          {() =>
            list.searchText === '' ? (
              <EmptyState
                compact
                pictureId="magnifier"
                title={t('dashboard.list.emptyTitle')}
                message={t('dashboard.list.emptyBody')}
              />
            ) : (
              <NoMatchState onClear={() => list.setSearchText('')} />
            )
          }
        </QueryContent>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  header: { paddingVertical: spacing.xs },
  headerAboveState: { paddingBottom: spacing.md },
});
