import { router } from 'expo-router';
import Menu from 'lucide-react-native/icons/menu';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/button';
import { Drawer } from '@/components/home/drawer';
import { TaskRail } from '@/components/home/task-rail';
import { Tiles } from '@/components/home/tiles';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SearchPill } from '@/components/search-pill';
import { openScanned } from '@/components/stock/open-scanned';
import { Text } from '@/components/text';
import { useAppUpdate } from '@/lib/device/app-update';
import { useRecord, useRecords } from '@/lib/live/records';
import { useIsAdmin } from '@/lib/live/session';
import { colors, radii, shadows, space } from '@/lib/theme';
import { ORGANISATION_ID } from '@/lib/warehouse/founding';

export default function HomeScreen(): ReactNode {
  const isAdmin = useIsAdmin();
  const [menuOpen, setMenuOpen] = useState(false);
  const [query, setQuery] = useState('');
  const organisation = useRecord('organisations', ORGANISATION_ID)?.name;
  const unstocked = useRecords((records) => isAdmin && records.size('products') === 0, [isAdmin]);
  const update = useAppUpdate();

  function findStock(): void {
    setQuery('');
    router.navigate({ pathname: '/stock', params: { q: query } });
  }

  return (
    <Screen
      title="Home"
      sync
      background={colors.homePage}
      leading={<IconButton label="Menu" icon={Menu} color={colors.white} onPress={() => setMenuOpen(true)} />}
    >
      {update && (
        <Notice message="A new version is ready.">
          <Button compact label="Update now" onPress={update} />
        </Notice>
      )}
      <SearchPill
        label="Find or scan stock"
        value={query}
        onChange={setQuery}
        onSubmit={findStock}
        onScan={openScanned}
      />
      {unstocked ? (
        <Notice title="Your warehouse is empty" message="Add or import your products, bins and orders to begin.">
          <Button compact kind="secondary" label="Set it up" onPress={() => router.navigate('/admin')} />
        </Notice>
      ) : (
        <TaskRail />
      )}
      <Tiles admin={isAdmin} />
      <View style={styles.caption}>
        <Text variant="button" center numberOfLines={2} style={styles.captionText}>
          {organisation ?? 'Warehouse Stock'}
        </Text>
      </View>
      {menuOpen && <Drawer onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.bar,
    ...shadows.light,
  },
  captionText: { fontSize: 12, letterSpacing: 2 },
});
