import { revokeCompletion, submitCompletion } from '@lanyard/domain/api/records';
import { addDaysToDate, DAY_MS, getLocalDate } from '@lanyard/domain/dates';
import type { Assignment } from '@lanyard/domain/entities/assignment';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { buildSteps } from '@lanyard/domain/testing/builders';
import { buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';

import { captureScreen, expect, goOffline, signInAs, test } from '../support';
import { backend } from '../support/backend';

const { fixtures } = backend;

/** Creates a carpenter in the formwork crew, with functions that give them training. */
async function createWorker() {
  const { orgId, site, adminId } = await fixtures.createOrganisation();
  const [crew, jobRole] = await Promise.all([fixtures.createCrew(site), fixtures.createJobRole(orgId)]);
  const membership = await fixtures.createMember(orgId, {
    siteIds: [site.id],
    crewIds: [crew.id],
    jobRoleId: jobRole.id,
  });
  const { userId } = membership;

  return {
    orgId,
    adminId,
    userId,
    membership,
    getDate: (dayCount: number) => addDaysToDate(getLocalDate(new Date(), site.timeZone), dayCount),
    async assign(
      title: string,
      pictureId: string,
      terms: Partial<Assignment> = {},
      fields: Partial<ModuleVersion> = {},
    ) {
      const version = await fixtures.publishModule(orgId, {
        title: { en: title },
        pictureId,
        steps: buildSteps(7),
        ...fields,
      });
      await fixtures.assignModule(version, site.id, terms);
      return version;
    },
    async complete(version: ModuleVersion, ageDayCount = 3) {
      const signedAt = new Date(Date.now() - ageDayCount * DAY_MS).toISOString();
      return (
        await backend.callAs(userId, submitCompletion, buildCompletionSubmission(version, { signedAt }))
      ).completion;
    },
  };
}

test('My Training when empty', async ({ page }) => {
  const { orgId } = await fixtures.createOrganisation();
  await signInAs(page, (await fixtures.createMember(orgId)).userId);
  await expect(page.getByText('Join your first site')).toBeVisible();
  await captureScreen(page, 'training/no-site', { variants: true });

  await signInAs(page, (await createWorker()).userId);
  await expect(page.getByText('Nothing to do yet')).toBeVisible();
  await captureScreen(page, 'training/no-training');
});

test('My Training with every status that the server sets', async ({ page }) => {
  const { orgId, adminId, userId, membership, getDate, assign, complete } = await createWorker();
  await assign('Working at heights', 'ladder', { dueDate: getDate(-2) });
  await assign('Fire and evacuation', 'fire-extinguisher', { dueDate: getDate(4) });
  await complete(await assign('Site induction', 'hard-hat', { validityMonths: 24 }));
  await complete(await assign('Silica dust', 'respirator', { validityMonths: 1 }), 20);
  const { id: completionId } = await complete(await assign('Electrical safety', 'electricity'));
  await backend.callAs(adminId, revokeCompletion, { orgId, completionId, reason: 'Signed by someone else' });
  await signInAs(page, userId);
  await expect(page.getByRole('switch', { name: /^Available offline/ })).toHaveCount(5);
  await page.getByRole('switch', { name: /Fire and evacuation/ }).click();
  await captureScreen(page, 'training/list', { variants: true });

  await backend.firestore
    .doc(`memberships/${membership.id}`)
    .update({ remindedAt: new Date().toISOString() });
  await expect(page.getByText(/Reminder from/)).toBeVisible();
  await captureScreen(page, 'training/statuses', { height: 1500 });

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await goOffline(page);
  await page.getByRole('switch', { name: /Fire and evacuation/ }).click();
  await captureScreen(page, 'training/offline');
});

test('My Training at two employers', async ({ page }) => {
  const { userId, assign, complete } = await createWorker();
  await complete(await assign('Site induction', 'hard-hat'));
  const { orgId } = await fixtures.createOrganisation({ name: 'Westline Logistics' });
  const { site } = await fixtures.createSite(orgId, { name: 'Parramatta Road Distribution Centre' });
  await fixtures.createMember(orgId, { userId, siteIds: [site.id] });
  const title = { en: 'Forklifts, pedestrians and loading dock exclusion zones' };
  await fixtures.assignModule(await fixtures.publishModule(orgId, { title, pictureId: 'forklift' }), site.id);
  await signInAs(page, userId);
  await expect(page.getByRole('switch', { name: /^Available offline/ })).toHaveCount(2);
  await captureScreen(page, 'training/two-employers', { variants: true });
});
