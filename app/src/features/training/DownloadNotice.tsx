import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';
import type { DownloadState } from '../../sync/downloads/downloadState';

interface DownloadNoticeProps {
  download: DownloadState;
  title: string;
  onDownloadNow: () => void;
  onRetry: () => void;
}

/** Says why a module whose toggle is on is not on the phone yet. */
export function DownloadNotice({ download, title, onDownloadNow, onRetry }: DownloadNoticeProps) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { status, sizeBytes, remainingBytes } = download;
  const size = formatSize(remainingBytes);
  const retryAction = { label: t('common.retry'), onPress: onRetry };

  switch (status) {
    case 'off':
    case 'available':
      return null;
    case 'downloading':
      return (
        <Stack gap="xs">
          <ProgressBar
            tone="info"
            progress={sizeBytes === 0 ? 0 : 1 - remainingBytes / sizeBytes}
            accessibilityLabel={t('training.download.progress', { title })}
          />
          <AppText variant="caption" color="textMuted">
            {remainingBytes === 0
              ? t('training.download.starting')
              : t('training.download.downloading', { size })}
          </AppText>
        </Stack>
      );
    case 'waitingForWifi':
      return (
        <Stack gap="none">
          <Banner tone="info" icon="wifi" message={t('training.download.waitingForWifi', { size })} />
          <Button variant="text" icon="download" label={t('training.download.now')} onPress={onDownloadNow} />
        </Stack>
      );
    case 'waitingForSignal':
      return (
        <Banner tone="neutral" icon="cloud-off-outline" message={t('training.download.waitingForSignal')} />
      );
    case 'storageFull':
      return <Banner tone="danger" message={t('training.download.storageFull')} action={retryAction} />;
    case 'failed':
      return <Banner tone="warning" message={t('training.download.failed')} action={retryAction} />;
  }
}
