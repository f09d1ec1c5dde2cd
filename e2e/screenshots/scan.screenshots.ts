import { joinSite, lookUpSiteCode } from '@lanyard/domain/api/organisation';
import { createJoinLink } from '@lanyard/domain/links';
import { buildSteps } from '@lanyard/domain/testing/builders';

import {
  captureScreen,
  expect,
  failRequests,
  goOffline,
  holdRequests,
  openApp,
  signInAs,
  test,
  toAppLink,
} from '../support';

const PHOTO = {
  key: 'org/photo',
  mime: 'image/jpeg',
  sizeBytes: 3_400_000,
  sha256: '0'.repeat(64),
  md5: '0'.repeat(32),
};

test('Scan', async ({ page, backend }) => {
  const { workerId } = await backend.fixtures.createOrganisation();
  await page.context().grantPermissions(['camera']);
  await signInAs(page, workerId);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect(page.locator('video')).toBeVisible();
  await captureScreen(page, 'scan/camera', { variants: true });

  await page.getByRole('textbox', { name: 'Site code' }).fill('K7M 4XP');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Code not recognised')).toBeVisible();
  await captureScreen(page, 'scan/not-recognised', { variants: true });

  await goOffline(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('You need signal to join a site.')).toBeVisible();
  await captureScreen(page, 'scan/offline');
});

test('Scan with the camera denied', async ({ page, backend }) => {
  const { workerId } = await backend.fixtures.createOrganisation();
  await page.context().grantPermissions([]);
  await signInAs(page, workerId);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen(page, 'scan/denied', { variants: true });
});

test('Scan when the camera does not start', async ({ page, backend }) => {
  const { workerId } = await backend.fixtures.createOrganisation();
  await page.context().grantPermissions(['camera']);
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('The camera is in use', 'NotReadableError'));
  });
  await signInAs(page, workerId);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await expect(page.getByText("The camera didn't start")).toBeVisible();
  await captureScreen(page, 'scan/camera-failed');
});

test('Join', async ({ page, backend }) => {
  const { fixtures } = backend;
  const { orgId, site, siteCode } = await fixtures.createOrganisationWithTraining({
    steps: buildSteps(7),
    media: [PHOTO],
  });
  const fireModule = await fixtures.publishModule(orgId, {
    title: { en: 'Fire and evacuation' },
    pictureId: 'fire-extinguisher',
    steps: buildSteps(6),
  });
  await fixtures.assignModule(fireModule, site.id);
  for (const name of ['Formwork crew', 'Scaffold crew', 'Electrical'])
    await fixtures.createCrew(site, { name });
  for (const name of ['Carpenter', 'Labourer', 'Dogman']) await fixtures.createJobRole(orgId, { name });
  await signInAs(page, (await fixtures.createUser()).id);
  await expect(page.getByRole('button', { name: /Join a site/ })).toBeVisible();
  const openJoinLink = (code: string) => openApp(page, toAppLink(createJoinLink(backend.origin, code)));

  await openJoinLink('K7M4XP');
  await expect(page.getByText('Code not recognised')).toBeVisible();
  await captureScreen(page, 'scan/join-not-recognised');

  const restoreLookup = await failRequests(page, lookUpSiteCode);
  await openJoinLink(siteCode);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'scan/join-lookup-error');
  await restoreLookup();

  const releaseRequests = await holdRequests(page, lookUpSiteCode);
  await openJoinLink(siteCode);
  await expect(page.getByRole('heading', { name: 'Join a site' })).toBeVisible();
  await captureScreen(page, 'scan/join-loading');
  await releaseRequests();

  await page.getByRole('radio', { name: 'Formwork crew' }).click();
  await captureScreen(page, 'scan/join', { variants: true });
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await captureScreen(page, 'scan/join-invalid', { height: 1050 });

  await page.getByRole('radio', { name: 'Carpenter' }).click();
  const restoreJoin = await failRequests(page, joinSite);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByText(/^Something went wrong/)).toBeVisible();
  await captureScreen(page, 'scan/join-error');

  await restoreJoin();
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByRole('heading', { name: /2 to finish/ })).toBeVisible();
  await captureScreen(page, 'scan/joined');
  await openJoinLink(siteCode);
  await expect(page.getByText('You have already joined this site.')).toBeVisible();
  await captureScreen(page, 'scan/join-already-joined');
});
