import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';

import type { QueryResult } from '../data/queryResult';
import { useSync } from './SyncContext';
import { useLocalFirstQuery } from './useLocalFirstQuery';

type VersionMedia = Pick<ModuleVersion, 'id' | 'media'>;

/** Returns a function that resolves with the local file's URI, else with a short-lived signed URL. */
export function useMediaUriResolver(version: VersionMedia): (mediaKey: string) => Promise<string> {
  const { media } = useSync();
  return async (mediaKey) => {
    const reference = version.media.find(({ key }) => key === mediaKey);
    if (!reference) throw new Error(`mediaKey "${mediaKey}" not found in moduleVersionId "${version.id}"`);
    return media.getUri(reference);
  };
}

/** The URI is stable while mounted, so a playing video never restarts. A null key gives null data. */
export function useMediaUri(version: VersionMedia, mediaKey: string | null): QueryResult<string | null> {
  const resolveUri = useMediaUriResolver(version);
  return useLocalFirstQuery(['versionMediaUri', mediaKey], async () =>
    mediaKey === null ? null : resolveUri(mediaKey),
  );
}
