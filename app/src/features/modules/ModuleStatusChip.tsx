import type { Module } from '@lanyard/domain/entities/module';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';

const APPEARANCES = {
  draft: { tone: 'warning', icon: 'pencil-outline' },
  published: { tone: 'success', icon: 'check-circle-outline' },
  archived: { tone: 'neutral', icon: 'archive-outline' },
} as const;

export function ModuleStatusChip({ status }: { status: Module['status'] }) {
  const { t } = useTranslation();
  return <StatusChip {...APPEARANCES[status]} label={t(`modules.status.${status}`)} />;
}
