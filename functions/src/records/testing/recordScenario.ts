import { randomUUID } from 'node:crypto';
import type { TestBackend } from '@lanyard/dev/testing/backend/startTestBackend';
import { createModule, publishModule } from '@lanyard/domain/api/modules';
import {
  continueIntegrityCheck,
  FIRST_INTEGRITY_CURSOR,
  revokeCompletion,
  startIntegrityCheck,
  submitCompletion,
  type CompletionSubmission,
  type IntegrityCursor,
} from '@lanyard/domain/api/records';
import type { DraftContent } from '@lanyard/domain/entities/moduleDraft';
import { deduplicateFindings, type Finding } from '@lanyard/domain/records/findings';
import { buildDraftContent } from '@lanyard/domain/testing/draftBuilders';
import { buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';
import { getDocument } from '../../core/documents';
import { getRecordCollections } from '../collections';

/** Creates an organisation whose module is published through the handlers, so that its log is complete. */
export async function createRecordScenario(
  backend: TestBackend,
  content: DraftContent = buildDraftContent(),
) {
  const fixture = await backend.fixtures.createOrganisation();
  const { orgId, adminId, workerId } = fixture;
  const moduleId = randomUUID();
  const { draftHash } = await backend.callAs(adminId, createModule, { orgId, moduleId, content });
  const { moduleVersionId } = await backend.callAs(adminId, publishModule, {
    orgId,
    moduleId,
    draftHash,
    assignmentPolicy: 'keep',
  });
  const version = await getDocument(backend.collections.moduleVersions.doc(moduleVersionId));

  return {
    ...fixture,
    ...getRecordCollections(backend),
    version,

    /** Signs at the test clock's time. */
    async sign(fields: Partial<CompletionSubmission> = {}, userId = workerId) {
      const signedAt = backend.clock.getNow().toISOString();
      const submission = buildCompletionSubmission(version, { signedAt, ...fields });
      return (await backend.callAs(userId, submitCompletion, submission)).completion;
    },

    async revoke(completionId: string, reason = 'Signed by someone else') {
      return (await backend.callAs(adminId, revokeCompletion, { orgId, completionId, reason })).completion;
    },

    getMembership: (userId = workerId) =>
      getDocument(backend.collections.memberships.doc(`${orgId}_${userId}`)),

    /** Runs a whole check, as the app does. */
    async checkIntegrity() {
      const { totalCount } = await backend.callAs(adminId, startIntegrityCheck, { orgId });
      const findings: Finding[] = [];
      let checkedCount = 0;
      let cursor: IntegrityCursor | null = FIRST_INTEGRITY_CURSOR;
      while (cursor) {
        const request: { orgId: string; cursor: IntegrityCursor } = { orgId, cursor };
        const page = await backend.callAs(adminId, continueIntegrityCheck, request);
        findings.push(...page.findings);
        checkedCount += page.checkedCount;
        cursor = page.cursor;
      }
      return { totalCount, checkedCount, findings: deduplicateFindings(findings) };
    },
  };
}

export type RecordScenario = Awaited<ReturnType<typeof createRecordScenario>>;
