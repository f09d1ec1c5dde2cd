import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DownloadTarget } from './downloads/downloadPolicy';
import { type DownloadSnapshot, getDownloadState } from './downloads/downloadState';
import { useSync } from './SyncContext';

/** Re-renders only when this module's download changes. */
export function useModuleDownload(target: DownloadTarget) {
  const { downloader, versions, getDownloadSnapshot, subscribeToDownloads } = useSync();
  const { versionId } = target;
  const selectState = useShallow((snapshot: DownloadSnapshot) => getDownloadState(target, snapshot));

  return {
    summary: useStore(versions.store, (state) => state.summaries[versionId]),
    download: useSyncExternalStore(subscribeToDownloads, () => selectState(getDownloadSnapshot())),
    setEnabled: (isEnabled: boolean) =>
      void downloader.setPreference([versionId], isEnabled ? 'enabled' : 'declined'),
    /** Includes video, on mobile data too. */
    requestDownload: () => void downloader.setPreference([versionId], 'requested'),
    retryDownload: () => void downloader.resume(),
  };
}
