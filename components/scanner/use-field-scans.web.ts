import type { FieldScans } from './listeners';

/** In the browser, the key catcher sees every key first, and reads the field's wish from `data-scans`. */
export function useFieldScans(scans: FieldScans): { dataSet: { scans: FieldScans } } {
  return { dataSet: { scans } };
}
