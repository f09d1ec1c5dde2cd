import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { create } from 'zustand';

const useShouldThrow = create(() => false);

function ThrowingScreen() {
  if (useShouldThrow()) throw new Error('render failed');
  return <Text>Working</Text>;
}

async function crashAndRestart() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await act(async () => useShouldThrow.setState(true, true));
  useShouldThrow.setState(false, true);
  await userEvent.press(screen.getByRole('button', { name: 'Restart Lanyard' }));
}

it('restarts the app after a render error', async () => {
  await renderScreen(ThrowingScreen);

  await crashAndRestart();

  expect(await screen.findByText('Working')).toBeOnTheScreen();
});

it('keeps storage across a restart', async () => {
  const { services } = await renderScreen(ThrowingScreen);
  await services.storage.setItem('users/user1/unsent', 'signature');

  await crashAndRestart();

  await screen.findByText('Working');
  expect(await services.storage.getItem('users/user1/unsent')).toBe('signature');
});
