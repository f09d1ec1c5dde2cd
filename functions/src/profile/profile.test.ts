import { createPassportFixtures } from '@lanyard/dev/testing/backend/passportFixtures';
import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { removeMember } from '@lanyard/domain/api/people';
import { deleteAccount, exportMyData, previewDeletion, updateProfile } from '@lanyard/domain/api/profile';
import { revokeCompletion } from '@lanyard/domain/api/records';
import { describe, expect, it } from 'vitest';
import { getMembershipReference } from '../people/memberships';

const backend = await useTestBackend();
const { callAs } = backend;
const { createEmployer, createTrainedWorker, createShare } = createPassportFixtures(backend);

it.each([updateProfile, exportMyData, previewDeletion, deleteAccount])(
  '$name refuses a signed-out caller',
  async (callable) => {
    await expect(callAs(null, callable, {})).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);

it('gives a new name to present employers and not to former ones', async () => {
  const user = await backend.fixtures.createUser();
  const [present, former] = await Promise.all([createEmployer(user), createEmployer(user)]);
  await callAs(former.adminId, removeMember, { orgId: former.orgId, userId: user.id });

  await callAs(user.id, updateProfile, { displayName: '  Minh   Trần ' });

  const memberships = await backend.firestore.getAll(
    ...[present, former].map(({ orgId }) => getMembershipReference(backend.context, orgId, user.id)),
  );
  expect(memberships.map((membership) => membership.get('displayName'))).toEqual([
    'Minh Trần',
    'Minh Nguyễn',
  ]);
});

describe('exportMyData', async () => {
  const { user, employer, completion } = await createTrainedWorker();
  const { token } = await createShare(completion);
  const { adminId, orgId } = employer;
  await callAs(adminId, revokeCompletion, { orgId, completionId: completion.id, reason: 'Wrong site' });
  const { json } = await callAs(user.id, exportMyData, {});

  it("holds the caller's profile, records, links and activity", () => {
    expect(JSON.parse(json)).toMatchObject({
      profile: { email: user.email },
      memberships: [{ orgId }],
      completions: [{ id: completion.id, status: 'revoked' }],
      attempts: [{ id: completion.attemptId }],
      signatures: [{ content: { type: 'drawn' } }],
      passportShares: [{ completionIds: [completion.id] }],
      activity: expect.arrayContaining([
        expect.objectContaining({ type: 'completion.revoked', isByYou: false }),
      ]),
    });
  });

  it('holds no token', () => {
    expect(json).not.toContain(token);
  });

  it('names nobody else', () => {
    expect(json).not.toMatch(new RegExp(`Alex Carter|${adminId}`));
  });
});

it('previews the retention dates of a deletion', async () => {
  backend.clock.setNow('2026-06-01T00:00:00Z');
  const { user, employer } = await createTrainedWorker(
    {},
    { submission: { signedAt: '2026-02-01T00:00:00.000Z' } },
  );
  await employer.completeTraining({ submission: { signedAt: '2026-03-01T00:00:00.000Z' } });

  expect(await callAs(user.id, previewDeletion, {})).toEqual({
    organisationsToHandOver: [],
    organisationsToClose: [],
    retainedRecords: [
      {
        orgId: employer.orgId,
        name: 'Southbank Constructions',
        completionCount: 2,
        retainUntil: '2033-03-01',
      },
    ],
    logRetainUntil: '2033-06-02',
  });
});
