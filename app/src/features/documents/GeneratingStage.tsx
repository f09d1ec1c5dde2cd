import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { StageScreen } from './StageScreen';

export function GeneratingStage() {
  const { t } = useTranslation();

  return (
    <StageScreen stage="draft">
      <EmptyState
        compact
        pictureId="sparkles"
        title={t('documents.draft.generatingTitle')}
        message={t('documents.draft.generatingMessage')}
      />
      <ListSkeleton />
    </StageScreen>
  );
}
