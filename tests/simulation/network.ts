import type { Incoming, Outgoing } from '@/lib/sync/platform';
import { NEXT_PAGE_HEADER } from '@/lib/warehouse/protocol';
import type { Reply } from './host';
import type { World } from './world';

/** What the network needs of the app at its far end. */
export interface Line {
  isUp(): boolean;
  onDelivered(path: string, reply: Reply): void;
}

type Fault =
  | 'none'
  | 'drop request'
  | 'drop answer'
  | 'repeat'
  | 'delay request'
  | 'delay answer'
  | '401'
  | '403'
  | '413'
  | '500'
  | '500 after commit'
  | 'login page';

const TROUBLE: [number, Fault][] = [
  [3, 'drop request'],
  [4, 'drop answer'],
  [3, 'repeat'],
  [2, 'delay request'],
  [2, 'delay answer'],
  [0.3, '401'],
  [0.3, '403'],
  [0.5, '413'],
  [2, '500'],
  [2, '500 after commit'],
  [0.5, 'login page'],
];

const ERRORS = { '401': 'unauthorized', '403': 'inactive', '413': 'too_large', '500': 'server_error' };

/** Carries requests to the server and answers back, badly. It also holds waiting pulls, which the server would do in real time. */
export class Network {
  private readonly waiting = new Set<() => void>();

  constructor(private readonly world: World) {}

  send(line: Line, url: string, request: Outgoing) {
    const { time, chance, host, diary } = this.world;
    const address = new URL(url);
    const path = address.pathname;
    const wait = Number(address.searchParams.get('wait'));
    address.searchParams.delete('wait');
    const fault = chance.happens(this.world.trouble) ? chance.weighted(TROUBLE) : 'none';
    if (fault !== 'none') diary.count(`fault: ${fault}`);
    const lag = (isDelayed: boolean) => (isDelayed ? chance.between(2000, 25_000) : chance.between(1, 60));

    return new Promise<Incoming>((resolve, reject) => {
      // A lost packet is sometimes noticed at once, and sometimes only by the time-out.
      const lose = () =>
        chance.happens(0.7) && time.after(lag(false), () => reject(new TypeError('Network request failed')));
      const deliver = (reply: Reply) =>
        time.after(lag(fault === 'delay answer'), () => {
          if (fault === 'drop answer' || !line.isUp()) return void lose();
          if (!request.signal.aborted) line.onDelivered(path, reply);
          resolve({
            status: reply.status,
            headers: { get: (name) => (name === NEXT_PAGE_HEADER ? (reply.next ?? null) : reply.identity) },
            text: async () => reply.text,
            arrayBuffer: async () => new TextEncoder().encode(reply.text).buffer,
          });
        });
      const refuse = (status: keyof typeof ERRORS) =>
        deliver({
          status: Number(status),
          identity: host.warehouse.identity,
          text: JSON.stringify({ error: ERRORS[status] }),
        });
      const serve = () => this.serve(address, request);
      const arrive = async () => {
        if (fault === 'login page')
          return deliver({ status: 200, identity: null, text: '<html>Accept the terms</html>' });
        if (fault in ERRORS) return refuse(fault as keyof typeof ERRORS);
        const reply = await serve();
        return fault === '500 after commit' ? refuse('500') : deliver(reply);
      };

      if (fault === 'drop request' || !line.isUp()) return void lose();
      if (fault === 'repeat') time.after(lag(chance.happens(0.5)), serve);
      time.after(lag(fault === 'delay request'), () => {
        if (wait === 0) return arrive();
        const isCaughtUp = address.searchParams.get('since') === `${host.warehouse.identity}.${host.seq}`;
        return this.hold(isCaughtUp ? wait : 0, () => request.signal.aborted || arrive());
      });
    });
  }

  wake() {
    this.waiting.forEach((wake) => wake());
  }

  private hold(seconds: number, go: () => unknown) {
    const { time, chance, pullBeat } = this.world;
    const wake = () => {
      cancel();
      this.waiting.delete(wake);
      time.after(chance.between(0, pullBeat), go);
    };
    const cancel = time.after(seconds * 1000, wake);
    this.waiting.add(wake);
  }

  private async serve({ pathname, search }: URL, request: Outgoing) {
    const { host, diary } = this.world;
    const before = host.seq;
    const reply = await host.handle(pathname + search, request);
    if (pathname === '/sync/push' && reply.status === 200)
      diary.answered(reply.identity!, host.seq, JSON.parse(reply.text));
    if (host.seq !== before) this.wake();
    return reply;
  }
}
