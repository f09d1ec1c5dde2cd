import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { hashJson } from '@lanyard/domain/hash';
import { getCollection } from '../core/collections';
import type { Context } from '../core/context';

interface SsoIdentity {
  schemaVersion: number;
  userId: string;
}

export function getSsoIdentities(context: Context) {
  return getCollection<SsoIdentity>(context.firestore, 'ssoIdentities');
}

/** An `email` claim can change or be unverified, so an identity is keyed on issuer and subject. */
export function getSsoIdentityId(orgId: string, issuer: string, subject: string): string {
  return hashJson({ orgId, issuer, subject });
}

export async function linkSsoIdentity(context: Context, identityId: string, userId: string): Promise<void> {
  await getSsoIdentities(context).doc(identityId).set({ schemaVersion: SCHEMA_VERSION, userId });
}
