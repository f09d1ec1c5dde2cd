import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { type CompletionSubmission, type RecordSubmission, submitRecords } from '@lanyard/domain/api/records';
import { buildAttemptSubmission, buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';
import { beforeEach, expect, it } from 'vitest';
import { getDocument, listDocuments } from '../../core/documents';
import { createRecordScenario, type RecordScenario } from '../testing/recordScenario';

const backend = await useTestBackend();
let scenario: RecordScenario;

beforeEach(async () => {
  scenario = await createRecordScenario(backend);
});

/** Returns what a phone queues for one signed module. */
function buildSignedModule(request: CompletionSubmission): RecordSubmission[] {
  return [
    { kind: 'attempt', request: request.attempt },
    { kind: 'completion', request },
  ];
}

function submit(records: RecordSubmission[], userId = scenario.workerId) {
  return backend.callAs(userId, submitRecords, { records });
}

function listAttempts() {
  return listDocuments(scenario.attempts.where('orgId', '==', scenario.orgId));
}

it('stores records that pass the integrity check', async () => {
  await submit(buildSignedModule(buildCompletionSubmission(scenario.version)));

  expect((await scenario.checkIntegrity()).findings).toEqual([]);
});

it("adds each completion to the member's summary", async () => {
  const otherVersion = await backend.fixtures.publishModule(scenario.orgId);
  const versions = [scenario.version, otherVersion];

  await submit(versions.flatMap((version) => buildSignedModule(buildCompletionSubmission(version))));

  const { completionSummary } = await scenario.getMembership();
  expect(Object.keys(completionSummary).sort()).toEqual(versions.map(({ id }) => id).sort());
});

it('marks only the earlier of two attempts at a version as first', async () => {
  const requests = [3, 5].map((correctCount) => buildAttemptSubmission(scenario.version, { correctCount }));

  await submit(requests.map((request) => ({ kind: 'attempt', request })));

  const attempts = await Promise.all(requests.map(({ id }) => getDocument(scenario.attempts.doc(id))));
  expect(attempts).toMatchObject([{ isFirstAttempt: true }, { isFirstAttempt: false }]);
});

it('returns the same receipts for a repeat', async () => {
  const records = buildSignedModule(buildCompletionSubmission(scenario.version));

  const firstResponse = await submit(records);

  expect(await submit(records)).toEqual(firstResponse);
});

it('stores one completion for an attempt that is signed twice', async () => {
  const request = buildCompletionSubmission(scenario.version);

  const { completions } = await submit([
    { kind: 'completion', request },
    { kind: 'completion', request: { ...request, id: 'second' } },
  ]);

  expect(completions).toMatchObject([{ id: request.id }, { id: request.id }]);
});

it('stores nothing when one record is refused', async () => {
  const request = buildCompletionSubmission(scenario.version, { siteId: 'unjoined' });

  await expect(submit(buildSignedModule(request))).rejects.toMatchObject({ code: 'site-not-joined' });

  expect(await listAttempts()).toEqual([]);
});

it('refuses a caller from another organisation', async () => {
  const { workerId } = await backend.fixtures.createOrganisation();
  const records = buildSignedModule(buildCompletionSubmission(scenario.version));

  await expect(submit(records, workerId)).rejects.toMatchObject({ code: 'never-a-member' });
});

function buildAttemptRecords(recordCount: number): RecordSubmission[] {
  return Array.from({ length: recordCount }, () => ({
    kind: 'attempt',
    request: buildAttemptSubmission(scenario.version),
  }));
}

it('accepts 20 records', async () => {
  await submit(buildAttemptRecords(20));

  expect(await listAttempts()).toHaveLength(20);
});

it('refuses 21 records', async () => {
  await expect(submit(buildAttemptRecords(21))).rejects.toMatchObject({ code: 'invalid-request' });
});
