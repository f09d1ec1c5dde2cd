import { SIGNED_URL_LIFETIME_SECONDS } from '@lanyard/domain/api/media';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { useIsUploadQueueLoaded, useUpload } from './UploadQueueProvider';

const URL_STALE_TIME_MS = (SIGNED_URL_LIFETIME_SECONDS * 1000) / 2;

/** Returns the local copy while `key` is uploading, then a signed URL. Null while neither is available. */
export function useMediaUri(key: string | null): string | null {
  const { files, mediaStore } = useServices();
  const upload = useUpload(key);
  const localPath = upload?.path ?? null;
  const isQueueLoaded = useIsUploadQueueLoaded();

  const { data } = useQuery({
    queryKey: ['mediaUri', key, localPath],
    queryFn: () => (localPath === null ? mediaStore.getUrl(key ?? '') : files.getUri(localPath)),
    enabled: key !== null && isQueueLoaded,
    networkMode: 'always',
    staleTime: URL_STALE_TIME_MS,
  });
  return upload?.refusal ? null : (data ?? null);
}
