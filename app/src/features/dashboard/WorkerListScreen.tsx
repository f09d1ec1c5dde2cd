import type { WorkerFilter } from '@lanyard/domain/dashboard/workerList';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { RemindButton } from '../reminders/RemindButton';
import { useScopeName } from './useScopeName';
import { useWorkerList } from './useWorkerList';
import { WorkerList } from './WorkerList';

export function WorkerListScreen({ route, navigation }: RootScreenProps<'WorkerList'>) {
  const { scope, filter } = route.params;
  const title = useScopeName(scope);
  const list = useWorkerList(scope, filter);
  const filters: WorkerFilter[] = [
    'all',
    filter === 'notCleared' ? 'notCleared' : 'toDo',
    'overdue',
    'cleared',
  ];

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      scrollable={false}
      padded={false}
      footer={list.membersToRemind.length > 0 ? <RemindButton members={list.membersToRemind} /> : undefined}
    >
      <WorkerList list={list} filters={filters} wording="dashboard" />
    </Screen>
  );
}
