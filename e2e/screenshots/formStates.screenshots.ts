import type { Page } from '@playwright/test';
import { saveSsoForm } from '../ssoActions';
import { captureScreen, expect, failRequests, goOffline, holdRequests, signInAs, test } from '../support';
import { backend } from '../support/backend';
import { openScreen, pressButton, type ScreenPath } from './adminNavigation';

interface Form extends ScreenPath {
  name: string;
  submit(page: Page): Promise<void>;
}

function fillAndSubmit(label: string, text: string, buttonName: string): Form['submit'] {
  return async (page) => {
    await page.getByRole('textbox', { name: label }).fill(text);
    await pressButton(page, buttonName);
  };
}

const FORMS: Form[] = [
  {
    name: 'assignments/form',
    tab: 'Assignments',
    buttons: ['Assign training'],
    submit: (page) => pressButton(page, /^Assign$/),
  },
  {
    name: 'modules/new',
    tab: 'Modules',
    buttons: ['New module'],
    submit: (page) => pressButton(page, /^Start blank/),
  },
  {
    name: 'organisation/edit',
    tab: 'Organisation',
    buttons: [/^Organisation details/],
    submit: fillAndSubmit('ABN', '51 824 753 556', 'Save'),
  },
  {
    name: 'organisation/site-form',
    tab: 'Organisation',
    buttons: ['Add site'],
    submit: fillAndSubmit('Site name', 'Penrith Stage 2', 'Create site'),
  },
  {
    name: 'organisation/crew-form',
    tab: 'Organisation',
    buttons: [/^Harbour Tower/, 'Add crew'],
    submit: fillAndSubmit('Crew name', 'Steel fixers', 'Save'),
  },
  {
    name: 'people/invite',
    tab: 'Organisation',
    buttons: [/^People/, 'Invite people'],
    submit: fillAndSubmit('Email addresses', 'ana@example.com', 'Send invitation'),
  },
  {
    name: 'people/role',
    tab: 'Organisation',
    buttons: [/^People/, /Minh/, /^Role in Lanyard/],
    submit: (page) => pressButton(page, 'Save'),
  },
  {
    name: 'sso/form',
    tab: 'Organisation',
    buttons: [/^Single sign-on/],
    submit: (page) => saveSsoForm(page, 'southbank.example'),
  },
];

async function captureSaveStates(page: Page, name: string, submit: Form['submit']): Promise<void> {
  // The route that is added last runs first: a request is held, and fails once it is released.
  await failRequests(page, 'callables');
  const release = await holdRequests(page, 'callables');
  await submit(page);
  await captureScreen(page, `${name}-saving`);

  await release();
  await expect(page.getByText(/Something went wrong/)).toBeVisible();
  await captureScreen(page, `${name}-save-error`, { variants: true });

  await goOffline(page);
  await submit(page);
  await expect(page.getByText(/No signal/)).toBeVisible();
  await captureScreen(page, `${name}-save-offline`);
}

for (const { name, submit, ...path } of FORMS) {
  test(`saving ${name}`, async ({ page }) => {
    await signInAs(page, (await backend.fixtures.createOrganisationWithTraining()).adminId);
    await openScreen(page, path);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await captureSaveStates(page, name, submit);
  });
}

test('saving organisation/create', async ({ page }) => {
  await signInAs(page, (await backend.fixtures.createUser()).id);
  await pressButton(page, /Create organisation/);
  await page.getByLabel('ABN').fill('51 824 753 556');
  const submit = fillAndSubmit('Organisation name', 'Ridge Civil', 'Create organisation');
  await captureSaveStates(page, 'organisation/create', submit);
});
