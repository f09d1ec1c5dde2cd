import { createUniqueId } from '@lanyard/dev/testing/backend/fixtures';
import { invitePeople } from '@lanyard/domain/api/people';
import { submitCompletion } from '@lanyard/domain/api/records';
import { buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';

import { captureScreen, expect, goOffline, signInAs, test } from '../support';
import { backend } from '../support/backend';
import { captureWhenVisible, openScreen, pressButton } from './adminNavigation';

const WORKER_NAMES = [
  'Sione Taufa',
  '张伟',
  'محمد حسن',
  'Harpreet Singh',
  'Lucía Fernández de la Cruz',
  'Jack Murphy',
];

async function createWorkforce() {
  const { fixtures, callAs } = backend;
  const fixture = await fixtures.createOrganisationWithTraining();
  const { orgId, site, siteId, adminId, workerId, moduleVersion } = fixture;
  const induction = await fixtures.publishModule(orgId, {
    title: { en: 'Site induction' },
    pictureId: 'hard-hat',
  });
  const [crew, jobRole, depot] = await Promise.all([
    fixtures.createCrew(site),
    fixtures.createJobRole(orgId),
    fixtures.createSite(orgId, { name: 'Parramatta Depot' }),
    fixtures.createSite(orgId, { name: 'Manly Wharf', archived: true }),
    fixtures.createCrew(site, { name: 'Steel fixers' }),
    fixtures.createJobRole(orgId, { name: 'Electrician' }),
    fixtures.assignModule(induction, siteId, { dueDate: '2026-02-01' }),
  ]);
  await Promise.all(
    WORKER_NAMES.map((displayName, index) =>
      fixtures.createMember(orgId, {
        displayName,
        siteIds: [index % 2 === 0 ? siteId : depot.site.id],
        crewIds: index % 2 === 0 ? [crew.id] : [],
        jobRoleId: jobRole.id,
        companyName: index === 3 ? 'Apex Labour Hire' : null,
      }),
    ),
  );
  const submission = buildCompletionSubmission(moduleVersion, { siteId, signedAt: new Date().toISOString() });
  await callAs(workerId, submitCompletion, {
    ...submission,
    id: createUniqueId('completion'),
    attempt: { ...submission.attempt, id: createUniqueId('attempt') },
  });
  await callAs(adminId, invitePeople, {
    orgId,
    emails: ['dana.reid@example.com', 'thomas.walker@southbankconstructions.example'],
    role: 'supervisor',
    siteIds: [siteId],
  });
  return fixture;
}

test('a new organisation', async ({ page }) => {
  await signInAs(page, (await backend.fixtures.createUser()).id);
  await pressButton(page, /Create organisation/);
  await captureScreen(page, 'organisation/create', { variants: true });
  await page.getByLabel('ABN').fill('51 824 753 557');
  await pressButton(page, 'Create organisation');
  await captureScreen(page, 'organisation/create-invalid');
  await page.getByLabel('Organisation name').fill('Ridge Civil');
  await page.getByLabel('ABN').fill('51 824 753 556');
  await pressButton(page, 'Create organisation');
  await expect(page.getByText('Add your first site')).toBeVisible();
  await captureScreen(page, 'organisation/tab-empty');
  await page.getByRole('tab', { name: 'Crews' }).click();
  await captureScreen(page, 'organisation/tab-crews-empty');
  await page.getByRole('tab', { name: 'Job roles' }).click();
  await captureScreen(page, 'organisation/tab-job-roles-empty');
  await openScreen(page, { tab: 'Assignments', buttons: ['Assign training'] });
  await captureWhenVisible(page, 'Add a site first', 'assignments/form-no-sites');
  await pressButton(page, 'Add a site');
  await page.getByLabel('Site name').fill('Penrith Stage 2');
  await captureScreen(page, 'organisation/site-form');
  await pressButton(page, 'Create site');
  await expect(page.getByText('No required modules')).toBeVisible();
  await captureScreen(page, 'organisation/site-empty');
  await pressButton(page, /0 workers/);
  await captureScreen(page, 'people/list-empty');
});

test('sites, crews and job roles', async ({ page }) => {
  await signInAs(page, (await createWorkforce()).adminId);
  await page.getByRole('tab', { name: 'Organisation' }).click();
  await pressButton(page, /Show archived/);
  await captureScreen(page, 'organisation/tab-sites', { variants: true });
  await page.getByRole('tab', { name: 'Crews' }).click();
  await captureScreen(page, 'organisation/tab-crews');
  await page.getByRole('tab', { name: 'Job roles' }).click();
  await pressButton(page, 'Add job role');
  await page.getByLabel('Job role name').fill('carpenter');
  await pressButton(page, 'Save');
  await expect(page.getByText(/already have one/)).toBeVisible();
  await captureScreen(page, 'organisation/job-role-taken');
  await pressButton(page, 'Close');
  await captureScreen(page, 'organisation/job-role-discard');
  await pressButton(page, 'Discard');
  await pressButton(page, /^Organisation details/);
  await captureScreen(page, 'organisation/edit');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Sites' }).click();
  await pressButton(page, /Harbour Tower/);
  await captureScreen(page, 'organisation/site', { variants: true });
  await pressButton(page, 'Regenerate code');
  await captureScreen(page, 'organisation/site-regenerate');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More actions for Harbour Tower');
  await pressButton(page, 'Archive site');
  await pressButton(page, /^Archive$/);
  await expect(page.getByText('This site is archived')).toBeVisible();
  await captureScreen(page, 'organisation/site-archived');
});

test('a site offline', async ({ page }) => {
  await signInAs(page, (await backend.fixtures.createOrganisation()).adminId);
  await page.getByRole('tab', { name: 'Organisation' }).click();
  await expect(page.getByRole('button', { name: /^Harbour Tower.*Code/ })).toBeVisible();
  await goOffline(page);
  await pressButton(page, /^Harbour Tower/);
  await pressButton(page, 'Print gate poster');
  await captureWhenVisible(page, 'No signal', 'organisation/site-offline');
});

test('people', async ({ page }) => {
  await signInAs(page, (await createWorkforce()).adminId);
  await page.getByRole('tab', { name: 'Organisation' }).click();
  await pressButton(page, /^People/);
  await captureScreen(page, 'people/list', { variants: true });
  await page.getByRole('textbox').fill('nobody');
  await captureWhenVisible(page, 'Nothing matches', 'people/list-no-match');
  await pressButton(page, 'Clear filters');
  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: /Minh/ }).click();
  await page.getByRole('checkbox', { name: /Harpreet/ }).click();
  await captureScreen(page, 'people/list-selection', { variants: true });
  await pressButton(page, 'Change 2 people');
  await captureScreen(page, 'people/bulk-actions');
  await pressButton(page, 'Set job role');
  await page.getByRole('radio', { name: 'Electrician' }).click();
  await captureScreen(page, 'people/bulk-job-role');
  await pressButton(page, 'Save for 2 people');
  await pressButton(page, /Minh/);
  await expect(page.getByRole('button', { name: /Version 1/ })).toBeVisible();
  await captureScreen(page, 'people/member', { variants: true, height: 1100 });
  await pressButton(page, /Role in Lanyard/);
  await page.getByRole('radio', { name: /^Supervisor/ }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'people/member-role');
  await pressButton(page, 'Close');
  await pressButton(page, 'Remove from organisation');
  await pressButton(page, /^Remove$/);
  await expect(page.getByRole('button', { name: /Reinstate/ })).toBeVisible();
  await captureScreen(page, 'people/member-removed');
});

test('invitations', async ({ page }) => {
  await signInAs(page, (await createWorkforce()).adminId);
  await page.getByRole('tab', { name: 'Organisation' }).click();
  await pressButton(page, /^People/);
  await pressButton(page, /pending invitations/);
  await captureScreen(page, 'people/invitations', { variants: true });
  await pressButton(page, /^More actions for thomas/);
  await captureScreen(page, 'people/invitation-actions', { variants: true });
  await pressButton(page, 'Withdraw');
  await captureScreen(page, 'people/invitation-withdraw', { variants: true });
  await pressButton(page, 'Cancel');
  for (const email of ['dana.reid@example.com', 'thomas.walker@southbankconstructions.example']) {
    await pressButton(page, `More actions for ${email}`);
    await pressButton(page, 'Withdraw');
    await pressButton(page, 'Withdraw');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await captureScreen(page, 'people/invitations-empty');
  await pressButton(page, 'Invite people');
  await page.getByLabel('Email addresses').fill('Ana Silva <ana@example.com>; bo@example.com');
  await captureScreen(page, 'people/invite', { variants: true });
});

test("a supervisor's site", async ({ page }) => {
  await signInAs(page, (await createWorkforce()).supervisorId);
  await pressButton(page, /code.*Harbour Tower|Harbour Tower.*code/i);
  await expect(page.getByRole('button', { name: 'Print gate poster' })).toBeVisible();
  await captureScreen(page, 'organisation/site-supervisor');
  await pressButton(page, /4 workers/);
  await captureScreen(page, 'people/list-supervisor');
  await pressButton(page, /Minh/);
  await expect(page.getByRole('button', { name: /Version 1/ })).toBeVisible();
  await pressButton(page, /^Crew/);
  await page.getByRole('radio', { name: 'Steel fixers' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Crew Steel fixers/ })).toBeVisible();
  await captureScreen(page, 'people/member-supervisor');
  await pressButton(page, /^Finished at this site/);
  await captureScreen(page, 'people/member-finish');
  await pressButton(page, 'Mark finished');
  await expect(page.getByText('Not at your sites')).toBeVisible();
  await captureScreen(page, 'people/member-finished');
});
