import path from 'node:path';
import { siteInductionModule, workingAtHeightsModule } from '@lanyard/dev/demo/modules/index';
import { ROOT_DIRECTORY } from '@lanyard/dev/stack/paths';
import { getButton } from '../locators';
import { answerQuiz, drawSignature, readSteps } from '../playerActions';
import { createDemoTraining, openModule, switchLanguage } from '../playerSetup';
import { captureScreen, expect, goOffline, goOnline, holdRequests, signInAs, test } from '../support';

test('steps, quiz and signing', async ({ page, backend }) => {
  const { workerId, orgId, siteId, moduleVersion } = await createDemoTraining(siteInductionModule);
  await signInAs(page, workerId);
  await openModule(page);
  await getButton(page, 'Next').click();
  await captureScreen(page, 'player/step', { variants: true });
  await getButton(page, 'Listen').click();
  await expect(page.getByTestId('spoken-sentence')).toHaveText(/^Wear a hard hat/);
  await captureScreen(page, 'player/step-listening');
  await page.getByRole('button', { name: /^Language: / }).click();
  await captureScreen(page, 'player/language-sheet');
  await page.getByRole('switch', { name: 'Read every screen aloud' }).click();
  await page.getByRole('radio', { name: 'English' }).click();

  await readSteps(page);
  await page.getByRole('radio', { name: 'Safety boots' }).click();
  await captureScreen(page, 'player/question', { variants: true });
  await answerQuiz(page, moduleVersion, { correctCount: 3 });
  await captureScreen(page, 'player/result-failed', { variants: true });
  await getButton(page, 'See step 5').click();
  await captureScreen(page, 'player/step-revisited');
  await getButton(page, 'Back to result').click();
  await getButton(page, 'Retry').click();
  await answerQuiz(page, moduleVersion);
  await captureScreen(page, 'player/result-passed', { variants: true });

  await backend.fixtures.assignModule(await backend.fixtures.publishModule(orgId), siteId);
  await getButton(page, 'Sign').click();
  await getButton(page, 'Sign and finish').click();
  await captureScreen(page, 'player/sign-empty');
  await getButton(page, 'Type my name instead').click();
  await captureScreen(page, 'player/sign-typed');
  await getButton(page, 'Add location').click();
  await expect(page.getByText(/^Location is off/)).toBeVisible();
  await captureScreen(page, 'player/sign-location-denied');
  await getButton(page, 'Draw my signature instead').click();
  await drawSignature(page);
  await captureScreen(page, 'player/sign', { variants: true });
  await getButton(page, 'Back').click();
  await captureScreen(page, 'player/sign-discard');
  await getButton(page, 'Keep editing').click();
  await goOffline(page);
  await getButton(page, 'Sign and finish').click();
  await expect(page.getByText(/It is sent when you have signal/)).toBeVisible();
  await captureScreen(page, 'player/done-pending', { variants: true });
  await goOnline(page);
  await expect(page.getByText('It is now in your Passport.')).toBeVisible();
  await captureScreen(page, 'player/done-verified');
});

test('Arabic content', async ({ page, context }) => {
  const { workerId, moduleVersion } = await createDemoTraining(siteInductionModule);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -33.86, longitude: 151.2 });
  await signInAs(page, workerId);
  await openModule(page);
  await switchLanguage(page, 'العربية');
  await captureScreen(page, 'player/arabic-step');
  await readSteps(page);
  await captureScreen(page, 'player/arabic-question');
  await answerQuiz(page, moduleVersion, { correctCount: 4, language: 'ar' });
  await captureScreen(page, 'player/arabic-result');
  await getButton(page, 'Sign').click();
  await drawSignature(page);
  await captureScreen(page, 'player/arabic-sign');
  await getButton(page, 'Sign and finish').click();
  await expect(page.getByText('It is now in your Passport.')).toBeVisible();
  await captureScreen(page, 'player/done-cleared');
});

test('video and photo', async ({ page }) => {
  const { workerId } = await createDemoTraining({
    async buildContent(uploadFile) {
      const content = await workingAtHeightsModule.buildContent(uploadFile);
      const key = await uploadFile(path.join(ROOT_DIRECTORY, 'app/assets/icon.png'), 'image/png');
      return {
        ...content,
        steps: content.steps.with(2, { ...content.steps[2]!, media: { type: 'image', key } }),
      };
    },
  });
  await signInAs(page, workerId);
  await openModule(page);
  await expect(getButton(page, 'Next')).toBeVisible();
  await page.mouse.dblclick(150, 200, { delay: 30 });
  await captureScreen(page, 'player/step-zoomed');
  await getButton(page, 'Next').click();
  await getButton(page, 'Play video').click();
  await getButton(page, 'Pause video').click();
  await page.getByRole('slider').click();
  await captureScreen(page, 'player/video', { variants: true });
  await getButton(page, 'Full screen').click();
  await captureScreen(page, 'player/video-full-screen');
  await getButton(page, 'Turn the video').click();
  await captureScreen(page, 'player/video-rotated');
  await page.locator('video').dispatchEvent('error');
  await captureScreen(page, 'player/video-failed', { variants: true });
  await goOffline(page);
  await captureScreen(page, 'player/video-offline');
  await goOnline(page);
  await getButton(page, 'Next').click();
  await captureScreen(page, 'player/photo');
  await getButton(page, 'Make the picture bigger').click();
  await captureScreen(page, 'player/photo-full-screen');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('img', { name: 'Keep three points of contact' }).dispatchEvent('error');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'player/photo-failed');
  await readSteps(page);
  await page.getByRole('radio', { name: '1 metre' }).click();
  await captureScreen(page, 'player/question-text');
});

test('missing language and voice', async ({ page, backend }) => {
  const { workerId } = await backend.fixtures.createOrganisationWithTraining({
    sourceLanguage: 'sm',
    languages: ['sm', 'to'],
    title: { sm: 'Working at heights' },
    translationStates: { to: 'machine' },
    steps: (await createDemoTraining(siteInductionModule)).moduleVersion.steps.map((step) => ({
      ...step,
      title: { sm: step.title.en! },
      body: { sm: step.body.en! },
    })),
  });
  await signInAs(page, workerId);
  await openModule(page);
  await expect(page.getByText('Not in English yet')).toBeVisible();
  await captureScreen(page, 'player/language-missing', { variants: true });
  await getButton(page, 'Continue').click();
  await getButton(page, 'Listen').click();
  await captureScreen(page, 'player/no-voice');
});

test('a module that is not downloaded, a refused completion and a review', async ({ page, backend }) => {
  const { workerId, moduleVersion } = await createDemoTraining(siteInductionModule);
  const offlineToggle = page.getByRole('switch', { name: /^Available offline/ });
  await signInAs(page, workerId);
  await expect(offlineToggle).toBeChecked();
  await offlineToggle.click();
  await expect(offlineToggle).not.toBeChecked();
  await goOffline(page);
  await openModule(page);
  await expect(page.getByText('Not on this phone yet')).toBeVisible();
  await captureScreen(page, 'player/not-downloaded');

  const releaseRequests = await holdRequests(page, 'firestore');
  await goOnline(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'player/loading');

  await releaseRequests();
  await readSteps(page);
  await answerQuiz(page, moduleVersion);
  const storedVersion = backend.firestore.doc(`moduleVersions/${moduleVersion.id}`);
  await storedVersion.update({ contentHash: '0'.repeat(64) });
  await getButton(page, 'Sign').click();
  await drawSignature(page);
  await getButton(page, 'Sign and finish').click();
  await expect(page.getByRole('heading', { name: 'Not accepted' })).toBeVisible();
  await captureScreen(page, 'player/done-refused');

  await storedVersion.update({ contentHash: moduleVersion.contentHash });
  await getButton(page, 'See pending items').click();
  await getButton(page, 'Retry').click();
  await getButton(page, 'Done').click();
  await page.getByRole('button', { name: /Read again/ }).click();
  await expect(page.getByText('For reading only. Nothing is saved.')).toBeVisible();
  await captureScreen(page, 'player/review');
});
