import type { ReactNode } from 'react';

import { CatalogueList } from '@/components/admin/catalogue-list';
import { isSystemBin } from '@/lib/warehouse/founding';

export default function BinsScreen(): ReactNode {
  return (
    <CatalogueList
      table="bins"
      face={({ id, code, zone, kind }) => ({
        code,
        detail: zone && `Zone ${zone}`,
        badge:
          kind === 'storage' ? undefined : { label: isSystemBin(id) ? 'System bin' : 'Not for storage', tone: 'info' },
      })}
    />
  );
}
