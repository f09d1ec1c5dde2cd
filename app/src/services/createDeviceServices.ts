import { expoFiles } from './files/expoFiles';
import { createNetInfoNetwork } from './network/createNetInfoNetwork';
import { createPdfView } from './pdfView/createPdfView';
import { systemPickers } from './pickers/systemPickers';
import { cameraScanner } from './scanner/cameraScanner';
import type { Services } from './Services';
import { createSystemShareSheet } from './shareSheet/createSystemShareSheet';
import { createSystemSpeech } from './speech/createSystemSpeech';
import { createEncryptedStorage } from './storage/createEncryptedStorage';
import { secureKeyStore } from './storage/secureKeyStore';

/** The services that need no server. */
export type DeviceServices = Omit<Services, 'settings' | 'auth' | 'api' | 'database' | 'mediaStore'>;

export function createDeviceServices(): DeviceServices {
  return {
    storage: createEncryptedStorage(secureKeyStore),
    network: createNetInfoNetwork(),
    files: expoFiles,
    shareSheet: createSystemShareSheet(expoFiles),
    pickers: systemPickers,
    scanner: cameraScanner,
    speech: createSystemSpeech(),
    PdfView: createPdfView(expoFiles),
  };
}
