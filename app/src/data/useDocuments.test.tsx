import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import { siteSchema } from '@lanyard/domain/entities/site';
import { buildSite } from '@lanyard/domain/testing/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { memo, useState } from 'react';
import { Button, Text } from 'react-native';
import { useDocuments } from './useDocuments';

const documents = { sites: [buildSite({ name: 'Depot' })] };

function SiteName({ label = 'Site', isEnabled = true }) {
  const { data } = useDocuments({ collection: 'sites' }, siteSchema, { isLive: true, isEnabled });
  return <Text>{`${label}: ${data?.[0]?.name ?? 'none'}`}</Text>;
}

afterEach(() => jest.useRealTimers());

it('listens again after its listener fails', async () => {
  const { services } = await renderScreen(() => <SiteName />, { documents });
  await screen.findByText('Site: Depot');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await act(async () => services.database.setError('sites', 'permission-denied'));

  services.database.setError('sites', null);
  services.database.setDocuments({ sites: [buildSite({ name: 'Wharf' })] });
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(await screen.findByText('Site: Wharf')).toBeOnTheScreen();
});

it('keeps listening when another component with the same query unmounts', async () => {
  function SiteNames() {
    const [isFirstMounted, setIsFirstMounted] = useState(true);
    return (
      <>
        {isFirstMounted && <SiteName label="First" />}
        <SiteName label="Second" />
        <Button title="Unmount" onPress={() => setIsFirstMounted(false)} />
      </>
    );
  }
  const { services } = await renderScreen(SiteNames, { documents });
  await screen.findByText('Second: Depot');

  fireEvent.press(screen.getByRole('button', { name: /unmount/i }));
  await act(async () => services.database.setDocuments({ sites: [buildSite({ name: 'Wharf' })] }));

  expect(await screen.findByText('Second: Wharf')).toBeOnTheScreen();
});

it('listens to the new query when that of a memoised component changes', async () => {
  const SiteCount = memo(function SiteCount({ name }: { name: string }) {
    const where = [['name', '==', name] as const];
    const { data } = useDocuments({ collection: 'sites', where }, siteSchema, { isLive: true });
    return <Text>{`${name}: ${data?.length}`}</Text>;
  });
  function SiteSearch() {
    const [name, setName] = useState('Depot');
    return (
      <>
        <SiteCount name={name} />
        <Button title="Search" onPress={() => setName('Wharf')} />
      </>
    );
  }
  const { services } = await renderScreen(SiteSearch, { documents });
  fireEvent.press(screen.getByRole('button', { name: /search/i }));
  await screen.findByText('Wharf: 0');

  await act(async () => services.database.setDocuments({ sites: [buildSite({ name: 'Wharf' })] }));

  expect(await screen.findByText('Wharf: 1')).toBeOnTheScreen();
});

it('returns no cached result while it is disabled', async () => {
  await renderScreen(
    () => (
      <>
        <SiteName />
        <SiteName label="Disabled" isEnabled={false} />
      </>
    ),
    { documents },
  );
  await screen.findByText('Site: Depot');

  expect(screen.getByText('Disabled: none')).toBeOnTheScreen();
});
