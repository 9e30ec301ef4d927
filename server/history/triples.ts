/** A text with a word has each run of three letters in that word. A sieve holds one bit for each run in a text. */
export type Sieve = Uint8Array;

/** 2 KB. A block of pack barcodes sets about a sixth of the bits. */
const HASH_BITS = 14;

function tripleAt(text: string, at: number): number {
  const letters = (text.charCodeAt(at) << 16) ^ (text.charCodeAt(at + 1) << 8) ^ text.charCodeAt(at + 2);
  return Math.imul(letters, 0x9e3779b1) >>> (32 - HASH_BITS);
}

export function triplesIn(word: string): number[] {
  return Array.from({ length: word.length - 2 }, (_, at) => tripleAt(word, at));
}

export function sieveOf(text: string): Sieve {
  const sieve = new Uint8Array(2 ** HASH_BITS / 8);
  for (let at = 0; at < text.length - 2; at += 1) {
    const triple = tripleAt(text, at);
    sieve[triple >> 3] = (sieve[triple >> 3] ?? 0) | (1 << (triple & 7));
  }
  return sieve;
}

/** False is certain. True still needs a look at the text, since triples share bits. */
export function holdsAll(sieve: Sieve, triples: number[]): boolean {
  return triples.every((triple) => (sieve[triple >> 3] ?? 0) & (1 << (triple & 7)));
}
