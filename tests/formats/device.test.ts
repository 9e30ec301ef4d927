import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { STORE_FORMAT } from '@/lib/store/profile';
import { Device } from '@/lib/sync/device';
import { readPush } from '@/lib/warehouse/pushed-actions';
import { standInPlatform } from '@/tests/support/stand-in-platform';
import { VirtualTime } from '@/tests/support/virtual-time';

/*
 * Each sample is a picker's storage, as a release wrote it: two received packs, an acknowledged put-away of one, and an
 * unsent pick of 4 from it. Never rewrite a sample. A new format gets a new one.
 */
const SAMPLES = readdirSync(import.meta.dirname).filter((name) => /^device-\d+\.json$/.test(name));

async function phoneWith(sample: string) {
  const time = new VirtualTime();
  const platform = standInPlatform({ send: () => Promise.reject(new TypeError('Offline')), clock: time });
  await platform.storage.set(Object.entries(JSON.parse(readFileSync(`${import.meta.dirname}/${sample}`, 'utf8'))));
  await platform.tokens.write('token');
  return { time, platform };
}

test('there is a sample of the format that is written today', () => {
  expect(SAMPLES).toContain(`device-${STORE_FORMAT}.json`);
});

test.each(SAMPLES)('%s opens with its records, its history and its queue', async (sample) => {
  const { time, platform } = await phoneWith(sample);
  const { session, status, store } = await Device.open(platform);
  await time.finish(store.historyLoad);
  expect([session.phase, session.user.displayName, status.label]).toEqual(['ready', 'Picker 1', 'Pending 1']);
  expect(store.records.all('packs').map(({ status, qty }) => `${status} ${qty}`).sort()).toEqual(['picked 4', 'received 10', 'stored 6']);
  expect(store.records.all('movements').map(({ type }) => type).sort()).toEqual(['pick', 'putaway', 'receive', 'receive', 'split']);
  expect(store.remembered.get('work/example')).toBe('["kept"]');

  await store.update({ warehouse: `${store.profile.warehouse}-restored` });
  const resent = readPush(store.outbox.flatMap(({ entries }) => entries));
  expect(resent.map(({ entries, malformed }) => [entries.length, malformed])).toEqual([[1, null], [3, null]]);
});

test('what a newer version saved is refused, and left untouched', async () => {
  const { platform } = await phoneWith(`device-${STORE_FORMAT}.json`);
  await platform.storage.set([['profile', JSON.stringify({ format: STORE_FORMAT + 1 })]]);
  const before = new Map(platform.storage.values);
  await expect(Device.open(platform)).rejects.toThrow(/newer version/);
  expect([platform.storage.values, await platform.tokens.read()]).toEqual([before, 'token']);
});
