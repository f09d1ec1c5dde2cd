import type { Completion } from '@lanyard/domain/entities/completion';

import type { ModuleProgress } from './moduleProgress';

/**
 * Returns whether the worker completed the module after this graded attempt, as on another phone. The old
 * attempt must not later be signed as a refresher. A clock that is behind the completion decides nothing.
 */
export function isSuperseded(progress: ModuleProgress, completions: Completion[], now: Date): boolean {
  const finishedAt = progress.result?.attempt.finishedAt;
  return completions.some(
    ({ moduleId, version, completedAt }) =>
      moduleId === progress.moduleId &&
      version >= progress.version &&
      finishedAt !== undefined &&
      finishedAt < completedAt &&
      completedAt < now.toISOString(),
  );
}
