import type { EntryStatus } from '@lanyard/domain/passport/passport';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { StatusChip } from '../../components/StatusChip';
import type { Tone } from '../../theme/colors';

type DisplayedStatus = EntryStatus | 'pending' | 'refused';

export const STATUS_STYLES: Record<DisplayedStatus, { tone: Tone; icon: IconName }> = {
  current: { tone: 'success', icon: 'check-decagram' },
  expired: { tone: 'danger', icon: 'calendar-remove-outline' },
  redoRequired: { tone: 'danger', icon: 'restore' },
  revoked: { tone: 'danger', icon: 'cancel' },
  replaced: { tone: 'neutral', icon: 'history' },
  unverified: { tone: 'danger', icon: 'shield-alert-outline' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  refused: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function EntryStatusChip({ status }: { status: DisplayedStatus }) {
  const { t } = useTranslation();
  return <StatusChip {...STATUS_STYLES[status]} label={t(`passport.status.${status}`)} />;
}
