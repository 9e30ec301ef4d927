import { sizesOf } from '@/lib/store/platform';
import type { Store } from '@/lib/store/store';
import type { Role } from '@/lib/warehouse/records';
import { Lane } from './lane';
import { NoteUploader } from './note-uploader';
import type { Platform } from './platform';
import { Puller } from './puller';
import { Pusher } from './pusher';
import { ServerError, type ServerLink } from './server-link';

/** The server paces waiting pulls. This only keeps one that is answered at once from spinning. */
const PULL_GAP = 20;

interface Events {
  onStatus(): void;
  onNewRole(role: Role): void;
}

/** Push, pull and note upload for one sign-in, one role and one epoch. When any of those changes, it is replaced. */
export class Sync {
  /** The last pull ran to its end, and no request has gone unanswered since. */
  online = false;
  private readonly puller: Puller;
  private readonly pushes: Lane;
  private readonly pulls: Lane;
  private readonly uploads: Lane;
  private readonly stopListening: () => void;
  /** The number of the last action before this began. */
  private readonly backlog: number;

  constructor(
    platform: Platform,
    private readonly store: Store,
    readonly link: ServerLink,
    warehouse: string,
    private readonly events: Events,
  ) {
    const pusher = new Pusher(store, link, warehouse);
    const uploader = new NoteUploader(store, link, platform.drawNote);
    this.puller = new Puller(store, link, warehouse, sizesOf(platform).movements, events.onNewRole);
    this.backlog = store.journal.lastNumber;

    const push = async (): Promise<number | null> => {
      if (!(await pusher.push(this.online))) return null;
      this.pulls.hurry();
      return 0;
    };
    const upload = async (): Promise<null> => {
      if (this.puller.cursor) await uploader.upload();
      return null;
    };
    this.pushes = new Lane(platform, push, () => this.afterPush());
    this.pulls = new Lane(
      platform,
      () => this.pull(),
      (recovered) => this.afterPull(recovered),
    );
    this.uploads = new Lane(platform, upload, events.onStatus);
    this.stopListening = store.changed.listen(() => store.outbox.length > 0 && this.pushes.nudge());
    this.hurry();
  }

  get received(): number {
    return this.puller.received;
  }

  get problem(): string | null {
    return (this.pushes.error ?? this.pulls.error ?? this.uploads.error)?.message ?? null;
  }

  hurry(): void {
    this.puller.stopWaiting();
    for (const lane of [this.pushes, this.pulls, this.uploads]) lane.hurry();
  }

  stop(): void {
    this.stopListening();
    for (const lane of [this.pushes, this.pulls, this.uploads]) lane.stop();
    this.link.close();
  }

  private async pull(): Promise<number | null> {
    // A pull from the start does not list old answers, so the backlog goes first, or it could be shown twice.
    if (!this.puller.cursor && this.store.acknowledgedThrough < this.backlog) return null;
    await this.store.historyLoad;
    const more = await this.puller.pull(this.online);
    if (more !== false) return 0;
    this.online = true;
    this.uploads.nudge();
    if (this.store.outbox.length > 0) this.pushes.nudge();
    return PULL_GAP;
  }

  private afterPush(): void {
    const { error } = this.pushes;
    if (error instanceof ServerError && error.status === 0) this.online = false;
    this.events.onStatus();
  }

  private afterPull(recovered: boolean): void {
    if (this.pulls.error) this.online = false;
    if (recovered) for (const lane of [this.pushes, this.uploads]) lane.hurry();
    this.events.onStatus();
  }
}
