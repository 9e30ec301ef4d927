declare module 'gs1-barcode-parser-mod' {
  export interface ParsedElement {
    /** The application identifier: "01", "17". */
    ai: string;
    /** The element's characters, as they stand in the code. */
    raw: string;
    /** YYYY-MM-DD for a date. An impossible one has rolled over into another month. */
    isoDate: string;
  }

  /** Throws a string if the text is not a run of GS1 elements. */
  export function parseBarcode(barcode: string): { parsedCodeItems: ParsedElement[] };
}
