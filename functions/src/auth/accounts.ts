import { HOUR_MS } from '@lanyard/domain/dates';
import type { User } from '@lanyard/domain/entities/user';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { hashText } from '@lanyard/domain/hash';
import { getCollection } from '../core/collections';
import type { Context } from '../core/context';
import { findDocument, listDocuments } from '../core/documents';
import { createId } from '../core/random';
import { acceptPendingInvitations } from '../people/acceptInvitations';

/** Makes two first sign-ins of one address agree on an account, without a query inside a transaction. */
interface AccountLock {
  schemaVersion: number;
  userId: string;
  /** Read by the collection's TTL policy. */
  deleteAt: Date;
}

export function getAccountLock(context: Context, email: string) {
  return getCollection<AccountLock>(context.firestore, 'accountLocks').doc(hashText(email));
}

export async function findUserByEmail(context: Context, email: string): Promise<User | undefined> {
  const [user] = await listDocuments(context.collections.users.where('email', '==', email).limit(1));
  return user;
}

/** The id is random, because it is all that Firebase Authentication receives. */
export function createUser(context: Context, email: string, language: string): Promise<User> {
  const { users } = context.collections;
  const lockReference = getAccountLock(context, email);

  return context.firestore.runTransaction(async (transaction) => {
    const lock = await findDocument(lockReference, transaction);
    const concurrentUser = lock && (await findDocument(users.doc(lock.userId), transaction));
    if (concurrentUser) return concurrentUser;

    const now = context.getNow();
    const user: User = {
      id: createId(),
      schemaVersion: SCHEMA_VERSION,
      displayName: '',
      email,
      preferredLanguage: language,
      createdAt: now.toISOString(),
      deletionRequestedAt: null,
    };
    transaction.create(users.doc(user.id), user);
    transaction.set(lockReference, {
      schemaVersion: SCHEMA_VERSION,
      userId: user.id,
      deleteAt: new Date(now.getTime() + HOUR_MS),
    });
    return user;
  });
}

/** Call it only after the person has proved that they hold the user's address. */
export async function createSession(context: Context, user: User): Promise<{ customToken: string }> {
  await acceptPendingInvitations(context, user.id);
  return { customToken: await context.auth.createCustomToken(user.id) };
}
