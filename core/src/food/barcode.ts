import { sumBy } from 'es-toolkit';

const EAN_8_LENGTH = 8;
const EAN_13_LENGTH = 13;
const UPC_E_PREFIX = /^0(?!00)/;

function normalizePadding(digits: string): string {
  const significantDigits = digits.replace(/^0+/, '');
  return significantDigits.padStart(
    significantDigits.length <= EAN_8_LENGTH ? EAN_8_LENGTH : EAN_13_LENGTH,
    '0',
  );
}

function hasValidCheckDigit(digits: string): boolean {
  const reversedDigits = [...digits].reverse().map(Number);
  return (
    sumBy([...reversedDigits.entries()], ([index, digit]) => digit * (index % 2 === 0 ? 1 : 3)) % 10 === 0
  );
}

/** Restores the zeros that UPC-E leaves out of a UPC-A code. The seventh digit says where they were. */
function expandUpcE(digits: string): string {
  const modeDigit = digits.charAt(6);
  const checkDigit = digits.charAt(7);
  if (modeDigit <= '2') return `${digits.slice(0, 3)}${modeDigit}0000${digits.slice(3, 6)}${checkDigit}`;
  if (modeDigit === '3') return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
  if (modeDigit === '4') return `${digits.slice(0, 5)}00000${digits.slice(5, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${modeDigit}${checkDigit}`;
}

/**
 * Returns the form in which barcodes are stored and compared, or null when the length or check digit of
 * `text` is wrong. UPC-A and UPC-E become EAN-13, and a code that was padded with zeros loses them.
 *
 * Eight digits that start with 0 are read as UPC-E first, since EAN-8 keeps that prefix for a shop's own
 * use. `format` is the scanner's name for the symbology, and settles eight digits that start with 1.
 */
export function normalizeBarcode(text: string, format?: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  if (!/^(\d{8}|\d{12,14})$/.test(digits) || Number(digits) === 0) return null;

  const code = normalizePadding(digits);
  const mayBeUpcE = code.length === EAN_8_LENGTH && (format === 'upc_e' || UPC_E_PREFIX.test(code));
  return (mayBeUpcE ? [normalizePadding(expandUpcE(code)), code] : [code]).find(hasValidCheckDigit) ?? null;
}
