export const REFUSAL_TITLES = {
  pack_already_used: 'Pack already used',
  over_receipt: 'More than was ordered',
  over_pick: 'More than the order needs',
  wrong_product: 'Wrong product',
  wrong_bin: 'Wrong bin',
  wrong_pack: 'Wrong pack',
  inactive_bin: 'Bin is inactive',
  inactive_product: 'Product is inactive',
  unknown_barcode: 'Unknown barcode',
  not_found: 'Record not found',
  duplicate: 'Already in use',
  already_booked: 'Already booked',
  order_closed: 'Order is closed',
  order_not_picked: 'Order is not fully picked',
  dispatch_mismatch: 'Packs do not match the order',
  dispatch_unconfirmed: 'An earlier dispatch is not confirmed',
  in_use: 'Still in use',
  too_many: 'Over the limit',
  invalid: 'Not valid',
  malformed: 'Not understood',
  forbidden: 'Not allowed',
  not_saved: 'Not saved',
  unreachable: 'Server not reached',
} as const;

export type RefusalCode = keyof typeof REFUSAL_TITLES;

export interface Refusal {
  code: RefusalCode;
  /** Fit to show: it names the cause. */
  message: string;
  /** The form field at fault, as a dotted path. */
  field?: string;
}

export type Outcome<T> = { ok: true; value: T } | { ok: false; refusal: Refusal };

export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.message);
    this.refusal = refusal;
  }
}

export function refuse(code: RefusalCode, message: string, field?: string): never {
  throw new Refused(field === undefined ? { code, message } : { code, message, field });
}

/** Runs work that may refuse. Any other error is a fault, and passes through. */
export function attempt<T>(work: () => T): Outcome<T> {
  try {
    return { ok: true, value: work() };
  } catch (error) {
    if (error instanceof Refused) return { ok: false, refusal: error.refusal };
    throw error;
  }
}
