import { createPassportFixtures } from '@lanyard/dev/testing/backend/passportFixtures';
import { checkPassport, createPassportShare, verifyPassport } from '@lanyard/domain/api/passport';
import { updateProfile } from '@lanyard/domain/api/profile';
import { revokeCompletion } from '@lanyard/domain/api/records';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { User } from '@lanyard/domain/entities/user';
import { createVerifyLink } from '@lanyard/domain/links';
import { PICTURES } from '@lanyard/domain/pictures/pictureLibrary';
import type { Page } from '@playwright/test';

import { getButton } from '../locators';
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
import { backend } from '../support/backend';

const { createEmployer, createTrainedWorker, createShare } = createPassportFixtures(backend);

async function createWorker(fields: Partial<User> = {}) {
  const user = await backend.fixtures.createUser(fields);
  const builder = await createEmployer(user, { abn: '51824753556', creatorEmailDomain: 'southbank.example' });
  const packer = await createEmployer(user, {
    name: 'Riverina Fresh Packing',
    creatorEmailDomain: 'riverina.example',
  });
  const submission = { signedAt: '2026-11-02T01:00:00.000Z' };
  const trainings = [
    await packer.completeTraining({
      title: 'Chemical safety',
      version: { pictureId: 'goggles' },
      submission,
    }),
    await packer.completeTraining({ title: 'Manual handling', version: { pictureId: 'gloves' }, submission }),
    await builder.completeTraining({ title: 'Site induction', version: { pictureId: 'safety-vest' } }),
  ];
  const { completion } = await builder.completeTraining({ assignment: { validityMonths: 12 } });
  const completions: [Completion, ...Completion[]] = [
    completion,
    ...trainings.map((item) => item.completion),
  ];
  return { user, builder, completions };
}

async function openPassport(page: Page, userId: string) {
  await signInAs(page, userId);
  await page.getByRole('tab').nth(2).click();
}

function clickButton(page: Page, name: string | RegExp) {
  return getButton(page, name).first().click();
}

async function captureVerification(page: Page, name: string, token: string, height?: number) {
  const link = createVerifyLink(backend.origin, token);
  await openApp(page, toAppLink(link));
  await expect(page.getByText(/^Checked|link doesn't work/)).toBeVisible();
  await captureScreen(page, `passport/${name}-app`, { variants: true, height });
  await page.goto(link);
  await captureScreen(page, `passport/${name}-page`, { variants: true, height });
}

test('Passport, entry and sharing', async ({ page }) => {
  const { user, completions } = await createWorker();
  await openPassport(page, user.id);
  await expect(page.getByRole('button', { name: 'Share', exact: true })).toBeVisible();
  await captureScreen(page, 'passport/passport', { variants: true });

  await clickButton(page, /^Working at heights.*Verified$/);
  await expect(page.getByRole('img', { name: /Minh Nguyễn/ })).toBeVisible();
  await captureScreen(page, 'passport/entry', { variants: true });
  await clickButton(page, 'Back');

  await clickButton(page, 'Active links');
  await captureScreen(page, 'passport/links-empty');
  await clickButton(page, 'New link');
  await captureScreen(page, 'passport/share', { variants: true });
  await page.getByRole('radio', { name: 'Let me pick' }).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'passport/share-pick');
  const restoreRequests = await failRequests(page, createPassportShare);
  await clickButton(page, 'Create link');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'passport/share-error');
  await restoreRequests();
  await clickButton(page, 'Create link');
  await expect(page.getByRole('heading', { name: 'Show this code' })).toBeVisible();
  await captureScreen(page, 'passport/link', { variants: true });
  await clickButton(page, 'Revoke link');
  await captureScreen(page, 'passport/link-revoke', { variants: true });
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Back');
  await captureScreen(page, 'passport/links', { variants: true });

  await captureVerification(page, 'verify', (await createShare(...completions)).token);
  await page.emulateMedia({ media: 'print' });
  await captureScreen(page, 'passport/verify-print');
});

test('records that are not current', async ({ page }) => {
  const { user, builder, completions } = await createWorker();
  const { adminId, orgId } = builder;
  await backend.callAs(adminId, revokeCompletion, {
    orgId,
    completionId: completions[0].id,
    reason: 'Signed for the wrong site.',
  });
  await backend.firestore.doc(`completions/${completions[1]!.id}`).update({ scorePct: 99 });
  const { completion: expired } = await builder.completeTraining({
    title: 'Forklift awareness',
    version: { pictureId: 'forklift' },
    assignment: { validityMonths: 1 },
    submission: { signedAt: '2026-02-02T01:00:00.000Z' },
  });
  const ownCompany = await createEmployer(user, { name: 'Nguyễn Carpentry' }, { role: 'admin' });
  const { completion: selfIssued } = await ownCompany.completeTraining({
    title: 'Power tools',
    version: { pictureId: 'saw' },
  });
  await backend.firestore.doc(`memberships/${ownCompany.orgId}_${user.id}`).update({ role: 'worker' });
  await backend.callAs(user.id, updateProfile, { displayName: 'Minh Trần' });

  await openPassport(page, user.id);
  await expect(page.getByRole('heading', { name: 'Not current' })).toBeVisible();
  await captureScreen(page, 'passport/passport-mixed', { height: 1300 });
  await clickButton(page, /^Working at heights.*Revoked$/);
  await captureScreen(page, 'passport/entry-revoked', { height: 1050 });

  await captureVerification(
    page,
    'verify-mixed',
    (await createShare(...completions, expired, selfIssued)).token,
    1500,
  );
  await captureVerification(page, 'verify-inactive', 'UNKNOWN');
});

test('no completions', async ({ page }) => {
  const { workerId } = await backend.fixtures.createOrganisation();
  await openPassport(page, workerId);
  await expect(page.getByText('No inductions yet')).toBeVisible();
  await captureScreen(page, 'passport/passport-0', { variants: true });
});

test('one completion: loading, loaded and offline', async ({ page }) => {
  const { user, completion } = await createTrainedWorker();
  await createShare(completion);
  const restore = await holdRequests(page, checkPassport);
  await openPassport(page, user.id);
  await captureScreen(page, 'passport/passport-loading');
  await restore();
  await page.reload();
  await page.getByRole('tab', { name: 'Passport' }).click();
  await expect(page.getByRole('button', { name: 'Share', exact: true })).toBeVisible();
  await captureScreen(page, 'passport/passport-1');
  await goOffline(page);
  await captureScreen(page, 'passport/passport-offline');
  await clickButton(page, /^Working at heights.*Verified$/);
  await clickButton(page, 'PDF certificate');
  await expect(page.getByText(/^No signal/)).toBeVisible();
  await captureScreen(page, 'passport/entry-offline');
  await clickButton(page, 'Back');
  await clickButton(page, 'Share');
  await captureScreen(page, 'passport/share-offline');
});

test('a Passport that does not load', async ({ page }) => {
  const { user } = await createTrainedWorker();
  await failRequests(page, checkPassport);
  await openPassport(page, user.id);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'passport/passport-error');
});

test('a link that stops working while it is open', async ({ page }) => {
  const { user, completion } = await createTrainedWorker();
  const share = await createShare(completion);
  await openPassport(page, user.id);
  await clickButton(page, 'Active links');
  await clickButton(page, /^1 induction/);
  await backend.firestore.doc(`passportShares/${share.id}`).update({ revoked: true });
  await expect(page.getByRole('button', { name: 'Send link' })).toBeHidden();
  await captureScreen(page, 'passport/link-inactive');
});

test('a scanned Passport: loading, error and offline', async ({ page }) => {
  const { workerId } = await backend.fixtures.createOrganisation();
  const link = toAppLink(createVerifyLink(backend.origin, 'UNKNOWN'));
  await signInAs(page, workerId);
  await holdRequests(page, verifyPassport);
  await openApp(page, link);
  await expect(page.getByRole('heading', { name: 'Check a Passport' })).toBeVisible();
  await captureScreen(page, 'passport/verify-loading');

  await failRequests(page, verifyPassport);
  await openApp(page, link);
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'passport/verify-error');

  await goOffline(page);
  await openApp(page, link);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'passport/verify-offline');
});

test('60 completions', async ({ page }) => {
  const { user, builder, completions } = await createWorker();
  for (const { id: pictureId, label } of PICTURES.slice(0, 56)) {
    completions.push((await builder.completeTraining({ title: label, version: { pictureId } })).completion);
  }
  await openPassport(page, user.id);
  await expect(page.getByRole('button', { name: 'Share', exact: true })).toBeVisible();
  await captureScreen(page, 'passport/passport-60');
  await captureVerification(page, 'verify-60', (await createShare(...completions)).token);
});

test('Arabic', async ({ page }) => {
  const { user, completions } = await createWorker({ displayName: 'محمد الحسن', preferredLanguage: 'ar' });
  await openPassport(page, user.id);
  await expect(page.getByRole('heading', { name: /Riverina/ }).last()).toBeVisible();
  await captureScreen(page, 'passport/passport-arabic');
  await page.getByRole('tab').nth(3).click();
  await captureScreen(page, 'passport/profile-arabic');

  const link = createVerifyLink(backend.origin, (await createShare(...completions)).token);
  await openApp(page, toAppLink(link));
  await expect(page.getByText(/riverina\.example/)).toBeVisible();
  await captureScreen(page, 'passport/verify-arabic-app', { height: 1050 });
  await page.goto(link);
  await captureScreen(page, 'passport/verify-arabic-page');
});
