import type { Holdings } from '@/lib/warehouse/indexes';
import { userNameOf } from '@/lib/warehouse/lookups';
import { sortedBy } from '@/lib/warehouse/ordering';
import type { PickSession, User } from '@/lib/warehouse/records';
import type { Columns } from './csv';
import { isWithin, type Span } from '@/lib/warehouse/days';

const HOUR = 3_600_000;

export interface PickerFigures {
  userId: string;
  name: string;
  sessions: number;
  hours: number;
  linesCompleted: number;
  scansAccepted: number;
  scanErrors: number;
  /** Null where there is no time to divide by. */
  linesPerHour: number | null;
  /** From 0 to 1. Null where there was no scan. */
  errorRate: number | null;
}

/**
 * A session counts on the day that it started. It lasts until its last scan, so an abandoned one stops growing.
 * An admin gets all active staff, also those who did not pick, and anyone else who did. Staff hold only their own sessions.
 */
export function pickingEfficiency(
  records: Holdings,
  sessions: readonly PickSession[],
  span: Span,
  viewer: User,
): PickerFigures[] {
  const listed =
    viewer.role === 'admin' ? records.all('users').filter(({ active, role }) => active && role === 'staff') : [viewer];
  const byUser = new Map(listed.map(({ id }): [string, PickSession[]] => [id, []]));
  for (const session of sessions) {
    if (!isWithin(session.startedAt, span)) continue;
    const own = byUser.get(session.userId) ?? [];
    own.push(session);
    byUser.set(session.userId, own);
  }
  const figures = Array.from(byUser, ([userId, own]): PickerFigures => {
    const total = (of: (session: PickSession) => number): number => own.reduce((sum, session) => sum + of(session), 0);
    const hours =
      total((session) => Date.parse(session.finishedAt ?? session.lastScanAt) - Date.parse(session.startedAt)) / HOUR;
    const linesCompleted = total((session) => session.linesCompleted);
    const scansAccepted = total((session) => session.scansAccepted);
    const scanErrors = total((session) => session.scanErrors);
    const scans = scanErrors + scansAccepted;
    return {
      userId,
      name: userNameOf(records, userId),
      sessions: own.length,
      hours,
      linesCompleted,
      scansAccepted,
      scanErrors,
      linesPerHour: hours > 0 ? linesCompleted / hours : null,
      errorRate: scans > 0 ? scanErrors / scans : null,
    };
  });
  return sortedBy(figures, ({ name }) => name);
}

function rounded(value: number | null, places: number): number | null {
  return value === null ? null : Number(value.toFixed(places));
}

export const PICKING_COLUMNS = {
  User: ({ name }) => name,
  Sessions: ({ sessions }) => sessions,
  Hours: ({ hours }) => rounded(hours, 2),
  'Lines completed': ({ linesCompleted }) => linesCompleted,
  'Lines per hour': ({ linesPerHour }) => rounded(linesPerHour, 1),
  'Scans accepted': ({ scansAccepted }) => scansAccepted,
  'Scan errors': ({ scanErrors }) => scanErrors,
  'Error rate %': ({ errorRate }) => rounded(errorRate && errorRate * 100, 1),
} satisfies Columns<PickerFigures>;
