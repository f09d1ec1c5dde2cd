export interface TransferProgress {
  transferredBytes: number;
  /** Null when the server states no length. */
  totalBytes: number | null;
}

export interface TransferOptions {
  onProgress?: (progress: TransferProgress) => void;
  signal?: AbortSignal;
}

export interface FileInfo {
  sizeBytes: number;
  /** Lower-case hexadecimal. Null unless `shouldComputeMd5` was set. */
  md5: string | null;
}

/**
 * The app's private files. Paths are relative and slash-separated, because iOS moves the app's
 * container on update. Paths under `cache/` are in the cache directory, which the operating system
 * may empty: exports go there. Writes create parent directories, replace an existing file, and
 * reject with `StorageFullError` when there is no space left.
 */
export interface Files {
  /**
   * Leaves `path` untouched unless the whole response arrived. Rejects with the `ApiError` code
   * `network`, or with an error named `AbortError` once `signal` aborts.
   */
  download(url: string, path: string, options?: TransferOptions): Promise<void>;
  write(path: string, content: Uint8Array | string): Promise<void>;
  /** Copies a picked or recorded file, whose `sourceUri` is temporary. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** The content is not loaded into memory until the blob is read. Rejects for a missing file. */
  openBlob(path: string): Promise<Blob>;
  /** Resolves with null for a missing file. */
  getInfo(path: string, options?: { shouldComputeMd5?: boolean }): Promise<FileInfo | null>;
  /** Resolves with a URI for image, video and audio components. It must not be stored. */
  getUri(path: string): Promise<string>;
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  delete(path: string): Promise<void>;
  /** Resolves with the paths of all files under `directoryPath`, at any depth. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Resolves with the size in bytes; 0 for a missing directory. */
  getDirectorySize(directoryPath: string): Promise<number>;
  /** Resolves with the device's free space in bytes. */
  getFreeSpace(): Promise<number>;
}
