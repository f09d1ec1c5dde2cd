import type { User } from '@lanyard/domain/entities/user';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { listDocuments } from '../core/documents';
import { createId } from '../core/random';
import { acceptPendingInvitations } from '../people/acceptInvitations';

export async function findUserByEmail(
  context: Context,
  email: string,
  transaction?: Transaction,
): Promise<User | undefined> {
  const [user] = await listDocuments(
    context.collections.users.where('email', '==', email).limit(1),
    transaction,
  );
  return user;
}

/** The id is random, because it is all that Firebase Authentication receives. */
export function createUser(
  context: Context,
  transaction: Transaction,
  email: string,
  language: string,
): User {
  const user: User = {
    id: createId(),
    schemaVersion: SCHEMA_VERSION,
    displayName: '',
    email,
    preferredLanguage: language,
    createdAt: context.getNow().toISOString(),
    deletionRequestedAt: null,
  };
  transaction.create(context.collections.users.doc(user.id), user);
  return user;
}

/** Call it only after the person has proved that they hold the user's address. */
export async function createSession(context: Context, user: User): Promise<{ customToken: string }> {
  await acceptPendingInvitations(context, user.id);
  return { customToken: await context.auth.createCustomToken(user.id) };
}
