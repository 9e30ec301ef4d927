import { setTimeout as sleep } from 'node:timers/promises';
import { readHead, type Warehouse } from '@/server/warehouse';

const LOOK_EVERY_MS = 150;

interface Waiter {
  seq: number;
  wake(headSeq: number): void;
}

/**
 * Wakes waiting pulls when the sequence moves. Looking at the database sees other processes' writes too. And waking
 * everyone on one beat bounds the work of a busy warehouse: the devices all reach one cursor, and share each page.
 */
export class ChangeWatch {
  private readonly waiters = new Set<Waiter>();
  private looking = false;
  private stopped = false;

  constructor(private readonly warehouse: Warehouse) {}

  /** The sequence once it is past `seq`, or `seq` itself when the time is up or the server stops. */
  past(seq: number, seconds: number): Promise<number> {
    if (this.stopped) return Promise.resolve(seq);
    return new Promise((resolve) => {
      const timer = setTimeout(() => waiter.wake(seq), seconds * 1000);
      const waiter: Waiter = {
        seq,
        wake: (headSeq) => {
          clearTimeout(timer);
          this.waiters.delete(waiter);
          resolve(headSeq);
        },
      };
      this.waiters.add(waiter);
      if (!this.looking) void this.look();
    });
  }

  stop(): void {
    this.stopped = true;
    for (const waiter of this.waiters) waiter.wake(waiter.seq);
  }

  private async look(): Promise<void> {
    this.looking = true;
    while (this.waiters.size > 0) {
      // While the database is away the waiters time out, and their next request reports it.
      const head = await readHead(this.warehouse.queries).catch(() => null);
      for (const waiter of this.waiters) if (head && head.seq > waiter.seq) waiter.wake(head.seq);
      await sleep(LOOK_EVERY_MS);
    }
    this.looking = false;
  }
}
