import type { Database } from '@lanyard/app/src/services/database/Database';
import { packMemberships } from '@lanyard/domain/dashboard/packedMemberships';
import type { Membership } from '@lanyard/domain/entities/membership';

/** Answers `listMemberships` from `database`, because every admin screen calls it. */
export async function listFakeMemberships(database: Database, orgId: string) {
  const documents = await database.listDocuments({
    collection: 'memberships',
    where: [['orgId', '==', orgId]],
  });
  return {
    memberships: packMemberships(documents as Membership[]),
    nextCursor: null,
    completeUntil: new Date(0).toISOString(),
  };
}
