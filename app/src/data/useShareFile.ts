import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';

const EXPORT_DIRECTORY = 'cache/exports';

export interface SharedFile {
  fileName: string;
  mime: string;
  content: Uint8Array | string;
}

export function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

/**
 * Returns a function that saves a file to the cache and opens the share sheet. On Android the sheet closes
 * before the recipient reads the file, so it is deleted at the next export or when the screen closes.
 */
export function useShareFile(): (file: SharedFile) => Promise<void> {
  const { files, shareSheet } = useServices();

  useEffect(() => () => void files.delete(EXPORT_DIRECTORY), [files]);

  return async ({ fileName, mime, content }) => {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await files.delete(EXPORT_DIRECTORY);
    await files.write(path, content);
    await shareSheet.shareFile(path, mime);
  };
}
