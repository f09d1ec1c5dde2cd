import { createPassportFixtures } from '@lanyard/dev/testing/backend/passportFixtures';
import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { createCertificate } from '@lanyard/domain/api/passport';
import { revokeCompletion } from '@lanyard/domain/api/records';
import { extractText } from 'unpdf';
import { expect, it } from 'vitest';

const backend = await useTestBackend();
const { createEmployer, createTrainedWorker } = createPassportFixtures(backend);
const { user, employer, completion } = await createTrainedWorker();

async function readCertificate(userId: string, completionId: string) {
  const { pdfBase64 } = await backend.callAs(userId, createCertificate, { completionId });
  const { totalPages, text } = await extractText(new Uint8Array(Buffer.from(pdfBase64, 'base64')), {
    mergePages: true,
  });
  return { pageCount: totalPages, text };
}

it('gives the worker one page with their name, the module and the issuer', async () => {
  expect(await readCertificate(user.id, completion.id)).toEqual({
    pageCount: 1,
    text: expect.stringMatching(/Verified.*Minh Nguy.*Working at heights.*100%.*Southbank Constructions/s),
  });
});

it('gives it to an admin of the issuer', async () => {
  expect((await readCertificate(employer.adminId, completion.id)).pageCount).toBe(1);
});

it.each(['张伟', '김민준', '=1+1', '<b>x</b>', '#import "x"'])(
  'prints the name %s as text',
  async (displayName) => {
    const worker = await createTrainedWorker({ displayName });

    expect((await readCertificate(worker.user.id, worker.completion.id)).text).toContain(displayName);
  },
);

it('says that a revoked record is not current', async () => {
  const worker = await createTrainedWorker();
  const { adminId, orgId } = worker.employer;
  const completionId = worker.completion.id;
  await backend.callAs(adminId, revokeCompletion, { orgId, completionId, reason: 'Wrong person' });

  expect((await readCertificate(worker.user.id, completionId)).text).toContain(
    'Revoked: this induction is not current',
  );
});

it('refuses a tampered record', async () => {
  const worker = await createTrainedWorker();
  await backend.firestore.doc(`completions/${worker.completion.id}`).update({ scorePct: 99 });

  await expect(readCertificate(worker.user.id, worker.completion.id)).rejects.toMatchObject({
    code: 'record-unverified',
  });
});

it("refuses the worker's other employer", async () => {
  const { adminId } = await createEmployer(user);

  await expect(readCertificate(adminId, completion.id)).rejects.toMatchObject({ code: 'permission-denied' });
});

it.each(['supervisorId', 'workerId'] as const)('refuses the %s of the same site', async (key) => {
  await expect(readCertificate(employer[key], completion.id)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
