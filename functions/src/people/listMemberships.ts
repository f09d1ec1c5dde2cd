import { listMemberships } from '@lanyard/domain/api/workforce';
import { packMemberships } from '@lanyard/domain/dashboard/packedMemberships';
import { MINUTE_MS } from '@lanyard/domain/dates';
import type { Membership } from '@lanyard/domain/entities/membership';
import { FieldPath, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { requireAdmin } from '../core/access';
import { defineHandler } from '../core/feature';

/** Memberships and their summary entries. A full page packs into about 16 MB; a response may hold 32 MB. */
const PAGE_ENTRY_COUNT = 150_000;

/** A membership's own fields take about as many bytes as this many summary entries. */
const ENTRY_COUNT_PER_MEMBERSHIP = 8;

/** A function sets `updatedAt` before it commits. */
const COMMIT_DELAY_MS = 5 * MINUTE_MS;

/** Streams the results, so that the snapshots of a whole page are never in memory together. */
export async function readMembershipPage(query: Query<Membership, Membership>, maxEntryCount: number) {
  const memberships: Membership[] = [];
  let entryCount = 0;
  for await (const snapshot of query.stream() as AsyncIterable<unknown>) {
    const membership = (snapshot as QueryDocumentSnapshot<Membership>).data();
    memberships.push(membership);
    entryCount += ENTRY_COUNT_PER_MEMBERSHIP + Object.keys(membership.completionSummary).length;
    if (entryCount >= maxEntryCount) return { memberships, nextCursor: membership.id };
  }
  return { memberships, nextCursor: null };
}

export const listMembershipsHandler = defineHandler(
  listMemberships,
  async ({ orgId, cursor }, context) => {
    await requireAdmin(context, orgId);
    const completeUntil = new Date(context.getNow().getTime() - COMMIT_DELAY_MS).toISOString();
    const query = context.collections.memberships.where('orgId', '==', orgId).orderBy(FieldPath.documentId());
    const { memberships, nextCursor } = await readMembershipPage(
      cursor === null ? query : query.startAfter(cursor),
      PAGE_ENTRY_COUNT,
    );
    return { memberships: packMemberships(memberships), nextCursor, completeUntil };
  },
  { memory: '2GiB', concurrency: 8, timeoutSeconds: 120 },
);
