import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';

import { useSync } from './SyncContext';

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
