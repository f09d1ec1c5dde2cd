import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { StatusChip } from '../../components/StatusChip';
import { useFormatters } from '../../i18n/useFormatters';
import type { TrainingItem, TrainingStatus } from '../../sync/training/myTraining';
import type { Tone } from '../../theme/colors';

/** A due date this close is named by its weekday and shown as a warning. */
const DUE_SOON_DAY_COUNT = 6;

const STATUS_STYLES: Record<Exclude<TrainingStatus, 'overdue'>, { tone: Tone; icon: IconName }> = {
  notStarted: { tone: 'neutral', icon: 'circle-outline' },
  inProgress: { tone: 'info', icon: 'progress-clock' },
  readyToSign: { tone: 'primary', icon: 'draw' },
  pendingSync: { tone: 'warning', icon: 'cloud-upload-outline' },
  verified: { tone: 'success', icon: 'check-decagram' },
  refresherDue: { tone: 'warning', icon: 'autorenew' },
  revoked: { tone: 'danger', icon: 'cancel' },
};

function DueChip({ dueDate, daysUntilDue }: { dueDate: string; daysUntilDue: number }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (daysUntilDue < 0) {
    const label = t('training.status.overdue', { count: -daysUntilDue });
    return <StatusChip tone="danger" icon="clock-alert-outline" label={label} />;
  }

  const isSoon = daysUntilDue <= DUE_SOON_DAY_COUNT;
  const label =
    [t('training.due.today'), t('training.due.tomorrow')][daysUntilDue] ??
    t('training.due.date', { date: formatDate(dueDate, isSoon ? 'weekday' : 'short') });
  return <StatusChip tone={isSoon ? 'warning' : 'neutral'} icon="calendar" label={label} />;
}

/** The status, then the due date. An overdue module's due date is its status. */
export function TrainingStatusChips({ item }: { item: TrainingItem }) {
  const { t } = useTranslation();
  const { status, dueDate, daysUntilDue } = item;
  return (
    <>
      {status !== 'overdue' && (
        <StatusChip {...STATUS_STYLES[status]} label={t(`training.status.${status}`)} />
      )}
      {dueDate !== null && daysUntilDue !== null && !item.isCompleted && (
        <DueChip dueDate={dueDate} daysUntilDue={daysUntilDue} />
      )}
    </>
  );
}
