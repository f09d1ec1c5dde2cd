import { ApiError } from '@lanyard/domain/api/callable';
import { draftContentSchema, type ModuleDraft } from '@lanyard/domain/entities/moduleDraft';
import { LIMITS } from '@lanyard/domain/limits';
import { exceedsDocumentSize } from '@lanyard/domain/modules/documentSize';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { requireAdmin } from '../core/access';
import { getCollection } from '../core/collections';
import type { Context, UserContext } from '../core/context';
import { getOrganisationDocument } from '../core/documents';

/** A client writes `content`, so it is unknown until parsed. */
type StoredDraft = Omit<ModuleDraft, 'content'> & { content: unknown };

export interface ModuleRequest {
  orgId: string;
  moduleId: string;
}

export function getDrafts(context: Context) {
  return getCollection<StoredDraft>(context.firestore, 'moduleDrafts');
}

export function getDraftReference(context: Context, moduleId: string) {
  return getDrafts(context).doc(moduleId);
}

/** Returns the module, if the caller is an admin of its organisation. */
export async function getManagedModule(
  context: UserContext,
  transaction: Transaction,
  { orgId, moduleId }: ModuleRequest,
) {
  const actor = await requireAdmin(context, orgId, transaction);
  const reference = context.collections.modules.doc(moduleId);
  return { actor, reference, module: await getOrganisationDocument(reference, orgId, transaction) };
}

export async function getDraft(
  context: Context,
  transaction: Transaction,
  { orgId, moduleId }: ModuleRequest,
): Promise<ModuleDraft> {
  const draft = await getOrganisationDocument(getDraftReference(context, moduleId), orgId, transaction);
  const result = draftContentSchema.safeParse(draft.content);
  if (result.success) return { ...draft, content: result.data };
  throw new ApiError(
    'draft-invalid',
    `moduleId "${moduleId}" has invalid content: ${z.prettifyError(result.error).slice(0, 500)}`,
  );
}

export function checkModuleSize(moduleId: string, document: object): void {
  if (!exceedsDocumentSize(document)) return;
  throw new ApiError('module-too-large', `moduleId "${moduleId}" exceeds ${LIMITS.module.sizeBytes} bytes`);
}
