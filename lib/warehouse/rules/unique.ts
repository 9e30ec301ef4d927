import { indexKey, type Records, type RuleIndex } from '@/lib/warehouse/indexes';
import type { Row } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';

export function requireUnique(records: Records, index: RuleIndex, row: Row, field: string, message: string): void {
  const key = indexKey(index, row);
  if (key !== null && records.find(index, key).some(({ id }) => id !== row.id)) refuse('duplicate', message, field);
}
