import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import type { RequestOf } from '@lanyard/domain/api/callable';
import * as api from '@lanyard/domain/api/people';
import { DAY_MS } from '@lanyard/domain/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { findDocument, listDocuments } from '../core/documents';
import { getInvitations } from './invitations';
import { getMembershipReference } from './memberships';

const backend = await useTestBackend();
const { callAs, collections, context, fixtures } = backend;

let org: Awaited<ReturnType<typeof fixtures.createOrganisation>>;
let userId: string;
let email: string;
beforeEach(async () => {
  org = await fixtures.createOrganisation();
  userId = (await fixtures.createUser()).id;
  email = `${userId}@example.com`;
});

const invitePeople = (fields: Partial<RequestOf<typeof api.invitePeople>> = {}, callerId = org.adminId) =>
  callAs(callerId, api.invitePeople, {
    orgId: org.orgId,
    emails: [email],
    role: 'admin',
    siteIds: [],
    ...fields,
  });
const acceptInvitations = () => callAs(userId, api.acceptInvitations, {});
const findMember = () => findDocument(getMembershipReference(context, org.orgId, userId));
const listInvitations = () => listDocuments(getInvitations(context).where('orgId', '==', org.orgId));

async function withdrawInvitation(callerId: string, orgId = org.orgId) {
  const [invitation] = await listInvitations();
  return callAs(callerId, api.withdrawInvitation, { orgId, invitationId: invitation!.id });
}

describe('invitePeople', () => {
  it('sends one mail for an address in any case', async () => {
    await invitePeople({ emails: [email, ` ${email.toUpperCase()}`] });

    expect(backend.inbox.listMessages(email)).toMatchObject([
      { subject: 'Southbank Constructions invited you to Lanyard' },
    ]);
  });

  it('replaces an earlier invitation to the address', async () => {
    await invitePeople();
    await invitePeople({ role: 'worker' });

    expect(await listInvitations()).toMatchObject([{ role: 'worker' }]);
  });

  it('skips the address of a member', async () => {
    const emails = [`${org.workerId}@example.com`];

    expect(await invitePeople({ emails })).toEqual({
      sentEmails: [],
      unsentEmails: [],
      memberEmails: emails,
    });
  });

  it('reports a mail that the server refused', async () => {
    await backend.setFault('mail', 'fail');

    expect(await invitePeople()).toEqual({ sentEmails: [], unsentEmails: [email], memberEmails: [] });
  });

  it('refuses a supervisor', async () => {
    await expect(invitePeople({}, org.supervisorId)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('acceptInvitations', () => {
  it('makes an invited supervisor the supervisor of the sites', async () => {
    await invitePeople({ role: 'supervisor', siteIds: [org.siteId] });

    await acceptInvitations();

    expect(await findMember()).toMatchObject({
      role: 'supervisor',
      supervisedSiteIds: [org.siteId],
      siteIds: [],
    });
  });

  it('puts an invited worker at the sites', async () => {
    await invitePeople({ role: 'worker', siteIds: [org.siteId] });

    await acceptInvitations();

    expect(await findMember()).toMatchObject({ role: 'worker', siteIds: [org.siteId] });
  });

  it('leaves the address in no invitation or audit event', async () => {
    await invitePeople();

    await acceptInvitations();

    const events = await listDocuments(collections.auditEvents.where('orgId', '==', org.orgId));
    expect(JSON.stringify(events)).not.toContain('@');
    expect(await listInvitations()).toEqual([]);
  });

  it('ignores an invitation to another address', async () => {
    await invitePeople({ emails: ['somebody.else@example.com'] });

    expect(await acceptInvitations()).toEqual({ orgIds: [] });
  });

  it("puts the acceptance in the new member's history", async () => {
    await invitePeople();
    await acceptInvitations();

    const events = await backend.collections.auditEvents
      .where('orgId', '==', org.orgId)
      .where('type', '==', 'invitation.accepted')
      .get();
    expect(events.docs[0].get('subject.userId')).toBe(events.docs[0].get('actor.userId'));
  });

  it('ignores an invitation that is 14 days old', async () => {
    await invitePeople();
    backend.clock.advance(14 * DAY_MS);

    expect(await acceptInvitations()).toEqual({ orgIds: [] });
  });

  it('ignores an invitation from an admin who was removed since', async () => {
    const sender = await fixtures.createMember(org.orgId, { role: 'admin' });
    await invitePeople({}, sender.userId);
    await callAs(org.adminId, api.removeMember, { orgId: org.orgId, userId: sender.userId });

    expect(await acceptInvitations()).toEqual({ orgIds: [] });
  });

  it('does not reinstate a removed member', async () => {
    await invitePeople();
    await fixtures.createMember(org.orgId, { userId, status: 'removed' });

    await acceptInvitations();

    expect(await findMember()).toMatchObject({ status: 'removed', role: 'worker' });
  });

  it('refuses a signed-out caller', async () => {
    await expect(callAs(null, api.acceptInvitations, {})).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('withdrawInvitation', () => {
  beforeEach(async () => {
    await invitePeople();
  });

  it('makes the invitation unusable', async () => {
    await withdrawInvitation(org.adminId);

    expect(await acceptInvitations()).toEqual({ orgIds: [] });
  });

  it("leaves another organisation's invitation in place", async () => {
    const otherOrg = await fixtures.createOrganisation();

    await withdrawInvitation(otherOrg.adminId, otherOrg.orgId);

    expect(await listInvitations()).toHaveLength(1);
  });

  it('refuses a supervisor', async () => {
    await expect(withdrawInvitation(org.supervisorId)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

it('deleteExpiredInvitations deletes only expired invitations', async () => {
  await invitePeople();
  backend.clock.advance(14 * DAY_MS);
  await invitePeople({ emails: ['later@example.com'] });

  await backend.runSchedule('deleteExpiredInvitations');

  expect(await listInvitations()).toMatchObject([{ email: 'later@example.com' }]);
});
