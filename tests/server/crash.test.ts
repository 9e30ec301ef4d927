import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { putAway } from '@/lib/warehouse/actions/storing';
import { bodyOf, type Entry } from '@/lib/warehouse/entries';
import { useCommand } from '@/tests/support/server-process';
import { callsOf, DATABASES, moveIn, scratchDatabase } from '@/tests/support/server-site';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);
const DEVICES = 4;
const PACKS_A_DEVICE = 25;

const { run, start } = useCommand();

it.each(DATABASES)(
  `loses no acknowledged scan when it is killed ${ROUNDS} times under load, on %s`,
  async (kind) => {
    const database = await scratchDatabase(kind);
    let server = await start(database);
    const { admin, office, send } = await moveIn(server);
    const bins = [office.bin('A-01'), office.bin('A-02')];
    const packs = office.stock(office.product('BOLT'), bins[0]!, DEVICES * PACKS_A_DEVICE, 1);
    await send();
    const devices = Array.from({ length: DEVICES }, (_, at) => ({
      floor: office.fork(),
      own: packs.slice(at * PACKS_A_DEVICE, (at + 1) * PACKS_A_DEVICE),
      unanswered: [] as Entry[],
    }));
    const acknowledged = new Set<string>();

    /** Pushes until the server dies. As a device does, it first resends what got no answer, and nothing else. */
    async function scan(device: (typeof devices)[number], onAnswer: () => void) {
      for (let turn = 0; turn < 10_000; turn += 1) {
        if (device.unanswered.length === 0) {
          for (const { id } of device.own.slice(0, 1 + ((turn * 7) % PACKS_A_DEVICE))) {
            const pack = device.floor.get('packs', id);
            device.floor.act(
              putAway(
                pack,
                bins.find((bin) => bin.id !== pack.binId)!,
              ),
            );
          }
          device.unanswered = device.floor.takeEntries();
        }
        const answer = await server
          .call('POST', '/sync/push', { token: admin.token, body: device.unanswered })
          .catch(() => null);
        if (!answer) return;
        expect(answer.body).toEqual(device.unanswered.map((entry) => ({ id: bodyOf(entry).id, status: 'applied' })));
        for (const entry of device.unanswered.splice(0)) acknowledged.add(bodyOf(entry).id);
        onAnswer();
      }
    }

    for (let round = 0; round < ROUNDS; round += 1) {
      let flowing = () => {};
      const firstAnswer = new Promise<void>((resolve) => (flowing = resolve));
      const load = Promise.all(devices.map((device) => scan(device, flowing)));
      await Promise.race([firstAnswer, load]);
      await sleep(20 + ((round * 37) % 150));
      await server.end('SIGKILL');
      await load;
      server = await start(database);
    }

    const stored: string[] = [];
    for (let next = ''; next !== null;) {
      const page = await callsOf(server, admin.token).get(`/movements?type=move&limit=5000&before=${next}`);
      stored.push(...page.movements.map(({ id }: { id: string }) => id));
      next = page.next;
    }
    expect(acknowledged.size).toBeGreaterThanOrEqual(ROUNDS);
    const distinct = new Set(stored);
    expect(distinct.size).toBe(stored.length);
    expect([...acknowledged].filter((id) => !distinct.has(id))).toEqual([]);
    expect(await run(['check'], database)).toMatchObject({ status: 0 });
    if (process.env.KILL_ROUNDS) console.log(`${kind}: ${ROUNDS} kills, ${acknowledged.size} scans acknowledged.`);
  },
  60_000 + ROUNDS * 20_000,
);
