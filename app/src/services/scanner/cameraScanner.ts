import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import { CameraScannerView } from './CameraScannerView';
import type { Scanner } from './Scanner';

export const cameraScanner: Scanner = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
  ScannerView: CameraScannerView,
};
