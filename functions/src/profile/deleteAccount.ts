import { deleteAccount } from '@lanyard/domain/api/profile';
import type { Invitation } from '@lanyard/domain/entities/invitation';
import type { User } from '@lanyard/domain/entities/user';
import type { Context } from '../core/context';
import { findDocument, listDocuments } from '../core/documents';
import { logError } from '../core/errors';
import { defineHandler, type ScheduleHandler } from '../core/feature';
import { deleteInvitation, getInvitations } from '../people/invitations';
import { recordDeletionRequest } from '../records/recordDeletionRequest';
import { leaveOrganisations } from './leaveOrganisations';
import { listPersonalDocuments } from './personalDocuments';

function deletePersonalDocuments(context: Context, user: User): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const snapshots = await Promise.all(
      listPersonalDocuments(context, user).map(({ query }) => transaction.get(query)),
    );
    for (const document of snapshots.flatMap(({ docs }) => docs)) {
      // Only an invitation belongs to an organisation, whose log must show that it ended.
      if (document.ref.parent.id === getInvitations(context).id) {
        deleteInvitation(context, transaction, document.data() as Invitation, 'expired', null);
      } else {
        transaction.delete(document.ref);
      }
    }
  });
}

async function deleteSignInAccount({ auth }: Context, userId: string): Promise<void> {
  await auth.deleteUser(userId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

/** Safe to repeat. The profile goes last, because it marks the deletion as unfinished. */
async function finishDeletion(context: Context, user: User): Promise<void> {
  await deletePersonalDocuments(context, user);
  await recordDeletionRequest(context, user.id);
  await deleteSignInAccount(context, user.id);
  await context.collections.users.doc(user.id).delete();
}

export const deleteAccountHandler = defineHandler(deleteAccount, async (_request, context) => {
  const reference = context.collections.users.doc(context.userId);
  const user = await context.firestore.runTransaction(async (transaction) => {
    const storedUser = await findDocument(reference, transaction);
    if (!storedUser) return undefined;
    await leaveOrganisations(context, transaction);
    transaction.update(reference, { deletionRequestedAt: context.getNow().toISOString() });
    return storedUser;
  });

  await (user ? finishDeletion(context, user) : deleteSignInAccount(context, context.userId));
  return {};
});

/** Finishes the deletions that a failure interrupted, so that none depends on its owner trying again. */
export const finishAccountDeletionsSchedule: ScheduleHandler = {
  name: 'finishAccountDeletions',
  intervalMinutes: 60,
  options: { timeoutSeconds: 540 },
  async run(context) {
    const query = context.collections.users.where(
      'deletionRequestedAt',
      '<=',
      context.getNow().toISOString(),
    );
    for (const user of await listDocuments(query)) {
      await finishDeletion(context, user).catch((error: unknown) =>
        logError('finishAccountDeletions', error),
      );
    }
  },
};
