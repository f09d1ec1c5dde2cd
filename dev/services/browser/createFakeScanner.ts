import { prepareZXingModule } from 'barcode-detector/ponyfill';

import { cameraScanner } from '@lanyard/app/src/services/scanner/cameraScanner';
import type { Scanner } from '@lanyard/app/src/services/scanner/Scanner';

import { BARCODE_DECODER_PATH } from './browserAssetPaths';
import { showMessageDialog } from './showMessageDialog';

/** The real camera view, with the decoder served locally instead of from a CDN. */
export function createFakeScanner(): Scanner {
  prepareZXingModule({ overrides: { locateFile: () => BARCODE_DECODER_PATH } });
  return {
    ...cameraScanner,
    openSettings: () => showMessageDialog('Settings', "Grant the permission in the browser's site settings."),
  };
}
