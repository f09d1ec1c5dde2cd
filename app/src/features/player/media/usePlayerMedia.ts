import { useState } from 'react';
import { useLocalFirstQuery } from '../../../sync/useLocalFirstQuery';
import { usePlayer } from '../PlayerContext';

/** Resolves a media key, and tracks whether the file failed to load. `uri` is undefined until resolved and after a failure. */
export function usePlayerMedia(mediaKey: string) {
  const { resolveMediaUri } = usePlayer();
  const { data, status, refetch } = useLocalFirstQuery(['playerMediaUri', mediaKey], () =>
    resolveMediaUri(mediaKey),
  );
  const [hasLoadError, setHasLoadError] = useState(false);

  return {
    uri: hasLoadError ? undefined : data,
    hasFailed: hasLoadError || status === 'error',
    reportError: () => setHasLoadError(true),
    /** Resolves the key again, because a signed URL expires. */
    async retry(): Promise<void> {
      await refetch();
      setHasLoadError(false);
    },
  };
}
