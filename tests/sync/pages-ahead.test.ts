import { expect, onTestFinished, test, vi } from 'vitest';
import { Device } from '@/lib/sync/device';
import type { Incoming } from '@/lib/sync/platform';
import { listed, openSite } from '@/tests/support/server-site';
import { standInPlatform } from '@/tests/support/stand-in-platform';

/** A first sync of many pages. `read` stands between the device and each page's body. */
async function firstSync(read: (answer: Response, asked: string[]) => Promise<string>) {
  const { server, admin, office, send } = await openSite('SQLite', { conditions: { pageRows: 4 } });
  for (let at = 0; at < 30; at += 1) office.product(`P-${at}`);
  await send();

  const asked: string[] = [];
  async function carry(url: string, request): Promise<Incoming> {
    if (!url.includes('/sync/pull')) return fetch(url, request);
    asked.push(new URL(url).searchParams.get('since') ?? 'start');
    const answer = await fetch(url, request);
    const { status, headers } = answer;
    return { status, headers, text: () => read(answer, asked), arrayBuffer: () => answer.arrayBuffer() };
  }
  const device = await Device.open(standInPlatform({ send: carry, fixedServerUrl: server.url }));
  onTestFinished(() => device.close());
  await device.requestCode(admin.user.email);
  await device.signIn(admin.user.email, server.codeFor(admin.user.email));
  await vi.waitFor(() => expect(device.session.phase).toBe('ready'), { timeout: 20_000 });
  expect(listed(device.store.replica.records.shown)).toEqual(listed(await admin.records()));
  return asked;
}

test('asks for two more pages, and no further, while one is still being read', async () => {
  let askedMeanwhile: number | undefined;
  let isFirst = true;
  const asked = await firstSync(async (answer, soFar) => {
    if (!isFirst) return answer.text();
    isFirst = false;
    await vi.waitFor(() => expect(soFar.length).toBeGreaterThanOrEqual(3), { timeout: 10_000 });
    await new Promise((resolve) => setTimeout(resolve, 200));
    askedMeanwhile = soFar.length;
    return answer.text();
  });
  expect(askedMeanwhile).toBe(3);
  expect(new Set(asked).size).toBe(asked.length);
});

test('asks again for the pages after one that broke off, as they are older than its second copy', async () => {
  let read = 0;
  const asked = await firstSync((answer) => ((read += 1) === 1 ? Promise.reject(new Error('Lost')) : answer.text()));
  expect(asked.slice(3, 6)).toEqual(asked.slice(0, 3));
});
