import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslator} from '../../../i18n';
import {Spacing} from '../../../theme';
import {useAction} from '../../hooks/useAction';
import {useIsWide} from '../../hooks/useIsWide';
import type {LoadingRows} from '../../loading.types';
import {VISUAL_TAB_ORDER_PROPS} from '../../utils/tabOrder';
import {BlankState, type BlankStateProps} from './BlankState';
import {TableHead, TableRow, type TableColumn} from './Table';
import {NotLoaded, Placeholder, StaleNotice} from './WhenLoaded';

// New rows belong at the top, in view; the default would keep the old first row there.
const NO_ANCHOR = {disabled: true};

// Pooled rows are off screen, yet they re-render whenever the data changes.
const MAX_POOLED_ROWS = 2;

interface RecordListProps<Item> {
  rows: LoadingRows<Item>;
  keyOf(item: Item): string;
  /** The row as a card. `open` is there when the list has `onOpen`. */
  card(item: Item, open: (() => void) | undefined): ReactElement;
  /** With these, a desktop shows a table in place of the cards. */
  columns?: TableColumn<Item>[];
  onOpen?(item: Item): void;
  /** Search and filters, which stay in view. */
  controls?: ReactNode;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  /** Null when the header already shows rows, such as ones that wait to sync. */
  empty: BlankStateProps | null;
  /** A search or filter is on, so an empty list means "no match". */
  filtered?: boolean;
  /**
   * From `useDrawDistance`, for a list of thousands of local rows. More rows stay
   * mounted, so `card`, `columns` and `onOpen` should have stable identities.
   */
  drawDistance?: number;
  /** The row to scroll into view whenever this value changes. */
  selectedIndex?: number;
}

/** The app's one list: endless, refreshable, with every state that a list can be in. */
export function RecordList<Item>({
  rows,
  keyOf,
  card,
  columns,
  onOpen,
  controls,
  header,
  empty,
  filtered,
  drawDistance,
  selectedIndex,
}: RecordListProps<Item>): ReactElement {
  const {t} = useTranslator();
  const table = useIsWide() ? columns : undefined;
  const refresh = useAction(rows.reload);
  const blank: BlankStateProps | null = filtered
    ? {
        icon: 'search-outline',
        title: t('common.noMatch'),
        hint: t('common.noMatchHint'),
      }
    : empty;

  // In screens. The next page must load before the draw buffer reaches the last row.
  const windowHeight = useWindowDimensions().height;
  const endReachedThreshold = 2 + (2 * (drawDistance ?? 0)) / windowHeight;

  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [rows.filterKey]);

  useEffect(() => {
    const list = listRef.current;
    if (!list || selectedIndex === undefined) {
      return;
    }
    // The first and last visible rows may be partly clipped.
    const {startIndex, endIndex} = list.computeVisibleIndices();
    if (selectedIndex <= startIndex || selectedIndex >= endIndex) {
      list.scrollToIndex({index: selectedIndex, viewPosition: 0.5});
    }
  }, [selectedIndex]);

  const renderItem = useCallback(
    ({item}: {item: Item}): ReactElement => {
      const open = onOpen && ((): void => onOpen(item));
      return table ? (
        <TableRow columns={table} item={item} onPress={open} />
      ) : (
        <View style={styles.card}>{card(item, open)}</View>
      );
    },
    [table, card, onOpen],
  );

  return (
    <View {...VISUAL_TAB_ORDER_PROPS} style={styles.list}>
      {controls ? <View style={styles.controls}>{controls}</View> : null}
      <FlashList
        ref={listRef}
        testID="record-list"
        data={rows.data}
        renderItem={renderItem}
        keyExtractor={keyOf}
        drawDistance={drawDistance}
        maxItemsInRecyclePool={MAX_POOLED_ROWS}
        maintainVisibleContentPosition={NO_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={controls ? styles.underControls : styles.content}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        onEndReached={rows.loadMore}
        onEndReachedThreshold={endReachedThreshold}
        ListHeaderComponent={
          <View style={styles.header}>
            <StaleNotice source={rows} />
            {header}
            {table && rows.data?.length ? (
              <TableHead columns={table} />
            ) : (
              <View />
            )}
          </View>
        }
        ListEmptyComponent={
          rows.data ? (
            blank && <BlankState {...blank} />
          ) : (
            <NotLoaded source={rows} />
          )
        }
        ListFooterComponent={
          rows.hasMore && !rows.error ? <Placeholder rows={1} /> : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  controls: {
    gap: Spacing.xs,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.md,
    paddingBottom: Spacing.xs,
  },
  content: {padding: Spacing.lg},
  underControls: {padding: Spacing.lg, paddingTop: Spacing.xs},
  header: {gap: Spacing.sm},
  card: {paddingBottom: Spacing.sm},
});
