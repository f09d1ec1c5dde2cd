import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services/ServicesContext';
import { useUserId } from '../session/UserScope';
import type { DownloadTarget } from './downloads/downloadPolicy';
import { getDownloadState } from './downloads/downloadState';
import { useSync } from './SyncContext';

export function useDownloads() {
  const { downloader, versions, media } = useSync();
  const { network } = useServices();
  const snapshot = {
    ...useStore(downloader.store),
    ...useStore(versions.store),
    ...useStore(media.store),
    userId: useUserId(),
    network: useSyncExternalStore(
      (onChange) => network.subscribe(onChange),
      () => network.getState(),
    ),
  };

  return {
    getDownloadState: (target: DownloadTarget) => getDownloadState(target, snapshot),
    /** Includes video, on mobile data too. */
    requestDownloads: (versionIds: string[]) => void downloader.setPreference(versionIds, 'requested'),
    removeDownload: (versionId: string) => void downloader.setPreference([versionId], 'declined'),
    retryDownloads: () => void downloader.resume(),
  };
}
