const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SERIAL_LENGTH = 10;

/** Packs are "PK" and a serial; dispatch notes are "DN" and a serial. */
export type SerialPrefix = 'PK' | 'DN';

export const PACK_BARCODE = /^PK[0-9A-HJKMNP-TV-Z]{10}$/;
export const NOTE_NUMBER = /^DN[0-9A-HJKMNP-TV-Z]{10}$/;

export type RandomBytes = (count: number) => Uint8Array;

export function drawSerial(prefix: SerialPrefix, randomBytes: RandomBytes): string {
  let code: string = prefix;
  // 256 is a multiple of 32, so every character is equally likely.
  for (const byte of randomBytes(SERIAL_LENGTH)) code += CROCKFORD.charAt(byte % CROCKFORD.length);
  return code;
}

/** The pack barcode or note number that the text stands for, forgiving case, spaces and look-alike letters. */
export function readSerial(text: string): string | null {
  const code = text.toUpperCase().replace(/\s/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
  return PACK_BARCODE.test(code) || NOTE_NUMBER.test(code) ? code : null;
}

/** SKUs, bin codes and order numbers are the same in any letter case. */
export function codeKey(code: string): string {
  return code.trim().toUpperCase();
}

/** UPC-A, EAN-13 and GTIN-14 differ only in leading zeros, and are one code. */
export function barcodeKey(barcode: string): string {
  const key = codeKey(barcode);
  return /^\d{12,13}$/.test(key) ? key.padStart(14, '0') : key;
}
