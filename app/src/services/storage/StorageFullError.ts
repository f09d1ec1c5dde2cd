/** A write to the key-value storage or to a file failed because there is no space left. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';

  constructor(target: string, options?: ErrorOptions) {
    super(`No space left to write "${target}"`, options);
  }
}
