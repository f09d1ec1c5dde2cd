import { act, screen, waitFor } from '@testing-library/react-native';

import type { TestServices } from '@lanyard/dev/testing/app/createTestServices';
import { pressButton } from '@lanyard/dev/testing/app/pressButton';
import { renderScreen } from '@lanyard/dev/testing/app/renderScreen';
import {
  buildAssignment,
  buildMembership,
  buildModuleVersion,
  buildOrganisation,
  buildSite,
} from '@lanyard/domain/testing/builders';
import { buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';

import { StorageUsage } from '../profile/StorageUsage';
import {
  buildProgress,
  createPhone,
  rejectRecords,
  respondToRecords,
  startSync,
  storeMedia,
} from '../../sync/testing/syncFixture';
import { MyTrainingScreen } from './MyTrainingScreen';
import { PendingItemsScreen } from './PendingItemsScreen';

const version = buildModuleVersion();
const documents = {
  organisations: [buildOrganisation()],
  sites: [buildSite()],
  memberships: [buildMembership()],
  moduleVersions: [version],
  assignments: [buildAssignment()],
};
const completedMembership = buildMembership({
  completionSummary: {
    module1_v1: {
      completionId: 'completion1',
      moduleId: 'module1',
      version: 1,
      completedAt: '2026-03-01T20:00:00.000Z',
    },
  },
});

function renderMyTraining(services = createPhone(), changedDocuments = {}) {
  return renderScreen(MyTrainingScreen, {
    services,
    documents: { ...documents, ...changedDocuments },
    screens: { PendingItems: PendingItemsScreen },
  });
}

/** Opens My Training once with signal, closes the app and cuts the signal. */
async function createOfflinePhone(): Promise<TestServices> {
  const { services, unmountAsync } = await renderMyTraining();
  await screen.findByRole('switch', { name: 'Available offline: Working at heights', checked: true });
  await unmountAsync();
  services.network.disconnect();
  return services;
}

async function queueCompletion(services: TestServices) {
  const sync = await startSync(services);
  sync.stop();
  const request = buildCompletionSubmission(version);
  await sync.outbox.addAttempt(version, request.attempt);
  await sync.outbox.addCompletion(version, request);
}

it('invites a worker without a site to scan', async () => {
  const { requestedRoutes } = await renderMyTraining(createPhone(), { memberships: [] });

  await pressButton('Scan QR code');

  expect(requestedRoutes).toMatchObject([{ name: 'WorkerTabs', params: { screen: 'Scan' } }]);
});

it('opens the next required module with one tap', async () => {
  const { requestedRoutes } = await renderMyTraining();

  await pressButton('Start');

  expect(requestedRoutes).toMatchObject([
    { name: 'Player', params: { moduleVersionId: 'module1_v1', siteId: 'site1', isReview: false } },
  ]);
});

it('shows a new assignment while it is open', async () => {
  const { services } = await renderMyTraining(createPhone(), { assignments: [] });
  await screen.findByText('Nothing to do yet');

  await act(async () => services.database.setDocuments({ assignments: [buildAssignment()] }));

  expect(await screen.findByText('Working at heights')).toBeOnTheScreen();
});

it('shows where the worker stopped', async () => {
  const services = createPhone();
  await (await startSync(services)).progress.save(buildProgress(version));

  await renderMyTraining(services);

  expect(await screen.findByText('Step 2 of 2 · 3 min left')).toBeOnTheScreen();
});

describe('a completed module', () => {
  const renderCompleted = () => renderMyTraining(createPhone(), { memberships: [completedMembership] });

  it('clears the site', async () => {
    await renderCompleted();

    expect(await screen.findByText('Cleared')).toBeOnTheScreen();
  });

  it("is dated in the site's time zone", async () => {
    await renderCompleted();

    expect(await screen.findByText('Signed 2 Mar 2026')).toBeOnTheScreen();
  });

  it('opens as a review', async () => {
    const { requestedRoutes } = await renderCompleted();

    await pressButton(/Read again/);

    expect(requestedRoutes).toMatchObject([{ name: 'Player', params: { isReview: true } }]);
  });
});

it('keeps the saved lists when it starts with no signal', async () => {
  await renderMyTraining(await createOfflinePhone());

  expect(await screen.findByText('Working at heights')).toBeOnTheScreen();
  expect(screen.getByText('1 left')).toBeOnTheScreen();
});

it('turns a pending completion into a verified one on reconnection', async () => {
  const services = await createOfflinePhone();
  await queueCompletion(services);
  await renderMyTraining(services);
  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  expect(screen.getByText('1 item pending sync. It is safe on this phone.')).toBeOnTheScreen();

  await act(async () => services.network.connect());

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

it('stays verified after a restart that comes before the membership update', async () => {
  const services = await createOfflinePhone();
  await queueCompletion(services);
  services.network.connect();
  const sync = await startSync(services);
  await sync.outbox.send();
  sync.stop();
  services.network.disconnect();

  await renderMyTraining(services);

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

describe('a refused item', () => {
  async function openRefusedItem() {
    const services = createPhone();
    await queueCompletion(services);
    rejectRecords(services, 'completion', 'site-not-joined');
    await renderMyTraining(services);
    await screen.findByText('1 item was not accepted.');
    await pressButton('View');
    return services;
  }

  it('shows its cause', async () => {
    await openRefusedItem();

    expect(await screen.findByText(/You have not joined this site/)).toBeOnTheScreen();
  });

  it('says what is lost before it is removed', async () => {
    await openRefusedItem();

    await pressButton('Remove');

    expect(
      await screen.findByText(/Your signature for Working at heights will be deleted/),
    ).toBeOnTheScreen();
  });

  it('leaves the phone once its removal is confirmed', async () => {
    const services = await openRefusedItem();

    await pressButton('Remove');
    await pressButton('Remove for good');

    expect(await screen.findByText('Item removed')).toBeOnTheScreen();
    expect(await services.storage.listKeys('users/user1/outbox/')).toEqual([]);
  });

  it('does not count as sent after its removal', async () => {
    await openRefusedItem();

    await pressButton('Remove');
    await pressButton('Remove for good');

    await screen.findByText('Item removed');
    expect(screen.queryByText('Everything is sent')).not.toBeOnTheScreen();
  });

  it('is sent again on Retry', async () => {
    const services = await openRefusedItem();
    respondToRecords(services);

    await pressButton('Retry');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

it("shows the failure of a signed module's quiz on its one pending item", async () => {
  const services = createPhone();
  await queueCompletion(services);
  rejectRecords(services, 'attempt', 'timeout');

  await renderScreen(PendingItemsScreen, { services, documents });

  expect(await screen.findByText('The signal is too weak.')).toBeOnTheScreen();
});

it('downloads a video on mobile data when asked', async () => {
  const services = createPhone();
  services.network.connect({ isWifi: false });
  const media = [await storeMedia(services, 'video', 'video/mp4')];
  await renderMyTraining(services, { moduleVersions: [buildModuleVersion({ media })] });
  await screen.findByText('Video waits for Wi-Fi (2 KB)');

  await pressButton('Download now');

  expect(
    await screen.findByRole('switch', { name: 'Available offline: Working at heights', checked: true }),
  ).toBeOnTheScreen();
});

it('shows a dismissed reminder again only after a newer one', async () => {
  const { services } = await renderMyTraining(createPhone(), {
    memberships: [buildMembership({ remindedAt: '2026-03-01T00:00:00.000Z' })],
  });
  await pressButton('Dismiss');
  expect(screen.queryByText(/Reminder from/)).not.toBeOnTheScreen();

  await act(async () =>
    services.database.setDocuments({
      memberships: [buildMembership({ remindedAt: '2026-03-03T00:00:00.000Z' })],
    }),
  );

  expect(await screen.findByText(/Reminder from Southbank Constructions/)).toBeOnTheScreen();
});

it('does not show an earlier reminder for training that is assigned later', async () => {
  const completionSummary = {
    module2_v1: {
      completionId: 'completion1',
      moduleId: 'module2',
      version: 1,
      completedAt: '2026-03-02T00:00:00.000Z',
    },
  };

  await renderMyTraining(createPhone(), {
    memberships: [buildMembership({ remindedAt: '2026-03-01T00:00:00.000Z', completionSummary })],
  });
  await screen.findByText('Not started');

  expect(screen.queryByText(/Reminder from/)).not.toBeOnTheScreen();
});

it('frees the space that downloads use', async () => {
  const services = createPhone();
  const media = [await storeMedia(services, 'video', 'video/mp4', 512 * 1024)];
  await renderScreen(StorageUsage, {
    services,
    documents: { ...documents, moduleVersions: [buildModuleVersion({ media })] },
  });
  await screen.findByText(/1 module uses 51\d KB/);

  await pressButton('Free space');
  await pressButton('Remove downloads');

  expect(await screen.findByText('Nothing is downloaded')).toBeOnTheScreen();
  await waitFor(async () => expect(await services.files.listFiles('training/user1')).toEqual([]));
});
