import type { Services } from '@lanyard/app/src/services/Services';
import { listMemberships } from '@lanyard/domain/api/workforce';

import { FakeMediaStore } from '../../services/FakeMediaStore';
import { createMemoryFiles } from './createMemoryFiles';
import { FakeApiClient } from './FakeApiClient';
import { FakeAuth } from './FakeAuth';
import { FakeDatabase } from './FakeDatabase';
import { FakeNetwork } from './FakeNetwork';
import { FakePdfView } from './FakePdfView';
import { FakePickers } from './FakePickers';
import { FakeScanner } from './FakeScanner';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSpeech } from './FakeSpeech';
import { FakeStorage } from './FakeStorage';
import { listFakeMemberships } from './listFakeMemberships';

export type TestServices = ReturnType<typeof createTestServices>;

/** In-memory services: signed out, on Wi-Fi, with no documents. */
export function createTestServices() {
  const auth = new FakeAuth();
  const network = new FakeNetwork();
  const files = createMemoryFiles(network);
  const api = new FakeApiClient({ auth, network });
  const database = new FakeDatabase(network);
  api.respond(listMemberships, ({ orgId }) => listFakeMemberships(database, orgId));
  return {
    settings: { publicOrigin: 'https://lanyard.example', appScheme: 'lanyard' },
    auth,
    network,
    files,
    api,
    database,
    storage: new FakeStorage(),
    mediaStore: new FakeMediaStore(files),
    shareSheet: new FakeShareSheet(files),
    pickers: new FakePickers(files),
    scanner: new FakeScanner(),
    speech: new FakeSpeech(),
    PdfView: FakePdfView,
  } satisfies Services;
}
