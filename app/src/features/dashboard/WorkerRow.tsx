import type { ListedWorker } from '@lanyard/domain/dashboard/workerList';
import type { Module } from '@lanyard/domain/entities/module';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { StatusChip } from '../../components/StatusChip';
import { useMemberName } from '../people/hooks/useMemberName';
import { RemindIconButton } from '../reminders/RemindIconButton';

const CLEARANCE_CHIPS = {
  cleared: { tone: 'success', icon: 'check' },
  toDo: { tone: 'warning', icon: 'progress-clock' },
  overdue: { tone: 'danger', icon: 'clock-alert-outline' },
} as const;

interface WorkerRowProps {
  worker: ListedWorker;
  modules: Module[] | undefined;
  /** Replaces "Cleared" or "To do" where the list is not about clearance. */
  statusLabel?: string;
}

export function WorkerRow({ worker, modules = [], statusLabel }: WorkerRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, clearance, outstandingModuleIds, hasJoinedToday } = worker;
  const name = useMemberName(member);
  const outstandingTitles = modules
    .filter(({ id }) => outstandingModuleIds.includes(id))
    .map(({ title }) => title);

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={[member.companyName, outstandingTitles.join(', ')].filter(Boolean).join(' · ')}
      action={clearance === 'cleared' ? undefined : <RemindIconButton member={member} />}
      onPress={() => navigation.navigate('MemberDetail', { userId: member.userId })}
    >
      <Row gap="xs" wrap>
        <StatusChip
          {...CLEARANCE_CHIPS[clearance]}
          label={statusLabel ?? t(`dashboard.clearance.${clearance}`)}
        />
        {hasJoinedToday && (
          <StatusChip tone="info" icon="account-plus-outline" label={t('dashboard.joinedToday')} />
        )}
      </Row>
    </ListRow>
  );
}
