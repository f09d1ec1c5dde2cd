import type { Completion } from '@lanyard/domain/entities/completion';
import type { Membership } from '@lanyard/domain/entities/membership';

import type { CompletionItem } from '../outbox/outboxItem';

/**
 * Adds to `completionSummary` the completions that the saved membership cannot know yet: those received
 * after its last update, and those still in the outbox.
 */
export function addLocalCompletions(
  membership: Membership,
  completions: Completion[],
  completionItems: CompletionItem[],
): Membership {
  const completionSummary = { ...membership.completionSummary };

  for (const completion of completions) {
    const isNewer = completion.orgId === membership.orgId && completion.receivedAt > membership.updatedAt;
    if (!isNewer || completion.status !== 'verified') continue;
    completionSummary[completion.id] = {
      completionId: completion.id,
      moduleId: completion.moduleId,
      version: completion.version,
      completedAt: completion.completedAt,
    };
  }
  for (const { request, moduleVersion, isRefused } of completionItems) {
    if (moduleVersion.orgId !== membership.orgId || isRefused) continue;
    completionSummary[request.id] = {
      completionId: request.id,
      moduleId: moduleVersion.moduleId,
      version: moduleVersion.version,
      completedAt: request.signedAt,
    };
  }
  return { ...membership, completionSummary };
}
