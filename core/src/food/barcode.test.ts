import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { normalizeBarcode } from './barcode';

describe('normalizeBarcode', () => {
  it.each([
    ['EAN-13', '4006381333931', '4006381333931'],
    ['EAN-8', '96385074', '96385074'],
    ['EAN-8 padded with zeros', '0000096385074', '96385074'],
    ['UPC-A', '036000291452', '0036000291452'],
    ['UPC-A padded to 14 digits', '00036000291452', '0036000291452'],
    ['UPC-E in mode 1', '04252614', '0042100005264'],
    ['UPC-E in mode 3', '01234531', '0012300000451'],
    ['UPC-E in mode 4', '01234543', '0012340000053'],
    ['UPC-E in mode 6', '01234565', '0012345000065'],
    ['a code typed with spaces', ' 4 006381 333931', '4006381333931'],
  ])('normalizes %s', (_, code, expectedBarcode) => {
    expect(normalizeBarcode(code)).toBe(expectedBarcode);
  });

  it('expands number system 1 when the scanner reports UPC-E', () => {
    expect(normalizeBarcode('11234562', 'upc_e')).toBe('0112345000062');
  });

  it.each(['4006381333932', '1234567', '00000000', 'https://example.com', ''])('rejects "%s"', (code) => {
    expect(normalizeBarcode(code)).toBeNull();
  });

  it('leaves a normalized barcode unchanged', () => {
    const barcodes = fc
      .stringMatching(/^0{0,6}\d{6,8}$/)
      .map((code) => normalizeBarcode(code))
      .filter((barcode) => barcode !== null);

    fc.assert(fc.property(barcodes, (barcode) => normalizeBarcode(barcode) === barcode));
  });
});
