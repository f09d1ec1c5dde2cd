import { createPassportFixtures } from '@lanyard/dev/testing/backend/passportFixtures';
import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { checkPassport, createPassportShare, revokePassportShare } from '@lanyard/domain/api/passport';
import { removeMember } from '@lanyard/domain/api/people';
import { getRecordDetail } from '@lanyard/domain/api/records';
import { describe, expect, it } from 'vitest';

const backend = await useTestBackend();
const { callAs } = backend;
const { createEmployer, createTrainedWorker, createShare } = createPassportFixtures(backend);
const { user, employer, completion } = await createTrainedWorker();
const request = { requestId: 'request1', completionIds: [completion.id] };

describe('createPassportShare', () => {
  it('makes a token of 140 bits', async () => {
    expect((await createShare(completion)).token).toMatch(/^[A-HJ-NP-Z2-9]{28}$/);
  });

  it('returns the same share for a repeated request', async () => {
    const first = await callAs(user.id, createPassportShare, request);

    expect(await callAs(user.id, createPassportShare, request)).toEqual(first);
  });

  it("refuses another person's record, even for its employer", async () => {
    await expect(callAs(employer.adminId, createPassportShare, request)).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  it('refuses an empty selection', async () => {
    await expect(
      callAs(user.id, createPassportShare, { ...request, completionIds: [] }),
    ).rejects.toMatchObject({
      code: 'invalid-request',
    });
  });
});

describe('revokePassportShare', () => {
  it('can be repeated', async () => {
    const { id: shareId } = await createShare(completion);
    await callAs(user.id, revokePassportShare, { shareId });

    expect(await callAs(user.id, revokePassportShare, { shareId })).toEqual({});
  });

  it('refuses anyone but the owner', async () => {
    const { id: shareId } = await createShare(completion);

    await expect(callAs(employer.adminId, revokePassportShare, { shareId })).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

describe('checkPassport', () => {
  it('reports the terms of a former employer', async () => {
    const worker = await createTrainedWorker({}, { assignment: { validityMonths: 12 } });
    const { adminId, orgId } = worker.employer;
    await callAs(adminId, removeMember, { orgId, userId: worker.user.id });

    expect(await callAs(worker.user.id, checkPassport, {})).toEqual({
      [worker.completion.id]: { isIntact: true, terms: { minVersion: 1, validityMonths: 12 } },
    });
  });

  it("reports nobody else's records", async () => {
    expect(await callAs(employer.adminId, checkPassport, {})).toEqual({});
  });

  it('refuses a signed-out caller', async () => {
    await expect(callAs(null, checkPassport, {})).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe("the worker's second employer", async () => {
  const { adminId, orgId } = await createEmployer(user);

  it.each([
    ['its own', orgId, 'not-found'],
    ["the first employer's", employer.orgId, 'permission-denied'],
  ])("cannot read the first employer's record under %s orgId", async (_owner, requestedOrgId, code) => {
    await expect(
      callAs(adminId, getRecordDetail, { orgId: requestedOrgId, completionId: completion.id }),
    ).rejects.toMatchObject({ code });
  });
});
