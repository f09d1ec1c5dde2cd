import { z } from 'zod';

import type { MediaReference } from '@lanyard/domain/entities/moduleVersion';

import type { NetworkState } from '../../services/network/Network';
import { isVideo } from './versionSummary';

/** `enabled` and `declined` are the toggle; `requested` also allows video on mobile data. */
export const storedPreferenceSchema = z.object({
  schemaVersion: z.literal(1),
  preference: z.enum(['enabled', 'requested', 'declined']),
});

export type StoredPreference = z.infer<typeof storedPreferenceSchema>;
export type DownloadPreference = StoredPreference['preference'];
export type DownloadFailure = 'storageFull' | 'failed';

/** A version that My Training lists. */
export interface DownloadTarget {
  versionId: string;
  /** False for a completed module that is no longer assigned, which downloads only on request. */
  isAssigned: boolean;
  /** A completed module is the first to be evicted. */
  isCompleted: boolean;
}

export function isDownloadEnabled(
  target: DownloadTarget,
  preference: DownloadPreference | undefined,
): boolean {
  return preference ? preference !== 'declined' : target.isAssigned;
}

export function canDownloadFile(
  media: MediaReference,
  preference: DownloadPreference | undefined,
  network: NetworkState,
): boolean {
  return network.isConnected && (!isVideo(media) || network.isWifi || preference === 'requested');
}
