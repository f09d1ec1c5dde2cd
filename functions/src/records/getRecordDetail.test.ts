import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { getRecordDetail, submitAttempt } from '@lanyard/domain/api/records';
import type { Completion } from '@lanyard/domain/entities/completion';
import { buildAttemptSubmission, buildDrawnSignature } from '@lanyard/domain/testing/recordBuilders';
import { beforeEach, expect, it } from 'vitest';
import { createCheckpoint } from './createCheckpoint';
import { createRecordScenario, type RecordScenario } from './testing/recordScenario';

const backend = await useTestBackend();
let scenario: RecordScenario;
let completion: Completion;

beforeEach(async () => {
  scenario = await createRecordScenario(backend);
  await backend.callAs(
    scenario.workerId,
    submitAttempt,
    buildAttemptSubmission(scenario.version, { correctCount: 2 }),
  );
  completion = await scenario.sign();
});

function getDetail(userId = scenario.adminId, orgId = scenario.orgId) {
  return backend.callAs(userId, getRecordDetail, { orgId, completionId: completion.id });
}

it('returns every attempt and the signature to an admin', async () => {
  expect(await getDetail()).toMatchObject({
    attempts: [{ scorePct: 40 }, { scorePct: 100 }],
    signature: buildDrawnSignature(),
    checkpoint: null,
    findings: [],
  });
});

it('names the checkpoint that covers the signing', async () => {
  await createCheckpoint(backend.context, scenario.orgId);

  expect(await getDetail()).toMatchObject({ checkpoint: { sequence: 1 }, findings: [] });
});

it('names the admin who revoked the record', async () => {
  await scenario.revoke(completion.id);

  expect(await getDetail()).toMatchObject({ revokedByName: 'Alex Carter', findings: [] });
});

it('reports a changed pass mark in the version that was taught', async () => {
  await backend.collections.moduleVersions.doc(scenario.version.id).update({ passMark: 50 });

  expect((await getDetail()).findings).toMatchObject([{ recordType: 'moduleVersion', problem: 'altered' }]);
});

it("withholds the attempts and the signature from the site's supervisor", async () => {
  expect(await getDetail(scenario.supervisorId)).toMatchObject({ completion, attempts: [], signature: null });
});

it('refuses a supervisor of another site', async () => {
  const { userId } = await backend.fixtures.createMember(scenario.orgId, {
    role: 'supervisor',
    supervisedSiteIds: ['otherSite'],
  });

  await expect(getDetail(userId)).rejects.toMatchObject({ code: 'permission-denied' });
});

it('refuses a worker', async () => {
  await expect(getDetail(scenario.workerId)).rejects.toMatchObject({ code: 'permission-denied' });
});

it("refuses another organisation's admin", async () => {
  const other = await backend.fixtures.createOrganisation();

  await expect(getDetail(other.adminId, other.orgId)).rejects.toMatchObject({ code: 'not-found' });
});
