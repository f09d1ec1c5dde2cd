import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { omitKeys } from '../omitKeys';
import { StoredCollection } from '../StoredCollection';
import {
  type ModuleProgress,
  moduleProgressSchema,
  type StartedModule,
  toStartedModule,
} from './moduleProgress';

interface ProgressState {
  progressByVersionId: Record<string, ModuleProgress>;
  /** Keeps its identity while its content is equal, so that a saved step does not recompute My Training. */
  startedModules: StartedModule[];
}

/** One user's position in each module version. State changes at once, and the promise is the write. */
export class ProgressLibrary {
  readonly store = createStore<ProgressState>(() => ({ progressByVersionId: {}, startedModules: [] }));
  private readonly entries: StoredCollection<ModuleProgress>;

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.entries = new StoredCollection(storage, `${keyPrefix}progress/`, moduleProgressSchema);
  }

  async load(): Promise<void> {
    this.setProgress(await this.entries.readAll());
  }

  find(versionId: string): ModuleProgress | null {
    return this.store.getState().progressByVersionId[versionId] ?? null;
  }

  listAll(): ModuleProgress[] {
    return Object.values(this.store.getState().progressByVersionId);
  }

  save(progress: ModuleProgress): Promise<void> {
    this.setProgress({ ...this.store.getState().progressByVersionId, [progress.moduleVersionId]: progress });
    return this.entries.write(progress.moduleVersionId, progress);
  }

  remove(versionId: string): Promise<void> {
    this.setProgress(omitKeys(this.store.getState().progressByVersionId, [versionId]));
    return this.entries.remove(versionId);
  }

  private setProgress(progressByVersionId: Record<string, ModuleProgress>): void {
    const startedModules = Object.values(progressByVersionId).map(toStartedModule);
    this.store.setState((state) => ({
      progressByVersionId,
      startedModules: replaceEqualDeep(state.startedModules, startedModules),
    }));
  }
}
