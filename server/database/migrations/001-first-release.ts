import type { Dialect } from '@/server/database/schema';

/*
 * A released migration never changes, and reads nothing from the rest of the code: a later release still runs it,
 * on a new database and to load an old backup.
 */

/** Each table of records, with the columns that it is looked up by. */
const INDEXED: Record<string, string[]> = {
  users: ['userByEmail', 'activeAdmins'],
  organisations: [],
  logos: [],
  products: ['productBySku', 'productByBarcode', 'productByCartonBarcode'],
  bins: ['binByCode', 'binByBarcode'],
  purchaseOrders: ['purchaseOrderByNumber'],
  poLines: ['poLinesByOrder'],
  receipts: ['receiptsByOrder'],
  packs: ['packByBarcode', 'packsByBin', 'packsByReceipt', 'packsBySoLine'],
  salesOrders: ['salesOrderByNumber'],
  soLines: ['soLinesByOrder'],
  pickSessions: ['pickSessionsByOrder', 'startedAt', 'pickerId'],
  dispatches: ['dispatchByNoteNumber'],
  rejections: ['openRejections', 'openRejectionsByOrder'],
};
const SEARCHED = ['purchaseOrders', 'receipts', 'packs', 'salesOrders', 'dispatches'];
const UNIQUE = ['packByBarcode', 'dispatchByNoteNumber'];
const HISTORY_KEYS = ['pack', 'child', 'product', 'fromBin', 'toBin', 'type', 'at'];
const APPEND_ONLY = 'Movements are never changed or deleted';

export function firstRelease(dialect: Dialect): string[] {
  const postgres = dialect === 'postgres';
  const key = postgres ? 'text collate "C"' : 'text';
  // Only the word "integer" makes SQLite keep the rows themselves in the order of their primary key.
  const long = postgres ? 'bigint' : 'integer';
  const keyed = postgres ? '' : 'without rowid';

  const records = Object.entries(INDEXED).flatMap(([table, indexed]) => {
    const lookups = [...indexed, ...(SEARCHED.includes(table) ? ['search'] : [])].map((name) => `"${name}" ${key}`);
    const columns = [`id ${key} primary key`, `seq ${long} not null`, 'live integer not null', ...lookups, 'json text'];
    return [
      `create table "${table}" (${columns.join(', ')})`,
      `create index "${table}BySeq" on "${table}" (live, seq)`,
      ...indexed.map(
        (name) =>
          `create ${UNIQUE.includes(name) ? 'unique ' : ''}index "${name}Index" on "${table}" ("${name}")
           where "${name}" is not null`,
      ),
    ];
  });

  const ledger = [
    `create table movements (seq ${long} primary key, bucket integer not null,
       ${HISTORY_KEYS.map((name) => `"${name}" ${long}`).join(', ')}, json text not null)`,
    ...HISTORY_KEYS.map(
      (name) =>
        `create index "movementsBy_${name}" on movements (bucket, "${name}"${postgres ? ', seq' : ''})
         where "${name}" is not null`,
    ),
    ...(postgres
      ? [
          `create function refuse_change() returns trigger language plpgsql
           as $$ begin raise exception '${APPEND_ONLY}'; end $$`,
          `create trigger movements_stay before update or delete or truncate on movements
           for each statement execute function refuse_change()`,
        ]
      : ['update', 'delete'].map(
          (change) =>
            `create trigger movements_refuse_${change} before ${change} on movements
             begin select raise(abort, '${APPEND_ONLY}'); end`,
        )),
  ];

  return [
    `create table warehouse (id ${key} primary key, epoch text not null, seq ${long} not null)`,
    ...records,
    ...ledger,
    `create table answers (seq ${long} primary key, id ${key} not null unique, reason text,
       "senderId" text not null, "authorId" text not null, "deviceId" ${key})`,
    `create index "answersByDevice" on answers ("deviceId", seq) where "deviceId" is not null`,
    `create table files (id ${key} primary key, "userId" text not null, bytes ${postgres ? 'bytea' : 'blob'} not null)`,
    `create table tokens (id ${key} primary key, "userId" text not null, "createdAt" text not null) ${keyed}`,
    `create table codes ("userId" ${key} not null, source text not null, hash text not null,
       "expiresAt" ${long} not null, tries integer not null, primary key ("userId", source)) ${keyed}`,
    `create table allowances ("userId" ${key} primary key, "endsAt" ${long} not null,
       asked integer not null, missed integer not null) ${keyed}`,
  ];
}
