import arabic from '@lanyard/app/src/locales/ar.json' with { type: 'json' };
import { siteInductionModule, workingAtHeightsModule } from '@lanyard/dev/demo/modules/index';
import { updateProfile } from '@lanyard/domain/api/profile';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import type { Page } from '@playwright/test';
import { createEmail } from '../authActions';
import { getButton } from '../locators';
import { drawSignature } from '../playerActions';
import { createDemoTraining } from '../playerSetup';
import { captureScreen, expect, goOffline, goOnline, openApp, signInAs, test } from '../support';
import { backend } from '../support/backend';

const { auth, common, onboarding, passport, player, profile, scan, training } = arabic;

const WORKER_NAME = 'محمد الحسن';

async function captureSignUp(page: Page) {
  const email = createEmail();
  await openApp(page);
  await page.getByRole('radio', { name: /Arabic/ }).click();
  await captureScreen(page, 'arabic/language');
  await getButton(page, common.continue).click();
  await page.getByRole('textbox', { name: auth.email }).fill(email);
  await captureScreen(page, 'arabic/email');
  await getButton(page, auth.sendLink).click();
  const { text } = await backend.waitForMessage(email);
  await page.getByRole('textbox', { name: auth.code }).fill(/[A-Z\d]{4} [A-Z\d]{4}/.exec(text)![0]);
  await captureScreen(page, 'arabic/code');
  await getButton(page, auth.signIn).click();
  await page.getByRole('textbox', { name: onboarding.name }).fill(WORKER_NAME);
  await captureScreen(page, 'arabic/name');
  await getButton(page, common.continue).click();
  await expect(page.getByText(onboarding.joinBody)).toBeVisible();
  await captureScreen(page, 'arabic/welcome');
}

async function captureJoin(page: Page, siteCode: string) {
  await page.getByRole('button', { name: onboarding.joinTitle }).click();
  await page.getByRole('textbox', { name: scan.code.label }).fill(siteCode);
  await captureScreen(page, 'arabic/scan');
  await getButton(page, common.continue).click();
  await page.getByRole('radio', { name: scan.join.notSure }).first().click();
  await page.getByRole('radio', { name: scan.join.notSure }).last().click();
  await captureScreen(page, 'arabic/join');
  await getButton(page, scan.join.action).click();
  await expect(page.getByRole('switch', { name: training.download.toggle }).first()).toBeChecked();
  await captureScreen(page, 'arabic/my-training', { variants: true });
}

async function answerQuestions(page: Page, { questions }: ModuleVersion, isCorrect: boolean) {
  for (const [index, { options, correctOptionId }] of questions.entries()) {
    const option = options.find(({ id }) => (id === correctOptionId) === isCorrect);
    await page.getByRole('radio', { name: option?.text.ar, exact: true }).click();
    await getButton(page, index < questions.length - 1 ? common.next : player.quiz.finish).click();
  }
}

async function captureModule(page: Page, version: ModuleVersion) {
  await page.getByRole('button', { name: version.title.ar }).click();
  for (const step of version.steps.slice(1)) {
    await getButton(page, common.next).click();
    await expect(page.getByRole('heading', { name: step.title.ar })).toBeVisible();
  }
  await captureScreen(page, 'arabic/step');
  await getButton(page, player.startQuiz).click();
  await captureScreen(page, 'arabic/question');
  await answerQuestions(page, version, false);
  await captureScreen(page, 'arabic/result-failed');
  await getButton(page, common.retry).click();
  await answerQuestions(page, version, true);
  await captureScreen(page, 'arabic/result-passed');
  await getButton(page, player.result.sign).click();
  await drawSignature(page, player.sign.canvas);
  await captureScreen(page, 'arabic/sign');

  await goOffline(page);
  await getButton(page, player.sign.submit).click();
  await expect(page.getByText(player.done.pendingOffline)).toBeVisible();
  await captureScreen(page, 'arabic/done');
  await getButton(page, common.done).click();
  await getButton(page, training.pending.view).click();
  await captureScreen(page, 'arabic/pending-items');
  await goOnline(page);
  await getButton(page, common.done).click();
}

async function capturePassport(page: Page, version: ModuleVersion) {
  await page.getByRole('tab').nth(2).click();
  await expect(getButton(page, common.share)).toBeVisible();
  await captureScreen(page, 'arabic/passport');
  await page.getByRole('button', { name: version.title.ar }).click();
  await expect(page.getByText(passport.entry.signatureTitle)).toBeVisible();
  await captureScreen(page, 'arabic/entry');
  await getButton(page, common.back).click();
  await getButton(page, common.share).click();
  await captureScreen(page, 'arabic/share');
  await getButton(page, passport.share.create).click();
  await expect(page.getByText(passport.link.hint)).toBeVisible();
  await captureScreen(page, 'arabic/link');
  await getButton(page, common.back).click();
  await getButton(page, passport.links.title).click();
  await expect(getButton(page, passport.links.new)).toBeVisible();
  await captureScreen(page, 'arabic/links');
  await getButton(page, common.back).click();
}

async function captureProfile(page: Page) {
  await page.getByRole('tab').nth(3).click();
  await captureScreen(page, 'arabic/profile', { height: 1050 });
  await page.getByRole('button', { name: WORKER_NAME }).click();
  await captureScreen(page, 'arabic/edit-name');
  await getButton(page, common.back).click();
  await getButton(page, profile.signOut.title).click();
  await captureScreen(page, 'arabic/sign-out');
  await getButton(page, profile.signOut.stay).click();
  await getButton(page, profile.privacy.title).click();
  await captureScreen(page, 'arabic/privacy');
  await getButton(page, common.back).click();
  await getButton(page, profile.deletion.title).click();
  await expect(page.getByText(profile.deletion.keptIntro)).toBeVisible();
  await captureScreen(page, 'arabic/deletion');
}

test('a new worker from first launch to Profile, in Arabic', async ({ page }) => {
  const { site, siteCode, moduleVersion } = await createDemoTraining(siteInductionModule);
  await backend.fixtures.createCrew(site);

  await captureSignUp(page);
  await captureJoin(page, siteCode);
  await captureModule(page, moduleVersion);
  await capturePassport(page, moduleVersion);
  await captureProfile(page);
});

test('the camera and a video, in Arabic', async ({ page, context }) => {
  const { workerId, moduleVersion } = await createDemoTraining({
    async buildContent(uploadFile) {
      const content = await siteInductionModule.buildContent(uploadFile);
      const { media } = (await workingAtHeightsModule.buildContent(uploadFile)).steps[1]!;
      return { ...content, steps: content.steps.with(1, { ...content.steps[1]!, media }) };
    },
  });
  await backend.callAs(workerId, updateProfile, { displayName: WORKER_NAME, preferredLanguage: 'ar' });
  await context.grantPermissions(['camera']);
  await signInAs(page, workerId);
  await page.getByRole('tab').nth(1).click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await captureScreen(page, 'arabic/camera');

  await page.getByRole('tab').first().click();
  await page.getByRole('button', { name: moduleVersion.title.ar }).click();
  await getButton(page, common.next).click();
  await getButton(page, player.video.play).click();
  await getButton(page, player.video.pause).click();
  await page.getByRole('slider').click();
  await captureScreen(page, 'arabic/video');
  await getButton(page, player.video.fullScreen).click();
  await captureScreen(page, 'arabic/video-full-screen');
});
