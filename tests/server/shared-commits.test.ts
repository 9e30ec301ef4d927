import { describe, expect, it, vi } from 'vitest';
import { updateRecord } from '@/lib/warehouse/actions/records';
import { authenticator } from '@/server/accounts/tokens';
import { pushesTo } from '@/server/sync/push';
import { DATABASES, openSite, outcomes } from '@/tests/support/server-site';

describe.each(DATABASES)('requests that arrive together, on %s', (kind) => {
  async function setUp() {
    const site = await openSite(kind);
    const { server, admin, office } = site;
    const push = pushesTo(server.warehouse);
    const addBins = (codes: string[], { senderId = admin.user.id, identity = server.warehouse.identity } = {}) => {
      for (const code of codes) office.bin(code);
      const entries = office.takeEntries().map((entry) => ({ ...entry, edit: { ...entry['edit'], userId: senderId } }));
      return push({ senderId, entries, identity });
    };
    const codes = async () =>
      (await admin.records()).all('bins').flatMap(({ kind, code }) => (kind === 'storage' ? code : []));
    return { ...site, push, addBins, codes };
  }

  it('share one commit, and each push gets its own answers', async () => {
    const { server, hire, addBins, codes } = await setUp();
    const senderId = (await hire()).user.id;
    const transaction = vi.spyOn(server.warehouse.queries, 'transaction');
    const answers = await Promise.all([addBins(['A', 'B']), addBins(['C'], { senderId }), addBins(['D'])]);
    expect(answers.map(outcomes)).toEqual([['applied', 'applied'], ['forbidden'], ['applied']]);
    expect(transaction).toHaveBeenCalledTimes(1);
    expect((await codes()).sort()).toEqual(['A', 'B', 'D']);
  });

  it('are all stored but for the push that fails', async () => {
    const { addBins, codes } = await setUp();
    const pushes = await Promise.allSettled([addBins(['A']), addBins(['B'], { identity: 'x.y' }), addBins(['C'])]);
    expect(pushes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect((await codes()).sort()).toEqual(['A', 'C']);
  });

  it('take nothing from a sender whom an earlier one has disabled', async () => {
    const { admin, office, hire, push, addBins, codes } = await setUp();
    const { user } = await hire('second@example.com', 'admin');
    office.act(updateRecord('users', user, { active: false }));
    const disabling = push({ senderId: admin.user.id, entries: office.takeEntries() });
    await expect(addBins(['A'], { senderId: user.id })).rejects.toMatchObject({ code: 'inactive' });
    expect(outcomes(await disabling)).toEqual(['applied']);
    expect(await codes()).toEqual([]);
  });

  it('are each known by their own token', async () => {
    const { server, admin, hire } = await setUp();
    const picker = await hire();
    const tokens = [picker.token, 'unknown', admin.token, undefined, picker.token];
    const callers = await Promise.allSettled(tokens.map(authenticator(server.warehouse)));
    const seen = callers.map((caller) => (caller.status === 'fulfilled' ? caller.value.user.id : caller.reason.status));
    expect(seen).toEqual([picker.user.id, 401, admin.user.id, 401, picker.user.id]);
  });
});
