import type { Module } from '@lanyard/domain/entities/module';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { StatusChip } from '../../components/StatusChip';
import { ModuleStatusChip } from './ModuleStatusChip';

interface ModuleChipsProps {
  status: Module['status'];
  hasUnsentEdits: boolean;
  hasUnpublishedChanges: boolean;
}

export function ModuleChips({ status, hasUnsentEdits, hasUnpublishedChanges }: ModuleChipsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      <ModuleStatusChip status={status} />
      {hasUnpublishedChanges && (
        <StatusChip tone="warning" icon="pencil-outline" label={t('modules.list.edited')} />
      )}
      {hasUnsentEdits && (
        <StatusChip tone="neutral" icon="cellphone" label={t('modules.save.savedOnDevice')} />
      )}
    </Row>
  );
}
