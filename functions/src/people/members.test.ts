import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import type { Callable } from '@lanyard/domain/api/callable';
import { joinSite } from '@lanyard/domain/api/organisation';
import * as api from '@lanyard/domain/api/people';
import { updateProfile } from '@lanyard/domain/api/profile';
import type { Role } from '@lanyard/domain/entities/membership';
import type { MemberChange } from '@lanyard/domain/people/memberChange';
import { beforeEach, describe, expect, it } from 'vitest';
import { getDocument } from '../core/documents';
import { getMembershipReference } from './memberships';

const backend = await useTestBackend();
const { callAs, fixtures } = backend;

const PERMISSION_DENIED = { code: 'permission-denied' };

let org: Awaited<ReturnType<typeof fixtures.createOrganisation>>;
beforeEach(async () => {
  org = await fixtures.createOrganisation();
});

const getMember = (userId: string) => getDocument(getMembershipReference(backend.context, org.orgId, userId));
const updateMembers = (callerId: string, userIds: string[], change: MemberChange) =>
  callAs(callerId, api.updateMembers, { orgId: org.orgId, userIds, change });
const changeRole = (callerId: string, userId: string, role: Role, siteIds: string[] = []) =>
  callAs(callerId, api.changeMemberRole, { orgId: org.orgId, userId, role, siteIds });
const removeMember = (callerId: string, userId: string) =>
  callAs(callerId, api.removeMember, { orgId: org.orgId, userId });
const createAdmin = async () => (await fixtures.createMember(org.orgId, { role: 'admin' })).userId;

describe('updateMembers', () => {
  it('changes 200 members in one request', async () => {
    const members = await Promise.all(Array.from({ length: 200 }, () => fixtures.createMember(org.orgId)));
    const userIds = members.map(({ userId }) => userId);

    expect(await updateMembers(org.adminId, userIds, { type: 'addToSite', siteId: org.siteId })).toEqual({
      changedCount: 200,
    });
  });

  it('replaces the crew at one site and keeps the crew at another', async () => {
    const { site } = await fixtures.createSite(org.orgId);
    const [oldCrew, newCrew, otherCrew] = await Promise.all([
      fixtures.createCrew(org.site),
      fixtures.createCrew(org.site),
      fixtures.createCrew(site),
    ]);
    const { userId } = await fixtures.createMember(org.orgId, {
      siteIds: [org.siteId, site.id],
      crewIds: [oldCrew.id, otherCrew.id],
    });

    await updateMembers(org.supervisorId, [userId], {
      type: 'setCrew',
      siteId: org.siteId,
      crewId: newCrew.id,
    });

    expect((await getMember(userId)).crewIds).toEqual([otherCrew.id, newCrew.id]);
  });

  it('sets the job role and updatedAt', async () => {
    const { id: jobRoleId } = await fixtures.createJobRole(org.orgId);
    backend.clock.setNow('2027-03-01T00:00:00.000Z');

    await updateMembers(org.supervisorId, [org.workerId], { type: 'setJobRole', jobRoleId });

    expect(await getMember(org.workerId)).toMatchObject({ jobRoleId, updatedAt: '2027-03-01T00:00:00.000Z' });
  });

  it('takes a finished member off the site and out of its crew', async () => {
    const crew = await fixtures.createCrew(org.site);
    const { userId } = await fixtures.createMember(org.orgId, { siteIds: [org.siteId], crewIds: [crew.id] });

    await updateMembers(org.supervisorId, [userId], { type: 'finishAtSite', siteId: org.siteId });

    expect(await getMember(userId)).toMatchObject({ siteIds: [], pastSiteIds: [org.siteId], crewIds: [] });
  });

  it('changes nothing when a request is repeated', async () => {
    const change: MemberChange = { type: 'finishAtSite', siteId: org.siteId };
    await updateMembers(org.supervisorId, [org.workerId], change);

    expect(await updateMembers(org.supervisorId, [org.workerId], change)).toEqual({ changedCount: 0 });
  });

  it('refuses a job role of another organisation', async () => {
    const { id: jobRoleId } = await fixtures.createJobRole('otherOrg');

    await expect(
      updateMembers(org.adminId, [org.workerId], { type: 'setJobRole', jobRoleId }),
    ).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  it('refuses a worker', async () => {
    await expect(
      updateMembers(org.workerId, [org.workerId], { type: 'setJobRole', jobRoleId: null }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('a supervisor who joined another site by code', () => {
  let otherSiteId: string;
  let otherWorkerId: string;
  beforeEach(async () => {
    const { site, siteCode } = await fixtures.createSite(org.orgId);
    otherSiteId = site.id;
    otherWorkerId = (await fixtures.createMember(org.orgId, { siteIds: [site.id] })).userId;
    await callAs(org.supervisorId, joinSite, { code: siteCode });
  });

  it.each(['addToSite', 'finishAtSite', 'setCrew', 'setJobRole'] as const)(
    'cannot apply %s there',
    async (type) => {
      const change = { type, siteId: otherSiteId, crewId: null, jobRoleId: null };

      await expect(updateMembers(org.supervisorId, [otherWorkerId], change)).rejects.toMatchObject(
        PERMISSION_DENIED,
      );
    },
  );

  it.each(['addToSite', 'setCrew'] as const)(
    'cannot use %s to bring its worker to a supervised site',
    async (type) => {
      const change = { type, siteId: org.siteId, crewId: null };

      await expect(updateMembers(org.supervisorId, [otherWorkerId], change)).rejects.toMatchObject(
        PERMISSION_DENIED,
      );
    },
  );
});

describe('changeMemberRole', () => {
  it('makes a worker the supervisor of the given sites', async () => {
    await changeRole(org.adminId, org.workerId, 'supervisor', [org.siteId]);

    expect(await getMember(org.workerId)).toMatchObject({
      role: 'supervisor',
      supervisedSiteIds: [org.siteId],
    });
  });

  it('clears the supervised sites of a former supervisor', async () => {
    await changeRole(org.adminId, org.supervisorId, 'worker', [org.siteId]);

    expect((await getMember(org.supervisorId)).supervisedSiteIds).toEqual([]);
  });

  it.each([0, 31])('refuses %i supervised sites', async (length) => {
    const siteIds = Array.from({ length }, (_, index) => `site${index}`);

    await expect(changeRole(org.adminId, org.workerId, 'supervisor', siteIds)).rejects.toMatchObject({
      code: 'invalid-request',
    });
  });

  it.each(['workerId', 'supervisorId'] as const)('does not let %s raise their own role', async (caller) => {
    await expect(changeRole(org[caller], org[caller], 'admin')).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('keeps the last admin', async () => {
    await expect(changeRole(org.adminId, org.adminId, 'worker')).rejects.toMatchObject({
      code: 'last-admin',
    });
  });
});

describe('removeMember', () => {
  it('ends the access of an admin at once', async () => {
    const secondAdminId = await createAdmin();

    await removeMember(org.adminId, secondAdminId);

    await expect(removeMember(secondAdminId, org.workerId)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('keeps one admin when the last two leave at the same time', async () => {
    const adminIds = [org.adminId, await createAdmin()];

    await Promise.allSettled(adminIds.map((adminId) => removeMember(adminId, adminId)));

    const members = await Promise.all(adminIds.map(getMember));
    expect(members.map(({ status }) => status).sort()).toEqual(['active', 'removed']);
  });
});

describe('reinstateMember', () => {
  const reinstateMember = (userId: string) =>
    callAs(org.adminId, api.reinstateMember, { orgId: org.orgId, userId });

  it('returns a removed admin as a worker at their sites', async () => {
    const { userId } = await fixtures.createMember(org.orgId, { role: 'admin', siteIds: [org.siteId] });
    await removeMember(org.adminId, userId);

    await reinstateMember(userId);

    expect(await getMember(userId)).toMatchObject({
      status: 'active',
      role: 'worker',
      siteIds: [org.siteId],
    });
  });

  it('takes the name that the person chose while they were removed', async () => {
    await removeMember(org.adminId, org.workerId);
    await callAs(org.workerId, updateProfile, { displayName: 'Minh Trần' });

    await reinstateMember(org.workerId);

    expect((await getMember(org.workerId)).displayName).toBe('Minh Trần');
  });

  it('refuses a member whose account is deleted', async () => {
    await fixtures.createMember(org.orgId, { userId: 'deletedUser', status: 'removed' });

    await expect(reinstateMember('deletedUser')).rejects.toMatchObject({ code: 'account-deleted' });
  });
});

it.each<Callable>([api.removeMember, api.reinstateMember])('$name refuses a supervisor', async (callable) => {
  await expect(
    callAs(org.supervisorId, callable, { orgId: org.orgId, userId: org.workerId }),
  ).rejects.toMatchObject(PERMISSION_DENIED);
});
