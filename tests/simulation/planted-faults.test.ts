import { afterEach, expect, test, vi } from 'vitest';
import { Housekeeper } from '@/lib/store/housekeeper';
import { Journal } from '@/lib/store/journal';
import { LayeredRecords } from '@/lib/store/layered-records';
import { Revisions } from '@/lib/store/revisions';
import { Store } from '@/lib/store/store';
import { NoteUploader } from '@/lib/sync/note-uploader';
import { ServerLink } from '@/lib/sync/server-link';
import * as packs from '@/lib/warehouse/rules/packs';
import * as readRecords from '@/server/database/read-records';
import { simulate } from './simulate';

const MOST_SEEDS = 60;

/** Puts `faulty` in the place of a function, and hands it the true one. */
function plant(owner, name: string, faulty) {
  const original = owner[name];
  vi.spyOn(owner, name).mockImplementation(function (this: unknown, ...given) {
    return faulty.call(this, original.bind(this), ...given);
  });
}

const FAULTS: [string, RegExp, () => void][] = [
  [
    'shows an action as done before it is in the journal',
    /is lost|stopped showing/,
    () =>
      plant(Housekeeper.prototype, 'write', async (write, pairs) =>
        pairs[0][0].startsWith('action/') ? undefined : write(pairs),
      ),
  ],
  [
    'takes a push that got no answer for applied',
    /is lost|stopped showing/,
    () =>
      plant(ServerLink.prototype, 'json', (json, method, path, call) =>
        json(method, path, call).catch((error) => {
          if (path !== '/sync/push') throw error;
          return JSON.parse(call.body).map(({ movement, edit }) => ({ id: (movement ?? edit).id, status: 'applied' }));
        }),
      ),
  ],
  [
    "stops replaying an action on the push's answer alone",
    /stopped showing/,
    () =>
      plant(Store.prototype, 'acknowledge', function (this: Store, acknowledge, verdicts, warehouse) {
        this.replica.records.confirm([], [...verdicts.keys()].at(-1).number);
        return acknowledge(verdicts, warehouse);
      }),
  ],
  [
    'goes on replaying an action that a pull lists as answered',
    /shows an action twice/,
    () =>
      plant(ServerLink.prototype, 'json', async (json, ...call) =>
        Object.assign(await json(...call), { answered: [] }),
      ),
  ],
  [
    'shows each page of a pull as it comes',
    /half an action|shows an action twice|stopped showing/,
    () =>
      plant(ServerLink.prototype, 'json', async (json, ...call) => Object.assign(await json(...call), { more: false })),
  ],
  [
    'ignores deletions',
    /it alone has/,
    () =>
      plant(LayeredRecords.prototype, 'confirm', (confirm, changes, covered) =>
        confirm(
          changes.filter(({ row }) => row),
          covered,
        ),
      ),
  ],
  [
    'leaves changed packs out of its snapshot',
    /differs from the server|half an action/,
    () =>
      plant(Revisions.prototype, 'note', (note, change, before) => change.table === 'packs' || note(change, before)),
  ],
  [
    'does not resend after a restore',
    /is lost|stopped showing/,
    () => plant(Journal.prototype, 'reclaim', async () => undefined),
  ],
  ['never uploads a note', /never came to rest/, () => plant(NoteUploader.prototype, 'upload', async () => undefined)],
  [
    'forgets on the server what it has answered',
    /twice|exactly once|does not bear out|server logged/,
    () => plant(readRecords, 'readAnswers', async () => []),
  ],
  [
    'lets a later scan win over the first',
    /later scan won/,
    () => {
      for (const rule of ['packAsKnown', 'wholePackAsKnown']) {
        plant(packs, rule, (asKnown, booking, entry, statuses) =>
          asKnown(booking, { ...entry, basedOn: undefined }, statuses),
        );
      }
    },
  ],
  [
    'leaves one unit too many in a pack that it splits',
    /another quantity|does not replay|half an action/,
    () => plant(packs, 'withQuantity', (withQuantity, qty) => withQuantity(qty > 0 ? qty + 1 : 0)),
  ],
];

afterEach(() => vi.restoreAllMocks());

test.each(FAULTS)('the simulation catches a product that %s', async (_fault, complaint, plantIt) => {
  plantIt();
  // One fault can break several promises, so the search goes on until the one that it is bound to break.
  let failure = '';
  for (let seed = 1; seed <= MOST_SEEDS && !complaint.test(failure); seed += 1) {
    await simulate(seed).catch((error) => (failure = error.message));
  }
  expect(failure).toMatch(complaint);
  expect(failure).toMatch(/^Seed \d+ failed/);
});
