import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { StatusChip } from '../../components/StatusChip';
import type { TrainingItem, TrainingStatus } from '../../sync/training/myTraining';
import type { Tone } from '../../theme/colors';

const STATUS_STYLES: Record<TrainingStatus, { tone: Tone; icon: IconName }> = {
  notStarted: { tone: 'neutral', icon: 'circle-outline' },
  inProgress: { tone: 'info', icon: 'progress-clock' },
  readyToSign: { tone: 'primary', icon: 'draw-pen' },
  pendingSync: { tone: 'warning', icon: 'cloud-upload-outline' },
  verified: { tone: 'success', icon: 'check-decagram' },
  overdue: { tone: 'danger', icon: 'clock-alert-outline' },
  refresherDue: { tone: 'warning', icon: 'autorenew' },
  revoked: { tone: 'danger', icon: 'cancel' },
};

export function TrainingStatusChip({ item: { status, daysUntilDue } }: { item: TrainingItem }) {
  const { t } = useTranslation();
  const label =
    status === 'overdue'
      ? t('training.status.overdue', { count: -(daysUntilDue ?? 0) })
      : t(`training.status.${status}`);
  return <StatusChip {...STATUS_STYLES[status]} label={label} />;
}
