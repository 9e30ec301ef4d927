import type { ReactNode } from 'react';

import { CatalogueList } from '@/components/admin/catalogue-list';

export default function UsersScreen(): ReactNode {
  return (
    <CatalogueList
      table="users"
      face={({ displayName, email, role }) => ({
        title: displayName,
        detail: email,
        badge: role === 'admin' ? { label: 'Admin', tone: 'info' } : undefined,
      })}
    />
  );
}
