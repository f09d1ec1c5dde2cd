import type { Files, TransferOptions } from '@lanyard/app/src/services/files/Files';
import type { MediaStore } from '@lanyard/app/src/services/media/MediaStore';
import { ApiError } from '@lanyard/domain/api/callable';

const DIRECTORY = 'fake-media-store';

/** Keeps media in the device's file system, and fails on request. */
export class FakeMediaStore implements MediaStore {
  /** While true, every method rejects as an unreachable store does. */
  isUnreachable = false;

  constructor(private readonly files: Pick<Files, 'write' | 'getInfo' | 'getUri' | 'delete'>) {}

  async put(key: string, bytes: Blob, _mime: string, options?: TransferOptions): Promise<void> {
    const path = this.resolvePath(key);
    const existing = await this.files.getInfo(path);
    if (existing && existing.sizeBytes !== bytes.size)
      throw new ApiError('media-exists', `key "${key}" holds other content`);
    if (existing) return;
    await this.files.write(path, new Uint8Array(await bytes.arrayBuffer()));
    options?.onProgress?.({ transferredBytes: bytes.size, totalBytes: bytes.size });
  }

  async getUrl(key: string): Promise<string> {
    const path = this.resolvePath(key);
    if (!(await this.files.getInfo(path))) throw new ApiError('not-found', `media key "${key}" not found`);
    return this.files.getUri(path);
  }

  async delete(key: string): Promise<void> {
    await this.files.delete(this.resolvePath(key));
  }

  private resolvePath(key: string): string {
    if (this.isUnreachable) throw new ApiError('network', `media store is unreachable for key "${key}"`);
    return `${DIRECTORY}/${key}`;
  }
}
