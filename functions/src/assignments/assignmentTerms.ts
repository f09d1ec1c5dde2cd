import { ApiError, type ParsedRequestOf } from '@lanyard/domain/api/callable';
import type { updateAssignment } from '@lanyard/domain/api/assignments';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { getDocument, getOrganisationDocument } from '../core/documents';

/** Checks the requested version against its module, and returns the assignment's fields that follow from it. */
export async function resolveTerms(
  context: Context,
  transaction: Transaction,
  request: ParsedRequestOf<typeof updateAssignment>,
) {
  const { modules, moduleVersions } = context.collections;
  const { moduleId, version } = await getOrganisationDocument(
    moduleVersions.doc(request.moduleVersionId),
    request.orgId,
    transaction,
  );
  const module = await getDocument(modules.doc(moduleId), transaction);
  if (module.status !== 'published')
    throw new ApiError('module-archived', `moduleId "${moduleId}" is archived`);

  const minVersion = request.minVersion ?? version;
  if (minVersion > version)
    throw new ApiError('invalid-request', `minVersion ${minVersion} is above version ${version}`);

  const { moduleVersionId, dueDate, validityMonths } = request;
  return { moduleId, moduleVersionId, version, minVersion, dueDate, validityMonths };
}
