import type { SsoSettings } from '@lanyard/domain/api/sso';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent, type Person } from '../audit/writeAuditEvent';
import { getCollection } from '../core/collections';
import type { Context } from '../core/context';
import { listDocuments } from '../core/documents';

/** The id is the organisation's. No rule admits a client, because it holds the client secret. */
export interface SsoConnection {
  id: string;
  schemaVersion: number;
  domain: string;
  issuer: string;
  clientId: string;
  clientSecret: string | null;
  verificationToken: string;
  isVerified: boolean;
}

export function getSsoConnections(context: Pick<Context, 'firestore'>) {
  return getCollection<SsoConnection>(context.firestore, 'ssoConnections');
}

/** At most one organisation has verified a domain. */
export async function findVerifiedConnection(
  context: Context,
  domain: string,
  transaction?: Transaction,
): Promise<SsoConnection | undefined> {
  const query = getSsoConnections(context).where('domain', '==', domain).where('isVerified', '==', true);
  const [connection] = await listDocuments(query, transaction);
  return connection;
}

export function getDnsRecord({ domain, verificationToken }: SsoConnection): SsoSettings['dnsRecord'] {
  return { name: `_lanyard.${domain}`, value: `lanyard-verification=${verificationToken}` };
}

export function deleteSsoConnection(
  context: Context,
  transaction: Transaction,
  { id: orgId, domain }: SsoConnection,
  actor: Person,
): void {
  transaction.delete(getSsoConnections(context).doc(orgId));
  writeAuditEvent(context, transaction, {
    orgId,
    type: 'sso.removed',
    entityId: orgId,
    actor,
    details: { domain },
  });
}
