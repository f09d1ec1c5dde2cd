import type { Services } from '../services/Services';
import { CACHE_PREFIX, createUserStorage, getUserPrefix } from '../storage/jsonStorage';
import { Downloader } from './downloads/Downloader';
import type { DownloadSnapshot } from './downloads/downloadState';
import { MediaLibrary } from './downloads/MediaLibrary';
import { VersionLibrary } from './downloads/VersionLibrary';
import { Outbox } from './outbox/Outbox';
import { ProgressLibrary } from './progress/ProgressLibrary';
import { withEviction } from './withEviction';

export type SyncServices = Pick<
  Services,
  'api' | 'database' | 'files' | 'mediaStore' | 'network' | 'storage'
>;

/** Builds one user's offline state. It has no dependency on React. */
export function createSync(userId: string, services: SyncServices, getNow = () => new Date()) {
  const { api, database, files, mediaStore, network, storage } = services;
  const keyPrefix = getUserPrefix(userId);

  // Downloads go first: without the saved lists, My Training cannot open offline.
  const recordStorage = withEviction(
    withEviction(storage, () => downloader.evictCaches()),
    () => createUserStorage(storage, userId).removeAll(CACHE_PREFIX),
  );
  const outbox = new Outbox({ userId, storage: recordStorage, keyPrefix, api, network, getNow });
  const progress: ProgressLibrary = new ProgressLibrary(recordStorage, keyPrefix);
  const versions = new VersionLibrary(storage, keyPrefix, database);
  const media = new MediaLibrary(userId, files, mediaStore);
  const downloader: Downloader = new Downloader({
    storage,
    keyPrefix,
    network,
    versions,
    media,
    listVersionIdsInProgress: () => progress.listAll().map((entry) => entry.moduleVersionId),
  });

  async function load(): Promise<void> {
    await Promise.all([
      outbox.queue.load(),
      progress.load(),
      versions.load(),
      media.load(),
      downloader.load(),
    ]);
    // The app can be killed between queueing a completion and clearing its progress.
    const signedEntries = progress
      .listAll()
      .filter(({ result }) => result && outbox.queue.findCompletionId(result.attempt.id));
    await Promise.all(signedEntries.map((entry) => progress.remove(entry.moduleVersionId)));
  }

  async function resume(): Promise<void> {
    await Promise.all([outbox.send(), downloader.resume()]);
  }

  /** Sends now and on every network change. Returns the function that stops. */
  function start(): () => void {
    outbox.start();
    downloader.start();
    const unsubscribe = network.subscribe(() => void resume());
    void resume();
    return () => {
      unsubscribe();
      outbox.stop();
      downloader.stop();
    };
  }

  function getDownloadSnapshot(): DownloadSnapshot {
    return {
      ...downloader.store.getState(),
      ...versions.store.getState(),
      ...media.store.getState(),
      userId,
      network: network.getState(),
    };
  }

  function subscribeToDownloads(listener: () => void): () => void {
    const unsubscribeFunctions = [downloader.store, versions.store, media.store, network].map((source) =>
      source.subscribe(listener),
    );
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    outbox,
    progress,
    versions,
    media,
    downloader,
    load,
    start,
    resume,
    getDownloadSnapshot,
    subscribeToDownloads,
  };
}

export type Sync = ReturnType<typeof createSync>;
