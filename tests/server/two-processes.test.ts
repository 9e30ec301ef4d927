import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { describe, expect, it } from 'vitest';
import { TEST_DATABASE_URL } from '@/tests/support/server-database';
import { useCommand } from '@/tests/support/server-process';
import { callsOf, listed, moveIn, outcomes, recordsOf, scratchDatabase } from '@/tests/support/server-site';

describe.runIf(TEST_DATABASE_URL)('two server processes on one PostgreSQL', () => {
  const { run, start } = useCommand();

  async function setUp() {
    const database = await scratchDatabase('PostgreSQL');
    const [first, second] = await Promise.all([start(database), start(database)]);
    const site = await moveIn(first);
    return { ...site, database, second, both: [site.admin, callsOf(second, site.admin.token)] as const };
  }

  it('found one warehouse when they start together', async () => {
    const { both } = await setUp();
    expect(await both[1].cursor()).toBe(await both[0].cursor());
    expect(await both[1].get('/users')).toHaveLength(1);
  });

  it('let exactly one of 50 picks of one pack win', async () => {
    const { database, office, send, both } = await setUp();
    const bolt = office.product('BOLT');
    const [pack] = office.stock(bolt, office.bin('A-01'), 100);
    const orders = Array.from({ length: 50 }, (_, at) => office.salesOrder(`SO-${at}`, [[bolt, 1]]));
    await send();
    const picks = orders.map((order) => {
      const device = office.fork();
      device.pick(order, pack!, 1);
      return device.takeEntries();
    });
    const answers = await Promise.all(picks.map((entries, at) => both[at % 2]!.push(entries)));
    const results = answers.map((answer) => outcomes(answer)[0]).sort();
    expect(results).toEqual(['applied', ...Array(49).fill('pack_already_used')]);
    expect((await both[1].records()).get('packs', pack!.id)!.qty).toBe(99);
    expect(await run(['check'], database)).toMatchObject({ status: 0 });
  });

  it('never let a pull skip a change, while both are written to', async () => {
    const { office, both } = await setUp();
    let writing = true;
    const writers = Promise.all(
      Array.from({ length: 8 }, async (_, writer) => {
        const device = office.fork();
        for (let at = 0; at < 40; at += 1) {
          device.bin(`B-${writer}-${at}`);
          await both[writer % 2]!.push(device.takeEntries());
        }
      }),
    ).finally(() => (writing = false));
    const pages = [await both[0].pull()];
    for (let last = false; !last;) {
      last = !writing;
      pages.push(await both[pages.length % 2]!.pull({ since: pages.at(-1)!.cursor }));
    }
    await writers;
    expect(recordsOf(pages).size('bins')).toBe(3 + 320);
    expect(listed(recordsOf(pages))).toEqual(listed(await both[0].records()));
  });

  it('wake a pull that waits on one for a push to the other', async () => {
    const { office, send, both } = await setUp();
    const waiting = both[1].pull({ since: await both[1].cursor(), wait: 10 });
    await sleep(200);
    const bin = office.bin('A-01');
    await send();
    expect((await waiting).changes.bins).toEqual([bin]);
  });

  it('agree at once on a sign-out', async () => {
    const { both } = await setUp();
    await both[1].pull();
    await both[0].call('POST', '/auth/sign-out');
    expect((await both[1].call('GET', '/sync/pull')).status).toBe(401);
  });

  it('carry on after the database drops their connections', async () => {
    const { database, second, both } = await setUp();
    const name = new URL(database.DATABASE_URL!).searchParams.get('application_name');
    const client = new pg.Client(TEST_DATABASE_URL);
    await client.connect();
    const drop = 'select pg_terminate_backend(pid, 5000) from pg_stat_activity where application_name = $1';
    expect((await client.query(drop, [name]).finally(() => client.end())).rowCount).toBeGreaterThan(0);
    await expect.poll(async () => (await second.call('GET', '/health')).status, { timeout: 30_000 }).toBe(200);
    expect(await both[1].get('/users')).toHaveLength(1);
  });
});
