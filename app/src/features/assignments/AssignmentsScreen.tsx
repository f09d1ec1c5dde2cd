import { createSearchMatcher } from '@lanyard/domain/search';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ExpandableList } from '../../components/ExpandableList';
import { NoMatchState } from '../../components/NoMatchState';
import { SearchField } from '../../components/SearchField';
import { QueryContent } from '../../data/QueryContent';
import { useRefresh } from '../../data/useRefresh';
import { AdminHeader } from '../../navigation/AdminHeader';
import { useManagedOrganisation } from '../../session/SessionContext';
import { AssignmentCard } from './AssignmentCard';
import { useAssignmentSummaries, type AssignmentSummary } from './useAssignmentSummaries';

const MIN_SEARCHABLE_COUNT = 4;
const PAGE_SIZE = 20;

function AssignmentList({ summaries }: { summaries: AssignmentSummary[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createSearchMatcher(searchText);
  const matches = summaries.filter(({ module, targetName }) =>
    matchesSearch(`${module.title} ${targetName}`),
  );

  return (
    <>
      {(summaries.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField label={t('assignments.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length === 0 && <NoMatchState onClear={() => setSearchText('')} />}
      <ExpandableList
        items={matches}
        pageSize={PAGE_SIZE}
        renderItem={(summary) => (
          <AssignmentCard
            key={summary.assignment.id}
            summary={summary}
            onPress={() => navigation.navigate('AssignmentDetail', { assignmentId: summary.assignment.id })}
          />
        )}
      />
    </>
  );
}

export function AssignmentsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useManagedOrganisation();
  const result = useAssignmentSummaries();
  const refresh = useRefresh(result.refetch);
  const assignButton = (
    <Button
      icon="plus"
      label={t('assignments.assign')}
      onPress={() => navigation.navigate('AssignmentForm')}
    />
  );

  return (
    <AdminHeader {...refresh} title={t('tabs.Assignments')} footer={isAdmin ? assignButton : undefined}>
      <QueryContent result={result}>
        {(summaries) =>
          summaries.length > 0 ? (
            <AssignmentList summaries={summaries} />
          ) : (
            <EmptyState
              pictureId="clipboard"
              title={t('assignments.emptyTitle')}
              message={t(isAdmin ? 'assignments.emptyBody' : 'assignments.emptyBodySupervisor')}
            />
          )
        }
      </QueryContent>
    </AdminHeader>
  );
}
