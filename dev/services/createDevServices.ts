import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';

import type { ApiClient } from '@lanyard/app/src/services/api/ApiClient';
import type { Files } from '@lanyard/app/src/services/files/Files';
import { createFirebaseServices } from '@lanyard/app/src/services/firebase/createFirebaseServices';
import { initialiseFirebase } from '@lanyard/app/src/services/firebase/initialiseFirebase';
import { createSignedUrlMediaStore } from '@lanyard/app/src/services/media/createSignedUrlMediaStore';
import type { Services } from '@lanyard/app/src/services/Services';
import type { Settings } from '@lanyard/app/src/services/settings/Settings';

import { createBrowserRuntime } from './browser/createBrowserRuntime';
import { createPhoneRuntime } from './createPhoneRuntime';
import { createSwitchedNetwork } from './createSwitchedNetwork';
import type { DevSwitches } from './devSwitches';
import { requireConnection } from './requireConnection';

export interface DevServicesOptions extends Settings {
  projectId: string;
  host: string;
  ports: { auth: number; firestore: number; functions: number };
  switches: DevSwitches;
}

/** Connects the real Firebase clients to the local back end. Call it once. */
export function createDevServices(options: DevServicesOptions): Services {
  const { projectId, host, ports, publicOrigin, appScheme, switches } = options;
  const { deviceServices, authPersistence, upload } =
    Platform.OS === 'web' ? createBrowserRuntime() : createPhoneRuntime();

  const firebase = initialiseFirebase({ projectId, apiKey: 'demo-api-key' }, authPersistence);
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);

  const network = createSwitchedNetwork(deviceServices.network, switches);
  const firebaseServices = createFirebaseServices(firebase, { ...deviceServices, network });

  const api: ApiClient = {
    async call(...parameters) {
      requireConnection(network);
      return firebaseServices.api.call(...parameters);
    },
  };
  const files: Files = {
    ...deviceServices.files,
    async download(...parameters) {
      requireConnection(network);
      return deviceServices.files.download(...parameters);
    },
  };

  return {
    ...deviceServices,
    ...firebaseServices,
    settings: { publicOrigin, appScheme },
    network,
    api,
    files,
    mediaStore: createSignedUrlMediaStore({ api, upload }),
  };
}
