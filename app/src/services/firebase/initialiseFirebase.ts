import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@lanyard/domain/api/callable';

export type FirebaseClients = ReturnType<typeof initialiseFirebase>;

export function initialiseFirebase(options: FirebaseOptions, persistence: Persistence) {
  const app = initializeApp(options, { automaticDataCollectionEnabled: false });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
