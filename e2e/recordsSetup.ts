import { randomUUID } from 'node:crypto';
import { createModule, publishModule } from '@lanyard/domain/api/modules';
import { submitCompletion, type CompletionSubmission } from '@lanyard/domain/api/records';
import type { DraftContent } from '@lanyard/domain/entities/moduleDraft';
import { moduleVersionSchema, type ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { buildDraftContent } from '@lanyard/domain/testing/draftBuilders';
import { buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';
import type { Page } from '@playwright/test';
import { backend } from './support/backend';

/** Publishes through the handlers, so that the version has its audit event and passes verification. */
export async function publishVersion(
  { orgId, adminId }: { orgId: string; adminId: string },
  content: DraftContent = buildDraftContent(),
): Promise<ModuleVersion> {
  const moduleId = randomUUID();
  const { draftHash } = await backend.callAs(adminId, createModule, { orgId, moduleId, content });
  const request = { orgId, moduleId, draftHash, assignmentPolicy: 'keep' } as const;
  const { moduleVersionId } = await backend.callAs(adminId, publishModule, request);
  const snapshot = await backend.firestore.collection('moduleVersions').doc(moduleVersionId).get();
  return moduleVersionSchema.parse(snapshot.data());
}

export async function signVersion(
  userId: string,
  version: ModuleVersion,
  fields: Partial<CompletionSubmission> = {},
) {
  const { completion } = await backend.callAs(
    userId,
    submitCompletion,
    buildCompletionSubmission(version, fields),
  );
  return completion;
}

/** Starts from any admin tab. */
export async function openAuditLog(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Organisation' }).click();
  await page.getByRole('button', { name: /^Audit log.+/ }).click();
}
