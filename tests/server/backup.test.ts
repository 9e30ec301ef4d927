import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { putAway } from '@/lib/warehouse/actions/storing';
import { WAREHOUSE_HEADER } from '@/lib/warehouse/protocol';
import { useCommand } from '@/tests/support/server-process';
import {
  callsOf,
  DATABASES,
  listed,
  openSite,
  outcomes,
  PDF,
  scratchDatabase,
  scratchFolder,
  serverOn,
} from '@/tests/support/server-site';

const { run } = useCommand();

async function busySite(kind: string) {
  const site = await openSite(kind);
  const { office, admin } = site;
  const bolt = office.product('BOLT', { name: 'Bolt \u2028 "M8" \\ 螺栓' });
  const bins = [office.bin('A-01'), office.bin('A-02')];
  const packs = office.stock(bolt, bins[0]!, 450, 1);
  const order = office.salesOrder('SO-1', [[bolt, 1]]);
  office.pick(order, packs.pop()!);
  const dispatch = office.dispatch(order);
  await site.send();
  const { noteFileKey } = (await admin.call('PUT', `/files/dispatch-notes/${dispatch.id}`, PDF)).body;
  return { ...site, bins, packs, noteFileKey, file: join(scratchFolder(), 'warehouse.backup') };
}

describe.each(DATABASES.flatMap((from) => DATABASES.map((to) => [from, to] as const)))('from %s to %s', (from, to) => {
  it('a backup brings back every record, file and sign-in, and devices bring back the rest', async () => {
    const { server, database, admin, office, bins, packs, noteFileKey, file } = await busySite(from);
    const [saved, since] = [listed(await admin.records()), await admin.cursor()];
    expect(await run(['backup', file], database)).toMatchObject({ status: 0 });
    office.act(putAway(packs[0]!, bins[1]!));
    const later = office.takeEntries();
    await admin.push(later);

    const empty = await scratchDatabase(to);
    expect(await run(['restore', file], empty)).toMatchObject({ status: 0 });
    const restored = await serverOn(empty);
    const again = callsOf(restored, admin.token);
    expect(listed(await again.records())).toEqual(saved);
    expect(await again.get(`/files/${noteFileKey}`)).toEqual(PDF);
    expect((await again.get(`/movements?packId=${packs[0]!.id}`)).movements).toHaveLength(1);

    const headers = { [WAREHOUSE_HEADER]: server.warehouse.identity };
    const stale = await restored.call('POST', '/sync/push', { token: admin.token, body: later, headers });
    expect(stale).toMatchObject({ status: 409, body: { error: 'restored' } });
    expect((await again.call('GET', `/sync/pull?since=${since}`)).body.error).toBe('restored');
    const resent = later.map((entry) => ({ ...entry, answeredBefore: 'applied' }));
    expect(outcomes(await again.push(resent))).toEqual(['applied']);
    expect(listed(await again.records())).toEqual(listed(await admin.records()));
  });
});

describe.each(DATABASES)('on %s', (kind) => {
  it('a backup that is taken while scans pour in is of one moment', async () => {
    const { database, office, send, bins, packs, file } = await busySite(kind);
    let backedUp = false;
    const backingUp = run(['backup', file], database).finally(() => (backedUp = true));
    for (let scan = 0; !backedUp && scan < 20_000; scan += 1) {
      const pack = office.get('packs', packs[scan % packs.length]!.id);
      office.act(
        putAway(
          pack,
          bins.find(({ id }) => id !== pack.binId)!,
        ),
      );
      await send();
    }
    expect((await backingUp).status).toBe(0);
    const empty = await scratchDatabase(kind);
    await run(['restore', file], empty);
    expect(await run(['check'], empty)).toMatchObject({ status: 0 });
  });

  it('nothing is overwritten: neither a file by a backup nor a warehouse by a restore', async () => {
    const { database, admin, office, send, file } = await busySite(kind);
    await run(['backup', file], database);
    const first = readFileSync(file);
    office.bin('A-03');
    await send();
    const cursor = await admin.cursor();
    expect(await run(['backup', file], database)).toEqual({ status: 1, output: expect.stringContaining('exists') });
    expect(await run(['restore', file], database)).toEqual({ status: 1, output: expect.stringContaining('already') });
    expect([readFileSync(file), await admin.cursor()]).toEqual([first, cursor]);
  });

  it('a damaged backup is refused, and leaves the database empty for a good one', async () => {
    const { database, file } = await busySite(kind);
    await run(['backup', file], database);
    const whole = readFileSync(file);
    const lines = String(gunzipSync(whole)).split('\n');
    const empty = await scratchDatabase(kind);
    for (const bytes of [
      whole.subarray(0, whole.length / 2),
      gzipSync(lines.slice(0, -2).join('\n')),
      gzipSync(lines.filter((_, at) => at !== 100).join('\n')),
      'sku,name',
      '',
    ]) {
      writeFileSync(`${file}.bad`, bytes);
      const refused = await run(['restore', `${file}.bad`], empty);
      expect(refused).toEqual({ status: 1, output: expect.stringMatching(/^The file is not a whole/) });
    }
    expect(await run(['restore', file], empty)).toMatchObject({ status: 0 });
  });

  it('a backup of a place with no warehouse fails, and leaves no file', async () => {
    const folder = scratchFolder();
    const refused = await run(['backup', join(folder, 'backup')], await scratchDatabase(kind));
    expect(refused).toEqual({ status: 1, output: expect.stringContaining('no warehouse') });
    expect(readdirSync(folder)).toEqual([]);
  });

  it('check names a pack that its Movements do not explain, and exits with 1', async () => {
    const { server, database, packs } = await busySite(kind);
    expect(await run(['check'], database)).toEqual({ status: 0, output: expect.stringContaining('450 packs') });
    const [wrong, lost] = packs;
    const { queries } = server.warehouse;
    await queries
      .updateTable('packs')
      .set({ json: JSON.stringify({ ...wrong, qty: 2 }) })
      .where('id', '=', wrong!.id)
      .execute();
    await queries.deleteFrom('packs').where('id', '=', lost!.id).execute();
    const { status, output } = await run(['check'], database);
    expect(status).toBe(1);
    expect(output).toContain(`${wrong!.barcode} holds 2`);
    expect(output).toContain('the stock 449 packs');
  });
});
