import { buildDocx, buildParagraphXml } from '@lanyard/dev/testing/documents/buildDocx';
import { createDraftModule } from '@lanyard/dev/testing/modules/createDraftModule';
import { publishModule } from '@lanyard/domain/api/modules';
import { moduleDraftSchema } from '@lanyard/domain/entities/moduleDraft';
import { getModuleVersionId } from '@lanyard/domain/entities/moduleVersion';
import { buildModuleVersion } from '@lanyard/domain/testing/builders';
import type { Page } from '@playwright/test';
import { getButton, getField } from './locators';
import { buildPhotoFile, chooseFile, openModule, openModules, openStage } from './editorActions';
import { dropResponses, expect, goOffline, goOnline, test } from './support';

const SOP_PARAGRAPHS = [
  'Standard operating procedure: portable ladders',
  'Inspect the ladder for cracks and loose rungs before each use.',
  'Place the ladder on firm, level ground and secure it at the top.',
  'Maintain three points of contact when climbing the ladder.',
  'Keep the ladder at least 3 metres from overhead power lines.',
];

const SOP_FILE = {
  name: 'Ladder SOP.docx',
  mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  buffer: Buffer.from(buildDocx(SOP_PARAGRAPHS.map(buildParagraphXml).join(''))),
};

async function waitUntilSaved(page: Page) {
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

async function choosePicture(page: Page, label: string) {
  await getField(page, 'Search pictures').fill(label);
  await page.getByRole('radio', { name: label, exact: true }).click();
}

test('acceptance 3: a generated draft has steps and questions, and all of it can be edited', async ({
  page,
  backend,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  const { orgId, adminId } = await backend.fixtures.createOrganisation();
  await openModules(page, adminId);
  await getButton(page, 'New module').click();
  await getButton(page, /^From a document/).click();
  await chooseFile(page, 'Choose a file', SOP_FILE);
  await page.getByRole('radio', { name: /^SOP/ }).click();
  await getButton(page, 'Upload').click();
  await getButton(page, 'Generate draft').click();
  await expect(getButton(page, /^Step 1: /)).toBeVisible();
  await expect(page.getByText('Draft', { exact: true }).last()).toBeVisible();

  await test.step('edit the title and the steps', async () => {
    await getField(page, 'Module title').fill('Ladder safety');
    await getButton(page, 'Change cover picture').click();
    await choosePicture(page, 'Harness');
    await getButton(page, 'Add step').click();
    await getField(page, 'Step title').fill('Report damage');
    await getField(page, 'Step text').fill('Tell your supervisor.');
    await getButton(page, /^Step 1: /).click();
    await expect(page.getByText(/From page 1/)).toBeVisible();
    await getField(page, 'Step title').fill('Check your ladder');
    await getField(page, 'Step text').fill('Look for cracks first.');
    await expect(page.getByText('22 / 300')).toBeVisible();
    await getButton(page, 'Picture library').click();
    await choosePicture(page, 'Gloves');
    await getButton(page, 'Photo or video').click();
    await chooseFile(page, 'Choose a photo or video', await buildPhotoFile());
    await getButton(page, 'Narration').click();
    await getButton(page, 'Record').click();
    await expect(page.getByText(/Recording 0:0[1-9]/)).toBeVisible();
    await getButton(page, 'Stop and save').click();
    await expect(getButton(page, 'Record again')).toBeVisible();
    await getButton(page, 'Close').click();
    await getButton(page, 'Move down').click();
    await getButton(page, 'Delete step').click();
    await getButton(page, 'Undo').click();
  });

  await test.step('edit the quiz', async () => {
    await getButton(page, 'Next: Quiz').click();
    await getButton(page, 'Raise pass mark').click();
    await getButton(page, /^Question 1: /).click();
    await getField(page, 'Question').fill('What do you do first?');
    await getField(page, 'Answer 1').fill('Climb');
    await getField(page, 'Answer 2').fill('Check the ladder');
    await page.getByRole('radio', { name: /^Answer 2: / }).click();
    await getButton(page, 'Picture for answer 2').click();
    await getButton(page, 'Picture library').click();
    await choosePicture(page, 'Ladder');
    await getButton(page, /^Taught in step/)
      .first()
      .click();
    await page.getByRole('radio', { name: /Report damage/ }).click();
  });

  await waitUntilSaved(page);
  const drafts = await backend.firestore.collection('moduleDrafts').where('orgId', '==', orgId).get();
  const { content } = moduleDraftSchema.parse(drafts.docs[0]?.data());
  const [question] = content.questions;
  expect(content).toMatchObject({ title: 'Ladder safety', pictureId: 'harness', passMark: 85 });
  expect(content.steps[1]).toMatchObject({
    title: 'Check your ladder',
    body: 'Look for cracks first.',
    pictureId: 'gloves',
    media: { type: 'image' },
    narrationKeys: { en: expect.stringContaining(orgId) },
  });
  expect(question).toMatchObject({
    prompt: 'What do you do first?',
    correctOptionId: question?.options[1]?.id,
    stepId: content.steps.find(({ title }) => title === 'Report damage')?.id,
  });
  expect(question?.options.slice(0, 2)).toMatchObject([
    { text: 'Climb' },
    { text: 'Check the ladder', pictureId: 'ladder' },
  ]);

  await openStage(page, 'Publish');
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Assign it now')).toBeVisible();
});

test('a translation is approved, outdated by an edit, updated and published as version 2', async ({
  page,
  backend,
}) => {
  const organisation = await backend.fixtures.createOrganisation();
  const { moduleId, request } = await createDraftModule(backend, organisation);
  await openModules(page, organisation.adminId);
  await openModule(page, 'Working at heights');
  await openStage(page, 'Translate');
  await getButton(page, 'Add languages').click();
  await getField(page, 'Search').fill('samoa');
  await page.getByRole('checkbox', { name: /Samoan/ }).click();
  await getButton(page, 'Translate 1 language').click();
  await getButton(page, 'Review: Samoan').click();
  await getField(page, 'Module title').fill('Galue i luga');
  await getButton(page, 'Approve translation').click();
  await openStage(page, 'Publish');
  await getButton(page, 'Publish').click();
  await getButton(page, 'Done').click();
  const assignment = await backend.fixtures.assignModule(buildModuleVersion(request), organisation.siteId);

  await openModule(page, 'Working at heights');
  await getButton(page, /^Edit/).click();
  await getButton(page, /^Step 1: /).click();
  await getField(page, 'Step text').fill('Clip on your harness.');
  await openStage(page, 'Publish');
  await expect(getButton(page, 'Publish')).toBeDisabled();
  await getButton(page, /^Update the outdated translation/).click();
  await getButton(page, 'Update: Samoan').click();
  await expect(page.getByText('Unreviewed')).toBeVisible();
  await openStage(page, 'Publish');
  await page.getByRole('radio', { name: /Everyone does it again/ }).click();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish anyway').click();
  await expect(page.getByText('Version 2 is published')).toBeVisible();

  const readDocument = async (path: string) => (await backend.firestore.doc(path).get()).data();
  expect(await readDocument(`moduleVersions/${getModuleVersionId(moduleId, 1)}`)).toMatchObject({
    translationStates: { sm: 'reviewed' },
  });
  expect(await readDocument(`moduleVersions/${getModuleVersionId(moduleId, 2)}`)).toMatchObject({
    title: { sm: 'Galue i luga' },
    translationStates: { sm: 'machine' },
  });
  expect(await readDocument(`assignments/${assignment.id}`)).toMatchObject({ version: 2, minVersion: 2 });
});

test('an edit made offline survives a restart and is sent on reconnection', async ({ page, backend }) => {
  const organisation = await backend.fixtures.createOrganisation();
  const { reference } = await createDraftModule(backend, organisation);
  await openModules(page, organisation.adminId);
  await openModule(page, 'Working at heights');
  await waitUntilSaved(page);

  await goOffline(page);
  await getField(page, 'Module title').fill('Ladder safety');
  await expect(page.getByText(/No signal. Keep working/)).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'Modules' }).click();
  await expect(getButton(page, /^Ladder safety/)).toBeVisible();
  await goOnline(page);

  await expect
    .poll(async () => (await reference.get()).get('content.title'), { timeout: 45_000 })
    .toBe('Ladder safety');
});

test('a step is reordered by dragging its handle', async ({ page, backend }) => {
  const organisation = await backend.fixtures.createOrganisation();
  await createDraftModule(backend, organisation);
  await openModules(page, organisation.adminId);
  await openModule(page, 'Working at heights');
  await waitUntilSaved(page);
  await getButton(page, 'Step 1: Step title 1').hover();
  const row = (await getButton(page, 'Step 1: Step title 1').boundingBox())!;
  const handle = { x: row.x - 24, y: row.y + row.height / 2 };

  // The list ignores a press until it has measured its items, shortly after they appear.
  await expect(async () => {
    await page.mouse.move(handle.x, handle.y);
    await page.mouse.down();
    // The list starts a drag only after the pointer has rested on the handle.
    await page.waitForTimeout(500);
    await page.mouse.move(handle.x, handle.y + row.height * 1.5, { steps: 20 });
    await page.waitForTimeout(500);
    await page.mouse.up();

    await expect(getButton(page, 'Step 2: Step title 1')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
});

test('publishing again after a lost response creates no second version', async ({ page, backend }) => {
  const organisation = await backend.fixtures.createOrganisation();
  await createDraftModule(backend, organisation);
  await openModules(page, organisation.adminId);
  await openModule(page, 'Working at heights');
  await openStage(page, 'Publish');
  const restoreResponses = await dropResponses(page, publishModule);
  await getButton(page, 'Publish').click();
  await expect(page.getByText("Couldn't publish")).toBeVisible();
  await restoreResponses();

  await getButton(page, 'Publish').click();

  await expect(page.getByText('Version 1 is published')).toBeVisible();
});
