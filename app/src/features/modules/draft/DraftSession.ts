import { ApiError } from '@lanyard/domain/api/callable';
import { refreshModuleSummary } from '@lanyard/domain/api/modules';
import {
  calculateDraftHash,
  moduleDraftSchema,
  type DraftContent,
  type ModuleDraft,
} from '@lanyard/domain/entities/moduleDraft';
import { exceedsDocumentSize } from '@lanyard/domain/modules/documentSize';
import { createStore } from 'zustand';
import type { Services } from '../../../services/Services';
import type { JsonStorage } from '../../../storage/jsonStorage';
import { readStoredDraft, removeStoredDraft, writeStoredDraft } from './draftStorage';

const STORE_INTERVAL_MS = 300;
const SYNC_DELAY_MS = 1500;

export interface DraftDependencies extends Pick<Services, 'api' | 'database'> {
  userId: string;
  storage: JsonStorage;
}

export interface DraftState {
  /** Null until it is read from the phone or the server. */
  draft: ModuleDraft | null;
  hasUnsentEdits: boolean;
  /** False from an edit until the phone's storage has it. */
  isStored: boolean;
  /** The server's copy, when it changed elsewhere while this phone had unsent edits. */
  conflictingDraft: ModuleDraft | null;
  syncError: unknown;
  storageError: unknown;
}

const INITIAL_STATE: DraftState = {
  draft: null,
  hasUnsentEdits: false,
  isStored: true,
  conflictingDraft: null,
  syncError: null,
  storageError: null,
};

/** Holds one draft in memory, and saves each edit to the phone first and then to the server. */
export class DraftSession {
  readonly store = createStore<DraftState>(() => INITIAL_STATE);
  private knownHashes: string[] = [];
  private storeTimer?: ReturnType<typeof setTimeout>;
  private syncTimer?: ReturnType<typeof setTimeout>;
  private storeQueue = Promise.resolve();
  private syncQueue = Promise.resolve();
  private queuedSync: Promise<void> | null = null;

  constructor(
    readonly moduleId: string,
    private readonly dependencies: DraftDependencies,
  ) {}

  getDraft(): ModuleDraft {
    const { draft } = this.store.getState();
    if (!draft) throw new Error(`draft of moduleId "${this.moduleId}" is not loaded`);
    return draft;
  }

  edit(update: (content: DraftContent) => DraftContent): void {
    const draft = this.getDraft();
    this.store.setState({
      draft: { ...draft, content: update(draft.content) },
      hasUnsentEdits: true,
      isStored: false,
    });
    this.storeTimer ??= setTimeout(() => void this.storeOnDevice(), STORE_INTERVAL_MS);
    clearTimeout(this.syncTimer);
    this.syncTimer = setTimeout(() => void this.sync(), SYNC_DELAY_MS);
  }

  /** Never rejects: a failure is in `storageError`. */
  storeOnDevice(): Promise<void> {
    clearTimeout(this.storeTimer);
    this.storeTimer = undefined;
    this.storeQueue = this.storeQueue
      .then(() => this.writeToStorage())
      .catch((storageError: unknown) => this.store.setState({ storageError }));
    return this.storeQueue;
  }

  /** Sends unsent edits, or else reads the server's copy. Never rejects: a failure is in `syncError`. */
  sync(): Promise<void> {
    clearTimeout(this.syncTimer);
    this.queuedSync ??= this.syncQueue
      .then(() => {
        this.queuedSync = null;
        return this.exchangeWithServer();
      })
      .then(
        () => this.store.setState({ syncError: null }),
        (syncError: unknown) => this.store.setState({ syncError }),
      );
    this.syncQueue = this.queuedSync;
    return this.queuedSync;
  }

  /** Rejects unless the server has every edit. For a function that reads the server's copy. */
  async flush(): Promise<void> {
    await this.sync();
    const { hasUnsentEdits, syncError } = this.store.getState();
    if (hasUnsentEdits)
      throw syncError ?? new ApiError('draft-not-saved', `moduleId "${this.moduleId}" has unsent edits`);
  }

  async resolveConflict(keptCopy: 'device' | 'server'): Promise<void> {
    const { conflictingDraft } = this.store.getState();
    if (!conflictingDraft) return;
    if (keptCopy === 'server') return this.adoptServerDraft(conflictingDraft);
    this.knownHashes = [calculateDraftHash(conflictingDraft.content)];
    this.store.setState({ conflictingDraft: null });
    await this.sync();
  }

  /** Removes a deleted module's draft from memory and storage. */
  async discard(): Promise<void> {
    clearTimeout(this.syncTimer);
    this.store.setState(INITIAL_STATE);
    await this.storeQueue;
    await removeStoredDraft(this.dependencies.storage, this.moduleId);
  }

  private async writeToStorage(): Promise<void> {
    const { draft, hasUnsentEdits } = this.store.getState();
    if (!draft) return;
    await writeStoredDraft(this.dependencies.storage, {
      draft,
      hasUnsentEdits,
      knownHashes: this.knownHashes,
    });
    this.store.setState((state) => ({
      storageError: null,
      isStored: state.draft?.content === draft.content,
    }));
  }

  private async loadFromStorage(): Promise<void> {
    const stored = await readStoredDraft(this.dependencies.storage, this.moduleId);
    if (!stored) return;
    this.knownHashes = stored.knownHashes;
    this.store.setState({ draft: stored.draft, hasUnsentEdits: stored.hasUnsentEdits });
  }

  private async exchangeWithServer(): Promise<void> {
    if (!this.store.getState().draft) await this.loadFromStorage();
    const document = await this.dependencies.database.getDocument('moduleDrafts', this.moduleId);
    if (document === null) throw new ApiError('not-found', `moduleId "${this.moduleId}" has no draft`);
    const serverDraft = moduleDraftSchema.parse(document);
    if (!this.store.getState().hasUnsentEdits) return this.adoptServerDraft(serverDraft);

    this.store.setState({ draft: { ...serverDraft, content: this.getDraft().content } });
    if (serverDraft.ownerId !== this.dependencies.userId) return this.storeOnDevice();
    if (!this.knownHashes.includes(calculateDraftHash(serverDraft.content))) {
      return this.store.setState({ conflictingDraft: serverDraft });
    }
    await this.sendEdits();
  }

  private adoptServerDraft(serverDraft: ModuleDraft): Promise<void> {
    this.knownHashes = [calculateDraftHash(serverDraft.content)];
    this.store.setState({ draft: serverDraft, hasUnsentEdits: false, conflictingDraft: null });
    return this.storeOnDevice();
  }

  private async sendEdits(): Promise<void> {
    const { moduleId } = this;
    const { orgId, content } = this.getDraft();
    if (exceedsDocumentSize(content)) {
      throw new ApiError('module-too-large', `draft of moduleId "${moduleId}" exceeds the document size`);
    }

    // Stored before the request, so that a write whose response is lost is not taken for a conflict.
    const hash = calculateDraftHash(content);
    this.knownHashes = [...new Set([...this.knownHashes, hash])];
    await this.storeOnDevice();
    await this.dependencies.database.saveDraft(moduleId, { content, updatedAt: new Date().toISOString() });
    await this.dependencies.api.call(refreshModuleSummary, { orgId, moduleId });

    this.knownHashes = [hash];
    this.store.setState({ hasUnsentEdits: this.getDraft().content !== content });
    await this.storeOnDevice();
  }
}
