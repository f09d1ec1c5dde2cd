import { siteInductionModule, workingAtHeightsModule } from '@lanyard/dev/demo/modules';
import type { Page } from '@playwright/test';
import { getButton } from './locators';
import { answerQuiz, readSteps, signModule } from './playerActions';
import { createDemoTraining, openModule, switchLanguage } from './playerSetup';
import { expect, goOffline, signInAs, test } from './support';

function getOptionLabels(page: Page) {
  return page.getByRole('radio').evaluateAll((radios) => radios.map((radio) => radio.ariaLabel));
}

function getVideoTime(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

test('acceptance 6: three of five shows 60%, a fail, the wrong questions and Retry, and no Sign', async ({
  page,
  backend,
}) => {
  const { workerId, moduleVersion } = await backend.fixtures.createOrganisationWithTraining();
  await signInAs(page, workerId);
  await openModule(page);

  await readSteps(page);
  await answerQuiz(page, moduleVersion, { correctCount: 3 });

  await expect(page.getByText('60%', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Not passed yet' })).toBeVisible();
  await expect(page.getByText(/^Question prompt/)).toHaveText(['Question prompt 4?', 'Question prompt 5?']);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Sign/ })).toHaveCount(0);
  const attempts = backend.firestore.collection('attempts').where('userId', '==', workerId);
  await expect
    .poll(async () => (await attempts.get()).docs.map((attempt) => attempt.get('scorePct')))
    .toEqual([60]);
});

test('a reload resumes at the same question, with its answer and option order', async ({ page }) => {
  const { workerId } = await createDemoTraining(siteInductionModule);
  await signInAs(page, workerId);
  await openModule(page);
  await readSteps(page);
  await page.getByRole('radio', { name: 'Safety boots' }).click();
  await getButton(page, 'Next').click();
  await page.getByRole('radio', { name: 'Sun hat' }).click();
  await expect(page.getByRole('radio', { name: 'Sun hat' })).toBeChecked();
  const optionLabels = await getOptionLabels(page);

  await page.reload();
  await openModule(page);

  await expect(page.getByRole('radio', { name: 'Sun hat' })).toBeChecked();
  expect(await getOptionLabels(page)).toEqual(optionLabels);
});

test('a language switch keeps the question and its answer, offline', async ({ page }) => {
  const { workerId } = await createDemoTraining(siteInductionModule);
  await signInAs(page, workerId);
  await openModule(page);
  await readSteps(page);
  await page.getByRole('radio', { name: 'Safety boots' }).click();
  await goOffline(page);

  await switchLanguage(page, 'Tiếng Việt');

  await expect(page.getByRole('heading', { name: 'Bạn phải mang gì ở chân tại công trường?' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Giày bảo hộ' })).toBeChecked();
  await expect(page.getByText(/^Machine-translated\./)).toBeVisible();
});

test('a swipe turns the step', async ({ page, backend }) => {
  const { workerId } = await backend.fixtures.createOrganisationWithTraining();
  await signInAs(page, workerId);
  await openModule(page);
  await expect(page.getByRole('progressbar', { name: 'Step 1 of 2' })).toBeVisible();

  await page.mouse.move(300, 250);
  await page.mouse.down();
  await page.mouse.move(80, 255, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('progressbar', { name: 'Step 2 of 2' })).toBeVisible();
});

test('a video plays, scrubs and keeps its position in full screen', async ({ page }) => {
  const { workerId } = await createDemoTraining(workingAtHeightsModule);
  await signInAs(page, workerId);
  await openModule(page);
  await getButton(page, 'Next').click();

  await getButton(page, 'Play video').click();
  await expect.poll(() => getVideoTime(page)).toBeGreaterThan(0);
  await getButton(page, 'Pause video').click();
  await page.getByRole('slider', { name: 'Video position' }).click();
  await getButton(page, 'Full screen').click();

  await expect(page.getByRole('dialog').getByText(/^For every 4 metres up/)).toBeVisible();
  await expect.poll(() => getVideoTime(page)).toBeCloseTo(6, 0);
});

test('a signed module is verified with its declaration and location', async ({ page, context, backend }) => {
  const { workerId, moduleVersion } = await createDemoTraining(siteInductionModule);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -33.86, longitude: 151.2 });
  await signInAs(page, workerId);
  await openModule(page);
  await switchLanguage(page, 'Tiếng Việt');

  await readSteps(page);
  await answerQuiz(page, moduleVersion, { language: 'vi' });
  await signModule(page);

  await expect(page.getByText('It is now in your Passport.')).toBeVisible();
  const completions = await backend.firestore.collection('completions').where('userId', '==', workerId).get();
  expect(completions.docs.map((completion) => completion.data())).toMatchObject([
    {
      language: 'vi',
      declaration: 'Tôi đã hiểu nội dung hướng dẫn an toàn này / I understood this induction',
      location: { lat: -33.86, lng: 151.2 },
    },
  ]);
});
