import { tmpdir } from 'node:os';
import path from 'node:path';

import { CHROMIUM_ARGUMENTS, findChromium } from '@lanyard/dev/stack/chromium';
import { createJoinLink } from '@lanyard/domain/links';

import { expect, signInAs, test } from './support';
import { ports } from './support/addresses';
import { writeQrVideo } from './support/qrCamera';

/** Chromium reads the file when the camera opens. */
const CAMERA_VIDEO_PATH = path.join(tmpdir(), `lanyard-camera-${ports.preview}.y4m`);

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [...CHROMIUM_ARGUMENTS, `--use-file-for-fake-video-capture=${CAMERA_VIDEO_PATH}`],
  },
});

test('acceptance 5: a worker scans the QR code, and the module appears in My Training', async ({
  page,
  backend,
}) => {
  const { siteCode } = await backend.fixtures.createOrganisationWithTraining();
  const newWorker = await backend.fixtures.createUser();
  await writeQrVideo(CAMERA_VIDEO_PATH, createJoinLink(backend.origin, siteCode));
  await page.context().grantPermissions(['camera']);
  await signInAs(page, newWorker.id);

  await page.getByRole('button', { name: /Join a site/ }).click();
  await expect(page.getByRole('heading', { name: 'Harbour Tower' })).toBeVisible();
  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(page.getByRole('heading', { name: /1 to finish/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Working at heights/ })).toBeVisible();
});

test('acceptance 11: with the camera denied, Scan shows only the code field and the settings link', async ({
  page,
  backend,
}) => {
  const { workerId } = await backend.fixtures.createOrganisation();
  // Granting an empty list denies every permission.
  await page.context().grantPermissions([]);
  await signInAs(page, workerId);

  await page.getByRole('tab', { name: 'Scan' }).click();

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Site code' })).toBeVisible();
  await expect(page.getByRole('button', { name: /torch/ })).toHaveCount(0);
  await expect(page.locator('video')).toHaveCount(0);
});

test("a typed code adds a second employer's site to the first", async ({ page, backend }) => {
  const { fixtures } = backend;
  const { workerId } = await fixtures.createOrganisationWithTraining();
  const { orgId } = await fixtures.createOrganisation({ name: 'Westline Logistics' });
  const { site, siteCode } = await fixtures.createSite(orgId, { name: 'Parramatta Depot' });
  const crew = await fixtures.createCrew(site, { name: 'Night shift' });
  const crewModule = await fixtures.publishModule(orgId, { title: { en: 'Forklift safety' } });
  await fixtures.assignModule(crewModule, site.id, {
    targetType: 'crew',
    targetId: crew.id,
    siteId: site.id,
  });
  await signInAs(page, workerId);

  await page.getByRole('tab', { name: 'Scan' }).click();
  await page
    .getByRole('textbox', { name: 'Site code' })
    .fill(`${siteCode.slice(0, 3)} ${siteCode.slice(3)}`.toLowerCase());
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Night shift' }).click();
  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Forklift safety/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Working at heights/ })).toBeVisible();
});
