import type { TestServices } from '@lanyard/dev/testing/app/createTestServices';
import { submitCompletion } from '@lanyard/domain/api/records';
import type { Point } from '@lanyard/domain/entities/signature';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  findTouchableButton,
  finishQuiz,
  pressButton,
  renderPlayer,
  startQuiz,
} from '../testing/playerFixture';

const GRANTED = {
  status: Location.PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
} as const;
const SIGNATURE_POINTS = [
  { x: 20, y: 120 },
  { x: 60, y: 40 },
  { x: 110, y: 130 },
  { x: 220, y: 90 },
];

async function openSign(options?: Parameters<typeof renderPlayer>[0]) {
  const rendered = await renderPlayer(options);
  await startQuiz();
  await finishQuiz('Right answer');
  await pressButton('Sign');
  return rendered;
}

async function drawStroke(points: Point[]) {
  const layout = { width: 340, height: 196 };
  fireEvent(screen.getByLabelText(/^Signature box/), 'layout', { nativeEvent: { layout } });
  const events = points.map((point, index) => ({
    ...point,
    state: index === 0 ? State.BEGAN : State.ACTIVE,
  }));
  await act(async () => fireGestureHandler(getByGestureTestId('signature'), events));
}

async function waitForCompletions({ api }: TestServices) {
  await screen.findByText('Verified');
  return api.getRequests(submitCompletion);
}

it('refuses a dot', async () => {
  await openSign();
  await drawStroke([{ x: 50, y: 50 }]);

  await pressButton('Sign and finish');

  expect(screen.getByText(/A dot is not enough/)).toBeOnTheScreen();
});

it('refuses a cleared canvas', async () => {
  await openSign();
  await drawStroke(SIGNATURE_POINTS);

  await pressButton('Clear');
  await pressButton('Sign and finish');

  expect(screen.getByText(/^Draw your signature in the box/)).toBeOnTheScreen();
});

it('asks before Back discards a signature', async () => {
  await openSign();
  await drawStroke(SIGNATURE_POINTS);

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns to the result at once from an empty canvas', async () => {
  await openSign();

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'You passed' })).toBeOnTheScreen();
});

it('makes one completion from a double tap', async () => {
  const { services } = await openSign();
  await drawStroke(SIGNATURE_POINTS);
  const button = await findTouchableButton('Sign and finish');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await waitForCompletions(services)).toMatchObject([
    { signature: { type: 'drawn' }, siteId: 'site1' },
  ]);
});

it('records a typed name as typed, with a screen reader on', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  const { services } = await openSign();

  await pressButton('Type my name instead');
  fireEvent.changeText(screen.getByLabelText('Your full name'), ' Minh  Nguyễn ');
  await pressButton('Sign and finish');

  expect(await waitForCompletions(services)).toMatchObject([
    { signature: { type: 'typed', name: 'Minh Nguyễn' } },
  ]);
});

it('signs without coordinates when location is denied', async () => {
  const { services } = await openSign();
  await pressButton('Add location');
  await screen.findByText('Location is off. You can sign without it.');
  await drawStroke(SIGNATURE_POINTS);

  await pressButton('Sign and finish');

  expect(await waitForCompletions(services)).toMatchObject([{ location: null }]);
});

it('signs without coordinates when the position never arrives', async () => {
  const pendingPosition = new Promise<never>(() => undefined);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValueOnce(GRANTED);
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockReturnValueOnce(pendingPosition)
    .mockReturnValueOnce(pendingPosition);
  const { services } = await openSign();
  await drawStroke(SIGNATURE_POINTS);

  await pressButton('Sign and finish');

  expect(await waitForCompletions(services)).toMatchObject([{ location: null }]);
});

it('leaves out a permitted location that the worker removes', async () => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValueOnce(GRANTED);
  const { services } = await openSign();
  await drawStroke(SIGNATURE_POINTS);

  await pressButton('Remove location');
  await pressButton('Sign and finish');

  expect(await waitForCompletions(services)).toMatchObject([{ location: null }]);
});

it('shows pending sync offline, then verified on reconnection', async () => {
  const { services } = await openSign();
  await act(async () => services.network.disconnect());
  await drawStroke(SIGNATURE_POINTS);

  await pressButton('Sign and finish');
  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  await act(async () => services.network.connect());

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

it('reopens a passed module at Sign', async () => {
  const { services, unmountAsync } = await openSign();
  await unmountAsync();

  await renderPlayer({ services });

  expect(await screen.findByRole('heading', { name: 'I understood this induction' })).toBeOnTheScreen();
});
