import { createStore } from 'zustand/vanilla';

import type { MediaReference } from '@lanyard/domain/entities/moduleVersion';

import { runWithStallTimeout } from '../../data/runWithStallTimeout';
import type { Files } from '../../services/files/Files';
import type { MediaStore } from '../../services/media/MediaStore';
import { StorageFullError } from '../../services/storage/StorageFullError';
import { getMediaDirectory, getMediaPath } from './mediaPaths';

/** Downloads leave this much space for the outbox and saved progress. */
const RESERVED_SPACE_BYTES = 20 * 1024 * 1024;

/** Limits how often a transfer re-renders the cards. */
const PROGRESS_STEP_COUNT = 50;

export interface MediaLibraryState {
  storedPaths: ReadonlySet<string>;
  transfer: { path: string; transferredBytes: number } | null;
}

/** The user's downloaded media. A file gets its final path only after its size and MD5 are checked. */
export class MediaLibrary {
  readonly store = createStore<MediaLibraryState>(() => ({ storedPaths: new Set(), transfer: null }));

  constructor(
    private readonly userId: string,
    private readonly files: Files,
    private readonly mediaStore: Pick<MediaStore, 'getUrl'>,
  ) {}

  async load(): Promise<void> {
    const paths = await this.files.listFiles(getMediaDirectory(this.userId));
    this.store.setState({ storedPaths: new Set(paths) });
  }

  hasFile(media: MediaReference): boolean {
    return this.store.getState().storedPaths.has(getMediaPath(this.userId, media));
  }

  /** Resolves with the local file's URI, else with a signed URL. */
  getUri(media: MediaReference): Promise<string> {
    return this.hasFile(media)
      ? this.files.getUri(getMediaPath(this.userId, media))
      : this.mediaStore.getUrl(media.key);
  }

  async download(media: MediaReference, signal: AbortSignal): Promise<void> {
    const path = getMediaPath(this.userId, media);
    if ((await this.files.getFreeSpace()) < media.sizeBytes + RESERVED_SPACE_BYTES) {
      throw new StorageFullError(path);
    }

    const unverifiedPath = `${path}.unverified`;
    try {
      const url = await this.mediaStore.getUrl(media.key);
      await runWithStallTimeout(signal, (transferSignal, reportProgress) =>
        this.files.download(url, unverifiedPath, {
          signal: transferSignal,
          onProgress: ({ transferredBytes }) => {
            reportProgress();
            this.updateTransfer(path, transferredBytes, media.sizeBytes);
          },
        }),
      );
      await this.verifyFile(unverifiedPath, media);
      await this.files.move(unverifiedPath, path);
      this.store.setState(({ storedPaths }) => ({
        storedPaths: new Set([...storedPaths, path]),
        transfer: null,
      }));
    } catch (error) {
      this.store.setState({ transfer: null });
      await this.files.delete(unverifiedPath);
      throw error;
    }
  }

  async removeAllExcept(retainedMedia: MediaReference[]): Promise<void> {
    const retainedPaths = new Set(retainedMedia.map((media) => getMediaPath(this.userId, media)));
    const storedPaths = [...this.store.getState().storedPaths];
    const removedPaths = storedPaths.filter((path) => !retainedPaths.has(path));
    if (removedPaths.length === 0) return;
    this.store.setState({ storedPaths: new Set(storedPaths.filter((path) => retainedPaths.has(path))) });
    await Promise.all(removedPaths.map((path) => this.files.delete(path)));
  }

  private async verifyFile(path: string, media: MediaReference): Promise<void> {
    const info = await this.files.getInfo(path, { shouldComputeMd5: true });
    if (info?.sizeBytes !== media.sizeBytes || info.md5 !== media.md5) {
      throw new Error(
        `Media "${media.key}" does not match sizeBytes ${media.sizeBytes} and md5 ${media.md5}`,
      );
    }
  }

  private updateTransfer(path: string, transferredBytes: number, sizeBytes: number): void {
    const reportedBytes = this.store.getState().transfer?.transferredBytes ?? 0;
    if (transferredBytes - reportedBytes >= sizeBytes / PROGRESS_STEP_COUNT) {
      this.store.setState({ transfer: { path, transferredBytes } });
    }
  }
}
