import { useStore } from 'zustand';

import type { ModuleProgress } from './progress/moduleProgress';
import { useSync } from './SyncContext';

/** `progress` changes at once; the returned promises are the writes to the device. */
export function useModuleProgress(moduleVersionId: string) {
  const { progress: library } = useSync();
  return {
    progress: useStore(library.store, (state) => state.progressByVersionId[moduleVersionId] ?? null),
    saveProgress: (progress: ModuleProgress) => library.save(progress),
    clearProgress: () => library.remove(moduleVersionId),
  };
}
