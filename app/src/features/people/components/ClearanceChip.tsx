import { isSatisfied, type Requirement } from '@lanyard/domain/training/requirements';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/StatusChip';

export function ClearanceChip({ requirements }: { requirements: Requirement[] }) {
  const { t } = useTranslation();
  const count = requirements.filter((requirement) => !isSatisfied(requirement)).length;

  if (count === 0)
    return <StatusChip tone="success" icon="check-circle" label={t('people.status.cleared')} />;
  if (requirements.some(({ status }) => status === 'overdue')) {
    return <StatusChip tone="danger" icon="alert-circle" label={t('people.status.overdue')} />;
  }
  return <StatusChip tone="warning" icon="clock-outline" label={t('people.status.remaining', { count })} />;
}
