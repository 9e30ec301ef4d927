import type { Bin, BinKind, Change, Organisation, User } from './records';

export const RECEIVING_BIN_ID = '00000000-0000-7000-8000-000000000001';
export const TOTE_BIN_ID = '00000000-0000-7000-8000-000000000002';
export const DISPATCH_BIN_ID = '00000000-0000-7000-8000-000000000003';
export const ORGANISATION_ID = '00000000-0000-7000-8000-000000000004';

const SYSTEM_BINS: Record<string, BinKind> = {
  [RECEIVING_BIN_ID]: 'receiving',
  [TOTE_BIN_ID]: 'tote',
  [DISPATCH_BIN_ID]: 'dispatch',
};

export function isSystemBin(id: string): boolean {
  return id in SYSTEM_BINS;
}

/** What a new warehouse holds, all at sequence 1. */
export function foundingRecords(admin: Pick<User, 'id' | 'email' | 'createdAt'>): Change[] {
  const user: User = { ...admin, seq: 1, displayName: 'Administrator', role: 'admin', active: true };
  const organisation: Organisation = {
    id: ORGANISATION_ID,
    seq: 1,
    name: null,
    address: null,
    contact: null,
    logoId: null,
  };
  const bins = Object.entries(SYSTEM_BINS).map(([id, kind]): Bin => {
    const code = kind.toUpperCase();
    return { id, seq: 1, code, barcode: code, zone: '', kind, active: true };
  });
  return [
    { table: 'users', id: user.id, row: user },
    { table: 'organisations', id: organisation.id, row: organisation },
    ...bins.map((bin): Change => ({ table: 'bins', id: bin.id, row: bin })),
  ];
}
