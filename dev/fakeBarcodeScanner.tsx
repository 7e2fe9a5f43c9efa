import type {
  BarcodeScanner,
  BarcodeScannerProps,
} from '@dayring/mobile/src/services/barcodeScanner/barcodeScanner';
import { useEffect } from 'react';

export interface FakeBarcodeScanner extends BarcodeScanner {
  /** Shows `code` to the open scanner. */
  scan(code: string, format?: string): void;
}

export function createFakeBarcodeScanner(): FakeBarcodeScanner {
  const listeners = new Set<BarcodeScannerProps['onScan']>();

  function FakeScannerView({ onScan }: BarcodeScannerProps): null {
    useEffect(() => {
      listeners.add(onScan);
      return () => void listeners.delete(onScan);
    }, [onScan]);
    return null;
  }

  return {
    View: FakeScannerView,
    scan: (code, format = 'ean13') => listeners.forEach((listener) => listener(code, format)),
  };
}
