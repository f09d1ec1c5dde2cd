import { type BarcodeSettings, CameraView } from 'expo-camera';
import { StyleSheet, View } from 'react-native';

import type { ScannerViewProps } from './Scanner';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function CameraScannerView({ onScan, onError, isTorchOn, style }: ScannerViewProps) {
  return (
    <View style={[styles.fill, style]}>
      <CameraView
        style={styles.fill}
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
