import { bodyOf, schemaFor, type Entry } from './entries';
import { id as idSchema } from './fields';
import type { Refusal } from './refusal';

/** One action as it arrived. Nothing in it is trusted yet. */
export interface PushedAction {
  /** One for each entry sent, null where none could be read. */
  ids: (string | null)[];
  /** The entries that could be read. */
  entries: Entry[];
  deviceId: string;
  malformed: Refusal | null;
}

interface Loose {
  actionId?: unknown;
  movement?: { id?: unknown } | null;
  edit?: { id?: unknown } | null;
}

function addEntry(action: PushedAction, sent: Loose): void {
  const read = schemaFor(sent).safeParse(sent);
  if (read.success) {
    action.ids.push(bodyOf(read.data).id);
    action.entries.push(read.data);
    action.deviceId = read.data.deviceId;
    return;
  }
  action.ids.push(idSchema.safeParse((sent.movement ?? sent.edit)?.id).data ?? null);
  const issue = read.error.issues[0];
  action.malformed ??= { code: 'malformed', message: `${issue?.path.join('.')}: ${issue?.message}`.slice(0, 500) };
}

/** Groups a push into actions, and reads each entry by itself, so that a bad one spoils only its own action. */
export function readPush(pushed: readonly object[]): PushedAction[] {
  const actions: PushedAction[] = [];
  let action: PushedAction | undefined;
  let actionId: unknown;
  for (const sent of pushed as Loose[]) {
    if (!action || !sent.actionId || sent.actionId !== actionId) {
      actions.push((action = { ids: [], entries: [], deviceId: '', malformed: null }));
    }
    actionId = sent.actionId;
    addEntry(action, sent);
  }
  return actions;
}
