import { getRecordDetail, type CheckpointSummary, type RecordDetail } from '@lanyard/domain/api/records';
import type { Checkpoint } from '@lanyard/domain/entities/checkpoint';
import type { Completion } from '@lanyard/domain/entities/completion';
import { canManageSite } from '@lanyard/domain/entities/membership';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { deduplicateFindings, type Finding } from '@lanyard/domain/records/findings';
import { verifyCheckpoints, verifyEvents } from '@lanyard/domain/records/verifyLog';
import { verifyRecordsAgainstEvents, type RecordSet } from '@lanyard/domain/records/verifyRecordSet';
import { requireRole } from '../core/access';
import type { Context } from '../core/context';
import { getOrganisationDocument } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { getVerificationOptions } from './checkCompletions';
import { getRecordCollections } from './collections';
import { readRecordSet } from './readRecordSet';

export function summariseCheckpoint(checkpoint: Checkpoint | null | undefined): CheckpointSummary | null {
  return checkpoint
    ? { sequence: checkpoint.sequence, createdAt: checkpoint.createdAt, hash: checkpoint.hash }
    : null;
}

function summariseVersion({
  sourceLanguage,
  passMark,
  questions,
  sourceDocuments,
  publishedAt,
}: ModuleVersion) {
  return { sourceLanguage, passMark, questions, sourceDocuments, publishedAt };
}

/** An event that is waiting for the next checkpoint is not a finding. */
async function checkRecordSet(context: Context, records: RecordSet): Promise<Finding[]> {
  const options = getVerificationOptions(context);
  const coveredEvents = records.auditEvents.filter(({ checkpointId }) => checkpointId !== null);
  return deduplicateFindings([
    ...(await verifyRecordsAgainstEvents(records, options)),
    ...(await verifyCheckpoints(records.checkpoints, options.publicKeys)),
    ...verifyEvents(coveredEvents, records.checkpoints, options.now),
  ]);
}

/** Returns a completion with its evidence and the result of verifying it. The caller checks access. */
async function readRecordDetail(context: Context, completion: Completion): Promise<RecordDetail> {
  const records = await readRecordSet(context, completion);
  const [version] = records.moduleVersions;
  const signedEvent = records.auditEvents.find(({ type }) => type === 'completion.signed');
  const revokedEvent = records.auditEvents.find(({ type }) => type === 'completion.revoked');
  return {
    completion,
    version: version ? summariseVersion(version) : null,
    attempts: records.attempts,
    signature: records.signatures[0]?.content ?? null,
    revokedByName: revokedEvent?.actor?.displayName ?? null,
    checkpoint: summariseCheckpoint(records.checkpoints.find(({ id }) => id === signedEvent?.checkpointId)),
    findings: await checkRecordSet(context, records),
  };
}

export const getRecordDetailHandler = defineHandler(
  getRecordDetail,
  async ({ orgId, completionId }, context) => {
    const membership = await requireRole(context, orgId, ['admin', 'supervisor']);
    const stored = await getOrganisationDocument(
      getRecordCollections(context).completions.doc(completionId),
      orgId,
    );
    const completion = { ...stored, id: completionId };
    if (membership.role === 'admin') return readRecordDetail(context, completion);

    if (completion.siteId === null || !canManageSite(membership, completion.siteId)) {
      const message = `caller does not supervise the site of completionId "${completionId}"`;
      throw createRefusal(getRecordDetail, 'permission-denied', message);
    }
    // As in firestore.rules, a supervisor reads the completion, but not its attempts or signature.
    return { ...(await readRecordDetail(context, completion)), attempts: [], signature: null };
  },
);
