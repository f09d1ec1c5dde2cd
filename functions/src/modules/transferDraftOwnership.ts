import { transferDraftOwnership } from '@lanyard/domain/api/modules';
import { getMembershipId } from '@lanyard/domain/entities/membership';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { findDocument, getDocument } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { getDraftReference, getManagedModule } from './drafts';

/** Any admin may call it, so that a draft outlasts an owner who is away or has left. */
export const transferDraftOwnershipHandler = defineHandler(transferDraftOwnership, (request, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { orgId, moduleId, ownerId } = request;
    const { actor, module } = await getManagedModule(context, transaction, request);
    const owner = await findDocument(
      context.collections.memberships.doc(getMembershipId(orgId, ownerId)),
      transaction,
    );
    if (owner?.status !== 'active' || owner.role !== 'admin') {
      throw createRefusal(
        transferDraftOwnership,
        'owner-not-admin',
        `ownerId is not an active admin of orgId "${orgId}"`,
      );
    }

    const reference = getDraftReference(context, moduleId);
    const draft = await getDocument(reference, transaction);
    if (draft.ownerId === ownerId) return {};

    transaction.update(reference, { ownerId });
    writeAuditEvent(context, transaction, {
      orgId,
      type: 'draft.transferred',
      entityId: moduleId,
      actor,
      subject: owner,
      details: { moduleTitle: module.title },
    });
    return {};
  }),
);
