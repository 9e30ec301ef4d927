import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { SignedIn } from '@/lib/warehouse/protocol';
import { serve } from '@/server/serve';
import { readSettings } from '@/server/settings';
import type { Conditions } from '@/server/warehouse';

export interface ServerOptions {
  databaseUrl?: string;
  /** Kept after `stop`. Left out, a scratch folder is made and removed. */
  dataDir?: string;
  webDir?: string;
  /** To come back at the same address. */
  port?: number;
  /** Any other settings, such as SMTP_URL. */
  env?: Record<string, string>;
  conditions?: Partial<Conditions>;
}

export interface CallOptions {
  token?: string;
  /** Text and bytes are sent as they are, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Talks to a server over HTTP. `printed` gives the lines of its console. */
export function clientOf(url: string, printed: () => string[]) {
  async function call(method: string, path: string, { token, body, headers }: CallOptions = {}) {
    const raw = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      body: raw ? (body as BodyInit) : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(String(bytes)) : bytes };
  }

  /** The body of a call that has to succeed. */
  async function ok(method: string, path: string, options?: CallOptions) {
    const { status, body } = await call(method, path, options);
    if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  const codesFor = (email: string) => printed().filter((line) => line.startsWith(`Sign-in code for ${email}: `));

  /** The last code that was printed for that address. */
  function codeFor(email: string): string {
    const line = codesFor(email).at(-1);
    if (!line) throw new Error(`No code was printed for ${email}.`);
    return line.split(': ')[1]!;
  }

  async function signIn(email: string): Promise<SignedIn> {
    const before = codesFor(email).length;
    await ok('POST', '/auth/request', { body: { email } });
    // Another process's console can arrive after its answer.
    while (codesFor(email).length === before) await new Promise((wake) => setTimeout(wake, 5));
    return ok('POST', '/auth/verify', { body: { email, code: codeFor(email) } });
  }

  return { url, call, ok, codeFor, signIn };
}

/** The real server, in this process, on a free loopback port. */
export async function startServer(options: ServerOptions = {}) {
  const dataDir = options.dataDir ?? mkdtempSync(join(tmpdir(), 'warehouse-'));
  const webDir = resolve(options.webDir ?? process.env.WEB_DIR ?? 'dist/web');
  const settings = readSettings({
    PORT: String(options.port ?? 0),
    DATA_DIR: dataDir,
    DATABASE_URL: options.databaseUrl,
    WEB_DIR: existsSync(webDir) ? webDir : undefined,
    ...options.env,
  });
  const printed: string[] = [];
  function print(line: string) {
    printed.push(line);
    if (line.startsWith('{"level":50')) console.error(line);
  }
  const { url, app, warehouse, stop } = await serve(settings, print, options.conditions);
  let stopped: Promise<void> | undefined;

  return {
    ...clientOf(url, () => printed),
    adminEmail: settings.adminEmail,
    port: Number(new URL(url).port),
    dataDir,
    printed,
    app,
    warehouse,
    stop: () =>
      (stopped ??= stop().then(() => {
        if (!options.dataDir) rmSync(dataDir, { recursive: true });
      })),
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
