import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { QueryContent } from '../../data/QueryContent';
import type { RootScreenProps } from '../../navigation/types';
import { useManagedOrganisation } from '../../session/SessionContext';
import { useWorkerList } from '../dashboard/useWorkerList';
import { WorkerList } from '../dashboard/WorkerList';
import { RemindButton } from '../reminders/RemindButton';
import { AssignmentCard } from './AssignmentCard';
import { AssignmentMenu } from './AssignmentMenu';
import { EndedAssignmentState } from './EndedAssignmentState';
import { useAssignmentSummaries } from './useAssignmentSummaries';

export function AssignmentDetailScreen({ route, navigation }: RootScreenProps<'AssignmentDetail'>) {
  const { t } = useTranslation();
  const { assignmentId } = route.params;
  const { isAdmin } = useManagedOrganisation();
  const result = useAssignmentSummaries();
  const scope = useMemo(() => ({ type: 'assignment' as const, id: assignmentId }), [assignmentId]);
  const list = useWorkerList(scope, 'all');
  const summary = result.data?.find(({ assignment }) => assignment.id === assignmentId);

  if (!summary) {
    return (
      <Screen title={t('assignments.detailTitle')} onBack={navigation.goBack}>
        <QueryContent result={result}>{() => <EndedAssignmentState />}</QueryContent>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('assignments.detailTitle')}
      onBack={navigation.goBack}
      trailing={isAdmin ? <AssignmentMenu summary={summary} /> : undefined}
      scrollable={false}
      padded={false}
      footer={list.membersToRemind.length > 0 ? <RemindButton members={list.membersToRemind} /> : undefined}
    >
      <WorkerList
        list={list}
        filters={['all', 'toDo', 'overdue', 'cleared']}
        wording="assignments"
        header={<AssignmentCard summary={summary} />}
      />
    </Screen>
  );
}
