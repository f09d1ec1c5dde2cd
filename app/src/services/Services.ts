import type { ComponentType } from 'react';

import type { ApiClient } from './api/ApiClient';
import type { Auth } from './auth/Auth';
import type { Database } from './database/Database';
import type { Files } from './files/Files';
import type { MediaStore } from './media/MediaStore';
import type { Network } from './network/Network';
import type { PdfViewProps } from './pdfView/PdfViewProps';
import type { Pickers } from './pickers/Pickers';
import type { Scanner } from './scanner/Scanner';
import type { Settings } from './settings/Settings';
import type { ShareSheet } from './shareSheet/ShareSheet';
import type { Speech } from './speech/Speech';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Everything outside the app's own code. An entry point builds it and passes it to `App`. */
export interface Services {
  settings: Settings;
  auth: Auth;
  api: ApiClient;
  database: Database;
  storage: KeyValueStorage;
  network: Network;
  files: Files;
  mediaStore: MediaStore;
  shareSheet: ShareSheet;
  pickers: Pickers;
  scanner: Scanner;
  speech: Speech;
  PdfView: ComponentType<PdfViewProps>;
}
