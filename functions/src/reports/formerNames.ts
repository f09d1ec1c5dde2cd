import { listFormerNames } from '@lanyard/domain/api/reports';
import { requireAdmin } from '../core/access';
import type { Context } from '../core/context';
import { listDocuments } from '../core/documents';
import { defineHandler } from '../core/feature';
import { readAll } from '../records/batchedReads';
import { getRecordCollections } from '../records/collections';

/** Returns the name on the latest completion of a person whose membership has none. */
export async function findNameAtSigning(
  context: Context,
  orgId: string,
  userId: string,
): Promise<string | null> {
  const [completion] = await listDocuments(
    getRecordCollections(context)
      .completions.where('orgId', '==', orgId)
      .where('userId', '==', userId)
      .orderBy('completedDate', 'desc')
      .orderBy('completedAt', 'desc')
      .limit(1),
  );
  return completion?.workerName ?? null;
}

export const listFormerNamesHandler = defineHandler(listFormerNames, async ({ orgId }, context) => {
  await requireAdmin(context, orgId);
  const { memberships, auditEvents } = context.collections;
  const [deletedMembers, renameEvents] = await Promise.all([
    listDocuments(memberships.where('orgId', '==', orgId).where('displayName', '==', '')),
    listDocuments(auditEvents.where('orgId', '==', orgId).where('type', '==', 'member.renamed')),
  ]);
  const deletedPeople = await readAll(deletedMembers, async ({ userId }) => [
    { userId, name: await findNameAtSigning(context, orgId, userId) },
  ]);
  // The actor of a rename is the person under their previous name.
  const renamedPeople = renameEvents.map(({ actor }) => ({
    userId: actor?.userId,
    name: actor?.displayName,
  }));

  return {
    people: [...deletedPeople, ...renamedPeople].flatMap(({ userId, name }) =>
      userId && name ? { userId, name } : [],
    ),
  };
});
