import { useStore } from 'zustand';

import type { ModuleProgress } from './progress/moduleProgress';
import { useSync } from './SyncContext';

/** `progress` changes at once; the promise of `saveProgress` is the write to the device. */
export function useModuleProgress(moduleVersionId: string) {
  const { progress: library } = useSync();
  return {
    progress: useStore(library.store, (state) => state.progressByVersionId[moduleVersionId] ?? null),
    saveProgress: (progress: ModuleProgress) => library.save(progress),
  };
}
