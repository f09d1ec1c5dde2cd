import { buildUser } from '@lanyard/domain/testing/builders';

import { createTestServices, type TestServices } from './createTestServices';
import type { DocumentsByCollection } from './FakeDatabase';

export interface SessionOptions {
  services?: TestServices;
  /** Null renders signed out. Defaults to the signed-in user of `services`, then to `buildUser().id`. */
  userId?: string | null;
  /** The signed-in user gets a default document in `users` unless one is given. */
  documents?: DocumentsByCollection;
}

export function prepareServices({
  services = createTestServices(),
  userId = services.auth.getUserId() ?? buildUser().id,
  documents = {},
}: SessionOptions): TestServices {
  services.database.setDocuments(documents);
  if (userId !== null && !services.database.hasDocument('users', userId)) {
    services.database.setDocuments({ users: [buildUser({ id: userId })] });
  }
  services.auth.setUserId(userId);
  return services;
}
