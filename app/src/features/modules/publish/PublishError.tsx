import { hasErrorCode } from '@lanyard/domain/api/callable';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useErrorMessage } from '../../../data/useErrorMessage';
import type { EditorLocation } from '../editor/stages';

function findMissingMediaLocation(error: unknown): EditorLocation | null {
  if (!hasErrorCode(error, 'media-missing')) return null;
  const { stage, itemId } = error.parameters;
  return { stage: stage === 'quiz' ? 'quiz' : 'steps', itemId: String(itemId) };
}

export function PublishError({
  error,
  onOpenLocation,
}: {
  error: unknown;
  onOpenLocation: (location: EditorLocation) => void;
}) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('modules');
  const location = findMissingMediaLocation(error);

  return (
    <Banner
      tone="danger"
      title={t('modules.publish.failed')}
      message={getErrorMessage(error)}
      action={
        location ? { label: t('modules.publish.fix'), onPress: () => onOpenLocation(location) } : undefined
      }
    />
  );
}
