import { exportJWK, generateKeyPair } from 'jose';
import { beforeEach, expect, it } from 'vitest';
import { ERASED_COMPLETION_FIELDS, hashCompletion } from './recordHashes';
import { createPublicKeys, createSeal } from './seals';
// Frozen: records like these are stored for seven years. Never regenerate it to make a test pass.
import fixture from './testing/recordSetV1.json';
import { verifyRecordSet, type RecordSet } from './verifyRecordSet';

let records: RecordSet;

beforeEach(() => {
  records = JSON.parse(JSON.stringify(fixture.records));
});

async function listProblems(now = '2027-06-01T00:00:00Z') {
  const findings = await verifyRecordSet(records, {
    publicKeys: createPublicKeys(fixture.keySet),
    now: new Date(now),
  });
  return findings.map(({ recordType, problem }) => `${recordType} ${problem}`);
}

function eraseCompletion() {
  const [completion] = records.completions;
  Object.assign(completion!, ERASED_COMPLETION_FIELDS);
  completion!.revocation!.reason = null;
  records.signatures = [];
}

it('verifies receipts and checkpoints of schema version 1', async () => {
  expect(await listProblems()).toEqual([]);
});

it('verifies a subset that leaves out covered events', async () => {
  records.auditEvents = records.auditEvents.filter(({ type }) => type !== 'module.created');

  expect(await listProblems()).toEqual([]);
});

it('rejects a receipt signed again with another key under the same kid', async () => {
  const { privateKey } = await generateKeyPair('EdDSA', { extractable: true });
  const otherKey = { ...(await exportJWK(privateKey)), kid: fixture.keySet.keys[0]!.kid };
  const completion = records.completions[0]!;
  completion.receipt = await createSeal('lanyard-receipt', hashCompletion(completion), otherKey);

  expect(await listProblems()).toEqual(['completion seal-invalid']);
});

it("rejects a checkpoint's signature used as a receipt", async () => {
  records.completions[0]!.receipt = records.checkpoints[0]!.signature;

  expect(await listProblems()).toEqual(['completion seal-invalid']);
});

it('rejects a receipt that is not a JWS', async () => {
  records.completions[0]!.receipt = 'not a receipt';

  expect(await listProblems()).toEqual(['completion seal-invalid']);
});

it('rejects a completion erased on the last day of retention at its site', async () => {
  eraseCompletion();

  expect(await listProblems('2034-01-11T12:59:00Z')).toEqual(['completion erased-early']);
});

it('accepts a completion erased on the day after', async () => {
  eraseCompletion();

  expect(await listProblems('2034-01-11T13:00:00Z')).toEqual([]);
});

it('rejects a name written into an erased completion', async () => {
  eraseCompletion();
  records.completions[0]!.workerName = 'Someone Else';

  expect(await listProblems('2035-01-01T00:00:00Z')).toEqual(['completion altered']);
});

it.each([
  ['completions', 'completion missing'],
  ['attempts', 'attempt missing'],
  ['moduleVersions', 'moduleVersion missing'],
  ['signatures', 'completion signature-altered'],
] as const)('rejects a set without its %s', async (collection, expectedProblem) => {
  records[collection] = [];

  expect(await listProblems()).toEqual([expectedProblem]);
});

it('rejects a chain without its first checkpoint', async () => {
  records.checkpoints.shift();

  expect(await listProblems()).toEqual(['checkpoint missing']);
});

it('rejects an event that no checkpoint covers', async () => {
  records.auditEvents.push({ ...records.auditEvents[0]!, id: 'inserted', checkpointId: null });

  expect(await listProblems()).toEqual(['auditEvent not-in-log']);
});
