import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { buildPdfViewer } from '@lanyard/app/plugins/pdfViewer/buildPdfViewer';

import { DEV_DIRECTORY } from '../stack/paths';
import { BARCODE_DECODER_PATH, PDF_VIEWER_DIRECTORY_PATH } from './browser/browserAssetPaths';

/** Expo serves `dev/public` at the root of the browser preview, and copies it into an export. */
export async function writeBrowserAssets(): Promise<void> {
  const publicDirectory = path.join(DEV_DIRECTORY, 'public');
  const decoderSourcePath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  await cp(decoderSourcePath, path.join(publicDirectory, BARCODE_DECODER_PATH));
  await buildPdfViewer(path.join(publicDirectory, PDF_VIEWER_DIRECTORY_PATH));
}
