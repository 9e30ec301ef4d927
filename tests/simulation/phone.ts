import type { KeyValue } from '@/lib/store/platform';
import { Device } from '@/lib/sync/device';
import type { Platform } from '@/lib/sync/platform';
import { ANDROID_BYTES, MemoryStorage, memoryTokens } from '@/tests/support/stand-in-platform';
import type { Reply } from './host';
import type { World } from './world';

const never = () => new Promise<never>(() => undefined);
export const DAY = 24 * 60 * 60 * 1000;

/** The hardware under one copy of the app: its storage, clock, radio and battery. */
export class Phone {
  readonly storage = new MemoryStorage(ANDROID_BYTES);
  /** Null while the app is not running. */
  device: Device | null = null;
  connected = true;
  skew = 0;
  /** The battery dies just before this many more writes. */
  writesLeft = Infinity;
  /** Its user is in the middle of signing in or out. */
  busy = false;
  /** From the tap on "Sign out" until the next sign-in. */
  signingOut = false;
  /** Writes that failed for no reason, as opposed to a lack of room. */
  glitches = 0;
  private readonly tokens = memoryTokens();
  /** Nothing that an earlier life began can reach storage, the network or a timer again. */
  private life = 0;

  constructor(
    readonly number: number,
    private readonly world: World,
  ) {}

  /** Android's 6 MB are all taken but for this much. */
  leaveRoom(bytes: number) {
    this.storage.capacity = Math.min(ANDROID_BYTES, this.storage.bytes + bytes);
  }

  async open() {
    const life = ++this.life;
    this.device = null;
    this.busy = false;
    try {
      const device = await Device.open(this.platform(() => life === this.life));
      if (life === this.life) this.device = device;
    } catch (error) {
      // The screen offers to try again, which only failing storage may make necessary.
      if (!/disk/.test(String(error))) this.world.fail(error);
      if (life === this.life) this.die();
    }
  }

  die() {
    const life = ++this.life;
    this.device = null;
    this.writesLeft = Infinity;
    this.world.time.after(this.world.chance.between(50, 3000), () => void (life === this.life && this.open()));
  }

  setConnected(connected: boolean) {
    this.connected = connected;
    // The system does not always notice.
    if (this.world.chance.happens(0.7)) this.device?.networkChanged(connected);
  }

  private platform(isAlive: () => boolean): Platform {
    const { time, chance, network, diary, sizes } = this.world;
    const reach = async <T>(work: () => Promise<T>) => {
      if (chance.happens(0.3)) await time.sleep(chance.between(0, chance.happens(0.1) ? 400 : 8));
      return isAlive() ? work() : never();
    };
    const write = (work: () => Promise<void>) =>
      reach(async () => {
        if (--this.writesLeft > 0) return work();
        diary.count('fault: killed between writes');
        this.die();
        return never();
      });
    const put = async (pair: [string, string]) => {
      try {
        if (chance.happens(this.world.trouble / 40)) {
          this.glitches += 1;
          throw new Error('disk I/O error');
        }
        await this.storage.set([pair]);
      } catch (error) {
        diary.count(/full/.test(String(error)) ? 'fault: storage full' : 'fault: write failed');
        diary.excuse(this.number, 'storage gave way');
        throw error;
      }
    };
    const storage: KeyValue = {
      keys: () => reach(async () => chance.shuffled(await this.storage.keys())),
      get: (keys) => reach(() => this.storage.get(keys)),
      set: async (pairs) => {
        for (const pair of chance.shuffled(pairs)) await write(() => put(pair));
      },
      remove: async (keys) => {
        for (const key of chance.shuffled(keys)) await write(() => this.storage.remove([key]));
      },
    };
    const line = { isUp: () => isAlive() && this.connected, onDelivered: this.hear };
    return {
      storage,
      sizes,
      tokens: {
        read: () => reach(this.tokens.read),
        write: (token) => write(() => this.tokens.write(token)),
        clear: () => write(this.tokens.clear),
      },
      clock: {
        now: () => time.now() + this.skew,
        after: (delay, work) => time.after(delay, () => isAlive() && work()),
      },
      send: (url, request) => (isAlive() ? network.send(line, url, request) : never()),
      randomBytes: chance.bytes,
      drawNote: async (_records, { id }, { revision }) => new TextEncoder().encode(`%PDF-${id}/${revision}`),
      reportFault: (error) => /disk/.test(String(error)) || this.world.fail(error),
      fixedServerUrl: 'http://warehouse.test',
    };
  }

  private readonly hear = (path: string, { status, identity, text }: Reply) => {
    const { diary } = this.world;
    const endsSession = status === 401 || (status === 403 && text.includes('"inactive"'));
    if (endsSession && !path.startsWith('/auth/')) diary.excuse(this.number, 'signed out', identity);
    if (path !== '/sync/push' || status !== 200 || !identity) return;
    for (const { id } of JSON.parse(text) as { id: string }[]) {
      const deed = diary.deeds.get(id);
      if (deed) Object.assign(deed, { acknowledgedBy: identity, excuse: this.signingOut ? 'signed out' : null });
    }
  };
}
