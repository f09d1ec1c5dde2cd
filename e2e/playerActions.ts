import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import type { Page } from '@playwright/test';
import { getButton } from './locators';
import { expect } from './support';

// These actions expect the English interface, with the player open.

type Quiz = Pick<ModuleVersion, 'questions'>;

/** Presses Next from the current step to the last, and starts the quiz. */
export async function readSteps(page: Page): Promise<void> {
  const progressBar = page.getByRole('progressbar', { name: /^Step \d+ of \d+$/ });
  const label = await progressBar.getAttribute('aria-label');
  const [firstNumber = 1, stepCount = 1] = (label?.match(/\d+/g) ?? []).map(Number);
  for (let stepNumber = firstNumber; stepNumber < stepCount; stepNumber += 1) {
    await getButton(page, 'Next').click();
    await expect(progressBar).toHaveAccessibleName(`Step ${stepNumber + 1} of ${stepCount}`);
  }
  await getButton(page, 'Start quiz').click();
}

/** Answers the first `correctCount` questions correctly and the rest wrongly. Ends on the result. */
export async function answerQuiz(
  page: Page,
  { questions }: Quiz,
  { correctCount = questions.length, language = 'en' } = {},
): Promise<void> {
  for (const [index, { options, correctOptionId }] of questions.entries()) {
    const option = options.find(({ id }) => (id === correctOptionId) === index < correctCount);
    await expect(page.getByRole('progressbar', { name: `Question ${index + 1} of` })).toBeVisible();
    await page.getByRole('radio', { name: option?.text[language], exact: true }).click();
    await getButton(page, index < questions.length - 1 ? 'Next' : 'Finish quiz').click();
  }
}

export async function drawSignature(page: Page, canvasLabel = 'Signature box'): Promise<void> {
  const canvas = page.getByRole('img', { name: canvasLabel });
  await canvas.scrollIntoViewIfNeeded();
  const box = await canvas.boundingBox();
  if (!box) throw new Error('The signature canvas has no bounding box');

  await page.mouse.move(box.x + 40, box.y + 150);
  await page.mouse.down();
  for (let index = 1; index <= 24; index += 1) {
    const loopHeight = (100 - index * 3) * Math.abs(Math.sin((index * Math.PI) / 6));
    await page.mouse.move(box.x + 40 + index * 8 + loopHeight / 5, box.y + 150 - loopHeight);
  }
  await page.mouse.up();
}

/** Goes from a passed result to the completion screen, which shows "Pending sync" or "Verified". */
export async function signModule(page: Page): Promise<void> {
  await getButton(page, 'Sign').click();
  await drawSignature(page);
  await getButton(page, 'Sign and finish').click();
  await expect(page.getByRole('heading', { name: 'Well done!' })).toBeVisible();
}

/** Goes from a step to the completion screen. */
export async function completeModule(page: Page, quiz: Quiz): Promise<void> {
  await readSteps(page);
  await answerQuiz(page, quiz);
  await signModule(page);
}
