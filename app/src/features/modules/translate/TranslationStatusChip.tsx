import type { TranslationStatus } from '@lanyard/domain/modules/translations';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/StatusChip';

const APPEARANCES = {
  incomplete: { tone: 'neutral', icon: 'progress-pencil' },
  outdated: { tone: 'danger', icon: 'history' },
  unreviewed: { tone: 'warning', icon: 'eye-outline' },
  reviewed: { tone: 'success', icon: 'check-circle-outline' },
} as const;

export function TranslationStatusChip({ status }: { status: TranslationStatus }) {
  const { t } = useTranslation();
  return <StatusChip {...APPEARANCES[status]} label={t(`modules.translate.status.${status}`)} />;
}
