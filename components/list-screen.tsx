import SearchX from 'lucide-react-native/icons/search-x';
import { isValidElement, type ReactElement, type ReactNode, useRef } from 'react';
import { type FlatList, StyleSheet } from 'react-native';

import { useIsTyping } from '@/lib/live/use-is-typing';
import { space } from '@/lib/theme';

import { Button } from './button';
import { Box } from './plain';
import { AroundRows, Rows, type RowsProps } from './rows';
import { Frame, type FrameProps, ScrollToTop } from './screen';
import { SearchPill, type SearchPillProps } from './search-pill';
import { EmptyState, type EmptyStateProps, LoadingState } from './states';

type Props<Item> = FrameProps &
  RowsProps<Item> & {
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
  'use memo';
  const { items, keyOf, renderItem, rowsInSight, search, header, after, empty, loading, more, ...frame } = props;
  const list = useRef<FlatList<Item>>(null);
  const query = search?.value.trim() ?? '';
  const typing = useIsTyping(query);

  function whenEmpty(): ReactElement | null {
    if (loading) return <LoadingState />;
    if (isValidElement(empty)) return empty;
    if (query) return <EmptyState icon={SearchX} title="Nothing matches" message={`Check “${query}” and try again.`} />;
    return empty ? <EmptyState {...(empty as EmptyStateProps)} /> : null;
  }

  const above = (search || header) && (
    <Box style={styles.header}>
      {search && <SearchPill {...search} />}
      <ScrollToTop value={() => list.current?.scrollToOffset({ offset: 0 })}>{header}</ScrollToTop>
    </Box>
  );
  const below = (
    <Box style={styles.after}>
      {more && <Button kind="secondary" label={more.label ?? 'Load more'} busy={more.loading} onPress={more.onLoad} />}
      {after}
    </Box>
  );
  return (
    <Frame {...frame}>
      <AroundRows value={{ above, instead: whenEmpty(), below }}>
        <Rows
          ref={list}
          items={items}
          keyOf={keyOf}
          renderItem={renderItem}
          rowsInSight={rowsInSight}
          onlyInSight={typing}
          aboveFooter={Boolean(frame.footer)}
        />
      </AroundRows>
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, marginBottom: space.lg },
  after: { gap: space.lg, marginTop: space.xs },
});
