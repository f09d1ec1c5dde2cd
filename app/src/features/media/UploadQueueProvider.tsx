import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import { useUserStorage } from '../../session/UserScope';
import { UploadQueue, type Upload } from './UploadQueue';

const UploadQueueContext = createContext<UploadQueue | null>(null);

/** Sends the user's uploads while it is mounted. It belongs inside their `UserScope`. */
export function UploadQueueProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const storage = useUserStorage();
  const [queue] = useState(() => new UploadQueue(services, storage));

  useEffect(() => queue.start(), [queue]);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

export function useUploadQueue(): UploadQueue {
  const queue = useContext(UploadQueueContext);
  if (!queue) throw new Error('useUploadQueue was called outside an UploadQueueProvider');
  return queue;
}

/** Returns the unfinished uploads by media key. */
export function useUploads(): Record<string, Upload> {
  return useStore(useUploadQueue().store, (state) => state.uploads);
}

/** Returns undefined once the upload of `key` has finished. */
export function useUpload(key: string | null): Upload | undefined {
  return useStore(useUploadQueue().store, (state) => (key === null ? undefined : state.uploads[key]));
}

export function useIsUploadQueueLoaded(): boolean {
  return useStore(useUploadQueue().store, (state) => state.isLoaded);
}
