import type { ComponentType } from 'react';

export interface BarcodeScannerProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a code. `format` is the symbology, such as `upc_e`. */
  onScan: (code: string, format: string) => void;
}

export interface BarcodeScanner {
  /** The camera preview. It fills its parent. */
  View: ComponentType<BarcodeScannerProps>;
}
