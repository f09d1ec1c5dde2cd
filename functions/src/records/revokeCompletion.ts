import { revokeCompletion } from '@lanyard/domain/api/records';
import type { Completion } from '@lanyard/domain/entities/completion';
import { addToSummary, removeFromSummary } from '@lanyard/domain/records/completionSummary';
import { hashRevocation } from '@lanyard/domain/records/recordHashes';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { requireAdmin } from '../core/access';
import { getDocument, getOrganisationDocument, listDocuments } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { getMembershipReference } from '../people/memberships';
import { getRecordCollections } from './collections';

export const revokeCompletionHandler = defineHandler(
  revokeCompletion,
  ({ orgId, completionId, reason }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const { completions } = getRecordCollections(context);
      const admin = await requireAdmin(context, orgId, transaction);
      const stored = await getOrganisationDocument(completions.doc(completionId), orgId, transaction);
      if (stored.status === 'revoked') return { completion: stored };
      if (stored.userId === null) {
        const message = `completionId "${completionId}" is pseudonymised`;
        throw createRefusal(revokeCompletion, 'record-pseudonymised', message);
      }

      const membershipReference = getMembershipReference(context, orgId, stored.userId);
      const [membership, completionsOfVersion] = await Promise.all([
        getDocument(membershipReference, transaction),
        listDocuments(
          completions
            .where('userId', '==', stored.userId)
            .where('moduleVersionId', '==', stored.moduleVersionId),
          transaction,
        ),
      ]);
      const completionSummary = completionsOfVersion
        .filter(({ id, status }) => id !== completionId && status === 'verified')
        .reduce(addToSummary, removeFromSummary(membership.completionSummary, completionId));

      const revokedAt = context.getNow().toISOString();
      const changes = { status: 'revoked', revocation: { revokedAt, reason } } as const;
      const completion: Completion = { ...stored, ...changes };
      transaction.update(completions.doc(completionId), changes);
      transaction.set(membershipReference, { ...membership, completionSummary, updatedAt: revokedAt });
      writeAuditEvent(context, transaction, {
        orgId,
        type: 'completion.revoked',
        entityId: completionId,
        actor: admin,
        subject: { userId: stored.userId, displayName: stored.workerName ?? membership.displayName },
        siteIds: stored.siteId === null ? [] : [stored.siteId],
        details: { moduleTitle: stored.moduleTitle, pictureId: stored.pictureId },
        payloadHash: hashRevocation(completion),
      });
      return { completion };
    }),
);
