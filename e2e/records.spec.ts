import { updateProfile } from '@lanyard/domain/api/profile';
import { formatDate } from '@lanyard/domain/format';
import { addTranslation, buildDraftContent } from '@lanyard/domain/testing/draftBuilders';
import { buildAttemptSubmission } from '@lanyard/domain/testing/recordBuilders';
import { openAuditLog, publishVersion, signVersion } from './recordsSetup';
import { expect, signInAs, test } from './support';

test('acceptance 8: a completion outlives an attempt to delete its module, and can only be revoked', async ({
  page,
  backend,
}) => {
  const organisation = await backend.fixtures.createOrganisation();
  const completion = await signVersion(organisation.workerId, await publishVersion(organisation));
  const signedDate = new Date(completion.signedAt).toLocaleDateString('en-CA', {
    timeZone: 'Australia/Sydney',
  });
  const retainUntil = `${Number(signedDate.slice(0, 4)) + 7}${signedDate.slice(4)}`.replace(
    '-02-29',
    '-03-01',
  );
  await signInAs(page, organisation.adminId);

  await page.getByRole('tab', { name: 'Modules' }).click();
  await page.getByRole('button', { name: 'More actions for Working at heights' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText(/Training records are kept for seven years/)).toBeVisible();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await expect(page.getByText('Module archived')).toBeVisible();

  await openAuditLog(page);
  await page.getByRole('button', { name: /Minh Nguyễn signed/ }).click();
  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
  await expect(page.getByText(formatDate(retainUntil, 'en'))).toBeVisible();
  await expect(page.getByRole('button', { name: /delete/i })).toHaveCount(0);

  await page.getByRole('button', { name: 'Revoke record' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Signed by a colleague');
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByText(/Revoked by Alex Carter/)).toBeVisible();
  const stored = await backend.firestore.collection('completions').doc(completion.id).get();
  expect(stored.data()).toMatchObject({ status: 'revoked', retainUntil, receipt: completion.receipt });
});

test('Check integrity passes an untouched log, then names a changed record', async ({ page, backend }) => {
  const organisation = await backend.fixtures.createOrganisation();
  const completion = await signVersion(organisation.workerId, await publishVersion(organisation));
  await signInAs(page, organisation.adminId);
  await openAuditLog(page);

  await page.getByRole('button', { name: 'Check integrity' }).click();
  await expect(page.getByText('Nothing has been altered')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await backend.firestore.collection('completions').doc(completion.id).update({ scorePct: 80 });
  await page.getByRole('button', { name: 'Check integrity' }).click();
  await page.getByRole('button', { name: /Completion: changed after it was recorded.*Minh Nguyễn/ }).click();
  await expect(page.getByText('This record failed its integrity check')).toBeVisible();
});

test('View as taught replays the version in the language that the worker read', async ({ page, backend }) => {
  const organisation = await backend.fixtures.createOrganisation();
  const version = await publishVersion(organisation, addTranslation(buildDraftContent(), 'vi'));
  await signVersion(organisation.workerId, version, {
    attempt: buildAttemptSubmission(version, { language: 'vi' }),
  });
  await signInAs(page, organisation.adminId);

  await page.getByRole('button', { name: /Minh Nguyễn signed/ }).click();
  await page.getByRole('button', { name: 'View as taught' }).click();

  await expect(page.getByText('[vi] Step body 1.')).toBeVisible();
});

test('an admin exports a record as a certificate', async ({ page, backend }) => {
  const organisation = await backend.fixtures.createOrganisation();
  const { completedDate } = await signVersion(organisation.workerId, await publishVersion(organisation));
  await signInAs(page, organisation.adminId);
  await page.getByRole('button', { name: /Minh Nguyễn signed/ }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /certificate/i }).click();

  expect((await download).suggestedFilename()).toBe(`Certificate-Working-at-heights-${completedDate}.pdf`);
});

test("a supervisor filters their own site's log", async ({ page, backend }) => {
  const organisation = await backend.fixtures.createOrganisation();
  await signVersion(organisation.workerId, await publishVersion(organisation));
  await backend.callAs(organisation.workerId, updateProfile, { displayName: 'Minh Trần' });
  await signInAs(page, organisation.supervisorId);

  await page.getByRole('button', { name: 'Audit log' }).click();
  await expect(page.getByText('Minh Nguyễn changed their name')).toBeVisible();
  await page.getByRole('radio', { name: 'Records' }).click();

  await expect(page.getByRole('button', { name: /Minh Nguyễn signed/ })).toBeVisible();
  await expect(page.getByText('Minh Nguyễn changed their name')).toHaveCount(0);
});
