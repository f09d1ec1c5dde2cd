import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import {
  buildAssignment,
  buildMembership,
  buildOrganisation,
  buildSite,
} from '@lanyard/domain/testing/builders';

import { useMyTraining } from '../useMyTraining';

const documents = {
  organisations: [buildOrganisation()],
  sites: [buildSite()],
  memberships: [buildMembership()],
};

function ModuleCountScreen() {
  return <Text>{`${useMyTraining().data?.items.length} modules`}</Text>;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows a new assignment after the listener has failed', async () => {
  const { services } = await renderScreen(ModuleCountScreen, { documents });
  await screen.findByText('0 modules');
  await act(async () => services.database.setError('assignments', 'permission-denied'));
  services.database.setError('assignments', null);
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  await act(async () => services.database.setDocuments({ assignments: [buildAssignment()] }));

  expect(await screen.findByText('1 modules')).toBeOnTheScreen();
});
