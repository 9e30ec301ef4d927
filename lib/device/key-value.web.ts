import type { KeyValue } from '@/lib/store/platform';
import { createStore, getMany, keys, promisifyRequest, set } from 'idb-keyval';
import { v4 as drawUuid } from 'uuid';
import { randomBytes } from './random';

const NAME = 'warehouse-stock';
const WRITER = 'writing-tab';
const database = createStore(NAME, 'values');
const tabs = new BroadcastChannel(NAME);

/**
 * The tab that opened last is the one that writes. Each write checks that in its own transaction, so a frozen tab
 * that missed the news cannot write either. Web Locks would not do: browsers withhold them on plain HTTP.
 */
export async function openKeyValue(onTakenOver: () => void): Promise<KeyValue> {
  const tab = drawUuid({ random: randomBytes(16) });
  const write = (change: (values: IDBObjectStore) => void): Promise<void> =>
    database('readonly', async ({ name, transaction: { db } }) => {
      // By default a browser reports a commit before it is on the disk.
      const transaction = db.transaction(name, 'readwrite', { durability: 'strict' });
      const values = transaction.objectStore(name);
      const writer = values.get(WRITER);
      writer.onsuccess = () => {
        if (writer.result === tab) return change(values);
        transaction.abort();
        onTakenOver();
      };
      await promisifyRequest(transaction);
    });

  // An empty write is enough to find out who holds the storage now.
  tabs.onmessage = () => void write(() => undefined).catch(() => undefined);
  await set(WRITER, tab, database);
  tabs.postMessage(tab);
  // Asks the browser not to evict the queue when the disk runs low. It is offered on HTTPS only.
  void navigator.storage?.persist();

  return {
    keys: () => keys<string>(database),
    get: async (wanted) => (await getMany<string | undefined>(wanted, database)).map((value) => value ?? null),
    set: (pairs) => write((values) => pairs.forEach(([key, value]) => values.put(value, key))),
    remove: (unwanted) => write((values) => unwanted.forEach((key) => values.delete(key))),
  };
}
