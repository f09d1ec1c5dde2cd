import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { omitKeys } from '../omitKeys';
import { StoredCollection } from '../StoredCollection';
import { type ModuleProgress, moduleProgressSchema } from './moduleProgress';

/** One user's position in each module version. State changes at once, and the promise is the write. */
export class ProgressLibrary {
  readonly store = createStore<{ progressByVersionId: Record<string, ModuleProgress> }>(() => ({
    progressByVersionId: {},
  }));
  private readonly entries: StoredCollection<ModuleProgress>;

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.entries = new StoredCollection(storage, `${keyPrefix}progress/`, moduleProgressSchema);
  }

  async load(): Promise<void> {
    this.store.setState({ progressByVersionId: await this.entries.readAll() });
  }

  listAll(): ModuleProgress[] {
    return Object.values(this.store.getState().progressByVersionId);
  }

  save(progress: ModuleProgress): Promise<void> {
    this.store.setState(({ progressByVersionId }) => ({
      progressByVersionId: { ...progressByVersionId, [progress.moduleVersionId]: progress },
    }));
    return this.entries.write(progress.moduleVersionId, progress);
  }

  remove(versionId: string): Promise<void> {
    this.store.setState(({ progressByVersionId }) => ({
      progressByVersionId: omitKeys(progressByVersionId, [versionId]),
    }));
    return this.entries.remove(versionId);
  }
}
