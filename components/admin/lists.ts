import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';

import type { MissingRecordProps } from '@/components/missing-record';
import type { ImportKind } from '@/lib/warehouse/import/kinds';

export type AdminTable = 'users' | 'products' | 'bins' | 'purchaseOrders' | 'salesOrders';

/** In place of an id, it opens an empty form. */
export const NEW = 'new';

interface AdminList {
  title: string;
  /** Of one record's screen. */
  formTitle: string;
  path: string;
  icon: LucideIcon;
  importKind?: ImportKind;
}

export const LISTS: Record<AdminTable, AdminList> = {
  users: { title: 'Users', formTitle: 'User', path: '/admin/users', icon: Users },
  products: { title: 'Products', formTitle: 'Product', path: '/admin/products', icon: Package, importKind: 'products' },
  bins: { title: 'Bins', formTitle: 'Bin', path: '/admin/bins', icon: MapPin, importKind: 'bins' },
  purchaseOrders: {
    title: 'Purchase orders',
    formTitle: 'Purchase order',
    path: '/admin/purchase-orders',
    icon: ClipboardList,
    importKind: 'purchase-orders',
  },
  salesOrders: {
    title: 'Sales orders',
    formTitle: 'Sales order',
    path: '/admin/sales-orders',
    icon: Truck,
    importKind: 'sales-orders',
  },
};

export function missingFrom(table: AdminTable): MissingRecordProps {
  const { title, formTitle, path } = LISTS[table];
  const message = 'It was deleted, or has not reached this device yet.';
  return { title: formTitle, message, back: path, backLabel: `All ${title.toLowerCase()}` };
}
