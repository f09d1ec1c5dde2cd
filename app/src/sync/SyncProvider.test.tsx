import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { create } from 'zustand';

import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import { submitCompletion } from '@lanyard/domain/api/records';
import { buildModuleVersion } from '@lanyard/domain/testing/builders';
import { buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';

import { Button } from '../components/Button';
import { createPhone } from './testing/syncFixture';
import { useOutbox } from './useOutbox';

const version = buildModuleVersion();
const useShouldThrow = create(() => false);

function SigningScreen() {
  const { addCompletion } = useOutbox();
  if (useShouldThrow()) throw new Error('render failed');
  const request = buildCompletionSubmission(version, { id: 'completion1' });
  return <Button label="Sign" onPress={() => void addCompletion(version, request)} />;
}

it('sends a completion that was queued before a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderScreen(SigningScreen, { services: createPhone() });
  await act(async () => services.network.disconnect());
  await userEvent.press(screen.getByRole('button', { name: 'Sign' }));
  await act(async () => useShouldThrow.setState(true, true));
  useShouldThrow.setState(false, true);

  await userEvent.press(screen.getByRole('button', { name: 'Restart Lanyard' }));
  await act(async () => services.network.connect());

  await waitFor(() =>
    expect(services.api.getRequests(submitCompletion)).toMatchObject([{ id: 'completion1' }]),
  );
});
