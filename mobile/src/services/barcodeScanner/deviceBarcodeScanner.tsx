import { type BarcodeSettings, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeScanner, BarcodeScannerProps } from './barcodeScanner';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

function CameraScanner({ isTorchOn, onScan }: BarcodeScannerProps): ReactNode {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data, type }) => onScan(data, type)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceBarcodeScanner: BarcodeScanner = { View: CameraScanner };
