import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { reviseDispatch } from '@/lib/warehouse/actions/dispatching';
import { DATABASES, openSite, PDF } from '@/tests/support/server-site';

describe.each(DATABASES)('dispatch note files, on %s', (kind) => {
  async function setUp() {
    const site = await openSite(kind);
    const { server, admin, office } = site;
    const bolt = office.product('BOLT');
    const order = office.salesOrder('SO-1', [[bolt, 1]]);
    office.pick(order, office.stock(bolt, office.bin('A-01'), 1)[0]!);
    const dispatch = office.dispatch(order);
    await site.send();
    const put = (body: Buffer, path = dispatch.id) =>
      server.call('PUT', `/files/dispatch-notes/${path}`, {
        token: admin.token,
        body,
        headers: { 'content-type': 'application/pdf' },
      });
    return { ...site, dispatch, put };
  }

  it('opens on a second device, which learns the key from a pull', async () => {
    const { server, hire, put } = await setUp();
    const picker = await hire();
    const since = await picker.cursor();
    const { noteFileKey } = (await put(PDF)).body;
    expect((await picker.pull({ since })).changes.dispatches).toMatchObject([{ noteFileKey }]);
    const file = await picker.call('GET', `/files/${noteFileKey}`);
    expect([file.body, file.headers.get('content-type')]).toEqual([PDF, 'application/pdf']);
    expect((await server.call('GET', `/files/${noteFileKey}`)).status).toBe(401);
  });

  it('never overwrites a revision, and keeps earlier ones', async () => {
    const { admin, office, send, dispatch, put } = await setUp();
    const another = Buffer.from('%PDF-1.7 another');
    const first = (await put(PDF)).body.noteFileKey;
    expect((await put(another)).body.noteFileKey).toBe(first);
    office.act(reviseDispatch(dispatch, { carrier: 'Other Carrier', trackingRef: null }));
    await send();
    const second = (await put(another, `${dispatch.id}?revision=2`)).body.noteFileKey;
    expect([await admin.get(`/files/${first}`), await admin.get(`/files/${second}`)]).toEqual([PDF, another]);
    expect((await admin.records()).get('dispatches', dispatch.id)!.noteFileKey).toBe(second);
  });

  it('takes only a PDF, for a revision that exists', async () => {
    const { admin, dispatch, put } = await setUp();
    const before = await admin.cursor();
    expect((await put(Buffer.from('<html>'))).body.error).toBe('not_a_pdf');
    expect((await put(Buffer.alloc(0))).body.error).toBe('not_a_pdf');
    expect((await put(PDF, randomUUID())).status).toBe(404);
    expect((await put(PDF, `${dispatch.id}?revision=2`)).status).toBe(404);
    expect((await admin.call('GET', '/files/none.pdf')).status).toBe(404);
    expect(await admin.cursor()).toBe(before);
  });
});
