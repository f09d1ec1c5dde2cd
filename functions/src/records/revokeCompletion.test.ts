import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { revokeCompletion } from '@lanyard/domain/api/records';
import type { Completion } from '@lanyard/domain/entities/completion';
import { beforeEach, expect, it } from 'vitest';
import { getDocument } from '../core/documents';
import { createRecordScenario, type RecordScenario } from './testing/recordScenario';

const backend = await useTestBackend();
let scenario: RecordScenario;
let completion: Completion;

beforeEach(async () => {
  backend.clock.setNow('2027-03-10T00:00:00Z');
  scenario = await createRecordScenario(backend);
  completion = await scenario.sign();
});

it('changes only the status and the revocation', async () => {
  await scenario.revoke(completion.id, '  Signed by\na colleague ');

  expect(await getDocument(scenario.completions.doc(completion.id))).toEqual({
    ...completion,
    status: 'revoked',
    revocation: { revokedAt: '2027-03-10T00:00:00.000Z', reason: 'Signed by a colleague' },
  });
});

it('makes the training required again', async () => {
  await scenario.revoke(completion.id);

  expect((await scenario.getMembership()).completionSummary).toEqual({});
});

it('falls back to an earlier completion of the same version', async () => {
  backend.clock.advance(60_000);
  const later = await scenario.sign();

  await scenario.revoke(later.id);

  expect((await scenario.getMembership()).completionSummary[scenario.version.id]?.completionId).toBe(
    completion.id,
  );
});

it('keeps the first reason on a repeat', async () => {
  await scenario.revoke(completion.id, 'First');

  expect((await scenario.revoke(completion.id, 'Second')).revocation?.reason).toBe('First');
});

it('refuses a blank reason', async () => {
  await expect(scenario.revoke(completion.id, '  ')).rejects.toMatchObject({ code: 'invalid-request' });
});

it.each(['supervisorId', 'workerId'] as const)('refuses the %s', async (caller) => {
  const request = { orgId: scenario.orgId, completionId: completion.id, reason: 'Mistake' };

  await expect(backend.callAs(scenario[caller], revokeCompletion, request)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

it("refuses another organisation's completion", async () => {
  const other = await createRecordScenario(backend);

  await expect(other.revoke(completion.id)).rejects.toMatchObject({ code: 'not-found' });
});
