import assert from 'node:assert/strict';
import type { Deed } from './diary';
import { ADMIN_EMAIL } from './host';
import { checkScreen } from './model-screens';
import type { Phone } from './phone';
import { chooseWork } from './work';
import type { World } from './world';

/** Signing in takes several requests, during which the user does nothing else with the phone. */
async function occupy(phone: Phone, work: () => Promise<unknown>) {
  const { device } = phone;
  phone.busy = true;
  await work();
  if (phone.device === device) phone.busy = false;
}

export function signIn({ host }: World, phone: Phone, email: string) {
  const device = phone.device!;
  return occupy(phone, async () => {
    if (!(await device.requestCode(email)).ok) return;
    phone.signingOut = false;
    await device.signIn(email, host.codes.get(email) ?? '');
  });
}

export function signOut({ diary }: World, phone: Phone) {
  const device = phone.device!;
  diary.count('fault: user switched');
  phone.signingOut = true;
  diary.excuse(phone.number, 'signed out', device.store.profile.warehouse);
  return occupy(phone, () => device.signOut());
}

export function anyEmail({ chance, founders }: World) {
  const newcomer = `picker${chance.between(10, 30)}@example.com`;
  return chance.weighted([
    [2, ADMIN_EMAIL],
    [6, chance.oneOf([...founders.values()])],
    [1, newcomer],
  ]);
}

/** An admin deals with what someone else left unsent on this phone. */
export function handOver({ diary }: World, phone: Phone, discard: boolean) {
  const device = phone.device!;
  const { userId } = device.store.stranded[0]!;
  diary.count(discard ? 'queue discarded' : 'queue sent on behalf');
  if (!discard) return occupy(phone, () => device.sendOnBehalf(userId));
  for (const deed of diary.deeds.values()) {
    if (deed.phone === phone.number && deed.userId === userId) deed.excuse = 'discarded';
  }
  return occupy(phone, () => device.discardQueue(userId));
}

/** Tries things until one is possible, or the phone dies. */
export async function work(world: World, phone: Phone) {
  const { chance, diary } = world;
  const device = phone.device!;
  for (let tries = 0; tries < 5 && phone.device === device && device.session.phase === 'ready'; tries += 1) {
    checkScreen(world, phone);
    const { kind, action } = chooseWork(device.session.user!, chance);
    const { glitches } = phone;
    let deed: Deed | undefined;
    const outcome = await device.store.perform((scene) => {
      action(scene);
      if (scene.entries.length > 0)
        deed = diary.add({ kind, phone: phone.number, userId: scene.author.userId, entries: scene.entries });
    });
    if (!deed) continue;
    deed.shown = outcome.ok ? 'done' : 'failed';
    if (outcome.ok) return diary.count(kind);
    if (outcome.refusal.code !== 'not_saved' || phone.glitches > glitches) continue;
    diary.count('scan refused for lack of room');
    assert.equal(device.store.snapshot.manifest?.history.length ?? 0, 0, 'A scan failed while history took up room.');
  }
}
