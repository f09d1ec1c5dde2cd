import { ApiError, hasErrorCode, isTemporaryError } from '@lanyard/domain/api/callable';
import { finaliseMediaUpload } from '@lanyard/domain/api/media';
import { mediaKeySchema } from '@lanyard/domain/fields';
import { checkMediaSize, getDeclaredKind, getMediaFileId } from '@lanyard/domain/media/mediaKey';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { runWithStallTimeout } from '../../data/runWithStallTimeout';
import type { Services } from '../../services/Services';
import type { JsonStorage } from '../../storage/jsonStorage';

const STORAGE_PREFIX = 'uploads/';
const RETRY_INTERVAL_MS = 30_000;

/** The media players of iOS choose a decoder by the extension of a local file. */
const EXTENSIONS = { document: 'bin', photo: 'jpg', video: 'mp4', narration: 'm4a' };

const entrySchema = z.object({
  key: mediaKeySchema,
  mime: z.string(),
  path: z.string(),
  /** Set once the server has refused the file's content. The file at `path` is then deleted. */
  refusal: z
    .object({ code: z.string(), parameters: z.record(z.string(), z.union([z.string(), z.number()])) })
    .optional(),
});
type Entry = z.infer<typeof entrySchema>;

export interface Upload extends Entry {
  /** `queued` follows a temporary failure and is retried by itself. `refused` is final. */
  status: 'waiting' | 'uploading' | 'queued' | 'refused';
  /** From 0 to 1. At 1 the server is checking the file. */
  progress: number;
  error: unknown;
}

export interface LocalFile {
  uri: string;
  mime: string;
}

interface UploadQueueState {
  isLoaded: boolean;
  /** By media key. A finished upload is absent. */
  uploads: Record<string, Upload>;
}

/** One user's uploads, sent one at a time. Each is a private copy of its file and a storage entry. */
export class UploadQueue {
  readonly store = createStore<UploadQueueState>(() => ({ isLoaded: false, uploads: {} }));
  private isStarted = false;
  private transfer: { key: string; controller: AbortController } | null = null;

  constructor(
    private readonly services: Pick<Services, 'files' | 'mediaStore' | 'network'>,
    private readonly storage: JsonStorage,
  ) {}

  /** Resumes the stored uploads. Returns the function that stops sending. */
  start(): () => void {
    this.isStarted = true;
    void this.loadEntries().finally(() => this.store.setState({ isLoaded: true }));
    const unsubscribe = this.services.network.subscribe(({ isConnected }) => {
      if (isConnected) this.retry();
    });
    const timer = setInterval(() => this.retry(), RETRY_INTERVAL_MS);
    return () => {
      this.isStarted = false;
      this.transfer?.controller.abort();
      unsubscribe();
      clearInterval(timer);
    };
  }

  /** Resolves once the upload would survive a restart. Rejects with `media-too-large` or `StorageFullError`. */
  async enqueue(key: string, { uri, mime }: LocalFile): Promise<void> {
    const { files } = this.services;
    const kind = getDeclaredKind(key, mime);
    const entry = { key, mime, path: `uploads/${getMediaFileId(key)}.${EXTENSIONS[kind]}` };
    try {
      await files.copyFromUri(uri, entry.path);
      checkMediaSize(kind, (await files.getInfo(entry.path))?.sizeBytes ?? 0);
      await this.storage.write(STORAGE_PREFIX + key, entry);
    } catch (error) {
      await files.delete(entry.path);
      throw error;
    }
    this.addEntry(entry);
  }

  /** Sends every queued upload again. */
  retry(): void {
    for (const { key, status } of this.listUploads()) {
      if (status === 'queued') this.updateUpload(key, { status: 'waiting' });
    }
    void this.sendNext();
  }

  /** Cancels the upload of `key`, if it is unfinished, and deletes the local copy. */
  async discard(key: string): Promise<void> {
    const { [key]: upload, ...uploads } = this.store.getState().uploads;
    if (!upload) return;
    this.store.setState({ uploads });
    if (this.transfer?.key === key) this.transfer.controller.abort();
    await this.storage.remove(STORAGE_PREFIX + key);
    await this.services.files.delete(upload.path);
  }

  private async loadEntries(): Promise<void> {
    for (const storageKey of await this.storage.listKeys(STORAGE_PREFIX)) {
      const entry = await this.storage.read(storageKey, entrySchema);
      if (entry) this.addEntry(entry);
    }
  }

  private listUploads(): Upload[] {
    return Object.values(this.store.getState().uploads);
  }

  private addEntry(entry: Entry): void {
    const upload: Upload = { ...entry, status: 'waiting', progress: 0, error: null };
    this.store.setState(({ uploads }) => ({ uploads: { [entry.key]: upload, ...uploads } }));
    void this.sendNext();
  }

  private updateUpload(key: string, fields: Partial<Upload>): void {
    const { uploads } = this.store.getState();
    const upload = uploads[key];
    if (upload) this.store.setState({ uploads: { ...uploads, [key]: { ...upload, ...fields } } });
  }

  private async sendNext(): Promise<void> {
    // The newest upload is first in `uploads`.
    const upload = this.listUploads()
      .reverse()
      .find(({ status }) => status === 'waiting');
    if (!upload || this.transfer || !this.isStarted) return;

    this.transfer = { key: upload.key, controller: new AbortController() };
    this.updateUpload(upload.key, { status: 'uploading', progress: 0, error: null });
    try {
      await this.send(upload, this.transfer.controller.signal);
      await this.discard(upload.key);
    } catch (error) {
      await this.recordFailure(upload, error);
    }
    this.transfer = null;
    void this.sendNext();
  }

  /** A file that can never be accepted is deleted now, because its step may already be gone from the draft. */
  private async recordFailure({ key, mime, path }: Entry, error: unknown): Promise<void> {
    const isDiscarded = !(key in this.store.getState().uploads);
    if (!isDiscarded && hasErrorCode(error, ...finaliseMediaUpload.errorCodes)) {
      const refusal = { code: error.code, parameters: error.parameters };
      this.updateUpload(key, { refusal });
      // A storage failure must not stop the queue.
      await Promise.allSettled([
        this.storage.write(STORAGE_PREFIX + key, { key, mime, path, refusal }),
        this.services.files.delete(path),
      ]);
    }
    this.updateUpload(key, { status: isTemporaryError(error) ? 'queued' : 'refused', error });
  }

  private async send({ key, mime, path, refusal }: Entry, signal: AbortSignal): Promise<void> {
    if (refusal) throw new ApiError(refusal.code, `key "${key}" was refused earlier`, refusal.parameters);
    const { files, mediaStore } = this.services;
    if (!(await files.getInfo(path)))
      throw new ApiError('media-missing', `path "${path}" of key "${key}" does not exist`);

    const blob = await files.openBlob(path);
    await runWithStallTimeout(signal, (transferSignal, reportProgress) =>
      mediaStore.put(key, blob, mime, {
        signal: transferSignal,
        onProgress: ({ transferredBytes, totalBytes }) => {
          reportProgress();
          if (totalBytes) this.updateUpload(key, { progress: transferredBytes / totalBytes });
        },
      }),
    );
  }
}
