import { memo, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { column, space } from '@/constants/theme';
import { useOnline } from '@/hooks/use-online';
import type { PagedItems } from '@/hooks/use-paged-list';
import { drawListsWhileBusy } from '@/lib/list-drawing';

import { FailureNotice } from './notice';
import { usePullToRefresh } from './screen';
import { LoadingState, ResourceState } from './states';

interface PagedListProps<Item> {
  list: PagedItems<Item>;
  renderItem(item: Item, index: number): ReactElement;
  /** Shown only when the server has said that the list is empty. */
  empty: ReactElement;
  /** Scrolls with the list, and stays mounted while it loads or fails. */
  header?: ReactNode;
  /** The default is the item's `id`. */
  keyOf?(item: Item): string;
  /** For rows that draw their own rule, in place of cards with a gap. */
  ruled?: boolean;
  /** How many rows fill a phone's screen. The first frame draws these, and each later one a quarter as many. */
  rowsPerScreen?: number;
}

drawListsWhileBusy();

/** Batches are small, so the usual 50 ms between them would hold up a flick. */
const batchPauseMs = 10;

const idOf = (item: unknown): string => String((item as { id: unknown }).id);

type CellProps<Item> = Pick<PagedListProps<Item>, 'renderItem' | 'ruled'> & { item: Item; index: number };

/** The list asks for every mounted row again whenever it mounts one more. */
const Cell = memo(function Cell({ item, index, renderItem, ruled }: CellProps<unknown>): ReactElement {
  return ruled ? renderItem(item, index) : <View style={styles.spaced}>{renderItem(item, index)}</View>;
});

/** Mounted with the last row. `onEndReached` would miss a row that is drawn after the scrolling has stopped. */
function NextPage({ onWanted }: { onWanted(): void }): null {
  const ask = useEffectEvent(onWanted);
  useEffect(() => ask(), []);
  return null;
}

export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { list, renderItem, empty, header, keyOf, ruled, rowsPerScreen = 8 } = props;
  const online = useOnline();
  const refreshControl = usePullToRefresh(list.refresh);
  // Offline, the banner already says that these rows are from earlier.
  const staleError = online && list.items.length > 0 ? list.error : undefined;
  const pagingIndex = list.hasMore && online && !list.error ? list.items.length - 1 : null;

  return (
    <FlatList
      data={list.items}
      keyExtractor={keyOf ?? idOf}
      renderItem={({ item, index }) => (
        <>
          <Cell item={item} index={index} renderItem={renderItem} ruled={ruled} />
          {index === pagingIndex && <NextPage key={list.nextCursor} onWanted={list.loadMore} />}
        </>
      )}
      ListHeaderComponent={
        header || staleError ? (
          <View style={styles.header}>
            {header}
            <FailureNotice error={staleError} onRetry={list.refresh} />
          </View>
        ) : null
      }
      ListEmptyComponent={list.loading || list.error ? <ResourceState resource={list} /> : empty}
      ListFooterComponent={
        list.hasMore && online ? (
          list.error ? (
            <FailureNotice error={list.error} onRetry={list.loadMore} />
          ) : (
            <LoadingState small />
          )
        ) : null
      }
      initialNumToRender={rowsPerScreen}
      maxToRenderPerBatch={Math.ceil(rowsPerScreen / 4)}
      updateCellsBatchingPeriod={batchPauseMs}
      windowSize={5}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  header: { gap: space.sm, paddingBottom: space.sm },
  spaced: { paddingBottom: space.md },
});
