import { onTestFinished } from 'vitest';
import { Device } from '@/lib/sync/device';
import type { Platform } from '@/lib/sync/platform';
import type { Action } from '@/lib/warehouse/actions/scene';
import { standInPlatform, type MemoryStorage } from './stand-in-platform';
import { STAND_IN_CODE, STAND_IN_URL, StandInServer } from './stand-in-server';
import { VirtualTime } from './virtual-time';

type Parts = Partial<Omit<Platform, 'storage'>> & { storage?: MemoryStorage };

/** The app without its screens, on a clock that the test moves. */
export class TestPhone {
  device!: Device;
  readonly platform;
  private reachable = true;

  constructor(
    private readonly time: VirtualTime,
    server: StandInServer,
    parts: Parts,
  ) {
    const send: Platform['send'] = async (url, request) => {
      const response = this.reachable ? await server.send(url, request) : null;
      if (!response || !this.reachable) throw new TypeError('Network request failed');
      return response;
    };
    this.platform = standInPlatform({ send, clock: time, fixedServerUrl: STAND_IN_URL, ...parts });
    onTestFinished(() => this.device?.close());
  }

  get records() {
    return this.device.store.records;
  }

  get badge() {
    return this.device.status.label;
  }

  /** Kills the app, if it is running, and opens it. */
  async restart() {
    this.device?.close();
    this.device = await this.time.finish(Device.open(this.platform));
  }

  async signIn(email: string) {
    const outcome = await this.time.finish(this.device.signIn(email, STAND_IN_CODE));
    if (!outcome.ok) throw new Error(outcome.refusal.message);
    await this.time.advance(100);
  }

  setReachable(reachable: boolean) {
    this.reachable = reachable;
    this.device.networkChanged(reachable);
  }

  async act<T>(action: Action<T>) {
    const outcome = await this.device.store.perform(action);
    if (!outcome.ok) throw new Error(outcome.refusal.message);
    return outcome.value;
  }

  /** All that its storage holds, as one text to search. */
  stored() {
    return JSON.stringify([...this.platform.storage.values]);
  }
}

export const PICKER = 'picker@example.com';

/** A stand-in server with a picker, two bins, three received packs and an order to pick. */
export async function smallWarehouse() {
  const time = new VirtualTime();
  const server = new StandInServer();
  const { office } = server;
  const picker = office.user(PICKER);
  const bolt = office.product('BOLT-M8');
  const [binA, binB] = [office.bin('A-01'), office.bin('B-01')];
  const received = office.receive(office.purchaseOrder('PO-1', [[bolt, 30]]), 30, 10);
  const stored = office.stock(bolt, binA, 10)[0]!;
  const order = office.salesOrder('SO-1', [[bolt, 10]]);
  await office.push();

  async function phone(email: string | null = PICKER, parts: Parts = {}) {
    const opened = new TestPhone(time, server, parts);
    await opened.restart();
    if (email) await opened.signIn(email);
    return opened;
  }
  const pushes = () => server.log.filter(({ path }) => path === '/sync/push').map(({ body }) => body as object[]);
  return { time, server, office, picker, bolt, binA, binB, received, stored, order, phone, pushes };
}
