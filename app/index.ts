import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { createEncryptedPersistence } from './src/services/auth/createEncryptedPersistence';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createFirebaseServices } from './src/services/firebase/createFirebaseServices';
import { initialiseFirebase } from './src/services/firebase/initialiseFirebase';
import { createSignedUrlMediaStore } from './src/services/media/createSignedUrlMediaStore';
import { uploadFileBlob } from './src/services/media/uploadFileBlob';
import type { Services } from './src/services/Services';
import { parseEnvironment } from './src/services/settings/parseEnvironment';
import { holdSplashScreen } from './src/session/splashScreen';

holdSplashScreen();

// Expo inlines a variable only where it is written out as `process.env.NAME`.
const { settings, firebaseOptions } = parseEnvironment({
  EXPO_PUBLIC_ORIGIN: process.env.EXPO_PUBLIC_ORIGIN,
  EXPO_PUBLIC_APP_SCHEME: process.env.EXPO_PUBLIC_APP_SCHEME,
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

const deviceServices = createDeviceServices();
const firebase = initialiseFirebase(firebaseOptions, createEncryptedPersistence(deviceServices.storage));
const firebaseServices = createFirebaseServices(firebase, deviceServices);

const services: Services = {
  ...deviceServices,
  ...firebaseServices,
  settings,
  mediaStore: createSignedUrlMediaStore({ api: firebaseServices.api, upload: uploadFileBlob }),
};

registerRootComponent(() =>
  createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, createElement(App, { services })),
);
