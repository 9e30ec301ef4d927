import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function run(statement: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty schema of its own in the PostgreSQL at TEST_DATABASE_URL. */
export async function scratchPostgres() {
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create schema ${schema}`);
  const url = new URL(TEST_DATABASE_URL!);
  url.searchParams.set('options', `-c search_path=${schema}`);
  url.searchParams.set('application_name', schema);
  return { url: url.href, drop: () => run(`drop schema ${schema} cascade`) };
}
