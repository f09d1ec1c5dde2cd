import { createUniqueId } from '@lanyard/dev/testing/backend/fixtures';
import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { createAssignment } from '@lanyard/domain/api/assignments';
import { joinSite } from '@lanyard/domain/api/organisation';
import { updateMembers } from '@lanyard/domain/api/people';
import { revokeCompletion, submitCompletion } from '@lanyard/domain/api/records';
import { calculateFigures, getCounts } from '@lanyard/domain/dashboard/figures';
import { createStatusCalculator, getSiteDates } from '@lanyard/domain/dashboard/workerStatus';
import { buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listDocuments } from '../core/documents';

const backend = await useTestBackend();

const index = fc.integer({ min: 0, max: 1 });
const operationArbitrary = fc.record({
  type: fc.constantFrom(
    'join',
    'join',
    'finish',
    'setRole',
    'assignSite',
    'assignRole',
    'complete',
    'complete',
    'revoke',
  ),
  userIndex: index,
  siteIndex: index,
  moduleIndex: index,
});

async function setUp() {
  const { fixtures } = backend;
  const { orgId, adminId, site, siteCode, workerId } = await fixtures.createOrganisation();
  return {
    orgId,
    adminId,
    sites: [{ site, siteCode }, await fixtures.createSite(orgId)],
    userIds: [workerId, (await fixtures.createMember(orgId)).userId],
    versions: [await fixtures.publishModule(orgId), await fixtures.publishModule(orgId)],
    jobRoleId: (await fixtures.createJobRole(orgId)).id,
  };
}

function listOfOrganisation(collection, orgId) {
  return listDocuments(backend.firestore.collection(collection).where('orgId', '==', orgId));
}

async function applyOperation({ orgId, adminId, sites, userIds, versions, jobRoleId }, operation) {
  const userId = userIds[operation.userIndex];
  const { site, siteCode } = sites[operation.siteIndex];
  const version = versions[operation.moduleIndex];
  const changeMember = (change) =>
    backend.callAs(adminId, updateMembers, { orgId, userIds: [userId], change });
  const assign = (targetType, targetId) =>
    backend
      .callAs(adminId, createAssignment, {
        orgId,
        assignmentId: createUniqueId('assignment'),
        moduleVersionId: version.id,
        targetType,
        targetId,
        dueDate: null,
        validityMonths: null,
      })
      .catch((error) => expect(error.code).toBe('already-assigned'));

  switch (operation.type) {
    case 'join':
      return backend.callAs(userId, joinSite, { code: siteCode });
    case 'finish':
      return changeMember({ type: 'finishAtSite', siteId: site.id });
    case 'setRole':
      return changeMember({ type: 'setJobRole', jobRoleId });
    case 'assignSite':
      return assign('site', site.id);
    case 'assignRole':
      return assign('role', jobRoleId);
    case 'complete':
      return backend.callAs(userId, submitCompletion, buildCompletionSubmission(version));
    case 'revoke': {
      const completion = (await listOfOrganisation('completions', orgId)).find(
        (item) => item.userId === userId && item.status === 'verified',
      );
      return (
        completion &&
        backend.callAs(adminId, revokeCompletion, {
          orgId,
          completionId: completion.id,
          reason: 'Signed in error',
        })
      );
    }
  }
}

/** Counts from the completions themselves, not from `completionSummary`. */
function recountSite(siteId, members, assignments, completions) {
  const workers = members.filter((member) => member.siteIds.includes(siteId));
  const clearedWorkers = workers.filter(({ userId, jobRoleId }) =>
    assignments
      .filter(({ targetId }) => targetId === siteId || targetId === jobRoleId)
      .every(({ moduleId }) =>
        completions.some(
          (item) => item.userId === userId && item.moduleId === moduleId && item.status === 'verified',
        ),
      ),
  );
  return { cleared: clearedWorkers.length, toDo: workers.length - clearedWorkers.length, overdue: 0 };
}

it('equals a plain recount from completions after random joins, moves, assignments and revocations', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 15, maxLength: 20 }),
    async (operations) => {
      const fixture = await setUp();
      for (const operation of operations) await applyOperation(fixture, operation);
      const [members, assignments, completions] = await Promise.all(
        ['memberships', 'assignments', 'completions'].map((name) => listOfOrganisation(name, fixture.orgId)),
      );
      const sites = fixture.sites.map(({ site }) => site);
      const plan = { sites: getSiteDates(sites, new Date()), crews: [], assignments };

      const figures = calculateFigures(members.map(createStatusCalculator(plan)));

      expect(sites.map(({ id }) => getCounts(figures, { type: 'site', id }))).toEqual(
        sites.map(({ id }) => recountSite(id, members, assignments, completions)),
      );
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 10, endOnFailure: true });
}, 120_000);
