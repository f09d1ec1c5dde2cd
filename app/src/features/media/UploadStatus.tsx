import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { useUpload, useUploadQueue } from './UploadQueueProvider';
import { useMediaErrorMessage } from './useMediaErrorMessage';

interface UploadStatusProps {
  mediaKey: string | null;
  /** Offered when the server refused the file. It takes the key out of the draft. */
  onRemove?: () => void;
}

/** Shows an upload's progress, or why it stopped. Renders nothing once it has finished. */
export function UploadStatus({ mediaKey, onRemove }: UploadStatusProps) {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const upload = useUpload(mediaKey);
  const getErrorMessage = useMediaErrorMessage();

  if (!upload) return null;
  if (upload.status === 'queued') {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('media.queuedTitle')}
        message={t('media.queuedMessage')}
        action={{ label: t('common.retry'), onPress: () => queue.retry() }}
      />
    );
  }
  if (upload.status === 'refused') {
    const removeUpload = () => {
      onRemove?.();
      void queue.discard(upload.key);
    };
    return (
      <Banner
        tone="danger"
        title={t('media.refusedTitle')}
        message={getErrorMessage(upload.error)}
        action={onRemove && { label: t('common.remove'), onPress: removeUpload }}
      />
    );
  }

  const transferLabel =
    upload.progress < 1
      ? t('media.uploading', { percent: Math.floor(upload.progress * 100) })
      : t('media.checking');
  return (
    <Stack gap="sm">
      <AppText variant="captionStrong" color="textSecondary">
        {upload.status === 'waiting' ? t('media.waiting') : transferLabel}
      </AppText>
      <ProgressBar progress={upload.progress} accessibilityLabel={t('media.progressLabel')} />
    </Stack>
  );
}
