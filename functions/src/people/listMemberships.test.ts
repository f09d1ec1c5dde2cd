import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { listMemberships } from '@lanyard/domain/api/workforce';
import { unpackMemberships } from '@lanyard/domain/dashboard/packedMemberships';
import { expect, it } from 'vitest';
import { readMembershipPage } from './listMemberships';

const backend = await useTestBackend();

async function listUserIds(adminId, orgId, cursor = null) {
  const { memberships } = await backend.callAs(adminId, listMemberships, { orgId, cursor });
  return unpackMemberships(memberships).map(({ userId }) => userId);
}

it("returns the organisation's memberships and no other's", async () => {
  const { orgId, adminId, supervisorId, workerId } = await backend.fixtures.createOrganisation();
  await backend.fixtures.createOrganisation();

  expect((await listUserIds(adminId, orgId)).sort()).toEqual([adminId, supervisorId, workerId].sort());
});

it('continues after the cursor of a full page', async () => {
  const { orgId, adminId } = await backend.fixtures.createOrganisation();
  const query = backend.collections.memberships.where('orgId', '==', orgId);

  const { memberships, nextCursor } = await readMembershipPage(query, 1);
  const remainingUserIds = await listUserIds(adminId, orgId, nextCursor);

  expect(memberships).toHaveLength(1);
  expect([memberships[0].userId, ...remainingUserIds]).toEqual(await listUserIds(adminId, orgId));
});

it.each(['supervisorId', 'workerId'])('refuses the caller %s', async (callerKey) => {
  const fixture = await backend.fixtures.createOrganisation();

  await expect(listUserIds(fixture[callerKey], fixture.orgId)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

it("refuses another organisation's admin", async () => {
  const { orgId } = await backend.fixtures.createOrganisation();
  const { adminId } = await backend.fixtures.createOrganisation();

  await expect(listUserIds(adminId, orgId)).rejects.toMatchObject({ code: 'permission-denied' });
});
