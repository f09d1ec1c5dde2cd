import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { buildTextPdf } from '@lanyard/dev/testing/documents/buildPdf';
import { uploadSourceDocument } from '@lanyard/dev/testing/documents/uploadSourceDocument';
import { createDraftModule } from '@lanyard/dev/testing/modules/createDraftModule';
import { removeMember } from '@lanyard/domain/api/people';
import { deleteAccount } from '@lanyard/domain/api/profile';
import type { Completion } from '@lanyard/domain/entities/completion';
import { getRecordEventId } from '@lanyard/domain/records/recordHashes';
import { beforeEach, expect, it, vi } from 'vitest';
import { writeAuditEvent } from '../../audit/writeAuditEvent';
import { findDocument, getDocument } from '../../core/documents';
import { recordDeletionRequest } from '../recordDeletionRequest';
import { createRecordScenario, type RecordScenario } from '../testing/recordScenario';

const backend = await useTestBackend();
const AFTER_RETENTION = '2034-03-11T01:00:00Z';
let scenario: RecordScenario;
let completion: Completion;

beforeEach(async () => {
  await backend.clearFirestore();
  backend.clock.setNow('2027-03-10T00:00:00Z');
  scenario = await createRecordScenario(backend);
  completion = await scenario.sign({ location: { lat: -33.86785, lng: 151.20732 } });
  await recordDeletionRequest(backend.context, scenario.workerId);
  // The deletion callable removes the profile.
  await backend.collections.users.doc(scenario.workerId).delete();
});

async function runJobAt(instant: string) {
  backend.clock.setNow(instant);
  await backend.runSchedule('pseudonymiseRecords');
}

async function listCollectionsContaining(text: string) {
  const collections = await backend.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return collections
    .filter((_collection, index) =>
      snapshots[index]!.docs.some((item) => JSON.stringify(item.data()).includes(text)),
    )
    .map(({ id }) => id);
}

it('erases nothing on the last day of retention', async () => {
  await runJobAt('2034-03-10T12:59:00Z');

  expect(await getDocument(scenario.completions.doc(completion.id))).toEqual(completion);
});

it("leaves the person's id, name and coordinates in no collection", async () => {
  await scenario.revoke(completion.id, 'Minh Nguyễn did not sign this');

  await runJobAt(AFTER_RETENTION);

  for (const text of [scenario.workerId, 'Minh Nguyễn', '33.86785']) {
    expect(await listCollectionsContaining(text)).toEqual([]);
  }
});

it("removes a former admin's id from their uploads and drafts on its first run", async () => {
  const { orgId } = scenario;
  const { userId } = await backend.fixtures.createMember(orgId, { role: 'admin' });
  await uploadSourceDocument(backend, { orgId, adminId: userId }, await buildTextPdf(1));
  await createDraftModule(backend, { orgId, adminId: userId });
  await backend.callAs(scenario.adminId, removeMember, { orgId, userId });
  await backend.callAs(userId, deleteAccount, {});

  await runJobAt('2027-03-11T00:00:00Z');

  expect(await listCollectionsContaining(userId)).toEqual(['auditEvents', 'deletionRequests', 'memberships']);
});

it('keeps the completion', async () => {
  await runJobAt(AFTER_RETENTION);

  expect(await getDocument(scenario.completions.doc(completion.id))).toMatchObject({
    userId: null,
    scorePct: 100,
  });
});

it('deletes the signature', async () => {
  await runJobAt(AFTER_RETENTION);

  expect(await findDocument(scenario.signatures.doc(completion.id))).toBeUndefined();
});

it('leaves a log that passes the integrity check', async () => {
  await scenario.revoke(completion.id);
  await scenario.checkIntegrity();

  await runJobAt(AFTER_RETENTION);

  expect((await scenario.checkIntegrity()).findings).toEqual([]);
});

it('keeps the records of a person who did not ask for deletion', async () => {
  const otherCompletion = await scenario.sign({}, scenario.supervisorId);

  await runJobAt(AFTER_RETENTION);

  expect(await getDocument(scenario.completions.doc(otherCompletion.id))).toEqual(otherCompletion);
});

it("keeps the admin's name on an event about the person", async () => {
  await scenario.revoke(completion.id);

  await runJobAt(AFTER_RETENTION);

  const eventId = getRecordEventId('completion.revoked', completion.id);
  expect(await getDocument(backend.collections.auditEvents.doc(eventId))).toMatchObject({
    actor: { displayName: 'Alex Carter' },
    subject: { displayName: null },
  });
});

it('erases each record when its own retention ends', async () => {
  backend.clock.setNow('2028-03-10T00:00:00Z');
  const later = await scenario.sign();

  await runJobAt(AFTER_RETENTION);
  expect(await getDocument(scenario.completions.doc(later.id))).toEqual(later);

  await runJobAt('2035-03-11T01:00:00Z');
  expect(await listCollectionsContaining(scenario.workerId)).toEqual([]);
});

it('unlinks an erased completion from a membership that is still retained', async () => {
  backend.clock.setNow('2028-03-10T00:00:00Z');
  const { orgId } = scenario;
  const batch = backend.firestore.batch();
  const subject = await scenario.getMembership();
  writeAuditEvent(backend.context, batch, {
    orgId,
    type: 'member.removed',
    entityId: orgId,
    actor: null,
    subject,
  });
  await batch.commit();

  await runJobAt(AFTER_RETENTION);

  expect((await scenario.getMembership()).completionSummary).toEqual({});
});

it('resumes on the next day after a failed batch', async () => {
  const createBatch = backend.firestore.batch.bind(backend.firestore);
  const batchSpy = vi.spyOn(backend.firestore, 'batch').mockImplementationOnce(createBatch);
  batchSpy.mockImplementationOnce(() => {
    throw new Error('simulated outage');
  });
  await runJobAt(AFTER_RETENTION);
  batchSpy.mockRestore();
  expect(await listCollectionsContaining(scenario.workerId)).toEqual([
    'attempts',
    'auditEvents',
    'deletionRequests',
    'memberships',
  ]);

  await runJobAt('2034-03-12T01:00:00Z');

  expect(await listCollectionsContaining(scenario.workerId)).toEqual([]);
});

it('refuses to revoke a pseudonymised completion', async () => {
  await runJobAt(AFTER_RETENTION);

  await expect(scenario.revoke(completion.id)).rejects.toMatchObject({ code: 'record-pseudonymised' });
});
