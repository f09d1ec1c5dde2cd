import { deleteAccount } from '@lanyard/domain/api/profile';
import type { User } from '@lanyard/domain/entities/user';
import type { UserContext } from '../core/context';
import { findDocument } from '../core/documents';
import { defineHandler } from '../core/feature';
import { recordDeletionRequest } from '../records/recordDeletionRequest';
import { leaveOrganisations } from './leaveOrganisations';
import { listPersonalDocuments } from './personalDocuments';

async function deletePersonalDocuments(context: UserContext, user: User): Promise<void> {
  const snapshots = await Promise.all(
    listPersonalDocuments(context, user).map(({ query }) => query.select().get()),
  );
  const batch = context.firestore.batch();
  for (const { ref } of snapshots.flatMap(({ docs }) => docs)) batch.delete(ref);
  await batch.commit();
}

async function deleteSignInAccount({ auth, userId }: UserContext): Promise<void> {
  await auth.deleteUser(userId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

/** The profile goes last: while it exists, its owner can sign in and run the deletion again. */
export const deleteAccountHandler = defineHandler(deleteAccount, async (_request, context) => {
  const reference = context.collections.users.doc(context.userId);
  const user = await context.firestore.runTransaction(async (transaction) => {
    const storedUser = await findDocument(reference, transaction);
    if (!storedUser) return undefined;
    await leaveOrganisations(context, transaction);
    transaction.update(reference, { deletionRequestedAt: context.getNow().toISOString() });
    return storedUser;
  });

  if (user) {
    await deletePersonalDocuments(context, user);
    await recordDeletionRequest(context, user.id);
  }
  await deleteSignInAccount(context);
  await reference.delete();
  return {};
});
