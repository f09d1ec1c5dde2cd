import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { ModuleProgress } from './progress/moduleProgress';
import { useSync } from './SyncContext';

/**
 * Follows a version's progress only while the screen is focused. The player saves every step, and a screen
 * behind it must not render then.
 */
export function useFocusedProgress(moduleVersionId: string): ModuleProgress | null {
  const { progress: library } = useSync();
  const [progress, setProgress] = useState(() => library.find(moduleVersionId));

  useFocusEffect(
    useCallback(() => {
      const updateProgress = () => setProgress(library.find(moduleVersionId));
      updateProgress();
      return library.store.subscribe(updateProgress);
    }, [library, moduleVersionId]),
  );
  return progress;
}
