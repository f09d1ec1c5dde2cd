import { exportMyData } from '@lanyard/domain/api/profile';
import type { AuditEvent } from '@lanyard/domain/entities/auditEvent';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import type { UserContext } from '../core/context';
import { getDocument, listDocuments } from '../core/documents';
import { defineHandler } from '../core/feature';
import { getRecordCollections } from '../records/collections';
import { listPersonalDocuments } from './personalDocuments';

/** Leaves out the event's other person, whose name is not the caller's data. */
function describeEvent({ orgId, type, at, details, actor, subject }: AuditEvent, userId: string) {
  return {
    orgId,
    type,
    at,
    details,
    isByYou: actor?.userId === userId,
    isAboutYou: subject?.userId === userId,
  };
}

async function listActivity({ collections, userId }: UserContext) {
  const [ownEvents, eventsAboutUser] = await Promise.all([
    listDocuments(collections.auditEvents.where('actor.userId', '==', userId)),
    listDocuments(collections.auditEvents.where('subject.userId', '==', userId)),
  ]);
  return [...ownEvents, ...eventsAboutUser.filter(({ actor }) => actor?.userId !== userId)]
    .sort((first, second) => first.at.localeCompare(second.at))
    .map((event) => describeEvent(event, userId));
}

export const exportMyDataHandler = defineHandler(
  exportMyData,
  async (_request, context) => {
    const { collections, userId } = context;
    const records = getRecordCollections(context);
    const profile = await getDocument(collections.users.doc(userId));
    const [memberships, completions, signatures, attempts, activity, otherEntries] = await Promise.all([
      listDocuments(collections.memberships.where('userId', '==', userId)),
      listDocuments(records.completions.where('userId', '==', userId)),
      listDocuments(records.signatures.where('userId', '==', userId)),
      listDocuments(records.attempts.where('userId', '==', userId)),
      listActivity(context),
      Promise.all(
        listPersonalDocuments(context, profile).map(async ({ name, query, exportedFields }) => [
          name,
          await listDocuments(query.select(...exportedFields)),
        ]),
      ),
    ]);

    const data = {
      schemaVersion: SCHEMA_VERSION,
      exportedAt: context.getNow().toISOString(),
      profile,
      memberships,
      completions,
      attempts,
      ...Object.fromEntries(otherEntries),
      activity,
      signatures,
    };
    return { json: JSON.stringify(data, null, 2) };
  },
  { memory: '512MiB' },
);
