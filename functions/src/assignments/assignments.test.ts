import { createUniqueId } from '@lanyard/dev/testing/backend/fixtures';
import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { createAssignment, endAssignment, updateAssignment } from '@lanyard/domain/api/assignments';
import { getQuizResults } from '@lanyard/domain/api/dashboard';
import { submitAttempt } from '@lanyard/domain/api/records';
import { buildAttemptSubmission } from '@lanyard/domain/testing/recordBuilders';
import { describe, expect, it } from 'vitest';

const backend = await useTestBackend();

async function setUp() {
  const organisation = await backend.fixtures.createOrganisation();
  const version = await backend.fixtures.publishModule(organisation.orgId);
  const request = {
    orgId: organisation.orgId,
    assignmentId: createUniqueId('assignment'),
    moduleVersionId: version.id,
    targetType: 'site',
    targetId: organisation.siteId,
    dueDate: null,
    validityMonths: null,
  };
  const callAsAdmin = (callable, fields = {}) =>
    backend.callAs(organisation.adminId, callable, { ...request, ...fields });
  const getAssignment = async () =>
    (await backend.collections.assignments.doc(request.assignmentId).get()).data();
  return { ...organisation, version, request, callAsAdmin, getAssignment };
}

describe.each([createAssignment, updateAssignment, endAssignment, getQuizResults])('$name', (callable) => {
  it('refuses a supervisor', async () => {
    const { supervisorId, request } = await setUp();

    await expect(backend.callAs(supervisorId, callable, request)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it("refuses another organisation's ids", async () => {
    const { request, callAsAdmin } = await setUp();
    await callAsAdmin(createAssignment);
    const other = await backend.fixtures.createOrganisation();

    await expect(
      backend.callAs(other.adminId, callable, { ...request, orgId: other.orgId }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('createAssignment', () => {
  it("stores a crew's site", async () => {
    const { site, callAsAdmin, getAssignment } = await setUp();
    const crew = await backend.fixtures.createCrew(site);

    await callAsAdmin(createAssignment, { targetType: 'crew', targetId: crew.id });

    expect(await getAssignment()).toMatchObject({
      siteId: site.id,
      version: 1,
      minVersion: 1,
      status: 'active',
    });
  });

  it('writes one audit event for a repeated request', async () => {
    const { request, callAsAdmin } = await setUp();

    await callAsAdmin(createAssignment);
    await callAsAdmin(createAssignment);

    expect(
      (await backend.collections.auditEvents.where('entityId', '==', request.assignmentId).get()).size,
    ).toBe(1);
  });

  it('refuses a second assignment of the module to the target', async () => {
    const { callAsAdmin } = await setUp();
    await callAsAdmin(createAssignment);

    await expect(callAsAdmin(createAssignment, { assignmentId: 'second' })).rejects.toMatchObject({
      code: 'already-assigned',
    });
  });

  it('refuses an archived module', async () => {
    const { version, callAsAdmin } = await setUp();
    await backend.collections.modules.doc(version.moduleId).update({ status: 'archived' });

    await expect(callAsAdmin(createAssignment)).rejects.toMatchObject({ code: 'module-archived' });
  });

  it('refuses an archived target', async () => {
    const { orgId, callAsAdmin } = await setUp();
    const role = await backend.fixtures.createJobRole(orgId, { archived: true });

    await expect(
      callAsAdmin(createAssignment, { targetType: 'role', targetId: role.id }),
    ).rejects.toMatchObject({ code: 'target-archived' });
  });
});

describe('updateAssignment', () => {
  it('changes the terms', async () => {
    const { callAsAdmin, getAssignment } = await setUp();
    await callAsAdmin(createAssignment);

    await callAsAdmin(updateAssignment, { dueDate: '2027-03-01', validityMonths: 12 });

    expect(await getAssignment()).toMatchObject({ dueDate: '2027-03-01', validityMonths: 12 });
  });

  it('refuses an ended assignment', async () => {
    const { callAsAdmin } = await setUp();
    await callAsAdmin(createAssignment);
    await callAsAdmin(endAssignment);

    await expect(callAsAdmin(updateAssignment)).rejects.toMatchObject({ code: 'assignment-ended' });
  });
});

describe('getQuizResults', () => {
  it('counts first attempts only, most missed question first', async () => {
    const { version, workerId, supervisorId, callAsAdmin } = await setUp();
    for (const [userId, correctCount] of [
      [workerId, 3],
      [workerId, 5],
      [supervisorId, 4],
    ]) {
      await backend.callAs(userId, submitAttempt, buildAttemptSubmission(version, { correctCount }));
    }

    const results = await callAsAdmin(getQuizResults);

    expect(results).toMatchObject({ firstAttemptCount: 2, passedCount: 1 });
    expect(results.questions.slice(0, 2)).toMatchObject([
      { id: 'question5', missedCount: 2 },
      { id: 'question4', missedCount: 1 },
    ]);
  });
});
