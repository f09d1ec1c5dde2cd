import { buildSwmsPdf } from '@lanyard/dev/testing/documents/buildPdf';
import { moduleVersionSchema } from '@lanyard/domain/entities/moduleVersion';
import { signUp } from './authActions';
import { getButton, getField } from './locators';
import { openStage } from './editorActions';
import { completeModule } from './playerActions';
import { expect, openApp, test } from './support';
import { backend } from './support/backend';
import { uploadDocument } from './support/documents';

const MODULE_TITLE = 'Roof work';
const SITE_NAME = 'Penrith Stage 2';

/** Reads the generated quiz, whose correct answers the worker's screens do not reveal. */
async function readPublishedVersion(siteCode: string) {
  const { firestore } = backend;
  const orgId: unknown = (await firestore.doc(`siteCodes/${siteCode}`).get()).get('orgId');
  const versions = await firestore.collection('moduleVersions').where('orgId', '==', orgId).get();
  return moduleVersionSchema.parse(versions.docs[0]?.data());
}

test('a safety document becomes a verified completion, from two new accounts', async ({
  page: admin,
  openDevice,
}) => {
  test.slow();

  const siteCode = await test.step('the admin creates an organisation and a site', async () => {
    await openApp(admin);
    await signUp(admin, 'Dana Reid');
    await getButton(admin, /Create organisation/).click();
    await getField(admin, 'Organisation name').fill('Ridge Civil');
    await getButton(admin, 'Create organisation').last().click();
    await getButton(admin, 'Add site').click();
    await getField(admin, 'Site name').fill(SITE_NAME);
    await getButton(admin, 'Create site').click();
    const code = await admin.getByRole('img', { name: /^Site code/ }).textContent();
    await getButton(admin, 'Back').click();
    return code ?? '';
  });

  await test.step('the admin generates a draft from a document', async () => {
    await admin.getByRole('tab', { name: 'Dashboard' }).click();
    await getButton(admin, /^Publish a module/).click();
    await getButton(admin, 'New module').click();
    await getButton(admin, /^From a document/).click();
    await uploadDocument(admin, 'Roofing SWMS.pdf', await buildSwmsPdf());
    await getButton(admin, 'Generate draft').click();
  });

  await test.step('the admin edits, publishes and assigns the module', async () => {
    await getField(admin, 'Module title').fill(MODULE_TITLE);
    await openStage(admin, 'Publish');
    await getButton(admin, 'Publish').click();
    await getButton(admin, 'Assign it now').click();
    await getButton(admin, 'Assign').click();
    await expect(admin.getByText('Training assigned')).toBeVisible();
  });

  const worker = await openDevice();
  await test.step('a worker joins with the typed code', async () => {
    await worker.context().grantPermissions([]);
    await openApp(worker);
    await signUp(worker, 'Sione Taufa');
    await getButton(worker, /Join a site/).click();
    await getField(worker, 'Site code').fill(siteCode);
    await getButton(worker, 'Continue').click();
    await expect(worker.getByRole('heading', { name: SITE_NAME })).toBeVisible();
    await getButton(worker, 'Join').click();
  });

  await test.step('the worker signs, and the Passport shows the completion as verified', async () => {
    await getButton(worker, new RegExp(`^${MODULE_TITLE}`)).click();
    await completeModule(worker, await readPublishedVersion(siteCode));
    await getButton(worker, 'Done').click();
    await worker.getByRole('tab', { name: 'Passport' }).click();
    await expect(getButton(worker, new RegExp(`^${MODULE_TITLE}.*Verified$`))).toBeVisible();
  });

  await test.step('the admin sees it on the Dashboard, in Reports and in the record', async () => {
    await admin.getByRole('tab', { name: 'Dashboard' }).click();
    await expect(getButton(admin, `1 cleared at ${SITE_NAME}`)).toBeVisible();
    await admin.getByRole('tab', { name: 'Reports' }).click();
    await getButton(admin, new RegExp(`Sione Taufa.*${MODULE_TITLE}`)).click();
    await expect(admin.getByText('Unaltered since signing')).toBeVisible();
  });
});
