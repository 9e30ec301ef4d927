import { join, resolve } from 'node:path';
import { z } from 'zod';
import { email } from '@/lib/warehouse/fields';
import { SetUpError } from './errors';

const PORT = 'Must be a port number, from 0 to 65535.';

const environmentSchema = z.object({
  PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65_535, PORT).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://. Leave it out to use SQLite.')
    .optional(),
  ADMIN_EMAIL: email.default('admin@example.com'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Must be an smtp:// or smtps:// address.' }).optional(),
  MAIL_FROM: z.string().optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'Must be an http:// or https:// address.', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'Must have no path: the app is served from the root.')
    .optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  WEB_DIR: z.string().optional(),
});

export interface Settings {
  port: number;
  host: string;
  /** A PostgreSQL URL, or the path of the SQLite file. */
  database: string;
  adminEmail: string;
  smtpUrl?: string;
  mailFrom: string;
  publicUrl?: string;
  /** Addresses whose X-Forwarded-For is believed, separated by commas. */
  trustProxy?: string;
  logLevel: string;
  /** The browser build. Without it only the API is served. */
  webDir?: string;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) throw new SetUpError(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
  return {
    port: data.PORT,
    host: data.HOST,
    database: data.DATABASE_URL ?? resolve(join(data.DATA_DIR, 'warehouse.sqlite')),
    adminEmail: data.ADMIN_EMAIL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? data.ADMIN_EMAIL,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    webDir: data.WEB_DIR && resolve(data.WEB_DIR),
  };
}
