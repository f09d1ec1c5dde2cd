import { createStore } from 'zustand/vanilla';

import { ApiError } from '@lanyard/domain/api/callable';
import {
  calculateContentHash,
  type ModuleVersion,
  moduleVersionSchema,
} from '@lanyard/domain/entities/moduleVersion';

import type { Database } from '../../services/database/Database';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { StorageFullError } from '../../services/storage/StorageFullError';
import { omitKeys } from '../omitKeys';
import { StoredCollection } from '../StoredCollection';
import { summariseVersion, type VersionSummary, versionSummarySchema } from './versionSummary';

export interface VersionLibraryState {
  summaries: Record<string, VersionSummary>;
  /** The versions whose content is stored. A summary outlives evicted content. */
  storedVersionIds: string[];
}

function hasValidHash(version: ModuleVersion): boolean {
  return calculateContentHash(version) === version.contentHash;
}

/** The module versions stored on the device. */
export class VersionLibrary {
  readonly store = createStore<VersionLibraryState>(() => ({ summaries: {}, storedVersionIds: [] }));
  private readonly versions: StoredCollection<ModuleVersion>;
  private readonly summaries: StoredCollection<VersionSummary>;

  constructor(
    storage: KeyValueStorage,
    keyPrefix: string,
    private readonly database: Pick<Database, 'getDocument'>,
  ) {
    this.versions = new StoredCollection(storage, `${keyPrefix}versions/`, moduleVersionSchema);
    this.summaries = new StoredCollection(storage, `${keyPrefix}versionSummaries/`, versionSummarySchema);
  }

  async load(): Promise<void> {
    const [summaries, storedVersionIds] = await Promise.all([
      this.summaries.readAll(),
      this.versions.listIds(),
    ]);
    this.store.setState({ summaries, storedVersionIds });
  }

  /** Resolves with the stored copy, or with the server's when there is no intact one. */
  async getVersion(versionId: string): Promise<ModuleVersion> {
    if (this.store.getState().storedVersionIds.includes(versionId)) {
      const storedVersion = await this.versions.read(versionId);
      if (storedVersion && hasValidHash(storedVersion)) return storedVersion;
      await this.removeContent([versionId]);
    }

    const version = await this.fetchVersion(versionId);
    try {
      await this.saveVersion(version);
    } catch (error) {
      // A full phone can still play the module online.
      if (!(error instanceof StorageFullError)) throw error;
    }
    return version;
  }

  async downloadVersion(versionId: string): Promise<void> {
    await this.saveVersion(await this.fetchVersion(versionId));
  }

  async removeContent(versionIds: string[]): Promise<void> {
    this.store.setState(({ storedVersionIds }) => ({
      storedVersionIds: storedVersionIds.filter((id) => !versionIds.includes(id)),
    }));
    await Promise.all(versionIds.map((id) => this.versions.remove(id)));
  }

  async removeAllExcept(retainedIds: string[]): Promise<void> {
    const { summaries } = this.store.getState();
    const removedIds = Object.keys(summaries).filter((id) => !retainedIds.includes(id));
    if (removedIds.length === 0) return;
    await this.removeContent(removedIds);
    await Promise.all(removedIds.map((id) => this.summaries.remove(id)));
    this.store.setState((state) => ({ summaries: omitKeys(state.summaries, removedIds) }));
  }

  private async fetchVersion(versionId: string): Promise<ModuleVersion> {
    const document = await this.database.getDocument('moduleVersions', versionId);
    if (document === null) throw new ApiError('not-found', `moduleVersionId "${versionId}" not found`);
    const version = moduleVersionSchema.parse(document);
    if (!hasValidHash(version)) {
      throw new Error(`moduleVersionId "${versionId}" does not match contentHash "${version.contentHash}"`);
    }
    return version;
  }

  private async saveVersion(version: ModuleVersion): Promise<void> {
    const summary = summariseVersion(version);
    // Published before the writes, so that the card has a title on a full phone too.
    this.store.setState(({ summaries }) => ({ summaries: { ...summaries, [version.id]: summary } }));
    await this.summaries.write(version.id, summary);
    await this.versions.write(version.id, version);
    this.store.setState(({ storedVersionIds }) => ({
      storedVersionIds: [...new Set([...storedVersionIds, version.id])],
    }));
  }
}
