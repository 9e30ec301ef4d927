import type { Profile } from '@/lib/store/profile';
import { Signal } from '@/lib/store/signal';
import { refusal, Store } from '@/lib/store/store';
import { Turns } from '@/lib/store/turns';
import type { SignedIn } from '@/lib/warehouse/protocol';
import type { Outcome } from '@/lib/warehouse/refusal';
import type { Platform } from './platform';
import { readServerAddress } from './server-address';
import { foreignAnswer, ServerError, ServerLink, type Upset } from './server-link';
import { CRAMPED, syncStatus, type SessionState, type SyncStatus } from './status';
import { Sync } from './sync';

const NOTICES = {
  unauthorised: 'You were signed out. Sign in again to carry on.',
  inactive: 'Your account is disabled – contact your administrator.',
};

export interface CodeSent {
  sentTo: 'mail' | 'console';
}

const DONE: Outcome<void> = { ok: true, value: undefined };

function failure(error: unknown): Outcome<never> {
  if (!(error instanceof ServerError))
    return refusal('not_saved', 'This device could not save that. Free some storage and try again.');
  if (error.code === 'not_provisioned')
    return refusal('forbidden', 'Account not provisioned – contact your administrator');
  return refusal(error.status === 0 || error.status >= 500 ? 'unreachable' : 'invalid', error.message);
}

/** The store, the sync and the sign-in, joined. The app runs one; the simulation runs many. */
export class Device {
  /** The records, the session or the sync status may have changed. */
  readonly changed = new Signal();
  private sync: Sync | null = null;
  private notice: string | null = null;
  private closed = false;
  /** Changes of sign-in, role and epoch happen one at a time. */
  private readonly turns = new Turns();

  private constructor(
    private readonly platform: Platform,
    readonly store: Store,
    private token: string | null,
  ) {
    store.changed.listen(() => this.changed.emit());
    store.housekeeper.changed.listen(() => this.changed.emit());
  }

  static async open(platform: Platform): Promise<Device> {
    const token = await platform.tokens.read();
    const device = new Device(platform, await Store.open(platform), token);
    // The token and the profile are two writes, and the app can be killed between them.
    if (!token !== !device.store.profile.user) await device.endSession({});
    device.startSync();
    return device;
  }

  get serverUrl(): string | null {
    return this.platform.fixedServerUrl ?? this.store.profile.serverUrl;
  }

  get session(): SessionState {
    const { profile, replica } = this.store;
    const { serverUrl, notice } = this;
    const blank = { serverUrl, notice, user: null, problem: null, progress: 0 };
    if (!serverUrl) return { ...blank, phase: 'needs-server' };
    if (!profile.user) return { ...blank, phase: 'signed-out' };
    if (replica.position)
      return { ...blank, phase: 'ready', user: replica.records.confirmed('users', profile.user.id) ?? profile.user };
    const { problem = null, received = 0 } = this.sync ?? {};
    return { ...blank, phase: 'first-sync', user: profile.user, problem, progress: received };
  }

  get status(): SyncStatus {
    const problem = this.sync?.problem ?? (this.store.housekeeper.cramped ? CRAMPED : null);
    return syncStatus(this.sync?.online ?? false, this.store.outbox.length, problem);
  }

  /** For calls to the server as the signed-in user. */
  get link(): ServerLink {
    if (!this.sync) throw new ServerError('Sign in first.', 0, 'unreachable');
    return this.sync.link;
  }

  setServerUrl(typed: string): Promise<Outcome<void>> {
    return this.inTurn(async () => {
      const serverUrl = readServerAddress(typed);
      if (!serverUrl)
        return refusal('invalid', 'That is not a server address. It looks like https://stock.example.com.');
      if (serverUrl === this.serverUrl) return DONE;
      if (this.store.profile.user) return refusal('forbidden', 'Sign out before changing the server.');
      const link = new ServerLink(this.platform, serverUrl);
      await link.json('GET', '/health').catch((error: ServerError) => {
        if (link.warehouse || error.status === 0 || error.status >= 500) throw error;
      });
      if (!link.warehouse) throw foreignAnswer();
      await this.store.update({ serverUrl });
      return DONE;
    });
  }

  requestCode(email: string): Promise<Outcome<CodeSent>> {
    const link = new ServerLink(this.platform, this.serverUrl ?? '');
    return link
      .json<CodeSent>('POST', '/auth/request', { body: { email } })
      .then((value) => ({ ok: true, value }), failure);
  }

  signIn(email: string, code: string): Promise<Outcome<void>> {
    return this.inTurn(async () => {
      const link = new ServerLink(this.platform, this.serverUrl ?? '');
      const { token, user } = await link.json<SignedIn>('POST', '/auth/verify', { body: { email, code } });
      if (!link.warehouse) throw foreignAnswer();
      if (this.store.profile.user) await this.leave({ warehouse: link.warehouse });
      try {
        await this.platform.tokens.write(token);
        await this.store.update({ user, warehouse: link.warehouse });
      } catch (error) {
        await this.endSession({});
        throw error;
      }
      this.token = token;
      this.notice = null;
      this.startSync();
      return DONE;
    });
  }

  /** Works offline too. Unsent work stays on the device for its author. */
  signOut(): Promise<Outcome<void>> {
    return this.inTurn(() => this.leave({}).then(() => DONE));
  }

  /** Adds another person's unsent work to the outbox. The server records both names. */
  sendOnBehalf(userId: string): Promise<Outcome<void>> {
    return this.asAdmin(() => this.restartWith({ sendingFor: [...this.store.profile.sendingFor, userId] }));
  }

  discardQueue(userId: string): Promise<Outcome<void>> {
    return this.asAdmin(() => this.store.discardStranded(userId));
  }

  syncNow(): void {
    this.sync?.hurry();
  }

  /** What the platform says of the network is a hint. Sync keeps trying either way. */
  networkChanged(connected: boolean): void {
    if (this.sync && !connected) this.sync.online = false;
    if (!connected) void this.store.housekeeper.save();
    this.syncNow();
    this.changed.emit();
  }

  close(): void {
    this.closed = true;
    this.stopSync();
    this.store.close();
  }

  private inTurn(work: () => Promise<Outcome<void>>): Promise<Outcome<void>> {
    return this.turns.take(work).catch(failure);
  }

  private asAdmin(work: () => Promise<void>): Promise<Outcome<void>> {
    return this.inTurn(async () => {
      if (this.store.profile.user?.role !== 'admin')
        return refusal('forbidden', 'Only an admin can handle another person’s work.');
      await work();
      return DONE;
    });
  }

  private startSync(): void {
    const { token, serverUrl, store } = this;
    const { user, warehouse } = store.profile;
    if (!token || !serverUrl || !user || !warehouse || this.closed) return;
    // By its turn the sign-in may be another one, to which this news does not apply.
    const react = (work: () => Promise<void>): void => {
      this.stopSync();
      this.turns.take(async () => (this.token === token ? work() : undefined)).catch(this.platform.reportFault);
    };
    const onUpset = (upset: Upset): void => react(() => this.recover(upset));
    this.sync = new Sync(
      this.platform,
      store,
      new ServerLink(this.platform, serverUrl, { token, warehouse, onUpset }),
      warehouse,
      {
        onStatus: () => this.changed.emit(),
        onNewRole: (role) => react(() => this.restartWith({ user: { ...user, role }, sendingFor: [] })),
      },
    );
    this.changed.emit();
  }

  private stopSync(): void {
    this.sync?.stop();
    this.sync = null;
  }

  private async restartWith(changes: Partial<Profile>): Promise<void> {
    this.stopSync();
    await this.store.update(changes).finally(() => this.startSync());
  }

  /** The new epoch is taken in either case, which turns what the old one acknowledged back into unsent work. */
  private recover({ warehouse, signedOut, rewound }: Upset): Promise<void> {
    if (rewound) return this.store.rewind().finally(() => this.startSync());
    if (!signedOut) return this.restartWith({ warehouse });
    this.notice = NOTICES[signedOut];
    return this.endSession({ warehouse });
  }

  private leave(changes: Partial<Profile>): Promise<void> {
    const { token, serverUrl } = this;
    const { warehouse } = this.store.profile;
    if (token && serverUrl && warehouse) {
      const link = new ServerLink(this.platform, serverUrl, { token, warehouse, onUpset: () => undefined });
      // Offline, the token cannot be revoked, but it is erased from the only place that held it.
      link.json('POST', '/auth/sign-out').catch(() => undefined);
    }
    return this.endSession(changes);
  }

  private async endSession(changes: Partial<Profile>): Promise<void> {
    this.stopSync();
    this.token = null;
    await this.store.update({ ...changes, user: null, sendingFor: [] }).finally(() => this.platform.tokens.clear());
  }
}
