import { createFirebaseApiClient } from '../api/createFirebaseApiClient';
import { createFirebaseAuth } from '../auth/createFirebaseAuth';
import { createFirestoreDatabase } from '../database/createFirestoreDatabase';
import type { Services } from '../Services';
import type { FirebaseClients } from './initialiseFirebase';

export function createFirebaseServices(
  firebase: FirebaseClients,
  { storage, network }: Pick<Services, 'storage' | 'network'>,
): Pick<Services, 'auth' | 'api' | 'database'> {
  return {
    auth: createFirebaseAuth(firebase.auth, storage),
    api: createFirebaseApiClient(firebase.functions, firebase.auth),
    database: createFirestoreDatabase(firebase, network),
  };
}
