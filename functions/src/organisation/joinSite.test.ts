import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import type { RequestOf } from '@lanyard/domain/api/callable';
import { joinSite, lookUpSiteCode } from '@lanyard/domain/api/organisation';
import { MINUTE_MS } from '@lanyard/domain/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { getDocument, listDocuments } from '../core/documents';
import { getMembershipReference } from '../people/memberships';

const backend = await useTestBackend();
const { callAs, collections, fixtures } = backend;

let org: Awaited<ReturnType<typeof fixtures.createOrganisationWithTraining>>;
let userId: string;
beforeEach(async () => {
  org = await fixtures.createOrganisationWithTraining();
  userId = (await fixtures.createUser()).id;
});

const lookUpCode = (code = org.siteCode) => callAs(userId, lookUpSiteCode, { code });
const joinAs = (callerId: string, fields: Partial<RequestOf<typeof joinSite>> = {}) =>
  callAs(callerId, joinSite, { code: org.siteCode, ...fields });
const getMember = (memberId: string) =>
  getDocument(getMembershipReference(backend.context, org.orgId, memberId));

describe('lookUpSiteCode', () => {
  it('describes the site and its modules to somebody who has not joined', async () => {
    expect(await lookUpCode()).toMatchObject({
      organisation: { name: 'Southbank Constructions' },
      site: { name: 'Harbour Tower' },
      isJoined: false,
      modules: [
        { title: { en: 'Working at heights' }, stepCount: 2, targets: [{ type: 'site', id: org.siteId }] },
      ],
    });
  });

  it('accepts a code in lower case with spaces', async () => {
    const typedCode = ` ${org.siteCode.slice(0, 3)} ${org.siteCode.slice(3)}`.toLowerCase();

    expect((await lookUpCode(typedCode)).site.id).toBe(org.siteId);
  });

  it('leaves out the crews and modules of other sites, and archived crews', async () => {
    const { site } = await fixtures.createSite(org.orgId);
    await fixtures.createCrew(site);
    await fixtures.createCrew(org.site, { archived: true });
    await fixtures.assignModule(await fixtures.publishModule(org.orgId), site.id);

    expect(await lookUpCode()).toMatchObject({
      crews: [],
      modules: [{ moduleId: org.moduleVersion.moduleId }],
    });
  });

  it("returns the caller's existing choices", async () => {
    const { id: crewId } = await fixtures.createCrew(org.site);
    await joinAs(userId, { crewId, companyName: ' Apex  Hire ' });

    expect(await lookUpCode()).toMatchObject({
      isJoined: true,
      choices: { crewId, jobRoleId: null, companyName: 'Apex Hire' },
    });
  });

  it('does not recognise the code of an archived site', async () => {
    const { siteCode } = await fixtures.createSite(org.orgId, { archived: true });

    await expect(lookUpCode(siteCode)).rejects.toMatchObject({ code: 'code-not-recognised' });
  });

  describe('after ten wrong codes', () => {
    beforeEach(async () => {
      for (let count = 0; count < 10; count++) await lookUpCode('ZZZZZZ').catch(() => undefined);
    });

    it('refuses the caller, for joining too', async () => {
      await expect(lookUpCode()).rejects.toMatchObject({ code: 'rate-limited' });
      await expect(joinAs(userId)).rejects.toMatchObject({ code: 'rate-limited' });
    });

    it('admits the caller 15 minutes later', async () => {
      backend.clock.advance(15 * MINUTE_MS);

      expect((await lookUpCode()).site.id).toBe(org.siteId);
    });
  });
});

describe('joinSite', () => {
  it('creates a worker membership with the chosen crew and job role', async () => {
    const [crew, jobRole] = await Promise.all([
      fixtures.createCrew(org.site),
      fixtures.createJobRole(org.orgId),
    ]);

    await joinAs(userId, { crewId: crew.id, jobRoleId: jobRole.id });

    expect(await getMember(userId)).toMatchObject({
      role: 'worker',
      siteIds: [org.siteId],
      crewIds: [crew.id],
      jobRoleId: jobRole.id,
    });
  });

  it('changes nothing the second time', async () => {
    await joinAs(userId);
    const member = await getMember(userId);

    await joinAs(userId, { crewId: (await fixtures.createCrew(org.site)).id });

    expect(await getMember(userId)).toEqual(member);
    expect(await listDocuments(collections.auditEvents.where('orgId', '==', org.orgId))).toMatchObject([
      { type: 'member.joined', details: { siteName: 'Harbour Tower' } },
    ]);
  });

  it('adds a second site and keeps the first job role', async () => {
    const [firstRole, secondRole] = await Promise.all([
      fixtures.createJobRole(org.orgId),
      fixtures.createJobRole(org.orgId),
    ]);
    const { site, siteCode } = await fixtures.createSite(org.orgId);
    await joinAs(userId, { jobRoleId: firstRole.id });

    await joinAs(userId, { code: siteCode, jobRoleId: secondRole.id });

    expect(await getMember(userId)).toMatchObject({
      siteIds: [org.siteId, site.id],
      jobRoleId: firstRole.id,
    });
  });

  it('keeps the role and supervised sites of a supervisor', async () => {
    const { site, siteCode } = await fixtures.createSite(org.orgId);

    await joinAs(org.supervisorId, { code: siteCode });

    expect(await getMember(org.supervisorId)).toMatchObject({
      role: 'supervisor',
      siteIds: [site.id],
      supervisedSiteIds: [org.siteId],
    });
  });

  it('reverses finishing at the site', async () => {
    await fixtures.createMember(org.orgId, { userId, pastSiteIds: [org.siteId] });

    await joinAs(userId);

    expect(await getMember(userId)).toMatchObject({ siteIds: [org.siteId], pastSiteIds: [] });
  });

  it('refuses a removed member', async () => {
    await fixtures.createMember(org.orgId, { userId, status: 'removed' });

    await expect(joinAs(userId)).rejects.toMatchObject({ code: 'membership-removed' });
  });

  it('refuses a crew of another site', async () => {
    const crew = await fixtures.createCrew((await fixtures.createSite(org.orgId)).site);

    await expect(joinAs(userId, { crewId: crew.id })).rejects.toMatchObject({ code: 'not-found' });
  });

  it('lets 200 people join at once', async () => {
    const users = await Promise.all(Array.from({ length: 200 }, () => fixtures.createUser()));

    await Promise.all(users.map(({ id }) => joinAs(id)));

    const members = await collections.memberships
      .where('siteIds', 'array-contains', org.siteId)
      .count()
      .get();
    expect(members.data().count).toBe(201);
  });
});

it.each([lookUpSiteCode, joinSite])('$name refuses a signed-out caller', async (callable) => {
  await expect(callAs(null, callable, { code: org.siteCode })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
