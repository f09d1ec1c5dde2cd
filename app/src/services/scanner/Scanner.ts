import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface ScannerViewProps {
  /** Receives a QR code's text, repeatedly while the code is in view. */
  onScan: (text: string) => void;
  /** Called when the camera cannot start. */
  onError?: () => void;
  isTorchOn: boolean;
  /** The view fills its parent by default. */
  style?: StyleProp<ViewStyle>;
}

export interface Scanner {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Holds the camera while mounted: render it only on a focused screen. */
  ScannerView: ComponentType<ScannerViewProps>;
}
