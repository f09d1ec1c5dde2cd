import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { create } from 'zustand';

const useIsBroken = create(() => false);

function FragileScreen() {
  if (useIsBroken()) throw new Error('render failed');
  return <Text>Working</Text>;
}

it('restarts the app after a render error, with storage untouched', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderScreen(FragileScreen);
  await services.storage.setItem('users/user1/unsent', 'signature');
  await act(async () => useIsBroken.setState(true, true));
  useIsBroken.setState(false, true);

  await userEvent.press(screen.getByRole('button', { name: 'Restart Lanyard' }));

  expect(await screen.findByText('Working')).toBeOnTheScreen();
  expect(await services.storage.getItem('users/user1/unsent')).toBe('signature');
});
