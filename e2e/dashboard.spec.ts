import { submitCompletion } from '@lanyard/domain/api/records';
import { DAY_MS } from '@lanyard/domain/dates';
import { buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';
import { expect, goOffline, signInAs, test } from './support';

test("a supervisor's morning: only their own site, and a worker turns cleared live", async ({
  page,
  backend,
}) => {
  const { orgId, supervisorId, workerId, moduleVersion } =
    await backend.fixtures.createOrganisationWithTraining();
  const { site: otherSite } = await backend.fixtures.createSite(orgId, { name: 'Penrith Stage 2' });
  await backend.fixtures.createMember(orgId, { displayName: 'Other Worker', siteIds: [otherSite.id] });
  await signInAs(page, supervisorId);
  await expect(page.getByRole('button', { name: '1 not cleared at Harbour Tower' })).toBeVisible();
  await expect(page.getByText(/Penrith|Other Worker/)).toHaveCount(0);
  await expect(page.getByRole('tab', { name: /Modules|Reports|Organisation/ })).toHaveCount(0);

  await backend.callAs(workerId, submitCompletion, buildCompletionSubmission(moduleVersion));

  await page.getByRole('button', { name: '1 cleared at Harbour Tower' }).click();
  await expect(page.getByRole('button', { name: /Minh Nguyễn.*Cleared/ })).toBeVisible();
});

test('a reminder reaches the worker by email and in the app', async ({ page, backend, openDevice }) => {
  const { supervisorId, workerId } = await backend.fixtures.createOrganisationWithTraining();
  await signInAs(page, supervisorId);

  await page.getByRole('button', { name: 'Remind Minh Nguyễn' }).click();

  expect((await backend.waitForMessage(`${workerId}@example.com`)).text).toContain('Working at heights');
  const workerPage = await openDevice();
  await signInAs(workerPage, workerId);
  await expect(workerPage.getByText(/remind/i)).toBeVisible();
});

test('a refresher is due 30 days before the completion expires', async ({ page, backend, openDevice }) => {
  const { orgId, adminId, workerId } = await backend.fixtures.createOrganisation();
  const version = await backend.fixtures.publishModule(orgId, { publishedAt: '2020-01-01T00:00:00.000Z' });
  const signedAt = new Date(Date.now() - 350 * DAY_MS).toISOString();
  await backend.callAs(workerId, submitCompletion, buildCompletionSubmission(version, { signedAt }));
  await signInAs(page, adminId);

  await page.getByRole('tab', { name: 'Assignments' }).click();
  await page.getByRole('button', { name: 'Assign training' }).click();
  await expect(page.getByText('Reaches 1 worker now')).toBeVisible();
  await page.getByRole('button', { name: /^Refresher/ }).click();
  await page.getByRole('radio', { name: 'Every 12 months' }).click();
  await page.getByRole('button', { name: 'Assign', exact: true }).click();

  await expect(
    page.getByRole('button', { name: /^Working at heights Harbour Tower.*1 of 1 done/ }),
  ).toBeVisible();
  const workerPage = await openDevice();
  await signInAs(workerPage, workerId);
  await expect(workerPage.getByText(/Refresher due/)).toBeVisible();
});

test('the Dashboard opens offline with its saved figures and their age', async ({ page, backend }) => {
  const { adminId } = await backend.fixtures.createOrganisationWithTraining();
  await signInAs(page, adminId);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'To do: 1' }).click();
  await expect(page.getByText('1 worker', { exact: true })).toBeVisible();

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('button', { name: 'To do: 1' })).toBeVisible();
  await expect(page.getByText(/Figures from/)).toBeVisible();
});
