import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function EndedAssignmentState() {
  const { t } = useTranslation();
  return (
    <EmptyState pictureId="clipboard" title={t('assignments.ended')} message={t('assignments.endedBody')} />
  );
}
