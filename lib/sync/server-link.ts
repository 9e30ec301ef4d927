import { PROGRESS_TYPE } from '@/lib/warehouse/import/report';
import { WAREHOUSE_HEADER, type ApiError } from '@/lib/warehouse/protocol';
import type { Incoming, Platform } from './platform';

const TIME_OUT = 15_000;
const UNREACHABLE = 'The server could not be reached. Check the connection and try again.';
const FOREIGN = 'Something other than the warehouse server answered. Check the network and the server address.';

/** Its message is fit to show. `status` is 0 if no usable answer came. */
export class ServerError extends Error {
  constructor(
    message: string,
    readonly status: number,
    readonly code: string,
    /** The error's whole body, for routes that say more than a message. */
    readonly body: unknown = null,
  ) {
    super(message);
  }

  /** A smaller request might fare better. */
  get suggestsSmaller(): boolean {
    return this.code === 'timed_out' || [400, 408, 413, 500, 504].includes(this.status);
  }
}

export function foreignAnswer(): ServerError {
  return new ServerError(FOREIGN, 0, 'unreachable');
}

export interface Call {
  query?: Record<string, string | number | boolean | null | undefined>;
  /** Sent as JSON, unless `contentType` is given. */
  body?: unknown;
  contentType?: string;
  accept?: string;
  timeOut?: number;
  /** Is handed what gives the call up. */
  onStart?(abandon: () => void): void;
  /** Hears that the answer is a success, before its body is read. */
  onHeaders?(headers: Incoming['headers']): void;
}

/** What an answer can reveal that ends the link: a restore or another warehouse, and a refused sign-in. */
export interface Upset {
  warehouse: string;
  signedOut: 'unauthorised' | 'inactive' | null;
  /** The database went back in time under the same epoch, as when its file is copied back by hand. */
  rewound: boolean;
}

export interface Credentials {
  token: string;
  warehouse: string;
  onUpset(upset: Upset): void;
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text) as unknown;
  } catch {
    return undefined;
  }
}

async function errorIn(response: Incoming): Promise<ServerError> {
  const body = parsed(await response.text()) as Partial<ApiError> | null | undefined;
  const message =
    typeof body?.message === 'string' ? body.message : `The server answered with error ${response.status}.`;
  return new ServerError(message, response.status, body?.error ?? 'error', body);
}

async function jsonIn(response: Incoming): Promise<unknown> {
  const body = response.status === 204 ? null : parsed(await response.text());
  if (body === undefined) throw foreignAnswer();
  return body;
}

/** Calls to one server, under one sign-in and one epoch. Once it is closed, no answer gets through. */
export class ServerLink {
  /** As the last answer named it. */
  warehouse: string | null = null;
  private closed = false;
  private readonly inFlight = new Set<() => void>();

  constructor(
    private readonly platform: Platform,
    private readonly url: string,
    private readonly credentials?: Credentials,
  ) {}

  json<T>(method: string, path: string, call: Call = {}): Promise<T> {
    return this.exchange(method, path, call, jsonIn) as Promise<T>;
  }

  bytes(path: string): Promise<Uint8Array> {
    return this.exchange('GET', path, {}, async (response) => new Uint8Array(await response.arrayBuffer()));
  }

  /** For an answer that is a line of JSON at a time. Each is handed over as it arrives. */
  lines(method: string, path: string, call: Call, onLine: (line: unknown) => void): Promise<void> {
    return this.exchange(method, path, { ...call, accept: PROGRESS_TYPE }, async ({ body }) => {
      if (!body) throw foreignAnswer();
      const reader = body.getReader();
      const decoder = new TextDecoder();
      let unfinished = '';
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        const lines = (unfinished + decoder.decode(chunk.value, { stream: true })).split('\n');
        unfinished = lines.pop() ?? '';
        for (const line of lines) onLine(JSON.parse(line));
      }
      if (unfinished) onLine(JSON.parse(unfinished));
    });
  }

  close(): void {
    this.closed = true;
    this.inFlight.forEach((abandon) => abandon());
  }

  private async exchange<T>(
    method: string,
    path: string,
    call: Call,
    read: (response: Incoming) => Promise<T>,
  ): Promise<T> {
    if (this.closed) throw new ServerError(UNREACHABLE, 0, 'unreachable');
    const controller = new AbortController();
    let abandon = (): void => undefined;
    let cancelTimer = abandon;
    const givenUp = new Promise<never>((_, reject) => {
      const giveUp = (message: string, code: string): void => {
        reject(new ServerError(message, 0, code));
        controller.abort();
      };
      abandon = () => giveUp(UNREACHABLE, 'unreachable');
      cancelTimer = this.platform.clock.after(call.timeOut ?? TIME_OUT, () =>
        giveUp('The server took too long to answer. Try again.', 'timed_out'),
      );
    });
    this.inFlight.add(abandon);
    call.onStart?.(abandon);
    try {
      const answered = this.send(method, path, call, controller.signal).then(async (response) => {
        const error = response.status >= 400 ? await errorIn(response) : null;
        if (!controller.signal.aborted) this.heed(response.headers.get(WAREHOUSE_HEADER), error);
        if (error) throw error;
        call.onHeaders?.(response.headers);
        return read(response);
      });
      return await Promise.race([givenUp, answered]);
    } catch (error) {
      throw error instanceof ServerError ? error : new ServerError(UNREACHABLE, 0, 'unreachable');
    } finally {
      cancelTimer();
      this.inFlight.delete(abandon);
    }
  }

  private async send(method: string, path: string, call: Call, signal: AbortSignal): Promise<Incoming> {
    const { query = {}, body, contentType, accept } = call;
    const search = Object.entries(query)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
      .join('&');
    const headers: Record<string, string> = {
      ...(body !== undefined && { 'content-type': contentType ?? 'application/json' }),
      ...(accept && { accept }),
      ...(this.credentials && {
        authorization: `Bearer ${this.credentials.token}`,
        [WAREHOUSE_HEADER]: this.credentials.warehouse,
      }),
    };
    const payload =
      contentType || body === undefined ? (body as string | Uint8Array | undefined) : JSON.stringify(body);
    return this.platform.send(this.url + path + (search && `?${search}`), { method, headers, body: payload, signal });
  }

  private heed(named: string | null, error: ServerError | null): void {
    this.warehouse = named ?? this.warehouse;
    if (!this.credentials) return;
    const warehouse = named ?? this.credentials.warehouse;
    const isInactive = error?.status === 403 && error.code === 'inactive';
    const signedOut = isInactive ? 'inactive' : error?.status === 401 ? 'unauthorised' : null;
    const isSame = warehouse === this.credentials.warehouse;
    const rewound = isSame && error?.code === 'restored';
    if (isSame && !signedOut && !rewound) return;
    this.close();
    this.credentials.onUpset({ warehouse, signedOut, rewound });
  }
}
