import type { z } from 'zod';
import { checked } from '@/lib/warehouse/fields';
import { refuse, Refused } from '@/lib/warehouse/refusal';
import { quoted } from './faults';
import type { SheetRow } from './sheet';

/** Turns a cell's text into a value for a field's schema to judge, or refuses. */
export type Reader = (text: string) => unknown;

const SPREADSHEET_ERROR = /^(#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)|#{3,})$/;
const NO_VALUE = /^(n\/a|null|nan|none|\\N|[-–—?])$/i;

/** The cell's value, or undefined if it is blank. A refusal names the column. */
export function optional<T>(row: SheetRow, column: string, read: Reader, schema: z.ZodType<T>): T | undefined {
  const text = row.cell(column);
  return text === '' || NO_VALUE.test(text) ? undefined : required(row, column, read, schema);
}

export function required<T>(row: SheetRow, column: string, read: Reader, schema: z.ZodType<T>): T {
  const text = row.cell(column);
  try {
    if (text === '') refuse('invalid', 'The cell is empty.');
    if (SPREADSHEET_ERROR.test(text)) refuse('invalid', `${quoted(text)} is a spreadsheet's error, not a value.`);
    if (text.includes('\ufffd')) refuse('invalid', `${quoted(text)} lost a letter when it was saved. Type it again.`);
    return checked(schema, read(text));
  } catch (error) {
    if (error instanceof Refused) error.refusal.field = column;
    throw error;
  }
}

/** Exports write ="0017", or put an apostrophe before a sign, to keep a spreadsheet from changing the text. */
function unguarded(text: string): string {
  return text.replace(/^="([^"]*)"$/, '$1').replace(/^'(?=[=+@-]|\d+$)/, '');
}

export function paragraph(text: string): string {
  return unguarded(text).replace(/[^\S\n]+/g, ' ');
}

export function line(text: string): string {
  return unguarded(text).replace(/\s+/g, ' ');
}

export function word(text: string): string {
  return line(text).toLowerCase();
}

const AS_TEXT = 'Format the column as text, and enter it again.';

function requireAllDigits(text: string): void {
  if (/^\d([.,]\d+E\+?|E\+)\d+$/i.test(text))
    refuse('invalid', `A spreadsheet shortened this to ${quoted(text)}, which can drop digits. ${AS_TEXT}`);
}

/** Text that may look like a number, and stays exactly as it is: 0017 is not 17. */
export function code(text: string): string {
  requireAllDigits(text);
  if (!/[^ -/:-@[-`{-~]/.test(text)) refuse('invalid', `${quoted(text)} has no letter or digit.`);
  if (/^\d\d?-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)$/.test(text))
    refuse('invalid', `A spreadsheet turned this into the date ${quoted(text)}. ${AS_TEXT}`);
  return line(text);
}

export function barcode(text: string): string {
  if (/^(\d{7,}[.,]0+|\d{1,3}([., \u00a0\u202f']\d{3}){3,}([.,]0+)?)$/.test(text))
    refuse('invalid', `A spreadsheet wrote this barcode as the number ${quoted(text)}. ${AS_TEXT}`);
  return code(text);
}

/** Digits, perhaps in groups of three, and perhaps with decimals that are all 0. */
const WHOLE = /^\+?(\d+|[1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]0+)?$/;
const PLAIN_WHOLE = /^\+?(\d+)(?:[.,]0+)?$/;

export function wholeNumber(cell: string): number {
  const text = line(cell);
  requireAllDigits(text);
  if (/^\+?[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    const digits = text.replace(/\D/g, '');
    refuse('invalid', `${quoted(text)} may mean ${digits}, or a number with decimals. Write it in digits alone.`);
  }
  const [, digits] = PLAIN_WHOLE.exec(text) ?? WHOLE.exec(text) ?? [];
  if (!digits) refuse('invalid', `${quoted(text)} is not a whole number of units. Write it in digits alone.`);
  return Number(digits.replace(/\D/g, ''));
}

export function yesOrNo(text: string): boolean {
  if (/^(yes|y|true|t|1|active)$/i.test(text)) return true;
  if (/^(no|n|false|f|0|inactive)$/i.test(text)) return false;
  return refuse('invalid', `${quoted(text)} is neither yes nor no.`);
}
