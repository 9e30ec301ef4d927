import { parseBarcode, type ParsedElement } from 'gs1-barcode-parser-mod';
import { attempt, refuse, type Outcome } from './refusal';

export interface Gs1Code {
  /** Fourteen digits. */
  gtin: string;
  /** True if the GTIN names what is inside (AI 02), and not the thing that bears the label (AI 01). */
  ofContents: boolean;
  count: number | null;
  lot: string | null;
  expiry: string | null;
}

/** A GS1-128 symbol holds 48 characters. This leaves room for brackets and for two-dimensional codes. */
const LONGEST = 200;

/** A symbology prefix, a bracket or a separator: the scanner says that this is GS1, which bare digits do not. */
// eslint-disable-next-line no-control-regex -- scanners send FNC1 as the group separator
const DECLARED = /^\](C1|e0|d2|Q3)|^\(\d{2,4}\)|\x1d/;
/** A GTIN or a pallet's serial number comes first, in a code that is too long to be a plain EAN. */
const BARE = /^(0[12]\d{14}|00\d{18}0[12])/;
// eslint-disable-next-line no-control-regex -- as above
const LEADER = /^\x1d?(\](C1|e0|d2|Q3))?\x1d?/;

function elementsOf(text: string): ParsedElement[] {
  try {
    return parseBarcode(text.replace(LEADER, '')).parsedCodeItems;
  } catch {
    return refuse('invalid', 'that is cut short or garbled');
  }
}

function gtinOf({ raw }: ParsedElement): string {
  const sum = Array.from(raw).reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return /^\d{14}$/.test(raw) && sum % 10 === 0 ? raw : refuse('invalid', 'with a wrong check digit');
}

function countOf({ raw }: ParsedElement): number {
  return /^\d{1,8}$/.test(raw) && Number(raw) > 0 ? Number(raw) : refuse('invalid', 'with an impossible count');
}

function lotOf({ raw }: ParsedElement): string {
  return /^[\x20-\x7e]{1,20}$/.test(raw) ? raw : refuse('invalid', 'with an impossible lot');
}

/** The parser rolls month 13 or 31 February over, so its answer must spell the same date. Day 00 is the month's last. */
function dayOf({ raw, isoDate }: ParsedElement): string {
  const spelt = isoDate.replace(/-/g, '').slice(2);
  const same = raw.endsWith('00') ? spelt.slice(0, 4) === raw.slice(0, 4) : spelt === raw;
  return same ? isoDate : refuse('invalid', 'with an impossible date');
}

/** Null if the text is not a GS1 code. A refusal's message finishes the words "a GS1 code ...". */
export function readGs1(text: string): Outcome<Gs1Code> | null {
  if (text.length > LONGEST || !(DECLARED.test(text) || BARE.test(text))) return null;
  return attempt(() => {
    const elements = new Map(elementsOf(text).map((element) => [element.ai, element]));
    const item = elements.get('01') ?? elements.get('02') ?? refuse('invalid', 'that names no product');
    const count = elements.get('37') ?? elements.get('30');
    const lot = elements.get('10');
    const expiry = elements.get('17') ?? elements.get('15');
    return {
      gtin: gtinOf(item),
      ofContents: item.ai === '02',
      count: count ? countOf(count) : null,
      lot: lot ? lotOf(lot) : null,
      expiry: expiry ? dayOf(expiry) : null,
    };
  });
}
