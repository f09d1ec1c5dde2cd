import { updateProfile } from '@lanyard/domain/api/profile';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { getDocument, listDocuments } from '../core/documents';
import { defineHandler } from '../core/feature';

export const updateProfileHandler = defineHandler(updateProfile, async (request, context) => {
  const { users, memberships } = context.collections;

  await context.firestore.runTransaction(async (transaction) => {
    const [user, userMemberships] = await Promise.all([
      getDocument(users.doc(context.userId), transaction),
      listDocuments(memberships.where('userId', '==', context.userId), transaction),
    ]);
    const fields = {
      displayName: request.displayName ?? user.displayName,
      preferredLanguage: request.preferredLanguage ?? user.preferredLanguage,
    };
    transaction.update(users.doc(user.id), fields);

    // A former employer keeps the name that it knew.
    for (const membership of userMemberships.filter(({ status }) => status === 'active')) {
      transaction.update(memberships.doc(membership.id), {
        ...fields,
        updatedAt: context.getNow().toISOString(),
      });
      if (membership.displayName === fields.displayName) continue;
      writeAuditEvent(context, transaction, {
        orgId: membership.orgId,
        type: 'member.renamed',
        entityId: membership.orgId,
        actor: membership,
        subject: { userId: user.id, displayName: fields.displayName },
        siteIds: membership.siteIds,
      });
    }
  });
  return {};
});
