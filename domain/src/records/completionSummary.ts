import type { Completion } from '../entities/completion';
import type { Membership } from '../entities/membership';

type CompletionSummary = Membership['completionSummary'];

/** Returns the summary with `completion` in it, unless it already holds a later one of the same version. */
export function addToSummary(summary: CompletionSummary, completion: Completion): CompletionSummary {
  const { id: completionId, moduleId, moduleVersionId, version, completedAt } = completion;
  const existingEntry = summary[moduleVersionId];
  if (existingEntry && existingEntry.completedAt > completedAt) return summary;
  return { ...summary, [moduleVersionId]: { completionId, moduleId, version, completedAt } };
}

export function removeFromSummary(summary: CompletionSummary, completionId: string): CompletionSummary {
  return Object.fromEntries(
    Object.entries(summary).filter(([, entry]) => entry.completionId !== completionId),
  );
}
