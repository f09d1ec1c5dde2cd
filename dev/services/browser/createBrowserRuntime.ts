import { browserLocalPersistence } from 'firebase/auth';

import { createEncryptedStorage } from '@lanyard/app/src/services/storage/createEncryptedStorage';

import { createFakeFiles } from '../createFakeFiles';
import type { DevRuntime } from '../DevRuntime';
import { createBrowserNetwork } from './createBrowserNetwork';
import { createFakePdfView } from './createFakePdfView';
import { createFakeScanner } from './createFakeScanner';
import { createFakeShareSheet } from './createFakeShareSheet';
import { createFakeSpeech } from './createFakeSpeech';
import { createIndexedDbBackend } from './createIndexedDbBackend';
import { fakeKeyStore } from './fakeKeyStore';
import { fakePickers } from './fakePickers';
import { transferBlob } from './transferBlob';

export function createBrowserRuntime(): DevRuntime {
  const files = createFakeFiles(createIndexedDbBackend());
  return {
    deviceServices: {
      storage: createEncryptedStorage(fakeKeyStore),
      network: createBrowserNetwork(),
      files,
      shareSheet: createFakeShareSheet(files),
      pickers: fakePickers,
      scanner: createFakeScanner(),
      speech: createFakeSpeech(),
      PdfView: createFakePdfView(files),
    },
    authPersistence: browserLocalPersistence,
    async upload(url, blob, options) {
      await transferBlob(url, { ...options, body: blob });
    },
  };
}
