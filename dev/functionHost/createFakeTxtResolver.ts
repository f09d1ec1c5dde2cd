import { listDocuments } from '@lanyard/functions/src/core/documents';
import { getDnsRecord, getSsoConnections } from '@lanyard/functions/src/sso/ssoConnections';
import type { Firestore } from 'firebase-admin/firestore';

/** Answers as if every `.example` domain had published its verification record, and no other domain had. */
export function createFakeTxtResolver(firestore: Firestore) {
  return async (hostname: string): Promise<string[][]> => {
    if (!hostname.endsWith('.example')) return [['lanyard-verification=unrelated']];
    const connections = await listDocuments(getSsoConnections({ firestore }));
    return connections.map(getDnsRecord).flatMap(({ name, value }) => (name === hostname ? [[value]] : []));
  };
}
