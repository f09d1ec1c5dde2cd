import { createPassportFixtures } from '@lanyard/dev/testing/backend/passportFixtures';
import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { requestMagicLink } from '@lanyard/domain/api/auth';
import { createModule } from '@lanyard/domain/api/modules';
import { lookUpSiteCode } from '@lanyard/domain/api/organisation';
import { verifyPassport } from '@lanyard/domain/api/passport';
import { invitePeople, removeMember } from '@lanyard/domain/api/people';
import { deleteAccount, previewDeletion, updateProfile } from '@lanyard/domain/api/profile';
import { buildDraftContent } from '@lanyard/domain/testing/draftBuilders';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createUser } from '../auth/accounts';
import { listDocuments } from '../core/documents';
import { getObjectStore } from '../core/objectStore';
import { getMembershipReference } from '../people/memberships';
import { findIntactCompletionIds } from '../records/checkCompletions';
import { getRecordCollections } from '../records/collections';
import { linkSsoIdentity } from '../sso/ssoIdentities';

const backend = await useTestBackend();
const { callAs, context, firestore, fixtures } = backend;
const { createEmployer, createTrainedWorker, createShare } = createPassportFixtures(backend);

async function readStoredObjects(): Promise<{ location: string; text: string }[]> {
  const store = getObjectStore(context);
  const listing = await (await store.sendRequest('GET', '?list-type=2')).text();
  const keys = [...listing.matchAll(/<Key>(.+?)<\/Key>/g)].map(([, key]) => key!);
  return Promise.all(
    keys.map(async (key) => ({
      location: 'object store',
      text: key + (await (await store.getObject(key))!.text()),
    })),
  );
}

/** Returns the collections, and the object store, where `text` occurs. */
async function findLocations(text: string): Promise<string[]> {
  const snapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) => collection.get()),
  );
  const documents = snapshots
    .flatMap(({ docs }) => docs)
    .map((document) => ({
      location: document.ref.parent.id,
      text: document.id + JSON.stringify(document.data()),
    }));
  const matches = [...documents, ...(await readStoredObjects())].filter((item) => item.text.includes(text));
  return [...new Set(matches.map(({ location }) => location))].sort();
}

describe('after a deletion', async () => {
  const displayName = 'Zebedee Quixote';
  const email = 'zebedee@example.com';
  const user = { ...(await createUser(context, email, 'en')), displayName };
  await callAs(user.id, updateProfile, { displayName });
  await context.auth.createUser({ uid: user.id });
  await linkSsoIdentity(context, 'identity1', user.id);
  await callAs(null, requestMagicLink, { email, language: 'en' });

  const employer = await createEmployer(user, {}, { companyName: 'Quixote Carpentry' });
  const { completion } = await employer.completeTraining({
    submission: { signature: { type: 'typed', name: displayName } },
  });
  const { token } = await createShare(completion);

  const formerEmployer = await createEmployer(user);
  await callAs(formerEmployer.adminId, removeMember, { orgId: formerEmployer.orgId, userId: user.id });

  const { orgId, adminId: otherAdminId } = await createEmployer(user, {}, { role: 'admin' });
  await callAs(user.id, createModule, { orgId, moduleId: 'draft1', content: buildDraftContent() });
  await callAs(user.id, invitePeople, { orgId, emails: ['friend@example.com'], role: 'admin', siteIds: [] });

  const inviter = await fixtures.createOrganisation();
  await callAs(inviter.adminId, invitePeople, {
    orgId: inviter.orgId,
    emails: [email],
    role: 'admin',
    siteIds: [],
  });

  await backend.runSchedule('createCheckpoint');
  const addressLocationsBefore = await findLocations(email);
  await callAs(user.id, deleteAccount, {});

  it('the name is only in retained records', async () => {
    expect(await readStoredObjects()).not.toEqual([]);
    expect(await findLocations('Quixote')).toEqual(['auditEvents', 'completions', 'signatures']);
  });

  it('the address is nowhere', async () => {
    expect(addressLocationsBefore).toEqual(['invitations', 'signInRequests', 'users']);
    expect(await findLocations(email)).toEqual([]);
  });

  it('the user id is only in retained records and in what the pseudonymisation job removes', async () => {
    expect(await findLocations(user.id)).toEqual([
      'attempts',
      'auditEvents',
      'completions',
      'deletionRequests',
      'memberships',
      'signatures',
    ]);
  });

  it('the sign-in account is gone', async () => {
    await expect(context.auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('the membership has ended', async () => {
    expect((await getMembershipReference(context, orgId, user.id).get()).data()).toMatchObject({
      status: 'removed',
      role: 'worker',
      siteIds: [],
    });
  });

  it('a Passport link shows nothing', async () => {
    expect(await callAs(null, verifyPassport, { token })).toEqual({ verification: null });
  });

  it('the retained record still verifies', async () => {
    const retained = (await getRecordCollections(context).completions.doc(completion.id).get()).data()!;

    expect(await findIntactCompletionIds(context, [retained])).toEqual(new Set([completion.id]));
  });

  it('another admin owns the draft', async () => {
    expect((await firestore.doc('moduleDrafts/draft1').get()).get('ownerId')).toBe(otherAdminId);
  });

  it('a repeat succeeds', async () => {
    expect(await callAs(user.id, deleteAccount, {})).toEqual({});
  });
});

describe('a second run after a failure', () => {
  let worker: Awaited<ReturnType<typeof createTrainedWorker>>;

  beforeAll(async () => {
    worker = await createTrainedWorker();
    const deleteUserSpy = vi
      .spyOn(context.auth, 'deleteUser')
      .mockRejectedValueOnce(new Error('connection reset'));
    await expect(callAs(worker.user.id, deleteAccount, {})).rejects.toMatchObject({ code: 'internal' });
    deleteUserSpy.mockRestore();
    await callAs(worker.user.id, deleteAccount, {});
  });

  it('finishes the deletion', async () => {
    expect(await findLocations(worker.user.email!)).toEqual([]);
  });

  it('does not log the request again', async () => {
    const events = await listDocuments(
      context.collections.auditEvents.where('orgId', '==', worker.employer.orgId),
    );

    expect(events.filter(({ type }) => type === 'member.deletionRequested')).toHaveLength(1);
  });
});

describe('a sole admin', () => {
  it('is told to hand over while the organisation has other members', async () => {
    const { adminId, orgId } = await fixtures.createOrganisation();

    expect((await callAs(adminId, previewDeletion, {})).organisationsToHandOver).toEqual([
      { orgId, name: 'Southbank Constructions' },
    ]);
  });

  it('is refused, and loses nothing', async () => {
    const { adminId } = await fixtures.createOrganisation();

    await expect(callAs(adminId, deleteAccount, {})).rejects.toMatchObject({ code: 'last-admin' });
    expect((await context.collections.users.doc(adminId).get()).get('deletionRequestedAt')).toBeNull();
  });

  it('may leave an organisation with no other members, which voids its site codes', async () => {
    const { adminId, supervisorId, workerId, orgId, siteCode } = await fixtures.createOrganisation();
    for (const userId of [supervisorId, workerId]) await callAs(adminId, removeMember, { orgId, userId });

    await callAs(adminId, deleteAccount, {});

    const { id: strangerId } = await fixtures.createUser();
    await expect(callAs(strangerId, lookUpSiteCode, { code: siteCode })).rejects.toMatchObject({
      code: 'code-not-recognised',
    });
  });
});
