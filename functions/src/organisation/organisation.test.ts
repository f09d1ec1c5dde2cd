import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import type { Callable } from '@lanyard/domain/api/callable';
import * as api from '@lanyard/domain/api/organisation';
import { FieldValue } from 'firebase-admin/firestore';
import { extractText } from 'unpdf';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { getDocument, listDocuments } from '../core/documents';
import { createCode } from '../core/random';

vi.mock('../core/random', { spy: true });

const backend = await useTestBackend();
const { callAs, collections, fixtures } = backend;

const ORGANISATION_FIELDS = { name: 'Ridge Civil', abn: null, defaultLanguage: 'en' };
const SITE_FIELDS = { name: 'Penrith Stage 2', timeZone: 'Australia/Perth' } as const;

let org: Awaited<ReturnType<typeof fixtures.createOrganisationWithTraining>>;
beforeEach(async () => {
  org = await fixtures.createOrganisationWithTraining();
});

async function listEventTypes(orgId: string) {
  const events = await listDocuments(collections.auditEvents.where('orgId', '==', orgId));
  return events.map(({ type }) => type);
}

async function getAssignmentStatus(id: string) {
  return (await getDocument(collections.assignments.doc(id))).status;
}

describe('createOrganisation', () => {
  const request = { ...ORGANISATION_FIELDS, requestId: 'request1' };

  it('makes the caller its admin', async () => {
    const { orgId } = await callAs(org.workerId, api.createOrganisation, request);

    expect(await listDocuments(collections.memberships.where('orgId', '==', orgId))).toMatchObject([
      { userId: org.workerId, role: 'admin', status: 'active' },
    ]);
  });

  it('creates one organisation for a repeated request', async () => {
    const first = await callAs(org.workerId, api.createOrganisation, request);
    const second = await callAs(org.workerId, api.createOrganisation, request);

    expect(second).toEqual(first);
    expect(await listEventTypes(first.orgId)).toEqual(['organisation.created']);
  });

  it('gives two callers with the same requestId separate organisations', async () => {
    const first = await callAs(org.workerId, api.createOrganisation, request);
    const second = await callAs(org.supervisorId, api.createOrganisation, request);

    expect(second.orgId).not.toBe(first.orgId);
  });

  it('refuses an ABN with a wrong checksum', async () => {
    await expect(
      callAs(org.workerId, api.createOrganisation, { ...request, abn: '51 824 753 557' }),
    ).rejects.toMatchObject({ code: 'invalid-request' });
  });

  it('refuses a signed-out caller', async () => {
    await expect(callAs(null, api.createOrganisation, request)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

it('updateOrganisation stores the ABN without its spacing', async () => {
  await callAs(org.adminId, api.updateOrganisation, {
    ...ORGANISATION_FIELDS,
    orgId: org.orgId,
    abn: '51 824 753 556',
  });

  expect(await getDocument(collections.organisations.doc(org.orgId))).toMatchObject({
    name: 'Ridge Civil',
    abn: '51824753556',
  });
});

describe('sites', () => {
  const createSite = (fields = {}) =>
    callAs(org.adminId, api.createSite, {
      ...SITE_FIELDS,
      orgId: org.orgId,
      requestId: 'request1',
      ...fields,
    });

  it('issues a six-character code without 0, O, 1 or I', async () => {
    expect((await createSite()).code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  });

  it('skips a code that spells an offensive word', async () => {
    vi.mocked(createCode).mockReturnValueOnce('7DEAD4').mockReturnValueOnce('H3RT8N');

    expect((await createSite()).code).toBe('H3RT8N');
  });

  it('returns the same site and code for a repeated request', async () => {
    expect(await createSite()).toEqual(await createSite());
  });

  it('refuses the name of another site, in any case', async () => {
    await expect(createSite({ name: ' harbour  TOWER' })).rejects.toMatchObject({ code: 'name-taken' });
  });

  it('refuses the name of a site that was stored without a nameKey', async () => {
    await collections.sites.doc(org.siteId).update({ nameKey: FieldValue.delete() });

    await expect(createSite({ name: 'HARBOUR TOWER' })).rejects.toMatchObject({ code: 'name-taken' });
  });

  it('refuses the new name of a renamed site', async () => {
    await callAs(org.adminId, api.updateSite, { ...SITE_FIELDS, orgId: org.orgId, siteId: org.siteId });

    await expect(createSite()).rejects.toMatchObject({ code: 'name-taken' });
  });

  it("refuses to rename a site to a new site's name", async () => {
    await createSite();

    await expect(
      callAs(org.adminId, api.updateSite, { ...SITE_FIELDS, orgId: org.orgId, siteId: org.siteId }),
    ).rejects.toMatchObject({ code: 'name-taken' });
  });

  it('changes the name and time zone', async () => {
    await callAs(org.adminId, api.updateSite, { ...SITE_FIELDS, orgId: org.orgId, siteId: org.siteId });

    expect(await getDocument(collections.sites.doc(org.siteId))).toMatchObject(SITE_FIELDS);
  });
});

describe('regenerateSiteCode', () => {
  const regenerateCode = (code: string) =>
    callAs(org.adminId, api.regenerateSiteCode, { orgId: org.orgId, siteId: org.siteId, code });

  it('voids the old code at once', async () => {
    await regenerateCode(org.siteCode);

    await expect(callAs(org.workerId, api.lookUpSiteCode, { code: org.siteCode })).rejects.toMatchObject({
      code: 'code-not-recognised',
    });
  });

  it('keeps the new code when the request is repeated', async () => {
    expect(await regenerateCode(org.siteCode)).toEqual(await regenerateCode(org.siteCode));
  });

  it('never reissues a voided code, or the active code of another organisation', async () => {
    const otherOrg = await fixtures.createOrganisation();
    const { code } = await regenerateCode(org.siteCode);
    vi.mocked(createCode)
      .mockReturnValueOnce(org.siteCode)
      .mockReturnValueOnce(otherOrg.siteCode)
      .mockReturnValueOnce('K7M4XP');

    expect(await regenerateCode(code)).toEqual({ code: 'K7M4XP' });
  });
});

describe('crews and job roles', () => {
  const callAsAdmin = (callable, fields) =>
    callAs(org.adminId, callable, { orgId: org.orgId, requestId: 'request1', ...fields });

  it('creates a crew at its site', async () => {
    const { crewId } = await callAsAdmin(api.createCrew, { siteId: org.siteId, name: 'Steel' });

    expect(await getDocument(collections.crews.doc(crewId))).toMatchObject({
      siteId: org.siteId,
      name: 'Steel',
    });
  });

  it('renames a crew', async () => {
    const { id: crewId } = await fixtures.createCrew(org.site);

    await callAsAdmin(api.renameCrew, { crewId, name: 'Steel fixers' });

    expect(await getDocument(collections.crews.doc(crewId))).toMatchObject({ name: 'Steel fixers' });
  });

  it('creates a job role', async () => {
    const { jobRoleId } = await callAsAdmin(api.createJobRole, { name: 'Dogger' });

    expect(await getDocument(collections.jobRoles.doc(jobRoleId))).toMatchObject({
      orgId: org.orgId,
      name: 'Dogger',
    });
  });

  it('renames a job role', async () => {
    const { id: jobRoleId } = await fixtures.createJobRole(org.orgId);

    await callAsAdmin(api.renameJobRole, { jobRoleId, name: 'Rigger' });

    expect(await getDocument(collections.jobRoles.doc(jobRoleId))).toMatchObject({ name: 'Rigger' });
  });
});

describe('setArchived', () => {
  const setArchived = (entityType: 'site' | 'crew' | 'jobRole', entityId: string, archived: boolean) =>
    callAs(org.adminId, api.setArchived, { orgId: org.orgId, entityType, entityId, archived });
  const assignToTarget = (targetType: 'crew' | 'role', targetId: string) =>
    fixtures.assignModule(org.moduleVersion, org.siteId, {
      targetType,
      targetId,
      siteId: targetType === 'crew' ? org.siteId : null,
    });

  it('ends the assignments of a site and of its crews', async () => {
    const crewAssignment = await assignToTarget('crew', (await fixtures.createCrew(org.site)).id);

    await setArchived('site', org.siteId, true);

    expect(await getAssignmentStatus(org.assignment.id)).toBe('ended');
    expect(await getAssignmentStatus(crewAssignment.id)).toBe('ended');
  });

  it('ends only the assignments of a job role', async () => {
    const jobRole = await fixtures.createJobRole(org.orgId);
    const roleAssignment = await assignToTarget('role', jobRole.id);

    await setArchived('jobRole', jobRole.id, true);

    expect(await getAssignmentStatus(roleAssignment.id)).toBe('ended');
    expect(await getAssignmentStatus(org.assignment.id)).toBe('active');
  });

  it('makes the code of a restored site work again, without its assignments', async () => {
    await setArchived('site', org.siteId, true);
    await setArchived('site', org.siteId, false);

    expect(await callAs(org.workerId, api.lookUpSiteCode, { code: org.siteCode })).toMatchObject({
      modules: [],
    });
  });
});

describe('createSitePoster', () => {
  async function readPoster(userId: string, siteId: string) {
    const { pdfBase64 } = await callAs(userId, api.createSitePoster, { orgId: org.orgId, siteId });
    return extractText(new Uint8Array(Buffer.from(pdfBase64, 'base64')), { mergePages: true });
  }

  it('gives a supervisor one page with the site code', async () => {
    const { totalPages, text } = await readPoster(org.supervisorId, org.siteId);

    expect(totalPages).toBe(1);
    expect(text.replace(/\s/g, '')).toContain(org.siteCode);
  });

  it('prints markup in a site name as text', async () => {
    const { site } = await fixtures.createSite(org.orgId, { name: '#import "x" 张伟' });

    expect((await readPoster(org.adminId, site.id)).text).toContain('#import "x" 张伟');
  });

  it('refuses a supervisor of another site', async () => {
    const { site } = await fixtures.createSite(org.orgId);

    await expect(readPoster(org.supervisorId, site.id)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('access', () => {
  async function buildRequest(orgId: string) {
    const [crew, jobRole] = await Promise.all([
      fixtures.createCrew(org.site),
      fixtures.createJobRole(org.orgId),
    ]);
    return {
      ...ORGANISATION_FIELDS,
      ...SITE_FIELDS,
      orgId,
      requestId: 'request1',
      siteId: org.siteId,
      code: org.siteCode,
      crewId: crew.id,
      jobRoleId: jobRole.id,
      entityType: 'site',
      entityId: org.siteId,
      archived: true,
    };
  }
  const callablesWithIds: Callable[] = [
    api.updateSite,
    api.regenerateSiteCode,
    api.createCrew,
    api.renameCrew,
    api.renameJobRole,
    api.setArchived,
  ];

  it.each([api.updateOrganisation, api.createSite, api.createJobRole, ...callablesWithIds])(
    '$name refuses a supervisor',
    async (callable) => {
      await expect(callAs(org.supervisorId, callable, await buildRequest(org.orgId))).rejects.toMatchObject({
        code: 'permission-denied',
      });
    },
  );

  it.each([api.createSitePoster, ...callablesWithIds])(
    '$name refuses an id of another organisation',
    async (callable) => {
      const otherOrg = await fixtures.createOrganisation();

      await expect(
        callAs(otherOrg.adminId, callable, await buildRequest(otherOrg.orgId)),
      ).rejects.toMatchObject({
        code: 'not-found',
      });
    },
  );
});
