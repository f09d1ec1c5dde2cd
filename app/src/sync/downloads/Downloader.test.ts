import { ApiError } from '@lanyard/domain/api/callable';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { buildModuleVersion } from '@lanyard/domain/testing/builders';

import type { Sync } from '../createSync';
import { buildProgress, createPhone, startSync, storeMedia } from '../testing/syncFixture';
import type { DownloadTarget } from './downloadPolicy';
import { getDownloadState } from './downloadState';

const RESERVED_SPACE_BYTES = 20 * 1024 * 1024;

function toTarget(version: ModuleVersion, fields: Partial<DownloadTarget> = {}): DownloadTarget {
  return { versionId: version.id, isAssigned: true, isCompleted: false, ...fields };
}

function getState(sync: Sync, version: ModuleVersion) {
  return getDownloadState(toTarget(version), sync.getDownloadSnapshot());
}

async function setUp() {
  const services = createPhone();
  const photo = await storeMedia(services, 'photo', 'image/jpeg', 1000);
  const video = await storeMedia(services, 'video', 'video/mp4', 9000);
  const version = buildModuleVersion({ media: [video, photo] });
  services.database.setDocuments({ moduleVersions: [version] });
  const download = jest.spyOn(services.files, 'download');
  return {
    services,
    photo,
    video,
    version,
    download,
    sync: await startSync(services),
    listFiles: () => services.files.listFiles('training/user1'),
    listDownloadedNames: () => download.mock.calls.map(([url]) => url.split('/').at(-1)),
  };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

it('downloads an assigned module by itself on Wi-Fi, pictures first', async () => {
  const { sync, version, listDownloadedNames } = await setUp();

  await sync.downloader.setTargets([toTarget(version)]);

  expect(getState(sync, version)).toMatchObject({ status: 'available', remainingBytes: 0 });
  expect(listDownloadedNames()).toEqual(['photo', 'video']);
});

it('opens a downloaded module after a restart with no signal', async () => {
  const { services, sync, version } = await setUp();
  await sync.downloader.setTargets([toTarget(version)]);
  services.network.disconnect();

  const restartedSync = await startSync(services);

  expect(await restartedSync.versions.getVersion(version.id)).toEqual(version);
  expect(getState(restartedSync, version).status).toBe('available');
});

it('reads no version content at start', async () => {
  const { services, sync, version } = await setUp();
  await sync.downloader.setTargets([toTarget(version)]);
  const getItem = jest.spyOn(services.storage, 'getItem');
  const getItems = jest.spyOn(services.storage, 'getItems');

  await (await startSync(services)).downloader.setTargets([toTarget(version)]);

  const readKeys = [...getItem.mock.calls, ...getItems.mock.calls].flat(2);
  expect(readKeys).toEqual(['users/user1/versionSummaries/module1_v1']);
});

it("finds media after the app's documents path changes", async () => {
  const { services, sync, version, video } = await setUp();
  await sync.downloader.setTargets([toTarget(version)]);
  services.files.getUri = async (path) => `file:///new-container/${path}`;

  const { media } = await startSync(services);

  expect(await media.getUri(video)).toBe(`file:///new-container/training/user1/${video.sha256}.mp4`);
});

describe('on mobile data', () => {
  async function setUpOnMobileData() {
    const context = await setUp();
    context.services.network.connect({ isWifi: false });
    await context.sync.downloader.setTargets([toTarget(context.version)]);
    return context;
  }

  it('leaves the video for Wi-Fi', async () => {
    const { sync, version } = await setUpOnMobileData();

    expect(getState(sync, version)).toMatchObject({ status: 'waitingForWifi', remainingBytes: 9000 });
  });

  it('downloads the video when the worker asks', async () => {
    const { sync, version } = await setUpOnMobileData();

    await sync.downloader.setPreference([version.id], 'requested');

    expect(getState(sync, version).status).toBe('available');
  });

  it('streams a video that is not downloaded', async () => {
    const { services, sync, video } = await setUpOnMobileData();

    expect(await sync.media.getUri(video)).toBe(await services.mediaStore.getUrl(video.key));
  });

  it('cancels a video download when Wi-Fi is lost', async () => {
    const { services, sync, version, download } = await setUpOnMobileData();
    download.mockImplementationOnce(
      (_url, _path, options) =>
        new Promise((_resolve, reject) => {
          options?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
          services.network.connect({ isWifi: false });
        }),
    );

    services.network.connect({ isWifi: true });
    await sync.downloader.resume();

    expect(getState(sync, version).status).toBe('waitingForWifi');
  });
});

describe('a transfer that stalls', () => {
  async function setUpStalledTransfer() {
    const context = await setUp();
    await new Promise<void>((onStarted) => {
      context.download.mockImplementationOnce(
        (_url, _path, options) =>
          new Promise((_resolve, reject) => {
            options?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
            onStarted();
          }),
      );
      void context.sync.downloader.setTargets([toTarget(context.version)]);
    });
    return context;
  }

  it('is aborted and repeated', async () => {
    const { sync, version } = await setUpStalledTransfer();

    await jest.advanceTimersByTimeAsync(45_000);
    await sync.downloader.resume();

    expect(getState(sync, version).status).toBe('available');
  });

  it('does not delay the text of a newly assigned module', async () => {
    const { services, sync, version } = await setUpStalledTransfer();
    const newVersion = buildModuleVersion({ moduleId: 'module2' });
    services.database.setDocuments({ moduleVersions: [newVersion] });

    void sync.downloader.setTargets([toTarget(version), toTarget(newVersion)]);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getState(sync, newVersion).status).toBe('available');
  });
});

describe('a failed download', () => {
  it('is not available after a cut, and resumes with the missing file', async () => {
    const { services, sync, version, download, listDownloadedNames } = await setUp();
    services.network.connect({ isWifi: false });
    await sync.downloader.setTargets([toTarget(version)]);
    download.mockRejectedValueOnce(new ApiError('network', 'connection reset'));

    await sync.downloader.setPreference([version.id], 'requested');
    expect(getState(sync, version).status).toBe('failed');
    await jest.advanceTimersByTimeAsync(1000);
    await sync.downloader.resume();

    expect(getState(sync, version).status).toBe('available');
    expect(listDownloadedNames()).toEqual(['photo', 'video', 'video']);
  });

  it('discards a file of the right size whose MD5 differs', async () => {
    const { services, sync, version, download, listFiles } = await setUp();
    download.mockImplementation((_url, path) => services.files.write(path, new Uint8Array(1000)));

    await sync.downloader.setTargets([toTarget(version)]);

    expect(getState(sync, version).status).toBe('failed');
    expect(await listFiles()).toEqual([]);
  });

  it('refuses a version that does not match its contentHash', async () => {
    const { services, sync, version } = await setUp();
    services.database.setDocuments({ moduleVersions: [{ ...version, passMark: 50 }] });

    await sync.downloader.setTargets([toTarget(version)]);

    expect(getState(sync, version).status).toBe('failed');
  });

  it('replaces a stored version that no longer matches its contentHash', async () => {
    const { services, sync, version } = await setUp();
    await sync.downloader.setTargets([toTarget(version)]);
    services.storage.items.set(
      `users/user1/versions/${version.id}`,
      JSON.stringify({ ...version, passMark: 50 }),
    );

    expect((await sync.versions.getVersion(version.id)).passMark).toBe(80);
  });

  it('shows full storage as the cause', async () => {
    const { services, sync, version } = await setUp();
    services.files.freeSpaceBytes = RESERVED_SPACE_BYTES + 5000;

    await sync.downloader.setTargets([toTarget(version)]);

    expect(getState(sync, version).status).toBe('storageFull');
  });

  it('evicts a completed module to make room for a required one', async () => {
    const { services, sync, version, listFiles } = await setUp();
    const completedTarget = toTarget(version, { isCompleted: true });
    await sync.downloader.setTargets([completedTarget]);
    const requiredVersion = buildModuleVersion({
      moduleId: 'module2',
      media: [await storeMedia(services, 'other', 'image/jpeg')],
    });
    services.database.setDocuments({ moduleVersions: [requiredVersion] });
    services.files.getFreeSpace = async () => ((await listFiles()).length > 0 ? 0 : 2 * RESERVED_SPACE_BYTES);

    await sync.downloader.setTargets([toTarget(requiredVersion), completedTarget]);

    expect([getState(sync, requiredVersion).status, getState(sync, version).status]).toEqual([
      'available',
      'off',
    ]);
  });
});

describe('removal', () => {
  it('remembers a toggle that was turned off', async () => {
    const { services, sync, version, listFiles } = await setUp();
    await sync.downloader.setTargets([toTarget(version)]);
    await sync.downloader.setPreference([version.id], 'declined');

    const restartedSync = await startSync(services);
    await restartedSync.downloader.setTargets([toTarget(version)]);

    expect(getState(restartedSync, version).status).toBe('off');
    expect(await listFiles()).toEqual([]);
  });

  it('keeps the files that a new version shares, and removes the rest', async () => {
    const { services, sync, version, video, listFiles, listDownloadedNames } = await setUp();
    await sync.downloader.setTargets([toTarget(version)]);
    const nextVersion = buildModuleVersion({ version: 2, media: [video] });
    services.database.setDocuments({ moduleVersions: [nextVersion] });

    await sync.downloader.setTargets([toTarget(nextVersion)]);

    expect(await listFiles()).toEqual([`training/user1/${video.sha256}.mp4`]);
    expect(listDownloadedNames()).toEqual(['photo', 'video']);
    expect(sync.versions.store.getState().storedVersionIds).toEqual(['module1_v2']);
  });

  it('keeps a module in progress that is no longer assigned', async () => {
    const { sync, version } = await setUp();
    await sync.downloader.setTargets([toTarget(version)]);
    await sync.progress.save(buildProgress(version));

    await sync.downloader.setTargets([]);

    expect(getState(sync, version).status).toBe('available');
  });
});
