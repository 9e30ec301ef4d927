import { setImmediate } from 'node:timers/promises';

interface Waiting<Ask, Result> {
  ask: Ask;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Group<Ask, Result> {
  members: Waiting<Ask, Result>[];
  weight: number;
}

interface Terms<Ask, Result> {
  /** Gives a result for each, in order. If it fails, each runs again by itself, so it must be safe to repeat. */
  run(asks: Ask[]): Promise<Result[]>;
  /** A group takes no more past this weight, so that its first is not kept waiting for long. */
  full: number;
  /** A group stays open until this settles. */
  ready?(): Promise<unknown>;
}

/** Requests that wait at the same time share one trip to the database, so that the busier it gets, the less each costs. */
export function gathering<Ask, Result>(terms: Terms<Ask, Result>): (ask: Ask, weight?: number) => Promise<Result> {
  let open: Group<Ask, Result> | undefined;

  async function serve(members: Waiting<Ask, Result>[]): Promise<void> {
    try {
      const results = await terms.run(members.map(({ ask }) => ask));
      members.forEach(({ resolve }, at) => resolve(results[at] as Result));
    } catch (error) {
      if (members.length === 1) members[0]?.reject(error);
      else for (const member of members) void serve([member]);
    }
  }

  async function close(group: Group<Ask, Result>): Promise<void> {
    // Requests that have already arrived get their turn to join.
    await setImmediate();
    await terms.ready?.();
    if (open === group) open = undefined;
    await serve(group.members);
  }

  return (ask, weight = 1) =>
    new Promise((resolve, reject) => {
      if (!open || open.weight + weight > terms.full) void close((open = { members: [], weight: 0 }));
      open.weight += weight;
      open.members.push({ ask, resolve, reject });
    });
}
