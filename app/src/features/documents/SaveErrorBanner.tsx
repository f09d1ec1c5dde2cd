import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useErrorMessage } from '../../data/useErrorMessage';
import type { DraftCreation } from './useDraftCreation';

/** Its Retry saves the same result again, without another call to the AI model. */
export function SaveErrorBanner({ creation }: { creation: DraftCreation }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('modules');

  if (!creation.saveError) return null;
  return (
    <Banner
      tone="danger"
      title={t('documents.draft.saveFailedTitle')}
      message={getErrorMessage(creation.saveError)}
      action={{ label: t('common.retry'), onPress: creation.retrySave }}
    />
  );
}
