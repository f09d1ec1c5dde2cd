import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { Files, TransferOptions } from '@lanyard/app/src/services/files/Files';

/** Where the stand-in keeps and finds content: IndexedDB in the browser, a Map in tests. */
export interface FileBackend {
  getBlob(path: string): Promise<Blob | undefined>;
  setBlob(path: string, blob: Blob): Promise<void>;
  deleteBlob(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
  getUri(path: string): Promise<string>;
  fetchBlob(url: string, options?: TransferOptions): Promise<Blob>;
  getFreeSpace(): Promise<number>;
}

export function createFakeFiles(backend: FileBackend): Files {
  async function openBlob(path: string) {
    const blob = await backend.getBlob(path);
    if (!blob) throw new Error(`No file at path "${path}"`);
    return blob;
  }

  async function listFiles(directoryPath: string) {
    const prefix = directoryPath.replace(/\/?$/, '/');
    return (await backend.listPaths()).filter((path) => path.startsWith(prefix));
  }

  return {
    openBlob,
    listFiles,
    getUri: (path) => backend.getUri(path),
    getFreeSpace: () => backend.getFreeSpace(),

    async download(url, path, options) {
      await backend.setBlob(path, await backend.fetchBlob(url, options));
    },

    write: (path, content) =>
      backend.setBlob(path, new Blob([typeof content === 'string' ? content : content.slice()])),

    async copyFromUri(sourceUri, path) {
      await backend.setBlob(path, await backend.fetchBlob(sourceUri));
    },

    async getInfo(path, { shouldComputeMd5 = false } = {}) {
      const blob = await backend.getBlob(path);
      if (!blob) return null;
      return { sizeBytes: blob.size, md5: shouldComputeMd5 ? await computeMd5(blob) : null };
    },

    async move(sourcePath, destinationPath) {
      await backend.setBlob(destinationPath, await openBlob(sourcePath));
      await backend.deleteBlob(sourcePath);
    },

    async delete(path) {
      const paths = [path, ...(await listFiles(path))];
      await Promise.all(paths.map((filePath) => backend.deleteBlob(filePath)));
    },

    async getDirectorySize(directoryPath) {
      const blobs = await Promise.all((await listFiles(directoryPath)).map(openBlob));
      return blobs.reduce((totalBytes, blob) => totalBytes + blob.size, 0);
    },
  };
}

async function computeMd5(blob: Blob): Promise<string> {
  return bytesToHex(md5(new Uint8Array(await blob.arrayBuffer())));
}
