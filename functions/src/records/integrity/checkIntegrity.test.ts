import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import {
  continueIntegrityCheck,
  FIRST_INTEGRITY_CURSOR,
  startIntegrityCheck,
} from '@lanyard/domain/api/records';
import { getCheckpointId } from '@lanyard/domain/entities/checkpoint';
import type { Completion } from '@lanyard/domain/entities/completion';
import { calculateContentHash } from '@lanyard/domain/entities/moduleVersion';
import { ERASED_COMPLETION_FIELDS, getRecordEventId } from '@lanyard/domain/records/recordHashes';
import { buildAuditEvent, buildDrawnSignature } from '@lanyard/domain/testing/recordBuilders';
import { FieldValue } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, it } from 'vitest';
import { listDocuments } from '../../core/documents';
import { createCheckpoint } from '../createCheckpoint';
import { createRecordScenario, type RecordScenario } from '../testing/recordScenario';

const backend = await useTestBackend();
const { auditEvents, moduleVersions } = backend.collections;
let scenario: RecordScenario;
let completion: Completion;
let signedEventId: string;

/** Checkpoint 1 covers the module, and checkpoint 2 the attempt and the completion. */
beforeEach(async () => {
  scenario = await createRecordScenario(backend);
  await createCheckpoint(backend.context, scenario.orgId);
  completion = await scenario.sign();
  signedEventId = getRecordEventId('completion.signed', completion.id);
  await createCheckpoint(backend.context, scenario.orgId);
});

async function listProblems() {
  const { findings } = await scenario.checkIntegrity();
  return findings.map(({ recordType, recordId, problem }) => [recordType, recordId, problem]);
}

function getCheckpoint(sequence: number) {
  return scenario.checkpoints.doc(getCheckpointId(scenario.orgId, sequence));
}

describe('an untouched log', () => {
  it('passes, with every record counted', async () => {
    await scenario.revoke(completion.id);

    expect(await scenario.checkIntegrity()).toEqual({ totalCount: 8, checkedCount: 8, findings: [] });
  });

  it('passes after the worker, site and organisation are renamed', async () => {
    const { memberships, organisations, sites } = backend.collections;
    await memberships.doc(`${scenario.orgId}_${scenario.workerId}`).update({ displayName: 'Renamed' });
    await sites.doc(scenario.siteId).update({ name: 'Renamed' });
    await organisations.doc(scenario.orgId).update({ name: 'Renamed' });

    expect(await listProblems()).toEqual([]);
  });
});

describe('a changed record', () => {
  it.each([
    ['score', { scorePct: 80 }],
    ['date', { signedAt: '2026-01-01T00:00:00.000Z' }],
    ['retention date', { retainUntil: '2020-01-01' }],
    ['worker name', { workerName: 'Someone Else' }],
    ['location', { location: { lat: -33.86, lng: 151.21 } }],
    ['field type', { version: 'one' }],
    ['set of fields', { siteName: FieldValue.delete() }],
  ])('detects a changed %s in a completion', async (_name, changes: object) => {
    await scenario.completions.doc(completion.id).update(changes);

    expect(await listProblems()).toEqual([['completion', completion.id, 'altered']]);
  });

  it('detects a changed signature', async () => {
    await scenario.signatures.doc(completion.id).update({ content: buildDrawnSignature(1) });

    expect(await listProblems()).toEqual([['completion', completion.id, 'signature-altered']]);
  });

  it('detects changed answers', async () => {
    await scenario.attempts.doc(completion.attemptId).update({ answers: [] });

    expect(await listProblems()).toEqual([['attempt', completion.attemptId, 'altered']]);
  });

  it('detects changed step text, even with a recomputed contentHash', async () => {
    const steps = scenario.version.steps.map((step) => ({ ...step, body: { en: 'Always wear a harness.' } }));
    const changed = { ...scenario.version, steps };
    await moduleVersions.doc(changed.id).set({ ...changed, contentHash: calculateContentHash(changed) });

    expect(await listProblems()).toEqual([['moduleVersion', changed.id, 'altered']]);
  });

  it.each([
    ['time', { at: '2026-01-01T00:00:00.000Z' }],
    ['actor name', { 'actor.displayName': 'Someone Else' }],
  ])('detects a changed %s in an event', async (_name, changes: object) => {
    await auditEvents.doc(signedEventId).update(changes);

    expect(await listProblems()).toEqual([['auditEvent', signedEventId, 'altered']]);
  });

  it('detects a changed event that was sent to a new checkpoint', async () => {
    await auditEvents.doc(signedEventId).update({ at: '2026-01-01T00:00:00.000Z', checkpointId: null });

    expect((await listProblems()).map(([, recordId]) => recordId)).toEqual([signedEventId]);
  });

  it('detects a changed checkpoint', async () => {
    await getCheckpoint(1).update({ createdAt: '2026-01-01T00:00:00.000Z' });

    expect(await listProblems()).toEqual([['checkpoint', getCheckpoint(1).id, 'altered']]);
  });

  it('detects a revoked status set back to verified', async () => {
    await scenario.revoke(completion.id);
    await scenario.completions.doc(completion.id).set(completion);

    expect(await listProblems()).toEqual([['completion', completion.id, 'status-mismatch']]);
  });

  it('detects a changed revocation reason', async () => {
    await scenario.revoke(completion.id);
    await scenario.completions.doc(completion.id).update('revocation.reason', 'Another reason');

    expect(await listProblems()).toEqual([['completion', completion.id, 'status-mismatch']]);
  });

  it('detects personal fields erased before retainUntil', async () => {
    await scenario.completions.doc(completion.id).update(ERASED_COMPLETION_FIELDS);
    await scenario.signatures.doc(completion.id).delete();

    expect(await listProblems()).toEqual([['completion', completion.id, 'erased-early']]);
  });
});

describe('a deleted record', () => {
  it('names a deleted completion by its worker and module', async () => {
    await scenario.completions.doc(completion.id).delete();

    expect((await scenario.checkIntegrity()).findings).toEqual([
      {
        recordType: 'completion',
        recordId: completion.id,
        problem: 'missing',
        label: 'Minh Nguyễn · Working at heights',
      },
    ]);
  });

  it('detects a deleted event', async () => {
    await auditEvents.doc(signedEventId).delete();

    expect(await listProblems()).toContainEqual(['auditEvent', signedEventId, 'missing']);
  });

  it.each([1, 2])('detects that checkpoint %i of 2 was deleted', async (sequence) => {
    await getCheckpoint(sequence).delete();

    expect(await listProblems()).toEqual([['checkpoint', getCheckpoint(sequence).id, 'missing']]);
  });

  async function deleteLastCheckpointWithItsRecords() {
    const events = await listDocuments(auditEvents.where('checkpointId', '==', getCheckpoint(2).id));
    const references = [
      ...events.map(({ id }) => auditEvents.doc(id)),
      scenario.completions.doc(completion.id),
      scenario.attempts.doc(completion.attemptId),
      getCheckpoint(2),
    ];
    await Promise.all(references.map((reference) => reference.delete()));
  }

  it('detects the last checkpoint deleted with everything that it covers', async () => {
    await deleteLastCheckpointWithItsRecords();

    expect(await listProblems()).toEqual([['checkpoint', getCheckpoint(2).id, 'missing']]);
  });

  it('still detects that deletion after the chain has grown', async () => {
    await deleteLastCheckpointWithItsRecords();
    await scenario.sign();

    expect(await listProblems()).toEqual([['checkpoint', getCheckpoint(2).id, 'missing']]);
  });
});

describe('an inserted record', () => {
  it('detects a completion copied under another id', async () => {
    const id = `copy-${completion.id}`;
    await scenario.completions.doc(id).set(completion);

    expect(await listProblems()).toEqual([['completion', id, 'not-in-log']]);
  });

  it('detects a completion inserted with an event of its own', async () => {
    const id = `inserted-${completion.id}`;
    const event = buildAuditEvent({
      id: getRecordEventId('completion.signed', id),
      orgId: scenario.orgId,
      entityId: id,
    });
    await scenario.completions.doc(id).set({ ...completion, id });
    await auditEvents.doc(event.id).set(event);

    expect(await listProblems()).toEqual([['completion', id, 'altered']]);
  });

  it('detects an event inserted into an earlier checkpoint', async () => {
    const { orgId } = scenario;
    const event = buildAuditEvent({
      id: `inserted-${orgId}`,
      orgId,
      type: 'site.created',
      checkpointId: getCheckpoint(1).id,
    });
    await auditEvents.doc(event.id).set(event);

    expect(await listProblems()).toEqual([['auditEvent', event.id, 'not-in-log']]);
  });
});

describe('paging', () => {
  it('follows the chain across pages of 50 checkpoints', async () => {
    for (let sequence = 3; sequence <= 52; sequence += 1) {
      const event = buildAuditEvent({
        id: `${scenario.orgId}-${sequence}`,
        orgId: scenario.orgId,
        type: 'site.updated',
      });
      await auditEvents.doc(event.id).set(event);
      await createCheckpoint(backend.context, scenario.orgId);
    }

    expect(await scenario.checkIntegrity()).toEqual({ totalCount: 57, checkedCount: 57, findings: [] });
  }, 60_000);

  it('reads every completion across pages of 500', async () => {
    const batch = backend.firestore.batch();
    for (let index = 0; index < 500; index += 1)
      batch.set(scenario.completions.doc(`${completion.id}-${index}`), completion);
    await batch.commit();

    expect(await listProblems()).toHaveLength(500);
  });
});

describe.each(['supervisorId', 'workerId'] as const)('called by the %s', (caller) => {
  it('refuses to start', async () => {
    const call = backend.callAs(scenario[caller], startIntegrityCheck, { orgId: scenario.orgId });

    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('refuses to continue', async () => {
    const call = backend.callAs(scenario[caller], continueIntegrityCheck, {
      orgId: scenario.orgId,
      cursor: FIRST_INTEGRITY_CURSOR,
    });

    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
