import { createStore } from 'zustand/vanilla';

import type { MediaReference } from '@lanyard/domain/entities/moduleVersion';

import type { Network } from '../../services/network/Network';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { StorageFullError } from '../../services/storage/StorageFullError';
import { Backoff } from '../Backoff';
import { createSerialRunner } from '../createSerialRunner';
import { omitKeys } from '../omitKeys';
import { StoredCollection } from '../StoredCollection';
import {
  canDownloadFile,
  type DownloadFailure,
  type DownloadPreference,
  type DownloadTarget,
  isDownloadEnabled,
  type StoredPreference,
  storedPreferenceSchema,
} from './downloadPolicy';
import type { MediaLibrary } from './MediaLibrary';
import type { VersionLibrary } from './VersionLibrary';
import { isVideo } from './versionSummary';

export interface DownloaderState {
  preferences: Record<string, StoredPreference>;
  failures: Record<string, DownloadFailure>;
}

interface DownloaderDependencies {
  storage: KeyValueStorage;
  keyPrefix: string;
  network: Pick<Network, 'getState'>;
  versions: VersionLibrary;
  media: MediaLibrary;
  listVersionIdsInProgress: () => string[];
}

interface FileJob {
  target: DownloadTarget;
  media: MediaReference;
}

/** Makes the device's versions and media match the targets, one file at a time. */
export class Downloader {
  readonly store = createStore<DownloaderState>(() => ({ preferences: {}, failures: {} }));
  private readonly preferences: StoredCollection<StoredPreference>;
  private readonly backoff = new Backoff(() => void this.run());
  private readonly run = createSerialRunner(() => this.synchronise());
  /** Null until the user's training is known: nothing is removed before then. */
  private targets: DownloadTarget[] | null = null;
  private activeJob: (FileJob & { controller: AbortController }) | null = null;
  private isStarted = false;

  constructor(private readonly dependencies: DownloaderDependencies) {
    const { storage, keyPrefix } = dependencies;
    this.preferences = new StoredCollection(storage, `${keyPrefix}downloads/`, storedPreferenceSchema);
  }

  async load(): Promise<void> {
    this.store.setState({ preferences: await this.preferences.readAll() });
  }

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    this.backoff.reset();
    this.activeJob?.controller.abort();
  }

  /** Resolves when nothing more can be downloaded now. */
  resume(): Promise<void> {
    if (this.activeJob && !this.isAllowed(this.activeJob)) this.activeJob.controller.abort();
    this.backoff.reset();
    return this.run();
  }

  /** `targets` are in download order. */
  setTargets(targets: DownloadTarget[]): Promise<void> {
    this.targets = targets;
    // The run in progress can take minutes over a video, and a new module's text must not wait for it.
    if (this.activeJob) void this.downloadVersions(new Set());
    return this.resume();
  }

  async setPreference(versionIds: string[], preference: DownloadPreference): Promise<void> {
    await this.savePreference(versionIds, preference);
    await this.resume();
  }

  /** Removes downloads and turns their toggles off, so that they do not return by themselves. */
  async removeDownloads(scope: 'completed' | 'all'): Promise<void> {
    const targets = (this.targets ?? []).filter((target) => scope === 'all' || target.isCompleted);
    await this.savePreference(
      targets.map((target) => target.versionId),
      'declined',
    );
    if (this.activeJob && !this.isAllowed(this.activeJob)) this.activeJob.controller.abort();
    await this.removeUnusedDownloads();
    // Includes the media of started modules that are no longer listed.
    if (scope === 'all') await this.dependencies.media.removeAllExcept([]);
  }

  /** Makes room for a record. Keeps only the modules in progress. */
  async evictCaches(): Promise<void> {
    const { versions, media, listVersionIdsInProgress } = this.dependencies;
    const retainedIds = listVersionIdsInProgress();
    const { storedVersionIds } = versions.store.getState();
    const evictedIds = storedVersionIds.filter((id) => !retainedIds.includes(id));
    for (const id of evictedIds) this.setFailure(id, 'storageFull');
    await versions.removeContent(evictedIds);
    await media.removeAllExcept(retainedIds.flatMap((id) => this.listMedia(id)));
  }

  private async savePreference(versionIds: string[], preference: DownloadPreference): Promise<void> {
    const value: StoredPreference = { schemaVersion: 1, preference };
    this.store.setState((state) => ({
      preferences: { ...state.preferences, ...Object.fromEntries(versionIds.map((id) => [id, value])) },
      failures: omitKeys(state.failures, versionIds),
    }));
    // A full phone must still be able to remove downloads: the preference then lasts until a restart.
    await Promise.allSettled(versionIds.map((id) => this.preferences.write(id, value)));
  }

  private async synchronise(): Promise<void> {
    if (!this.isStarted || this.targets === null) return;
    const failedIds = new Set<string>();
    await this.downloadVersions(failedIds);
    await this.removeUnusedDownloads();

    for (let job = this.findNextJob(failedIds); job; job = this.findNextJob(failedIds)) {
      const currentJob = job;
      await this.runStep(job.target, failedIds, () => this.downloadFile(currentJob));
    }
    if (failedIds.size > 0 && this.isStarted) this.backoff.schedule();
  }

  private async downloadVersions(failedIds: Set<string>): Promise<void> {
    const { versions } = this.dependencies;
    await Promise.all(
      (this.targets ?? [])
        .filter((target) => this.needsVersion(target))
        .map((target) => this.runStep(target, failedIds, () => versions.downloadVersion(target.versionId))),
    );
  }

  /** Records a failure in the store, and adds its version to `failedIds`. */
  private async runStep(
    target: DownloadTarget,
    failedIds: Set<string>,
    download: () => Promise<void>,
  ): Promise<void> {
    const failure = await this.tryDownload(target, download);
    if (failure) failedIds.add(target.versionId);
    this.setFailure(target.versionId, failure);
  }

  private async tryDownload(
    target: DownloadTarget,
    download: () => Promise<void>,
  ): Promise<DownloadFailure | null> {
    try {
      await download();
      return null;
    } catch (error) {
      if (!(error instanceof StorageFullError)) return 'failed';
      const canEvict = this.targets?.some((other) => other.isCompleted && this.isEnabled(other));
      if (target.isCompleted || !canEvict) return 'storageFull';
      await this.removeDownloads('completed');
      return this.tryDownload(target, download);
    }
  }

  private async downloadFile(job: FileJob): Promise<void> {
    const controller = new AbortController();
    this.activeJob = { ...job, controller };
    try {
      await this.dependencies.media.download(job.media, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      this.activeJob = null;
    }
  }

  /** Every picture and narration comes before the first video. */
  private findNextJob(failedIds: Set<string>): FileJob | undefined {
    const jobs = (this.targets ?? [])
      .filter((target) => !failedIds.has(target.versionId))
      .flatMap((target) => this.listMedia(target.versionId).map((media) => ({ target, media })))
      .filter((job) => this.isAllowed(job) && !this.dependencies.media.hasFile(job.media));
    return jobs.find((job) => !isVideo(job.media)) ?? jobs[0];
  }

  private async removeUnusedDownloads(): Promise<void> {
    if (this.targets === null) return;
    const { versions, media, listVersionIdsInProgress } = this.dependencies;
    const { summaries, storedVersionIds } = versions.store.getState();
    const targetIds = this.targets.map((target) => target.versionId);
    const disabledIds = this.targets
      .filter((target) => !this.isEnabled(target))
      .map((target) => target.versionId);
    const inProgressIds = listVersionIdsInProgress();
    // A version that has not arrived may share files with the one that it replaces.
    const hasAllSummaries = targetIds.every((id) => id in summaries);
    const listedIds = hasAllSummaries ? [...targetIds, ...inProgressIds] : Object.keys(summaries);

    await media.removeAllExcept(
      listedIds.filter((id) => !disabledIds.includes(id)).flatMap((id) => this.listMedia(id)),
    );
    const unusedIds = disabledIds.filter(
      (id) => storedVersionIds.includes(id) && !inProgressIds.includes(id),
    );
    if (unusedIds.length > 0) await versions.removeContent(unusedIds);
    if (hasAllSummaries) await versions.removeAllExcept(listedIds);
  }

  private needsVersion(target: DownloadTarget): boolean {
    const { network, versions } = this.dependencies;
    const { summaries, storedVersionIds } = versions.store.getState();
    const lacksContent = this.isEnabled(target) && !storedVersionIds.includes(target.versionId);
    return network.getState().isConnected && (lacksContent || !(target.versionId in summaries));
  }

  private isAllowed({ target, media }: FileJob): boolean {
    const preference = this.getPreference(target.versionId);
    const networkState = this.dependencies.network.getState();
    return this.isStarted && this.isEnabled(target) && canDownloadFile(media, preference, networkState);
  }

  private isEnabled(target: DownloadTarget): boolean {
    return isDownloadEnabled(target, this.getPreference(target.versionId));
  }

  private getPreference(versionId: string): DownloadPreference | undefined {
    return this.store.getState().preferences[versionId]?.preference;
  }

  private listMedia(versionId: string): MediaReference[] {
    return this.dependencies.versions.store.getState().summaries[versionId]?.media ?? [];
  }

  private setFailure(versionId: string, failure: DownloadFailure | null): void {
    const { failures } = this.store.getState();
    if ((failures[versionId] ?? null) === failure) return;
    this.store.setState({
      failures: failure ? { ...failures, [versionId]: failure } : omitKeys(failures, [versionId]),
    });
  }
}
