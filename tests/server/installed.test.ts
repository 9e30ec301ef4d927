import { join } from 'node:path';
import { expect, it } from 'vitest';
import { putAway } from '@/lib/warehouse/actions/storing';
import { commandAt } from '@/tests/support/server-process';
import { callsOf, moveIn, PDF, scratchDatabase, scratchFolder } from '@/tests/support/server-site';

/** Set by scripts/check-package.mjs, which installs the package outside the checkout. */
const { INSTALLED_COMMAND } = process.env;

it.runIf(INSTALLED_COMMAND)('installed, serves the app, ships an order, and moves to a new database', async () => {
  const { run, start } = commandAt(INSTALLED_COMMAND!);
  const database = await scratchDatabase('SQLite');
  const server = await start(database);

  const page = String(await server.ok('GET', '/sign-in'));
  const scripts = Array.from(page.matchAll(/<script[^>]* src="([^"]+)"/g), ([, path]) => path!);
  expect(scripts.length).toBeGreaterThan(0);
  // npm likes to leave out folders named node_modules, and the build keeps its fonts in one.
  const offline = Array.from(
    String(await server.ok('GET', '/sw.js')).matchAll(/url:"([^"]+)"/g),
    ([, url]) => `/${url}`,
  );
  expect(offline).toContain('/zxing_reader.wasm');
  for (const path of [...scripts, ...offline]) expect((await server.call('GET', path)).status, path).toBe(200);

  const { admin, office, send } = await moveIn(server);
  const bolt = office.product('BOLT');
  const [pack] = office.receive(office.purchaseOrder('PO-1', [[bolt, 25]]), 25, 10);
  office.act(putAway(pack!, office.bin('A-01')));
  const order = office.salesOrder('SO-1', [[bolt, 4]]);
  office.pick(order, pack!, 4);
  const dispatch = office.dispatch(order);
  await send();
  const { noteFileKey } = (await admin.call('PUT', `/files/dispatch-notes/${dispatch.id}`, PDF)).body;

  const [file, empty] = [join(scratchFolder(), 'backup'), await scratchDatabase('SQLite')];
  expect(await run(['backup', file], database)).toMatchObject({ status: 0 });
  expect(await server.end('SIGTERM')).toBe(0);
  expect(await run(['restore', file], empty)).toMatchObject({ status: 0 });
  expect(await run(['check'], empty)).toMatchObject({ status: 0 });
  const again = callsOf(await start(empty), admin.token);
  expect((await again.records()).get('salesOrders', order.id)!.status).toBe('dispatched');
  expect(await again.get(`/files/${noteFileKey}`)).toEqual(PDF);
});
