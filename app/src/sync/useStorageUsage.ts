import { sumSizeBytes } from './downloads/versionSummary';
import { useSync } from './SyncContext';
import { useDownloads } from './useDownloads';
import { useMyTraining } from './useMyTraining';

export function useStorageUsage() {
  const { downloader } = useSync();
  const { getDownloadState } = useDownloads();
  const items = useMyTraining().data?.items ?? [];
  const downloads = items
    .map((item) => ({ ...getDownloadState(item), isCompleted: item.isCompleted }))
    .filter(({ status }) => status !== 'off')
    .map(({ sizeBytes, remainingBytes, isCompleted }) => ({
      sizeBytes: sizeBytes - remainingBytes,
      isCompleted,
    }))
    .filter(({ sizeBytes }) => sizeBytes > 0);

  return {
    moduleCount: downloads.length,
    usedBytes: sumSizeBytes(downloads),
    completedBytes: sumSizeBytes(downloads.filter(({ isCompleted }) => isCompleted)),
    removeDownloads: (scope: 'completed' | 'all') => downloader.removeDownloads(scope),
  };
}
