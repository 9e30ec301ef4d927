/** A longer gap between two keys ends a scanner's burst. */
export const BURST_GAP_MS = 150;

/** Keys that no field took are forgotten after this long, so that a stray one does not spoil the next code. */
export const STRAY_KEY_MS = 1000;

/**
 * Whether `length` characters and the closing key came faster than fingers can type. Two or three keys can be
 * rolled quickly, so a short code must be faster than a long one, where a slow Bluetooth scanner is allowed for.
 */
export function isScannerSpeed(length: number, elapsedMs: number): boolean {
  return length >= 2 && elapsedMs / length <= (length >= 6 ? 70 : 25);
}
