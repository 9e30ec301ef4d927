import type { Refusal, RefusalCode } from '@/lib/warehouse/refusal';

/** A request that is turned down. It is answered as `{error, message, ...details}`. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: object = {},
  ) {
    super(message);
  }
}

const REFUSAL_STATUS: Partial<Record<RefusalCode, number>> = {
  invalid: 400,
  malformed: 400,
  forbidden: 403,
  not_found: 404,
};

export function refusedRequest({ code, message, field }: Refusal): RequestError {
  return new RequestError(REFUSAL_STATUS[code] ?? 409, code, message, { field });
}

/** Something for whoever runs the server to put right. The command prints its message with no stack. */
export class SetUpError extends Error {}
