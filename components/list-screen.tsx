import SearchX from 'lucide-react-native/icons/search-x';
import { isValidElement, type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

import { Button } from './button';
import { Frame, type FrameProps, ScrollToTop, useScrollProps } from './screen';
import { SearchPill, type SearchPillProps } from './search-pill';
import { EmptyState, type EmptyStateProps, LoadingState } from './states';

type Props<Item> = FrameProps & {
  items: readonly Item[];
  keyOf: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  search?: SearchPillProps;
  /** Scrolls with the list, above its rows. */
  header?: ReactNode;
  /** Scrolls with the list, below its rows. */
  after?: ReactNode;
  /** Shown when there are no items. While a search is typed, "Nothing matches" is shown unless this is an element. */
  empty?: EmptyStateProps | ReactElement;
  loading?: boolean;
  /** Give it while there are more rows to fetch. */
  more?: { onLoad: () => unknown; loading?: boolean; label?: string };
};

export function ListScreen<Item>(props: Props<Item>): ReactNode {
  const { items, keyOf, renderItem, search, header, after, empty, loading, more, ...frame } = props;
  const scroll = useScrollProps(Boolean(frame.footer));
  const list = useRef<FlatList<Item>>(null);
  const query = search?.value.trim();

  function whenEmpty(): ReactElement | null {
    if (loading) return <LoadingState />;
    if (isValidElement(empty)) return empty;
    if (query) return <EmptyState icon={SearchX} title="Nothing matches" message={`Check “${query}” and try again.`} />;
    return empty ? <EmptyState {...(empty as EmptyStateProps)} /> : null;
  }

  return (
    <Frame {...frame}>
      <FlatList
        {...scroll}
        ref={list}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
        // A phone's screenful at first, and the rest in small batches, which a scan never has to wait long for.
        initialNumToRender={7}
        maxToRenderPerBatch={5}
        windowSize={9}
        // Clipping would detach the header's scanner, and take the keyboard from its fields.
        removeClippedSubviews={false}
        ListHeaderComponent={
          search || header ? (
            <View style={styles.header}>
              {search && <SearchPill {...search} />}
              <ScrollToTop value={() => list.current?.scrollToOffset({ offset: 0 })}>{header}</ScrollToTop>
            </View>
          ) : null
        }
        ListEmptyComponent={<>{whenEmpty()}</>}
        ListFooterComponent={
          <View style={styles.after}>
            {more && (
              <Button kind="secondary" label={more.label ?? 'Load more'} busy={more.loading} onPress={more.onLoad} />
            )}
            {after}
          </View>
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, marginBottom: space.lg },
  row: { paddingBottom: space.md },
  after: { gap: space.lg, marginTop: space.xs },
});
