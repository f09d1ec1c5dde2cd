import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { createDraftModule } from '@lanyard/dev/testing/modules/createDraftModule';
import { createOrganisation, joinSite } from '@lanyard/domain/api/organisation';
import { acceptInvitations, invitePeople } from '@lanyard/domain/api/people';
import { deleteAccount } from '@lanyard/domain/api/profile';
import { submitAttempt, submitCompletion } from '@lanyard/domain/api/records';
import { saveSsoSettings } from '@lanyard/domain/api/sso';
import { buildAttemptSubmission, buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';
import { describe, expect, it, vi } from 'vitest';
import { listDocuments } from '../core/documents';

const backend = await useTestBackend();
const { callAs, collections, fixtures } = backend;

async function listEventTypes(orgId: string): Promise<string[]> {
  return (await listDocuments(collections.auditEvents.where('orgId', '==', orgId))).map(({ type }) => type);
}

describe('an interrupted deletion', () => {
  async function interruptDeletion() {
    const user = await fixtures.createUser();
    const deleteUserSpy = vi
      .spyOn(backend.context.auth, 'deleteUser')
      .mockRejectedValueOnce(new Error('connection reset'));
    await expect(callAs(user.id, deleteAccount, {})).rejects.toThrow();
    deleteUserSpy.mockRestore();
    return user;
  }

  it('is finished by the schedule, which deletes nobody else', async () => {
    const otherUser = await fixtures.createUser();
    await interruptDeletion();

    await backend.runSchedule('finishAccountDeletions');

    expect(await listDocuments(collections.users)).toEqual([otherUser]);
  });

  it('does not let the account join a site', async () => {
    const { siteCode } = await fixtures.createOrganisation();
    const user = await interruptDeletion();

    await expect(callAs(user.id, joinSite, { code: siteCode })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('does not let the account accept an invitation', async () => {
    const { orgId, adminId } = await fixtures.createOrganisation();
    const user = await interruptDeletion();
    await callAs(adminId, invitePeople, { orgId, emails: [user.email], role: 'admin', siteIds: [] });

    expect(await callAs(user.id, acceptInvitations, {})).toEqual({ orgIds: [] });
  });
});

it.each([
  ['a completion', submitCompletion, buildCompletionSubmission],
  ['an attempt', submitAttempt, buildAttemptSubmission],
])('refuses %s from a second phone that is still signed in', async (_label, callable, buildSubmission) => {
  const { workerId, moduleVersion } = await fixtures.createOrganisationWithTraining();
  await callAs(workerId, deleteAccount, {});

  await expect(callAs(workerId, callable, buildSubmission(moduleVersion))).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

describe("an admin's deletion", () => {
  async function createOrganisationWithTwoAdmins() {
    const organisation = await fixtures.createOrganisation();
    await fixtures.createMember(organisation.orgId, { role: 'admin' });
    return organisation;
  }

  it('logs the handover of a draft', async () => {
    const organisation = await createOrganisationWithTwoAdmins();
    await createDraftModule(backend, organisation);

    await callAs(organisation.adminId, deleteAccount, {});

    expect(await listEventTypes(organisation.orgId)).toContain('draft.transferred');
  });

  it('logs the end of an invitation that they sent', async () => {
    const { orgId, adminId } = await createOrganisationWithTwoAdmins();
    await callAs(adminId, invitePeople, { orgId, emails: ['bo@example.com'], role: 'worker', siteIds: [] });

    await callAs(adminId, deleteAccount, {});

    expect(await listEventTypes(orgId)).toContain('invitation.expired');
  });

  it('logs the removal of single sign-on from the organisation that it closes', async () => {
    const { id: adminId } = await fixtures.createUser();
    const { orgId } = await callAs(adminId, createOrganisation, {
      requestId: 'apex',
      name: 'Apex',
      defaultLanguage: 'en',
    });
    const issuer = backend.servers.identityProvider.url;
    await callAs(adminId, saveSsoSettings, {
      orgId,
      domain: 'apex.example',
      issuer,
      clientId: 'lanyard',
      clientSecret: '',
    });

    await callAs(adminId, deleteAccount, {});

    expect(await listEventTypes(orgId)).toContain('sso.removed');
  });
});
