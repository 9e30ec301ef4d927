import type { ReactNode } from 'react';

import { CatalogueList } from '@/components/admin/catalogue-list';
import type { User } from '@/lib/warehouse/records';

const byName = ({ displayName }: User): string => displayName.toLowerCase();

export default function UsersScreen(): ReactNode {
  return (
    <CatalogueList
      table="users"
      sortKey={byName}
      face={({ displayName, email, role }) => ({
        title: displayName,
        detail: email,
        badge: role === 'admin' ? { label: 'Admin', tone: 'info' } : undefined,
      })}
    />
  );
}
