import { transferDraftOwnership } from '@lanyard/domain/api/modules';
import type { Module } from '@lanyard/domain/entities/module';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent, type Person } from '../audit/writeAuditEvent';
import type { Context } from '../core/context';
import { findDocument, getDocument } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { getMembershipReference } from '../people/memberships';
import { getDraftReference, getManagedModule } from './drafts';

export function writeDraftOwner(
  context: Context,
  transaction: Transaction,
  module: Module,
  actor: Person,
  owner: Person,
): void {
  transaction.update(getDraftReference(context, module.id), { ownerId: owner.userId });
  writeAuditEvent(context, transaction, {
    orgId: module.orgId,
    type: 'draft.transferred',
    entityId: module.id,
    actor,
    subject: owner,
    details: { moduleTitle: module.title },
  });
}

/** Any admin may call it, so that a draft outlasts an owner who is away or has left. */
export const transferDraftOwnershipHandler = defineHandler(transferDraftOwnership, (request, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { orgId, moduleId, ownerId } = request;
    const { actor, module } = await getManagedModule(context, transaction, request);
    const owner = await findDocument(getMembershipReference(context, orgId, ownerId), transaction);
    if (owner?.status !== 'active' || owner.role !== 'admin') {
      throw createRefusal(
        transferDraftOwnership,
        'owner-not-admin',
        `ownerId is not an active admin of orgId "${orgId}"`,
      );
    }

    const draft = await getDocument(getDraftReference(context, moduleId), transaction);
    if (draft.ownerId !== ownerId) writeDraftOwner(context, transaction, module, actor, owner);
    return {};
  }),
);
