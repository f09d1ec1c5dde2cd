import type { NetworkState } from '../../services/network/Network';
import type { DownloaderState } from './Downloader';
import {
  canDownloadFile,
  type DownloadFailure,
  type DownloadTarget,
  isDownloadEnabled,
} from './downloadPolicy';
import type { MediaLibraryState } from './MediaLibrary';
import { getMediaPath } from './mediaPaths';
import type { VersionLibraryState } from './VersionLibrary';
import { sumSizeBytes } from './versionSummary';

export type DownloadStatus =
  'off' | 'available' | 'downloading' | 'waitingForWifi' | 'waitingForSignal' | DownloadFailure;

export interface DownloadState {
  status: DownloadStatus;
  sizeBytes: number;
  remainingBytes: number;
}

export interface DownloadSnapshot extends DownloaderState, VersionLibraryState, MediaLibraryState {
  userId: string;
  network: NetworkState;
}

/** Derives the state from what is stored, so a cut download can never read as available. */
export function getDownloadState(target: DownloadTarget, snapshot: DownloadSnapshot): DownloadState {
  const { userId, network, transfer, storedPaths } = snapshot;
  const { media = [], textSizeBytes = 0 } = snapshot.summaries[target.versionId] ?? {};
  const preference = snapshot.preferences[target.versionId]?.preference;
  const hasContent =
    target.versionId in snapshot.summaries && snapshot.storedVersionIds.includes(target.versionId);
  const missingMedia = media.filter((file) => !storedPaths.has(getMediaPath(userId, file)));
  const isTransferring = missingMedia.some((file) => getMediaPath(userId, file) === transfer?.path);
  const transferredBytes = transfer && isTransferring ? transfer.transferredBytes : 0;

  function getStatus(): DownloadStatus {
    if (!isDownloadEnabled(target, preference)) return 'off';
    if (hasContent && missingMedia.length === 0) return 'available';
    if (isTransferring) return 'downloading';
    const failure = snapshot.failures[target.versionId];
    if (failure === 'storageFull') return failure;
    if (!network.isConnected) return 'waitingForSignal';
    if (hasContent && !missingMedia.some((file) => canDownloadFile(file, preference, network))) {
      return 'waitingForWifi';
    }
    return failure ?? 'downloading';
  }

  return {
    status: getStatus(),
    sizeBytes: textSizeBytes + sumSizeBytes(media),
    remainingBytes: (hasContent ? 0 : textSizeBytes) + sumSizeBytes(missingMedia) - transferredBytes,
  };
}
