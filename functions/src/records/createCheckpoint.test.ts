import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { beforeEach, expect, it } from 'vitest';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { listDocuments } from '../core/documents';
import { findCheckpointCopy } from './checkpointCopies';
import { createCheckpoint } from './createCheckpoint';
import { createRecordScenario, type RecordScenario } from './testing/recordScenario';

const backend = await useTestBackend();
/** `module.created` and `module.published`. */
const INITIAL_EVENT_COUNT = 2;
let scenario: RecordScenario;

beforeEach(async () => {
  scenario = await createRecordScenario(backend);
});

async function growLog(eventCount: number) {
  const { orgId } = scenario;
  const batch = backend.firestore.batch();
  for (let index = INITIAL_EVENT_COUNT; index < eventCount; index += 1) {
    writeAuditEvent(backend.context, batch, {
      orgId,
      type: 'organisation.updated',
      entityId: orgId,
      actor: null,
    });
  }
  await batch.commit();
}

async function listEntryCounts({ checkpoints, orgId } = scenario) {
  const chain = await listDocuments(checkpoints.where('orgId', '==', orgId));
  return chain.map(({ entries }) => entries.length);
}

it('covers at most 400 events with each checkpoint, and repeats until none remain', async () => {
  await growLog(450);

  const latest = await createCheckpoint(backend.context, scenario.orgId);

  expect(latest?.sequence).toBe(2);
  expect(await listEntryCounts()).toEqual([400, 50]);
});

it('adds no checkpoint when every event is covered', async () => {
  const first = await createCheckpoint(backend.context, scenario.orgId);

  expect(await createCheckpoint(backend.context, scenario.orgId)).toEqual(first);
});

it('returns null for an empty log', async () => {
  const { orgId } = await backend.fixtures.createOrganisation();

  expect(await createCheckpoint(backend.context, orgId)).toBeNull();
});

it('covers each event once when it runs twice at once', async () => {
  await growLog(450);

  await Promise.all([1, 2].map(() => createCheckpoint(backend.context, scenario.orgId)));

  expect(await listEntryCounts()).toEqual([400, 50]);
  expect((await scenario.checkIntegrity()).findings).toEqual([]);
});

it('copies each checkpoint to the object store', async () => {
  const checkpoint = await createCheckpoint(backend.context, scenario.orgId);

  expect(await findCheckpointCopy(backend.context, checkpoint!.id)).toEqual(checkpoint);
});

it('covers every organisation on its schedule', async () => {
  const other = await createRecordScenario(backend);

  await backend.runSchedule('createCheckpoint');

  expect([await listEntryCounts(), await listEntryCounts(other)]).toEqual([[2], [2]]);
});

it('covers the events on the next run after an object store failure', async () => {
  await backend.setFault('objectStore', 'fail');
  await expect(createCheckpoint(backend.context, scenario.orgId)).rejects.toMatchObject({
    code: 'unavailable',
  });
  await backend.servers.clearFaults();

  expect(await createCheckpoint(backend.context, scenario.orgId)).toMatchObject({
    sequence: 1,
    isCopied: true,
  });
});
