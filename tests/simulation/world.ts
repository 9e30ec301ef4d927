import type { SIZES } from '@/lib/store/platform';
import type { SignedIn } from '@/lib/warehouse/protocol';
import { VirtualTime } from '@/tests/support/virtual-time';
import { TestWarehouse } from '@/tests/support/warehouse';
import { Chance } from './chance';
import { Diary } from './diary';
import { ADMIN_EMAIL, Host } from './host';
import { Network } from './network';
import { DAY, Phone } from './phone';
import { WITNESS_ORDER } from './work';

/** One warehouse, its phones and the conditions that they work in, all drawn from a seed. */
export class World {
  readonly chance: Chance;
  readonly time = new VirtualTime();
  readonly diary = new Diary();
  readonly network = new Network(this);
  readonly host: Host;
  readonly phones: Phone[];
  readonly sizes: typeof SIZES;
  /** The longest that a waiting pull takes to hear of a change. */
  readonly pullBeat: number;
  /** The share of requests that meet a fault. */
  trouble: number;
  /** Those who are in every backup, by id. */
  readonly founders = new Map<string, string>();
  readonly faults: unknown[] = [];

  constructor(seed: number) {
    const chance = (this.chance = new Chance(seed));
    const movements = chance.oneOf([8, 25, 50_000, 50_000]);
    this.sizes = {
      movements,
      pageLength: chance.oneOf([1500, 6000, 20_000, 170_000]),
      filedTogether: chance.oneOf([1, 1, 3, 40]),
    };
    this.pullBeat = chance.oneOf([1500, 4000]);
    this.trouble = chance.oneOf([0.03, 0.1, 0.25]);
    const pageRows = chance.oneOf([12, 40, 10_000, 10_000]);
    this.host = new Host(
      { now: () => this.time.now(), randomBytes: chance.bytes, deviceMovements: movements, pageRows },
      this.fail,
    );
    this.phones = Array.from({ length: chance.between(8, 10) }, (_, number) => new Phone(number, this));
    for (const phone of this.phones) {
      if (chance.happens(0.4)) phone.skew = chance.between(-400 * DAY, 400 * DAY);
      if (chance.happens(0.25)) phone.leaveRoom(chance.between(8000, 90_000));
    }
  }

  readonly fail = (fault: unknown) => void this.faults.push(fault);

  /** Starts the server with work waiting at every step. */
  async found() {
    await this.host.start();
    await this.post('/auth/request', { email: ADMIN_EMAIL });
    const { token, user }: SignedIn = await this.post('/auth/verify', {
      email: ADMIN_EMAIL,
      code: this.host.codes.get(ADMIN_EMAIL),
    });
    const office = new TestWarehouse(user);
    Object.assign(office.author, { now: () => this.time.now(), randomBytes: this.chance.bytes });
    const colleagues = ['admin', 'staff', 'staff', 'staff'] as const;
    const users = [user, ...colleagues.map((role, at) => office.user(`${role}${at}@example.com`, { role }))];
    for (const { id, email } of users) this.founders.set(id, email);
    const [bolt, nut] = [office.product('BOLT'), office.product('NUT')];
    const [first, second] = [office.bin('A-01'), office.bin('A-02'), office.bin('A-03')];
    office.stock(bolt, first, 15, 5);
    office.stock(nut, second, 8, 4);
    office.receive(
      office.purchaseOrder('PO-1', [
        [bolt, 30],
        [nut, 12],
      ]),
      8,
      4,
    );
    office.purchaseOrder('PO-2', [[nut, 10]], { allowOverReceipt: true });
    office.salesOrder('SO-1', [[bolt, 4]]);
    office.salesOrder('SO-2', [
      [bolt, 7],
      [nut, 4],
    ]);
    office.salesOrder('SO-3', [[nut, 2]]);
    office.salesOrder(WITNESS_ORDER, [[nut, 1]]);

    const entries = office.takeEntries();
    await this.post('/sync/push', entries, { authorization: `Bearer ${token}` });
    this.diary.add({ kind: 'founding', phone: -1, userId: user.id, entries }).shown = 'done';
  }

  private async post(path: string, body: unknown, headers = {}) {
    const request = {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    };
    return JSON.parse((await this.host.handle(path, request)).text);
  }
}
