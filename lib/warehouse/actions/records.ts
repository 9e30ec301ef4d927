import { checked, FIELDS, type EditableTable, type Fields } from '@/lib/warehouse/fields';
import type { Organisation, Tables } from '@/lib/warehouse/records';
import type { Action } from './scene';

type Plain = Record<string, string | number | boolean | null>;

/** Returns the new record's id. */
export function createRecord<T extends EditableTable>(table: T, fields: Fields<T>): Action<string> {
  return (scene) => {
    const recordId = scene.newId();
    scene.edit({ kind: 'create', table, recordId, fields: checked<Plain>(FIELDS[table], fields) });
    return recordId;
  };
}

/** `before` is the record as the form showed it. Only what differs is sent, so a colleague's other changes stay. */
export function updateRecord<T extends EditableTable>(
  table: T,
  before: Tables[T],
  fields: Partial<Fields<T>>,
): Action<void> {
  return (scene) => {
    const changed = Object.entries(fields as Plain).filter(
      ([name, value]) => value !== undefined && value !== before[name as keyof Tables[T]],
    );
    if (changed.length > 0)
      scene.edit({ kind: 'update', table, recordId: before.id, fields: Object.fromEntries(changed) });
  };
}

export function deleteRecord(
  table: 'purchaseOrders' | 'poLines' | 'salesOrders' | 'soLines',
  recordId: string,
): Action<void> {
  return (scene) => scene.edit({ kind: 'delete', table, recordId });
}

/** A `logo` of null removes it; leaving it out keeps it. */
export function saveOrganisation(
  before: Organisation,
  fields: Omit<Fields<'organisations'>, 'logoId'>,
  logo?: Fields<'logos'> | null,
): Action<void> {
  return (scene) => {
    const logoId = logo && createRecord('logos', logo)(scene);
    updateRecord('organisations', before, { ...fields, logoId })(scene);
  };
}
