import { LOOPBACK_HOST } from './constants';
import type { Ports } from './derivePorts';

export type Environment = Record<string, string | undefined>;

/** Stops Google's client libraries from looking for the cloud metadata server. */
export const NO_METADATA_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:9`,
};

/** Stops the Expo CLI from checking versions, sending telemetry and downloading DevTools. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Returns the variables that point the Firebase Admin SDK at the emulators. */
export function getEmulatorEnvironment(ports: Ports, host = LOOPBACK_HOST) {
  return {
    ...NO_METADATA_ENVIRONMENT,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  };
}
