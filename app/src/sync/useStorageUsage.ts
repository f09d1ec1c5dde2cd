import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { DownloadTarget } from './downloads/downloadPolicy';
import { type DownloadSnapshot, getDownloadState } from './downloads/downloadState';
import { sumSizeBytes } from './downloads/versionSummary';
import { useSync } from './SyncContext';
import { useMyTraining } from './useMyTraining';

function calculateUsage(targets: DownloadTarget[], snapshot: DownloadSnapshot) {
  const downloads = targets.flatMap((target) => {
    const { status, sizeBytes, remainingBytes } = getDownloadState(target, snapshot);
    const isStored = status !== 'off' && sizeBytes > remainingBytes;
    return isStored ? [{ sizeBytes: sizeBytes - remainingBytes, isCompleted: target.isCompleted }] : [];
  });
  return {
    moduleCount: downloads.length,
    usedBytes: sumSizeBytes(downloads),
    completedBytes: sumSizeBytes(downloads.filter(({ isCompleted }) => isCompleted)),
  };
}

export function useStorageUsage() {
  const { downloader, getDownloadSnapshot, subscribeToDownloads } = useSync();
  const items = useMyTraining().data?.items ?? [];
  const selectUsage = useShallow((snapshot: DownloadSnapshot) => calculateUsage(items, snapshot));

  return {
    ...useSyncExternalStore(subscribeToDownloads, () => selectUsage(getDownloadSnapshot())),
    removeDownloads: (scope: 'completed' | 'all') => downloader.removeDownloads(scope),
  };
}
