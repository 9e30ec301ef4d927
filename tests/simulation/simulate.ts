import assert from 'node:assert/strict';
import { ANDROID_BYTES } from '@/tests/support/stand-in-platform';
import type { Verdict } from './diary';
import { ADMIN_EMAIL } from './host';
import { checkLedger, readBooks } from './model-books';
import { checkDeeds } from './model-deeds';
import { checkAgreement, checkScreen } from './model-screens';
import { anyEmail, handOver, signIn, signOut, work } from './people';
import { DAY, type Phone } from './phone';
import { World } from './world';

/** A shift full of trouble, then calm, then the reckoning. */
class Shift {
  private backup: { lines: string[]; verdicts: Map<string, Verdict> } | null = null;

  constructor(private readonly world: World) {}

  async run() {
    const { chance, time, phones } = this.world;
    await this.world.found();
    await this.backUp();
    const turns = chance.weighted([
      [6, 60],
      [3, 100],
      [0.3, 400],
    ]);
    const restores = chance.oneOf([0, 0, 1, 2]);
    for (const phone of phones) this.begin(phone.open().then(() => this.use(phone)));
    await time.advance(1000);
    for (let turn = 0; turn < turns; turn += 1) {
      if (restores > 0 && chance.happens(1 / turns)) await this.backUp();
      if (chance.happens((2 * restores * turn) / turns ** 2)) await this.restore();
      if (chance.happens(0.2)) this.mishap(chance.oneOf(phones));
      // Two taps can land before the first is saved.
      const phone = chance.oneOf(phones);
      for (let taps = chance.happens(0.1) ? 2 : 1; taps > 0; taps -= 1) this.begin(this.use(phone));
      await time.advance(chance.between(0, 250));
      this.raiseFaults();
    }
    await this.calmDown();
    await this.reckon();
  }

  private begin(promise: Promise<unknown> | undefined) {
    promise?.catch(this.world.fail);
  }

  private raiseFaults() {
    if (this.world.faults.length > 0) throw this.world.faults[0];
  }

  private use(phone: Phone) {
    const { world } = this;
    if (!phone.device || phone.busy) return undefined;
    const { phase, user } = phone.device.session;
    if (phase === 'signed-out') return signIn(world, phone, anyEmail(world));
    if (user?.role === 'admin' && phone.device.store.stranded.length > 0 && world.chance.happens(0.5)) {
      return handOver(world, phone, world.chance.happens(0.2));
    }
    return work(world, phone);
  }

  private mishap(phone: Phone) {
    const { chance, diary, time } = this.world;
    const goOffline = () => {
      diary.count('fault: offline');
      phone.setConnected(false);
      time.after(chance.between(1000, 20_000), () => phone.setConnected(true));
    };
    const setClock = () => {
      diary.count('fault: clock jumped');
      const jump = chance.oneOf([-30 * DAY, -DAY / 24, DAY / 24, 8 * DAY]);
      phone.skew += jump;
      if (jump > 7 * DAY) diary.excuse(phone.number, 'older than seven days');
    };
    chance.weighted<() => unknown>([
      [3, goOffline],
      [5, () => (phone.writesLeft = chance.between(1, 8))],
      [1, () => phone.die()],
      [1.5, () => phone.device?.session.user && !phone.busy && this.begin(signOut(this.world, phone))],
      [1, setClock],
      [0.5, () => phone.leaveRoom(chance.between(0, 5000))],
    ])();
  }

  private async backUp() {
    const { host, diary } = this.world;
    this.backup = { lines: await host.backUp(), verdicts: new Map(diary.verdictsOf(host.warehouse.identity)) };
  }

  private async restore() {
    const { host, diary, network } = this.world;
    diary.count('fault: backup restored');
    await host.start(this.backup!.lines);
    diary.verdicts.set(host.warehouse.identity, new Map(this.backup!.verdicts));
    network.wake();
  }

  private isAtRest({ device, busy }: Phone) {
    const { host } = this.world;
    if (!device || busy || device.status.label !== 'Synced' || device.store.stranded.length > 0) return false;
    const { records, replica, profile } = device.store;
    const owesNote = records
      .all('dispatches')
      .some(({ revisions }) => revisions.some(({ deviceId, fileKey }) => deviceId === profile.deviceId && !fileKey));
    return replica.position?.cursor === `${host.warehouse.identity}.${host.seq}` && !owesNote;
  }

  /** The faults end. Everyone signs in, and an admin sends whatever was left behind. */
  private async calmDown() {
    const { world } = this;
    const { phones, time } = world;
    world.trouble = 0;
    for (const phone of phones) {
      phone.writesLeft = Infinity;
      phone.storage.capacity = ANDROID_BYTES;
      phone.setConnected(true);
    }
    const deadline = time.now() + 300_000;
    for (let restingSince = time.now(); time.now() - restingSince < 2000; await time.advance(500)) {
      this.raiseFaults();
      const restless = phones.filter((phone) => !this.isAtRest(phone));
      if (restless.length > 0) restingSince = time.now() + 500;
      const states = () =>
        JSON.stringify(restless.map(({ number, device }) => [number, device?.session.phase, device?.status]));
      if (time.now() > deadline) assert.fail(`Phones never came to rest: ${states()}`);
      for (const phone of restless.filter(({ device, busy }) => device && !busy)) {
        const { session, store } = phone.device!;
        if (!session.user) this.begin(signIn(world, phone, ADMIN_EMAIL));
        else if (store.stranded.length > 0)
          this.begin(session.user.role === 'admin' ? handOver(world, phone, false) : signOut(world, phone));
      }
    }
  }

  private async reckon() {
    const { host, diary, phones, time } = this.world;
    const { queries } = host.warehouse;
    const books = await readBooks(queries);
    const answers = await queries.selectFrom('answers').select('id').execute();
    checkLedger(books, checkDeeds(diary, books, new Set(answers.map(({ id }) => id))));

    const files = new Map(
      (await queries.selectFrom('files').selectAll().execute()).map(({ id, bytes }) => [id, String(bytes)]),
    );
    for (const { id, revisions } of books.dispatches.values()) {
      for (const { revision, fileKey } of revisions)
        assert.equal(files.get(fileKey!), `%PDF-${id}/${revision}`, 'A note is not on the server.');
    }

    for (const phone of phones) {
      checkScreen(this.world, phone);
      checkAgreement(books, phone, 'at rest');
      phone.connected = false;
    }
    const restart = async (phone: Phone) => {
      await phone.device!.store.housekeeper.save();
      await phone.open();
      await phone.device!.store.historyLoad;
      assert.equal(phone.device!.session.phase, 'ready', `Phone ${phone.number} cannot open offline.`);
      checkAgreement(books, phone, 'after a restart');
    };
    await time.finish(Promise.all(phones.map(restart)));
    this.raiseFaults();
  }
}

/** Throws, naming the seed, if any promise of the product is broken. Returns what happened. */
export async function simulate(seed: number) {
  const world = new World(seed);
  try {
    await new Shift(world).run();
    return world.diary;
  } catch (cause) {
    const again = `SIMULATION_FIRST_SEED=${seed} SIMULATION_SEEDS=1 npx vitest run tests/simulation/seeds`;
    throw new Error(`Seed ${seed} failed: ${(cause as Error).message}\nRun it again with: ${again}`, { cause });
  } finally {
    await world.host.stop();
  }
}
