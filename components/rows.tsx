import { createContext, memo, type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { space } from '@/lib/theme';

import { Box } from './plain';
import { useScrollProps } from './screen';

const SMALL_PHONE_HEIGHT = 740;

/** What scrolls with the rows. As the list's props, a scan's verdict above them would draw every row again. */
export const AroundRows = createContext<{ above?: ReactNode; instead?: ReactNode; below?: ReactNode }>({});

const Above = (): ReactNode => useContext(AroundRows).above;
const Instead = (): ReactNode => useContext(AroundRows).instead;
const Below = (): ReactNode => useContext(AroundRows).below;

type RowProps<Item> = { item: Item; index: number; renderItem: (item: Item, index: number) => ReactElement | null };

const Row = memo(function Row<Item>({ item, index, renderItem }: RowProps<Item>): ReactNode {
  return <Box style={styles.row}>{renderItem(item, index)}</Box>;
}) as <Item>(props: RowProps<Item>) => ReactNode;

export type RowsProps<Item> = {
  items: readonly Item[];
  keyOf: (item: Item, index: number) => string;
  renderItem: RowProps<Item>['renderItem'];
  /** How many rows a small phone shows without scrolling. The first frame draws only those, and the rest follow. */
  rowsInSight?: number;
};

type Props<Item> = RowsProps<Item> & { ref: Ref<FlatList<Item>>; onlyInSight: boolean; aboveFooter: boolean };

/** The virtualised part of a ListScreen. */
export function Rows<Item>(props: Props<Item>): ReactNode {
  'use memo';
  const { ref, items, keyOf, renderItem, rowsInSight = 7, onlyInSight, aboveFooter } = props;
  const screenful = Math.ceil(rowsInSight * Math.max(1, useWindowDimensions().height / SMALL_PHONE_HEIGHT));
  return (
    <FlatList
      {...useScrollProps(aboveFooter)}
      ref={ref}
      data={onlyInSight ? items.slice(0, screenful) : items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <Row item={item} index={index} renderItem={renderItem} />}
      initialNumToRender={screenful}
      // Small batches, which a scan never has to wait long for.
      maxToRenderPerBatch={4}
      windowSize={5}
      // Clipping would detach the header's scanner, and take the keyboard from its fields.
      removeClippedSubviews={false}
      ListHeaderComponent={Above}
      ListEmptyComponent={Instead}
      ListFooterComponent={Below}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.md } });
