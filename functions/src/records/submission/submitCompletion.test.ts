import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { submitAttempt, submitCompletion } from '@lanyard/domain/api/records';
import { getRecordEventId } from '@lanyard/domain/records/recordHashes';
import { addTranslation, buildDraftContent } from '@lanyard/domain/testing/draftBuilders';
import {
  buildAttemptSubmission,
  buildCompletionSubmission,
  buildDrawnSignature,
} from '@lanyard/domain/testing/recordBuilders';
import { beforeEach, describe, expect, it } from 'vitest';
import { getDocument, listDocuments } from '../../core/documents';
import { createRecordScenario, type RecordScenario } from '../testing/recordScenario';

const backend = await useTestBackend();
let scenario: RecordScenario;

beforeEach(async () => {
  backend.clock.setNow('2027-03-01T00:00:00Z');
  scenario = await createRecordScenario(backend, addTranslation(buildDraftContent(), 'vi'));
  backend.clock.setNow('2027-03-10T00:00:00Z');
});

function updateWorker(fields: object) {
  return backend.collections.memberships.doc(`${scenario.orgId}_${scenario.workerId}`).update(fields);
}

function listRecords(collection: 'attempts' | 'completions') {
  return listDocuments(backend.firestore.collection(collection).where('orgId', '==', scenario.orgId));
}

describe('submitAttempt', () => {
  it('stores a failed attempt with its incorrect questions', async () => {
    const attempt = buildAttemptSubmission(scenario.version, { correctCount: 3 });

    const grade = await backend.callAs(scenario.workerId, submitAttempt, attempt);

    expect(grade).toEqual({ scorePct: 60, passed: false });
    expect(await listRecords('attempts')).toMatchObject([
      { incorrectQuestionIds: ['question4', 'question5'] },
    ]);
  });

  it('marks only the first attempt at a version as first', async () => {
    const attempts = [3, 5].map((correctCount) => buildAttemptSubmission(scenario.version, { correctCount }));
    for (const attempt of attempts) await backend.callAs(scenario.workerId, submitAttempt, attempt);

    const stored = await Promise.all(attempts.map(({ id }) => getDocument(scenario.attempts.doc(id))));

    expect(stored.map(({ isFirstAttempt }) => isFirstAttempt)).toEqual([true, false]);
  });

  it('keeps the stored grade when an id is repeated with better answers', async () => {
    const attempt = buildAttemptSubmission(scenario.version, { correctCount: 1 });
    await backend.callAs(scenario.workerId, submitAttempt, attempt);

    const repeat = buildAttemptSubmission(scenario.version, { id: attempt.id });

    expect(await backend.callAs(scenario.workerId, submitAttempt, repeat)).toEqual({
      scorePct: 20,
      passed: false,
    });
  });

  it('refuses a person who was never a member', async () => {
    const call = backend.callAs('stranger', submitAttempt, buildAttemptSubmission(scenario.version));

    await expect(call).rejects.toMatchObject({ code: 'never-a-member' });
  });
});

describe('submitCompletion', () => {
  it('takes a snapshot of the worker, the workplace and the language', async () => {
    const crew = await backend.fixtures.createCrew(scenario.site);
    const jobRole = await backend.fixtures.createJobRole(scenario.orgId);
    await updateWorker({ companyName: 'Apex Formwork', crewIds: [crew.id], jobRoleId: jobRole.id });

    const completion = await scenario.sign({
      attempt: buildAttemptSubmission(scenario.version, { language: 'vi', correctCount: 4 }),
    });

    expect(completion).toMatchObject({
      status: 'verified',
      workerName: 'Minh Nguyễn',
      companyName: 'Apex Formwork',
      organisationName: 'Southbank Constructions',
      siteName: 'Harbour Tower',
      crewName: 'Formwork crew',
      jobRoleName: 'Carpenter',
      moduleTitle: 'Working at heights',
      localisedModuleTitle: '[vi] Working at heights',
      translationState: 'machine',
      scorePct: 80,
      isSelfIssued: false,
      retainUntil: '2034-03-10',
    });
  });

  it('writes the signature, the summary entry and the audit event', async () => {
    const { id } = await scenario.sign();

    const event = await getDocument(
      backend.collections.auditEvents.doc(getRecordEventId('completion.signed', id)),
    );
    expect(event.details).toMatchObject({ moduleTitle: 'Working at heights', scorePct: 100 });
    expect((await getDocument(scenario.signatures.doc(id))).content).toEqual(buildDrawnSignature());
    expect(await scenario.getMembership()).toMatchObject({
      completionSummary: { [scenario.version.id]: { completionId: id, version: 1 } },
      updatedAt: '2027-03-10T00:00:00.000Z',
    });
  });

  it("marks an admin's own record as self-issued", async () => {
    expect(await scenario.sign({}, scenario.adminId)).toMatchObject({ isSelfIssued: true, siteId: null });
  });

  it('returns the same receipt for a repeat', async () => {
    const submission = buildCompletionSubmission(scenario.version);
    const first = await scenario.sign(submission);
    backend.clock.advance(60_000);

    expect(await scenario.sign(submission)).toEqual(first);
  });

  it('stores one completion when an attempt is signed twice at once', async () => {
    const attempt = buildAttemptSubmission(scenario.version);

    const [first, second] = await Promise.all([scenario.sign({ attempt }), scenario.sign({ attempt })]);

    expect(second).toEqual(first);
    expect(await listRecords('completions')).toHaveLength(1);
  });

  it('accepts a removed member at a site that they have left', async () => {
    await updateWorker({ status: 'removed', siteIds: [], pastSiteIds: [scenario.siteId] });

    expect(await scenario.sign({ siteId: scenario.siteId })).toMatchObject({ siteName: 'Harbour Tower' });
  });

  it('accepts a version of an archived module', async () => {
    await backend.collections.modules.doc(scenario.version.moduleId).update({ status: 'archived' });

    expect(await scenario.sign()).toMatchObject({ status: 'verified' });
  });

  it('keeps the later completion in the summary when an earlier one arrives after it', async () => {
    const later = await scenario.sign();
    await scenario.sign({ signedAt: '2027-03-05T00:00:00.000Z' });

    expect((await scenario.getMembership()).completionSummary[scenario.version.id]?.completionId).toBe(
      later.id,
    );
  });

  it('keeps version 2 in the summary when version 1 arrives after it', async () => {
    const { orgId, version } = scenario;
    const version2 = await backend.fixtures.publishModule(orgId, { moduleId: version.moduleId, version: 2 });
    await scenario.sign({ attempt: buildAttemptSubmission(version2) });
    await scenario.sign({ signedAt: '2027-03-05T00:00:00.000Z' });

    expect(Object.keys((await scenario.getMembership()).completionSummary).sort()).toEqual([
      version.id,
      version2.id,
    ]);
  });

  it('flags a clock that was reset to 2001, and retains from the time of receipt', async () => {
    expect(await scenario.sign({ signedAt: '2001-01-01T00:00:00.000Z' })).toMatchObject({
      isClockFlagged: true,
      completedAt: '2027-03-10T00:00:00.000Z',
      retainUntil: '2034-03-10',
    });
  });
});

describe('submitCompletion refusals', () => {
  it('refuses a failed attempt', async () => {
    const attempt = buildAttemptSubmission(scenario.version, { correctCount: 3 });

    await expect(scenario.sign({ attempt })).rejects.toMatchObject({ code: 'attempt-not-passed' });
    expect(await listRecords('completions')).toEqual([]);
  });

  it('refuses a stored failed attempt that is sent again with correct answers', async () => {
    const failed = buildAttemptSubmission(scenario.version, { correctCount: 0 });
    await backend.callAs(scenario.workerId, submitAttempt, failed);
    const attempt = buildAttemptSubmission(scenario.version, { id: failed.id });

    await expect(scenario.sign({ attempt })).rejects.toMatchObject({ code: 'attempt-not-passed' });
  });

  it("refuses another user's attempt", async () => {
    const attempt = buildAttemptSubmission(scenario.version);
    await backend.callAs(scenario.supervisorId, submitAttempt, attempt);

    await expect(scenario.sign({ attempt })).rejects.toMatchObject({ code: 'attempt-of-another-user' });
  });

  it("refuses the id of another user's completion", async () => {
    const { id } = await scenario.sign({}, scenario.supervisorId);

    await expect(scenario.sign({ id })).rejects.toMatchObject({ code: 'completion-of-another-user' });
  });

  it('refuses a wrong contentHash', async () => {
    const attempt = buildAttemptSubmission(scenario.version, { contentHash: '0'.repeat(64) });

    await expect(scenario.sign({ attempt })).rejects.toMatchObject({ code: 'content-hash-mismatch' });
  });

  it('refuses an empty signature', async () => {
    const signature = { ...buildDrawnSignature(), strokes: [] };

    await expect(scenario.sign({ signature })).rejects.toMatchObject({ code: 'signature-empty' });
  });

  it('refuses a signature above 8 KB', async () => {
    const drawn = buildDrawnSignature();
    const signature = { ...drawn, strokes: Array.from({ length: 20 }, () => drawn.strokes[0]!) };

    await expect(scenario.sign({ signature })).rejects.toMatchObject({ code: 'signature-too-large' });
  });

  it('refuses a site that the worker never joined', async () => {
    const { site } = await backend.fixtures.createSite(scenario.orgId);

    await expect(scenario.sign({ siteId: site.id })).rejects.toMatchObject({ code: 'site-not-joined' });
  });

  it("refuses another organisation's version", async () => {
    const { moduleVersion } = await backend.fixtures.createOrganisationWithTraining();
    const attempt = buildAttemptSubmission(moduleVersion, { orgId: scenario.orgId });

    await expect(scenario.sign({ attempt })).rejects.toMatchObject({ code: 'not-found' });
  });

  it('refuses a person who was never a member', async () => {
    await expect(scenario.sign({}, 'stranger')).rejects.toMatchObject({ code: 'never-a-member' });
  });

  it('refuses a signed-out caller', async () => {
    const call = backend.callAs(null, submitCompletion, buildCompletionSubmission(scenario.version));

    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
