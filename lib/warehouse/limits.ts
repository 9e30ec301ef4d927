const MB = 1024 * 1024;

export const LIMITS = {
  packsPerReceipt: 1000,
  packsPerOrder: 1000,
  linesPerOrder: 1000,
  unitsPerLine: 1_000_000_000,
  pushEntries: 5000,
  pushBytes: 10 * MB,
  importRows: 100_000,
  importBytes: 20 * MB,
  noteBytes: 20 * MB,
  noteRevisions: 100,
  /** Characters of the logo's data URI. It has to fit in one page of the device's store. */
  logoLength: 200_000,
  /** Past this many Movements a device drops its oldest history. */
  deviceMovements: 50_000,
  name: 200,
  address: 500,
  barcode: 40,
  code: 24,
} as const;
