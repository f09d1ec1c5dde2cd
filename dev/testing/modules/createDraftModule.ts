import { createModule, publishModule, type AssignmentPolicy } from '@lanyard/domain/api/modules';
import { calculateDraftHash, type DraftContent } from '@lanyard/domain/entities/moduleDraft';
import { buildDraftContent } from '@lanyard/domain/testing/draftBuilders';
import { createUniqueId } from '../backend/fixtures';
import type { TestBackend } from '../backend/startTestBackend';

/** Creates a module through its callable, and returns functions that act on it as its owner's phone does. */
export async function createDraftModule(
  backend: Pick<TestBackend, 'callAs' | 'firestore'>,
  { orgId, adminId }: { orgId: string; adminId: string },
  content = buildDraftContent(),
) {
  const request = { orgId, moduleId: createUniqueId('module') };
  const reference = backend.firestore.doc(`moduleDrafts/${request.moduleId}`);
  let { draftHash } = await backend.callAs(adminId, createModule, { ...request, content });

  return {
    request,
    moduleId: request.moduleId,
    reference,
    getDraftHash: () => draftHash,
    async saveContent(newContent: DraftContent) {
      await reference.update({ content: newContent });
      draftHash = calculateDraftHash(newContent);
    },
    publish: (assignmentPolicy: AssignmentPolicy = 'keep') =>
      backend.callAs(adminId, publishModule, { ...request, draftHash, assignmentPolicy }),
  };
}
