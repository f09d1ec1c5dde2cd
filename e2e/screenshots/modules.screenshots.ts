import { ROOT_DIRECTORY } from '@lanyard/dev/stack/paths';
import { createDraftModule } from '@lanyard/dev/testing/modules/createDraftModule';
import { translateDraft } from '@lanyard/domain/api/ai';
import { createMediaUpload } from '@lanyard/domain/api/media';
import { publishModule } from '@lanyard/domain/api/modules';
import type { DraftContent } from '@lanyard/domain/entities/moduleDraft';
import { createEmptyStep } from '@lanyard/domain/modules/draftContent';
import { approveTranslation } from '@lanyard/domain/modules/translations';
import { buildModuleVersion } from '@lanyard/domain/testing/builders';
import { addTranslation } from '@lanyard/domain/testing/draftBuilders';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getButton, getField } from '../locators';
import { buildPhotoFile, chooseFile, openModule, openModules, openStage } from '../editorActions';
import { expect, failRequests, goOffline, goOnline, holdRequests, test } from '../support';
import { backend } from '../support/backend';
import { captureWhenVisible, denyCamera } from './adminNavigation';
import { addVietnamese, HEIGHTS_CONTENT } from './modulesContent';

async function openEditor(page: Page, content: DraftContent) {
  const organisation = await backend.fixtures.createOrganisation();
  const draft = await createDraftModule(backend, organisation, content);
  await openModules(page, organisation.adminId);
  await openModule(page, content.title);
  await expect(getField(page, 'Module title')).toBeVisible();
  return { ...organisation, ...draft };
}

/** Headless Chromium shows no prompt to refuse. */
function denyMicrophone(page: Page): Promise<void> {
  return page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}

test('list and detail', async ({ page }) => {
  const organisation = await backend.fixtures.createOrganisation();
  await openModules(page, organisation.adminId);
  await captureWhenVisible(page, 'Build your first module', 'modules/list-empty');
  await getButton(page, 'New module').click();
  await captureWhenVisible(page, 'Start blank', 'modules/list-new');
  await getButton(page, /^Start blank/).click();
  await captureWhenVisible(page, 'No steps yet', 'modules/steps-empty');
  await openStage(page, 'Quiz');
  await captureWhenVisible(page, 'No questions yet', 'modules/quiz-empty');
  await getButton(page, 'Back').click();

  await createDraftModule(backend, organisation, {
    ...HEIGHTS_CONTENT,
    title: 'Forklift traffic and loading zones',
    pictureId: 'forklift',
  });
  const heights = await createDraftModule(backend, organisation, HEIGHTS_CONTENT);
  await heights.publish();
  await heights.saveContent(addVietnamese(HEIGHTS_CONTENT));
  await heights.publish();
  await backend.fixtures.assignModule(
    buildModuleVersion({ ...heights.request, version: 2 }),
    organisation.siteId,
  );
  await captureWhenVisible(page, 'Version 2', 'modules/list', { variants: true });

  await page.getByRole('tab', { name: 'Archived' }).click();
  await captureWhenVisible(page, /No archived/, 'modules/list-none-archived');
  await page.getByRole('tab', { name: 'Active' }).click();
  await getField(page, 'Search modules').fill('asbestos');
  await captureWhenVisible(page, 'Nothing matches', 'modules/list-no-match');
  await getButton(page, 'Clear filters').click();

  await openModule(page, 'Working at heights');
  await captureWhenVisible(page, '3 steps · 1 language', 'modules/detail', { variants: true });
  await getButton(page, /^Edit/).click();
  await openStage(page, 'Publish');
  await captureWhenVisible(page, 'Nothing new to publish', 'modules/publish-up-to-date');
  await openStage(page, 'Quiz');
  await getButton(page, 'Raise pass mark').click();
  await openStage(page, 'Publish');
  await captureWhenVisible(page, 'Everyone does it again', 'modules/publish-new-version', { variants: true });
  await getButton(page, 'Back').click();

  await getButton(page, /^More actions/).click();
  await getButton(page, 'Delete').click();
  await captureWhenVisible(page, "This module can't be deleted", 'modules/delete-retained');
  await getButton(page, 'Archive').click();
  await captureWhenVisible(page, /Archived modules can't/, 'modules/detail-archived');
});

test('steps and quiz', async ({ page }) => {
  const { reference } = await openEditor(page, HEIGHTS_CONTENT);
  await getButton(page, 'Preview').click();
  await captureWhenVisible(page, /Put on your hard hat/, 'modules/preview');
  await getButton(page, 'Close').click();
  await getButton(page, /^Step 2:/).click();
  await captureWhenVisible(page, /From page 2/, 'modules/steps', { variants: true });
  await getButton(page, 'Picture library').click();
  await captureWhenVisible(page, 'Hard hat', 'modules/picture-library', { variants: true });
  await getButton(page, 'Close').click();
  await getButton(page, 'Narration').click();
  await captureWhenVisible(page, /Workers hear/, 'modules/narration');
  await denyMicrophone(page);
  await getButton(page, 'Record').click();
  await captureWhenVisible(page, 'Allow microphone access', 'modules/narration-denied');
  await getButton(page, 'Close').click();

  const restoreUploads = await failRequests(page, createMediaUpload);
  await getButton(page, 'Photo or video').click();
  await captureWhenVisible(page, 'Take a photo', 'modules/media-sources');
  await chooseFile(page, 'Choose a photo or video', await buildPhotoFile());
  await getField(page, 'Step text').fill('Keep 4 points of contact. '.repeat(12));
  await captureWhenVisible(page, 'Retry', 'modules/steps-problems', { height: 1100 });
  await restoreUploads();
  await getButton(page, 'Delete step').click();
  await captureWhenVisible(page, 'Step deleted', 'modules/steps-undo');
  await getButton(page, 'Undo').click();

  await openStage(page, 'Quiz');
  await captureWhenVisible(page, 'Pass mark', 'modules/quiz');
  await getButton(page, /^Question 1:/).click();
  await captureWhenVisible(page, 'Correct answer', 'modules/quiz-question', { variants: true, height: 1200 });

  await goOffline(page);
  await getButton(page, 'Raise pass mark').click();
  await captureWhenVisible(page, /No signal. Keep working/, 'modules/offline');
  await reference.update({ 'content.title': 'Ladders' });
  await goOnline(page);
  await captureWhenVisible(page, /changed on another phone/, 'modules/conflict');
});

test('video and narration', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await openEditor(page, addVietnamese(HEIGHTS_CONTENT));
  await getButton(page, /^Step 2:/).click();
  await getButton(page, 'Narration').click();
  await page.getByRole('radio', { name: 'Vietnamese' }).click();
  await getButton(page, 'Record').click();
  await captureWhenVisible(page, /Recording 0:0[1-9]/, 'modules/narration-recording');
  await getButton(page, 'Stop and save').click();
  await captureWhenVisible(page, 'Record again', 'modules/narration-recorded', { variants: true });
  await getButton(page, 'Delete recording').click();
  await captureWhenVisible(page, 'Delete this recording?', 'modules/narration-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();

  const release = await holdRequests(page, createMediaUpload);
  await getButton(page, 'Photo or video').click();
  const buffer = await readFile(path.join(ROOT_DIRECTORY, 'dev/demo/modules/ladder.mp4'));
  await chooseFile(page, 'Choose a photo or video', { name: 'ladder.mp4', mimeType: 'video/mp4', buffer });
  await captureWhenVisible(page, /^Uploading/, 'modules/steps-video');
  await openStage(page, 'Publish');
  await captureWhenVisible(page, 'Wait for the upload to finish', 'modules/publish-uploading');
  await release();
  await expect(page.getByText('Ready to publish')).toBeVisible();

  await openStage(page, 'Steps');
  await getButton(page, /^Step 1:/).click();
  await getButton(page, "Change the step's picture").click();
  await chooseFile(page, 'Choose a photo or video', {
    name: 'notes.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('Not a video'),
  });

  await captureWhenVisible(page, 'Remove', 'modules/steps-refused', { variants: true });
});

test('camera denied for a step', async ({ page }) => {
  await denyCamera(page);
  await openEditor(page, HEIGHTS_CONTENT);
  await getButton(page, /^Step 2:/).click();
  await getButton(page, 'Photo or video').click();
  await getButton(page, 'Take a photo').click();
  await captureWhenVisible(page, 'Allow camera access', 'modules/camera-denied', { variants: true });
});

test('translation review offline', async ({ page }) => {
  await openEditor(page, addVietnamese(HEIGHTS_CONTENT));
  await openStage(page, 'Translate');
  await goOffline(page);
  await getButton(page, 'Review: Vietnamese').click();
  await page.getByRole('textbox').first().fill('An toàn trên cao');
  await captureWhenVisible(page, /No signal. Keep working/, 'modules/review-offline');
});

test('translate and publish', async ({ page }) => {
  const translated = addVietnamese(approveTranslation(addTranslation(HEIGHTS_CONTENT, 'ar'), 'ar'));
  const { orgId } = await openEditor(page, translated);
  await backend.fixtures.createMember(orgId, {
    preferredLanguage: 'sm',
    updatedAt: new Date().toISOString(),
  });
  await openStage(page, 'Translate');
  await captureWhenVisible(page, 'Your workers use', 'modules/translate', { variants: true });
  await getButton(page, 'Review: Vietnamese').click();
  await captureWhenVisible(page, 'English to Vietnamese', 'modules/review', { variants: true, height: 1200 });
  await getButton(page, 'Back').click();

  await getButton(page, 'Add languages').click();
  await page.getByRole('checkbox', { name: /Samoan/ }).click();
  await captureWhenVisible(page, 'Translate 1 language', 'modules/add-languages');
  await backend.setFault('ai', 'fail');
  const release = await holdRequests(page, translateDraft);
  await getButton(page, 'Translate 1 language').click();
  await captureWhenVisible(page, 'Translating…', 'modules/translate-running');
  await release();
  await captureWhenVisible(page, /Couldn't translate/, 'modules/translate-failed');
  await backend.clearFaults();
  await getButton(page, 'Retry: Samoan').click();
  await expect(getButton(page, 'Review: Samoan')).toBeVisible();

  await openStage(page, 'Publish');
  await captureWhenVisible(page, 'Ready to publish', 'modules/publish-warnings');
  const restorePublishing = await failRequests(page, publishModule);
  await getButton(page, 'Publish').click();
  await captureWhenVisible(page, 'Publish anyway', 'modules/publish-unreviewed');
  await getButton(page, 'Publish anyway').click();
  await captureWhenVisible(page, "Couldn't publish", 'modules/publish-failed');
  await restorePublishing();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish anyway').click();
  await captureWhenVisible(page, 'Assign it now', 'modules/published');
});

test('blockers, flags and another owner', async ({ page, openDevice }) => {
  const inventedStep = {
    ...createEmptyStep('invented'),
    title: 'Check the wind',
    source: { passage: 'Stop work in high wind.', pageNumber: 3, isInDocument: false },
  };
  const { orgId } = await openEditor(
    page,
    addVietnamese({
      ...HEIGHTS_CONTENT,
      title: 'Ladders and edges',
      steps: [...HEIGHTS_CONTENT.steps, inventedStep],
    }),
  );
  await openStage(page, 'Translate');
  await captureWhenVisible(page, 'Outdated', 'modules/translate-outdated');
  await getButton(page, 'Review: Vietnamese').click();
  await captureWhenVisible(page, 'Still correct', 'modules/review-outdated');
  await getButton(page, 'Back').click();
  await openStage(page, 'Publish');
  await captureWhenVisible(page, 'Fix before publishing', 'modules/publish-blockers');
  await getButton(page, /^Add the step's text/).click();
  await captureWhenVisible(page, 'Not found in your document', 'modules/steps-flagged');

  const otherPage = await openDevice();
  await openModules(otherPage, (await backend.fixtures.createMember(orgId, { role: 'admin' })).userId);
  await openModule(otherPage, 'Ladders and edges');
  await captureWhenVisible(otherPage, /Alex Carter is editing/, 'modules/take-over');
});
