import { act, renderAsync, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { prepareServices } from '@lanyard/dev/testing/app/prepareServices';
import { buildMembership, buildUser } from '@lanyard/domain/testing/builders';

import { App } from './App';
import { holdSplashScreen } from './session/splashScreen';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('./theme/useAppFonts', () => ({ useAppFonts: () => true }));

beforeEach(() => {
  jest.useFakeTimers();
  holdSplashScreen();
});
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function launchWithStalledSession() {
  const services = prepareServices({});
  services.database.getDocument = () => new Promise(() => {});
  await renderAsync(<App services={services} />);
}

it('keeps the splash screen while the session loads', async () => {
  await launchWithStalledSession();

  await advanceTime(900);

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('shows the loading state when the session takes over a second', async () => {
  await launchWithStalledSession();

  await advanceTime(1000);

  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it.each([
  ['signed out', null],
  ['signed in', 'user1'],
])('hides the splash screen on the first screen when %s', async (_state, userId) => {
  await renderAsync(<App services={prepareServices({ userId })} />);

  await advanceTime(100);

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it("opens a worker's tabs in their language", async () => {
  const documents = { users: [buildUser({ preferredLanguage: 'es' })], memberships: [buildMembership()] };

  await renderAsync(<App services={prepareServices({ documents })} />);

  expect(await screen.findByText('Pasaporte')).toBeOnTheScreen();
});
