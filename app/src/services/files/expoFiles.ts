import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

import { mapWriteError } from '../storage/mapWriteError';
import type { Files } from './Files';
import { mapTransferError } from './mapTransferError';

const CACHE_PATH_PATTERN = /^cache(\/|$)/;

export const expoFiles: Files = {
  async download(url, path, { onProgress, signal } = {}) {
    // Android writes straight to the destination, so an interrupted download leaves a partial file.
    const temporaryPath = `cache/downloads/${randomUUID()}`;
    try {
      await File.downloadFileAsync(url, prepareDestination(temporaryPath), {
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.({
            transferredBytes: bytesWritten,
            totalBytes: totalBytes < 0 ? null : totalBytes,
          }),
      });
    } catch (error) {
      await expoFiles.delete(temporaryPath);
      throw mapTransferError(error, path);
    }
    await expoFiles.move(temporaryPath, path);
  },

  write: (path, content) => writeFile(path, (destination) => destination.write(content)),

  copyFromUri: (sourceUri, path) =>
    writeFile(path, (destination) => new File(sourceUri).copy(destination, { overwrite: true })),

  move: (sourcePath, destinationPath) =>
    writeFile(destinationPath, (destination) => getFile(sourcePath).move(destination, { overwrite: true })),

  async openBlob(path) {
    const file = getFile(path);
    if (!file.exists) throw new Error(`No file at path "${path}"`);
    return file;
  },

  async getInfo(path, { shouldComputeMd5 = false } = {}) {
    // `File.md5` would block the JavaScript thread while it hashes a video.
    const info = await getInfoAsync(resolveUri(path), { md5: shouldComputeMd5 });
    return info.exists && !info.isDirectory ? { sizeBytes: info.size, md5: info.md5 ?? null } : null;
  },

  getUri: async (path) => resolveUri(path),

  async delete(path) {
    const entry = [getFile(path), getDirectory(path)].find(({ exists }) => exists);
    entry?.delete();
  },

  listFiles: async (directoryPath) => listFilePaths(directoryPath),

  async getDirectorySize(directoryPath) {
    const directory = getDirectory(directoryPath);
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  getFreeSpace: async () => Paths.availableDiskSpace,
};

/** The `lanyard` directory separates the app's files from those of its libraries. */
function resolveUri(path: string): string {
  const rootDirectory = CACHE_PATH_PATTERN.test(path) ? Paths.cache : Paths.document;
  return Paths.join(rootDirectory, 'lanyard', path);
}

function getFile(path: string): File {
  return new File(resolveUri(path));
}

function getDirectory(path: string): Directory {
  return new Directory(resolveUri(path));
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function writeFile(path: string, write: (destination: File) => void | Promise<void>) {
  try {
    await write(prepareDestination(path));
  } catch (error) {
    throw mapWriteError(error, path);
  }
}

function listFilePaths(directoryPath: string): string[] {
  const directory = getDirectory(directoryPath);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const entryPath = `${directoryPath.replace(/\/$/, '')}/${entry.name}`;
    return entry instanceof Directory ? listFilePaths(entryPath) : entryPath;
  });
}
