import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@lanyard/dev/testing/app/createTestServices';
import { pressButton } from '@lanyard/dev/testing/app/pressButton';
import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import { joinSite, lookUpSiteCode } from '@lanyard/domain/api/organisation';
import type { SiteModule } from '@lanyard/domain/organisation/siteModules';

import { JoinSiteScreen } from './JoinSiteScreen';
import { ScanScreen } from './ScanScreen';
import type { SiteLookup } from './siteLookupQuery';

const JOIN_LINK = 'https://lanyard.example/join/K7M4XP';

function buildSiteModule(moduleId: string, title: string, target: SiteModule['targets'][number]): SiteModule {
  return {
    moduleId,
    moduleVersionId: `${moduleId}_v1`,
    version: 1,
    title: { en: title },
    sourceLanguage: 'en',
    pictureId: 'ladder',
    stepCount: 6,
    questionCount: 5,
    sizeBytes: 2 * 1024 * 1024,
    targets: [target],
  };
}

function createServices(fields: Partial<SiteLookup> = {}) {
  const services = createTestServices();
  services.api.respond(joinSite, () => ({ orgId: 'org1', siteId: 'site1' }));
  services.api.respond(lookUpSiteCode, () => ({
    organisation: { id: 'org1', name: 'Southbank Constructions', defaultLanguage: 'en' },
    site: { id: 'site1', name: 'Harbour Tower' },
    crews: [{ id: 'crew1', name: 'Formwork crew' }],
    jobRoles: [],
    modules: [
      buildSiteModule('module1', 'Site induction', { type: 'site', id: 'site1' }),
      buildSiteModule('module2', 'Working at heights', { type: 'crew', id: 'crew1' }),
    ],
    isJoined: false,
    choices: { crewId: null, jobRoleId: null, companyName: null },
    ...fields,
  }));
  return services;
}

describe('Scan', () => {
  async function renderScan(services = createServices()) {
    const result = await renderScreen(ScanScreen, { services, screens: { JoinSite: JoinSiteScreen } });
    async function scan(text: string) {
      await waitFor(() => expect(services.scanner.viewProps).not.toBeNull());
      await act(async () => services.scanner.scan(text));
    }
    return { ...result, scan };
  }

  async function enterCode(text: string) {
    await userEvent.paste(screen.getByLabelText('Site code'), text);
    await pressButton('Continue');
  }

  it('accepts a code in any case and spacing', async () => {
    const { services } = await renderScan();

    await enterCode(' k7m 4xp ');

    expect(services.api.getRequests(lookUpSiteCode)[0]).toEqual({ code: 'K7M4XP' });
  });

  it('opens the Join screen without a second lookup', async () => {
    const { services } = await renderScan();

    await enterCode('K7M4XP');

    await screen.findByRole('heading', { name: 'Harbour Tower' });
    expect(services.api.getRequests(lookUpSiteCode)).toHaveLength(1);
  });

  it('says how long a code is', async () => {
    await renderScan();

    await enterCode('K7M');

    expect(screen.getByText('A site code has 6 letters and numbers.')).toBeOnTheScreen();
  });

  it('looks a voided code up once while it stays in view', async () => {
    const { services, scan } = await renderScan();
    services.api.reject(lookUpSiteCode, 'code-not-recognised');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    await scan(JOIN_LINK);
    await screen.findByText('Code not recognised');
    await scan(JOIN_LINK);

    expect(services.api.getRequests(lookUpSiteCode)).toHaveLength(1);
  });

  it('keeps a code that was scanned without signal', async () => {
    const { services, scan } = await renderScan();
    await act(async () => services.network.disconnect());

    await scan(JOIN_LINK);

    await screen.findByText('No signal. You need signal to join a site.');
    expect(screen.getByLabelText('Site code')).toHaveDisplayValue('K7M4XP');
  });

  it('opens a Passport link in the verification view', async () => {
    const { requestedRoutes, scan } = await renderScan();

    await scan('https://lanyard.example/verify/token1');

    expect(requestedRoutes).toMatchObject([{ name: 'VerifyPassport', params: { token: 'token1' } }]);
  });

  it('opens a pasted Passport link in the verification view', async () => {
    const { requestedRoutes } = await renderScan();

    await enterCode('https://lanyard.example/verify/token1');

    expect(requestedRoutes).toMatchObject([{ name: 'VerifyPassport', params: { token: 'token1' } }]);
  });

  it('refuses a link on another origin', async () => {
    const { scan } = await renderScan();

    await scan('https://other.example/join/K7M4XP');

    expect(screen.getByText('That QR code is not a Lanyard code.')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    const { services } = await renderScan();

    await pressButton('Turn torch on');

    expect(services.scanner.viewProps?.isTorchOn).toBe(true);
  });

  it('has the torch off after a return from Join', async () => {
    await renderScan();
    await pressButton('Turn torch on');
    await enterCode('K7M4XP');
    await screen.findByRole('heading', { name: 'Harbour Tower' });

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Turn torch on' })).toBeOnTheScreen();
  });

  it('offers the settings instead of the camera when it is denied', async () => {
    const services = createServices();
    Object.assign(services.scanner, { permission: 'undetermined', promptAnswer: 'denied' });
    await renderScan(services);

    await pressButton('Open settings');

    expect(services.scanner).toMatchObject({ openSettingsCount: 1, viewProps: null });
  });
});

describe('Join', () => {
  const renderJoin = (services = createServices()) =>
    renderScreen(JoinSiteScreen, { services, params: { code: 'K7M4XP' } });
  const choose = async (name: string) => userEvent.press(await screen.findByRole('radio', { name }));

  it("adds a crew's modules when that crew is chosen", async () => {
    await renderJoin();
    await screen.findByText('Site induction');
    expect(screen.queryByText('Working at heights')).not.toBeOnTheScreen();

    await choose('Formwork crew');

    expect(screen.getByText('Working at heights')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Download now (4 MB)' })).toBeOnTheScreen();
  });

  it('asks for a crew before joining', async () => {
    const { services } = await renderJoin();

    await pressButton('Join');

    expect(await screen.findByText('Choose your crew, or Not sure.')).toBeOnTheScreen();
    expect(services.api.getRequests(joinSite)).toEqual([]);
  });

  it('sends the cleaned answers, with null for "Not sure"', async () => {
    const { services } = await renderJoin();
    await choose('Not sure');
    await userEvent.paste(screen.getByLabelText('Your company'), ' Ace  Labour ');

    await pressButton('Join');

    await waitFor(() =>
      expect(services.api.getRequests(joinSite)).toEqual([
        { code: 'K7M4XP', crewId: null, jobRoleId: null, companyName: 'Ace Labour' },
      ]),
    );
  });

  it('opens My Training after joining', async () => {
    const { requestedRoutes } = await renderJoin();
    await choose('Formwork crew');

    await pressButton('Join');

    await waitFor(() =>
      expect(requestedRoutes).toMatchObject([{ name: 'WorkerTabs', params: { screen: 'MyTraining' } }]),
    );
  });

  it('keeps the answers when joining fails', async () => {
    const { services } = await renderJoin();
    services.api.reject(joinSite, 'timeout');
    await choose('Formwork crew');

    await pressButton('Join');

    expect(await screen.findByText('The signal is too weak. Move and try again.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Formwork crew' })).toBeChecked();
  });

  it('does not offer to join twice', async () => {
    await renderJoin(createServices({ isJoined: true }));

    expect(await screen.findByText('You have already joined this site.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Join' })).not.toBeOnTheScreen();
  });
});

afterEach(() => {
  if (jest.isMockFunction(Date.now)) jest.mocked(Date.now).mockRestore();
});
