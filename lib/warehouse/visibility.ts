import type { Table, Tables, User } from './records';

const FOR_STAFF: { [T in Table]?: (row: Tables[T], viewer: User) => Tables[T] | null } = {
  users: (user, viewer) => (user.id === viewer.id ? user : { ...user, email: '' }),
  pickSessions: (session, viewer) => (session.userId === viewer.id ? session : null),
  // A rejection on an order warns everyone who works on that order.
  rejections: (rejection, viewer) => (rejection.userId === viewer.id || rejection.orderId ? rejection : null),
};

/** False where `shownTo` would return every row as it is. */
export function isRestricted(viewer: User, table: Table): boolean {
  return viewer.role !== 'admin' && table in FOR_STAFF;
}

/** The record as that user may see it, or null. */
export function shownTo<T extends Table>(viewer: User, table: T, row: Tables[T]): Tables[T] | null {
  const restrict = viewer.role === 'admin' ? undefined : FOR_STAFF[table];
  return restrict ? restrict(row, viewer) : row;
}
