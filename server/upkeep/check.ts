import { LedgerReplay } from '@/lib/warehouse/ledger';
import type { Movement, Pack } from '@/lib/warehouse/records';
import { counted } from '@/lib/warehouse/wording';
import { inSnapshot, type Database } from '@/server/database/connect';
import { parseRows } from '@/server/database/read-records';
import type { MovementRow, RecordRow } from '@/server/database/schema';
import { readInOrder } from './backup';

export interface LedgerCheck {
  movements: number;
  packs: number;
  mismatches: string[];
}

/** Replays every Movement, and compares the outcome with every pack. */
export function checkLedger(database: Database): Promise<LedgerCheck> {
  return inSnapshot(database, async (snapshot) => {
    const replay = new LedgerReplay();
    const check: LedgerCheck = { movements: 0, packs: 0, mismatches: [] };
    for await (const rows of readInOrder<MovementRow>(snapshot, 'movements')) {
      for (const movement of parseRows<Movement>(rows)) replay.add(movement);
      check.movements += rows.length;
    }
    for await (const rows of readInOrder<RecordRow>(snapshot, 'packs')) {
      const packs = parseRows<Pack>(rows);
      check.mismatches.push(...packs.flatMap((pack) => replay.mismatch(pack) ?? []));
      check.packs += packs.length;
    }
    if (replay.size !== check.packs) {
      check.mismatches.push(
        `The ledger has ${counted(replay.size, 'pack')}, the stock ${counted(check.packs, 'pack')}.`,
      );
    }
    return check;
  });
}
