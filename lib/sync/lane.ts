import type { Platform } from './platform';
import { ServerError } from './server-link';

const FIRST_RETRY = 1000;
const LONGEST_RETRY = 30_000;

/** Milliseconds until the next step, or null to rest until nudged. */
export type Step = () => Promise<number | null>;

/** Runs one kind of background work a step at a time, and backs off while it fails. */
export class Lane {
  /** Why the last step failed. Null after a success. */
  error: Error | null = null;
  private failures = 0;
  private running = false;
  private wanted: 'nudged' | 'hurried' | null = null;
  private stopped = false;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly platform: Pick<Platform, 'clock' | 'randomBytes' | 'reportFault'>,
    private readonly step: Step,
    private readonly onOutcome: (recovered: boolean) => void,
  ) {}

  /** There is new work. A lane that is backing off goes on doing so. */
  nudge(): void {
    if (this.running) this.wanted ??= 'nudged';
    else if (!this.cancelTimer) this.runAfter(0);
  }

  /** There is reason to think that a try would succeed now. */
  hurry(): void {
    if (this.running) this.wanted = 'hurried';
    else this.runAfter(0);
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer?.();
  }

  private runAfter(delay: number): void {
    this.cancelTimer?.();
    if (!this.stopped) this.cancelTimer = this.platform.clock.after(delay, () => void this.run());
  }

  private async run(): Promise<void> {
    this.cancelTimer = null;
    this.running = true;
    const wasFailing = this.failures > 0;
    let delay: number | null;
    try {
      delay = await this.step();
      this.error = null;
      this.failures = 0;
    } catch (error) {
      this.error = error instanceof Error ? error : new Error(String(error));
      delay = this.backOff();
      if (!(error instanceof ServerError)) this.platform.reportFault(error);
    }
    if (this.wanted === 'hurried' || (this.wanted && delay === null)) delay = 0;
    this.running = false;
    this.wanted = null;
    if (delay !== null) this.runAfter(delay);
    if (!this.stopped) this.onOutcome(wasFailing && !this.error);
  }

  /** Spread out, so that a whole shift does not come back in the same instant. */
  private backOff(): number {
    const longest = Math.min(FIRST_RETRY * 2 ** this.failures++, LONGEST_RETRY);
    return longest * (0.5 + (this.platform.randomBytes(1)[0] ?? 0) / 510);
  }
}
