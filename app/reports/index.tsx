import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import Gauge from 'lucide-react-native/icons/gauge';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { Screen } from '@/components/screen';
import { useIsAdmin } from '@/lib/live/session';

export default function ReportsScreen(): ReactNode {
  const isAdmin = useIsAdmin();
  return (
    <Screen title="Reports">
      <Card
        title="Stock on hand"
        detail="By product and by bin"
        icon={Boxes}
        onPress={() => router.push('/reports/stock')}
      />
      <Card
        title="Movement log"
        detail="By date, product, bin and type"
        icon={History}
        onPress={() => router.push('/reports/movements')}
      />
      <Card
        title="Picking efficiency"
        detail={isAdmin ? 'Lines per hour and error rate, by user' : 'Your lines per hour and error rate'}
        icon={Gauge}
        onPress={() => router.push('/reports/picking')}
      />
    </Screen>
  );
}
