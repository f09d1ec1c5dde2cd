import { createMediaKey } from '@lanyard/domain/media/mediaKey';
import { randomUUID } from 'expo-crypto';
import { useManagedOrganisation } from '../../session/SessionContext';
import type { LocalFile } from './UploadQueue';
import { useUploadQueue } from './UploadQueueProvider';

/** Returns a function that queues a photo, video or narration and resolves with its media key. */
export function useEnqueueMedia(): (file: LocalFile) => Promise<string> {
  const { orgId } = useManagedOrganisation();
  const queue = useUploadQueue();

  return async (file) => {
    const key = createMediaKey(orgId, randomUUID());
    await queue.enqueue(key, file);
    return key;
  };
}
