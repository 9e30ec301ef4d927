import { setImmediate as afterPromises } from 'node:timers/promises';
import type { Clock } from '@/lib/store/platform';

interface Timer {
  at: number;
  work: () => unknown;
}

/** A clock that moves only when told. Timers run one at a time, each to its end, so a run can be repeated exactly. */
export class VirtualTime implements Clock {
  private time = Date.UTC(2027, 0, 4, 8);
  /** Soonest first. */
  private readonly timers: Timer[] = [];

  now() {
    return this.time;
  }

  /** Work that returns a promise holds time still until that settles, so it must not itself wait on this clock. */
  after(milliseconds: number, work: () => unknown) {
    const timer = { at: this.time + milliseconds, work };
    this.timers.splice(this.timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
    return () => {
      const place = this.timers.indexOf(timer);
      if (place >= 0) this.timers.splice(place, 1);
    };
  }

  sleep(milliseconds: number) {
    return new Promise<void>((resolve) => this.after(milliseconds, resolve));
  }

  /** Stops early, and returns true, as soon as `until` holds. */
  async advance(milliseconds: number, until: () => boolean = () => false) {
    const end = this.time + milliseconds;
    for (await afterPromises(); !until(); await afterPromises()) {
      if ((this.timers[0]?.at ?? Infinity) > end) {
        this.time = end;
        return false;
      }
      const timer = this.timers.shift()!;
      this.time = timer.at;
      await timer.work();
    }
    return true;
  }

  /** Lets time pass until the promise settles. */
  async finish<T>(promise: Promise<T>) {
    let settled = false;
    const note = () => (settled = true);
    promise.then(note, note);
    if (!(await this.advance(600_000, () => settled))) throw new Error('Still waiting after ten minutes.');
    return promise;
  }
}
