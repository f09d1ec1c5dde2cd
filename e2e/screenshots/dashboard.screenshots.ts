import { joinSite } from '@lanyard/domain/api/organisation';
import { submitAttempt, submitCompletion } from '@lanyard/domain/api/records';
import { buildAttemptSubmission, buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';
import { captureScreen, expect, goOffline, signInAs, test } from '../support';
import { backend } from '../support/backend';
import { captureWhenVisible } from './adminNavigation';

const NAMES = [
  'Priya Sharma',
  '张伟',
  'Liam Walsh',
  'محمد حداد',
  'Ana Souza',
  '김민준',
  'Tom Becker',
  'Maria Santos',
];

async function createWorkforce() {
  const { fixtures, callAs } = backend;
  const fixture = await fixtures.createOrganisationWithTraining();
  const { orgId, site, siteCode, moduleVersion } = fixture;
  const { site: depot } = await fixtures.createSite(orgId, { name: 'Parramatta Depot' });
  const crew = await fixtures.createCrew(site);
  const fire = await fixtures.publishModule(orgId, {
    title: { en: 'Fire and evacuation' },
    pictureId: 'fire-extinguisher',
  });
  await fixtures.assignModule(fire, depot.id, { dueDate: '2026-12-01', validityMonths: 12 });

  for (const [index, displayName] of NAMES.entries()) {
    const isAtDepot = index > 4;
    const { userId } = await fixtures.createMember(orgId, {
      displayName,
      siteIds: [isAtDepot ? depot.id : site.id],
      crewIds: isAtDepot ? [] : [crew.id],
    });
    const version = isAtDepot ? fire : moduleVersion;
    if (index % 3 === 0)
      await callAs(userId, submitAttempt, buildAttemptSubmission(version, { correctCount: 3 }));
    if (index < 7) await callAs(userId, submitCompletion, buildCompletionSubmission(version));
  }
  const joiner = await fixtures.createUser({ displayName: 'Sione Taufa' });
  await callAs(joiner.id, joinSite, { code: siteCode, companyName: 'Pacific Scaffolding' });
  return fixture;
}

test('dashboard and worker lists', async ({ page }) => {
  await signInAs(page, (await createWorkforce()).adminId);
  await expect(page.getByText('Latest')).toBeVisible();
  await captureScreen(page, 'dashboard/full', { variants: true });
  await captureScreen(page, 'dashboard/full-page', { height: 2100 });

  await page.getByRole('button', { name: /% of workers/ }).click();
  await captureScreen(page, 'dashboard/workers', { variants: true });
  await page.getByRole('button', { name: /^Remind \d workers/ }).click();
  await captureScreen(page, 'dashboard/remind-all');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('textbox').fill('nobody');
  await captureWhenVisible(page, 'Nothing matches', 'dashboard/workers-no-match');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /^Working at heights.*Version 1/ }).click();
  await expect(page.getByText('Passed first try')).toBeVisible();
  await captureScreen(page, 'dashboard/quiz-results');

  await goOffline(page);
  await page.reload();
  await expect(page.getByText(/Figures from/)).toBeVisible();
  await captureScreen(page, 'dashboard/offline', { variants: true });
});

test('dashboard breakdown', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await signInAs(page, (await createWorkforce()).adminId);
  await captureWhenVisible(page, 'Parramatta Depot', 'dashboard/breakdown', { variants: true });
});

test('supervisor', async ({ page }) => {
  await signInAs(page, (await createWorkforce()).supervisorId);
  await expect(page.getByText('Joined today')).toBeVisible();
  await captureScreen(page, 'dashboard/supervisor');
  await page.getByRole('tab', { name: 'Assignments' }).click();
  await expect(page.getByText('5 of 7 done')).toBeVisible();
  await captureScreen(page, 'assignments/list-supervisor');
});

test('assignments', async ({ page }) => {
  await signInAs(page, (await createWorkforce()).adminId);
  await page.getByRole('tab', { name: 'Assignments' }).click();
  await expect(page.getByText('Every 12 months')).toBeVisible();
  await captureScreen(page, 'assignments/list', { variants: true });

  await page.getByRole('button', { name: /^Fire and evacuation Parramatta/ }).click();
  await captureScreen(page, 'assignments/detail', { variants: true });
  await page.getByRole('button', { name: /^More actions/ }).click();
  await page.getByRole('button', { name: 'Edit assignment' }).click();
  await captureScreen(page, 'assignments/edit');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^More actions/ }).click();
  await page.getByRole('button', { name: 'End assignment' }).click();
  await captureScreen(page, 'assignments/end');
  await page.getByRole('button', { name: 'End assignment' }).click();

  await page.getByRole('button', { name: 'Assign training' }).click();
  await page.getByRole('button', { name: 'Assign', exact: true }).click();
  await expect(page.getByText('Choose a module')).toBeVisible();
  await captureScreen(page, 'assignments/form-errors');
  await page.getByRole('tab', { name: 'Role' }).last().click();
  await captureScreen(page, 'assignments/form-no-roles');
});

test('new organisation', async ({ page }) => {
  const { fixtures } = backend;
  const { adminId, orgId, workerId } = await fixtures.createOrganisation();
  await backend.firestore.doc(`memberships/${orgId}_${workerId}`).delete();
  await signInAs(page, adminId);
  await expect(page.getByText('Set up Lanyard')).toBeVisible();
  await captureScreen(page, 'dashboard/checklist');
  await page.getByRole('tab', { name: 'Assignments' }).click();
  await captureScreen(page, 'assignments/empty');
  await page.getByRole('button', { name: 'Assign training' }).click();
  await captureScreen(page, 'assignments/form-no-modules');
});
