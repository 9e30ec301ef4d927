/** Both databases limit a statement's parameters, and statements of one length are prepared once. */
const ROWS_A_STATEMENT = 200;

export function* chunks<T>(items: readonly T[]): Generator<T[]> {
  for (let start = 0; start < items.length; start += ROWS_A_STATEMENT) {
    yield items.slice(start, start + ROWS_A_STATEMENT);
  }
}
