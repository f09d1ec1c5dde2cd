import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import * as api from '@lanyard/domain/api/organisation';
import type { Membership } from '@lanyard/domain/entities/membership';
import {
  buildAssignment,
  buildCrew,
  buildJobRole,
  buildMembership,
  buildOrganisation,
  buildSite,
} from '@lanyard/domain/testing/builders';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { CreateOrganisationScreen } from './CreateOrganisationScreen';
import { EditOrganisationScreen } from './EditOrganisationScreen';
import { OrganisationScreen } from './OrganisationScreen';
import { SiteDetailScreen } from './SiteDetailScreen';
import { SiteFormScreen } from './SiteFormScreen';

const user = userEvent.setup();
const pressButton = async (name: string | RegExp) => user.press(await screen.findByRole('button', { name }));

function buildDocuments(manager: Partial<Membership> = { role: 'admin' }) {
  const { codeRotatedAt: createdAt } = buildSite();
  return {
    organisations: [buildOrganisation()],
    memberships: [buildMembership({ siteIds: [], ...manager }), buildMembership({ userId: 'worker1' })],
    sites: [buildSite(), buildSite({ id: 'site2', name: 'Manly Wharf', archived: true })],
    siteCodes: [
      { id: 'B2C3D4', schemaVersion: 1, orgId: 'org1', siteId: 'site2', isActive: true, createdAt },
      { id: 'K7M4XP', schemaVersion: 1, orgId: 'org1', siteId: 'site1', isActive: true, createdAt },
    ],
    crews: [buildCrew()],
    jobRoles: [buildJobRole()],
    assignments: [buildAssignment()],
  };
}

describe('CreateOrganisationScreen', () => {
  async function submitForm(abn: string) {
    await user.paste(screen.getByLabelText('Organisation name'), 'Ridge Civil');
    await user.paste(screen.getByLabelText('ABN (optional)'), abn);
    await pressButton('Create organisation');
  }

  it('shows a wrong ABN beside its field', async () => {
    await renderScreen(CreateOrganisationScreen);

    await submitForm('51 824 753 557');

    expect(await screen.findByText("That isn't a valid ABN. Check each digit.")).toBeVisible();
  });

  it('keeps the typed text when saving fails', async () => {
    const { services } = await renderScreen(CreateOrganisationScreen);
    services.api.reject(api.createOrganisation, 'network');

    await submitForm('');

    expect(await screen.findByText(/No signal/)).toBeVisible();
    expect(screen.getByLabelText('Organisation name')).toHaveDisplayValue('Ridge Civil');
  });
});

it('EditOrganisationScreen saves the ABN without its spacing', async () => {
  const { services } = await renderScreen(EditOrganisationScreen, { documents: buildDocuments() });
  services.api.respond(api.updateOrganisation, () => ({}));

  await user.paste(await screen.findByLabelText('ABN (optional)'), '51 824 753 556');
  await pressButton('Save');

  await waitFor(() =>
    expect(services.api.getRequests(api.updateOrganisation)).toMatchObject([{ abn: '51824753556' }]),
  );
});

describe('OrganisationScreen', () => {
  it('restores an archived site', async () => {
    const { services } = await renderScreen(OrganisationScreen, { documents: buildDocuments() });
    services.api.respond(api.setArchived, () => ({}));

    await pressButton('Show archived (1)');
    await pressButton('Restore Manly Wharf');

    expect(services.api.getRequests(api.setArchived)).toEqual([
      { orgId: 'org1', entityType: 'site', entityId: 'site2', archived: false },
    ]);
  });

  it('adds a crew to the only active site', async () => {
    const { services } = await renderScreen(OrganisationScreen, { documents: buildDocuments() });
    services.api.respond(api.createCrew, () => ({ crewId: 'crew2' }));

    await user.press(screen.getByRole('tab', { name: 'Crews' }));
    await pressButton('Add crew');
    await user.paste(screen.getByLabelText('Crew name'), 'Steel fixers');
    await pressButton('Save');

    await waitFor(() =>
      expect(services.api.getRequests(api.createCrew)).toMatchObject([
        { siteId: 'site1', name: 'Steel fixers' },
      ]),
    );
  });
});

it('SiteFormScreen saves the time zone chosen by its city', async () => {
  const { services } = await renderScreen(SiteFormScreen, {
    documents: buildDocuments(),
    params: { siteId: 'site1' },
  });
  services.api.respond(api.updateSite, () => ({}));
  await screen.findByDisplayValue('Harbour Tower');

  await pressButton(/^Time zone/);
  await user.press(screen.getByRole('radio', { name: 'Perth (WA)' }));
  await pressButton('Save');

  await waitFor(() =>
    expect(services.api.getRequests(api.updateSite)).toMatchObject([
      { name: 'Harbour Tower', timeZone: 'Australia/Perth' },
    ]),
  );
});

describe('SiteDetailScreen', () => {
  const renderSite = (manager?: Partial<Membership>) =>
    renderScreen(SiteDetailScreen, { documents: buildDocuments(manager), params: { siteId: 'site1' } });

  it("shows an admin this site's code among the organisation's", async () => {
    await renderSite();

    expect(await screen.findByRole('img', { name: 'Site code K 7 M 4 X P' })).toBeVisible();
  });

  it('warns about printed posters before it regenerates the code', async () => {
    const { services } = await renderSite();

    await pressButton('Regenerate code');

    expect(screen.getByText(/every printed poster must be replaced/)).toBeVisible();
    expect(services.api.getRequests(api.regenerateSiteCode)).toEqual([]);
  });

  it('shows a supervisor the code', async () => {
    await renderSite({ role: 'supervisor', supervisedSiteIds: ['site1'] });

    expect(await screen.findByRole('img', { name: 'Site code K 7 M 4 X P' })).toBeVisible();
  });

  it('offers a supervisor no way to change the site', async () => {
    await renderSite({ role: 'supervisor', supervisedSiteIds: ['site1'] });
    await screen.findByText('Print gate poster');

    expect(screen.queryByRole('button', { name: /Regenerate code|Add crew/ })).toBeNull();
  });

  it('deletes the shared poster when the screen closes', async () => {
    const { services, unmountAsync } = await renderSite();
    services.api.respond(api.createSitePoster, () => ({ pdfBase64: btoa('%PDF-') }));
    await pressButton('Print gate poster');
    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));

    await unmountAsync();

    expect(await services.files.listFiles('cache')).toEqual([]);
  });
});
