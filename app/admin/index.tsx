import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building-2';
import FileUp from 'lucide-react-native/icons/file-up';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tag from 'lucide-react-native/icons/tag';
import { Fragment, type ReactNode } from 'react';

import { LISTS } from '@/components/admin/lists';
import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { Notice } from '@/components/notice';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { SectionHeading } from '@/components/section-heading';
import { useRecords } from '@/lib/live/records';

const MENU = {
  Orders: [
    { ...LISTS.purchaseOrders, detail: 'What is coming in' },
    { ...LISTS.salesOrders, detail: 'What is going out' },
  ],
  Warehouse: [
    { ...LISTS.products, detail: 'SKUs, names and barcodes' },
    { ...LISTS.bins, detail: 'Where stock is kept' },
    { title: 'Stock adjustment', detail: 'Recounts, damage and returns', path: '/admin/adjust', icon: Scale },
    { title: 'Bin labels', detail: 'Print them by zone', path: '/labels/bins', icon: Tag },
  ],
  'Set-up': [
    { ...LISTS.users, detail: 'Accounts and sign-in codes' },
    { title: 'Phones', detail: 'The set-up code to scan', path: '/admin/phones', icon: Smartphone },
    { title: 'Organisation', detail: 'Heads each dispatch note', path: '/admin/organisation', icon: Building },
    { title: 'Import', detail: 'Move in from spreadsheets', path: '/admin/import', icon: FileUp },
  ],
};

export default function AdminScreen(): ReactNode {
  const isNew = useRecords((records) => records.size('products') === 0, []);
  return (
    <Screen title="Admin" sync>
      {isNew && (
        <Notice title="Moving in?" message="Import your products, then your bins, then the stock on the shelves.">
          <Button compact label="Start importing" onPress={() => router.push('/admin/import')} />
        </Notice>
      )}
      {Object.entries(MENU).map(([heading, items]) => (
        <Fragment key={heading}>
          <SectionHeading title={heading} />
          <Columns minWidth={280}>
            {items.map(({ title, detail, icon, path }) => (
              <Card key={path} title={title} detail={detail} icon={icon} onPress={() => router.push(path)} />
            ))}
          </Columns>
        </Fragment>
      ))}
    </Screen>
  );
}
