import { describe, expect, it } from 'vitest';
import { writeTogether } from '@/server/write-together';
import { settle, type Writing } from '@/server/writing';
import { DATABASES, openSite } from '@/tests/support/server-site';

describe.each(DATABASES)('pushes that arrive together, on %s', (kind) => {
  async function setUp() {
    const { server, admin, office } = await openSite(kind);
    const addBin = (code: string, then: (writing: Writing) => void) => {
      office.bin(code);
      const entries = office.takeEntries();
      return writeTogether(server.warehouse, entries.length, async (writing) => {
        await settle(writing, admin.user, entries);
        then(writing);
        return code;
      });
    };
    const codes = async () =>
      (await admin.records()).all('bins').flatMap(({ kind, code }) => (kind === 'storage' ? code : []));
    return { addBin, codes };
  }

  it('share one commit, and each gets its own answer', async () => {
    const { addBin, codes } = await setUp();
    const transactions = new Set();
    const answers = ['A', 'B', 'C'].map((code) => addBin(code, ({ transaction }) => transactions.add(transaction)));
    expect(await Promise.all(answers)).toEqual(['A', 'B', 'C']);
    expect(transactions.size).toBe(1);
    expect((await codes()).sort()).toEqual(['A', 'B', 'C']);
  });

  it('are all stored but for the one that fails', async () => {
    const { addBin, codes } = await setUp();
    const fail = () => {
      throw new Error('Broken');
    };
    const outcomes = await Promise.allSettled([addBin('A', () => {}), addBin('B', fail), addBin('C', () => {})]);
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect((await codes()).sort()).toEqual(['A', 'C']);
  });
});
