import type { ReactElement, Ref } from 'react';
import { FlatList } from 'react-native';
import { SPACE } from '@/lib/kit/theme/tokens';
import { PAGE_PADDING, PageFrame, type PageProps } from './Page';
import { Column } from './Stacks';

interface ListPageProps<Item> extends Omit<PageProps, 'children'> {
  /** Undefined until the first page is read. */
  items: Item[] | undefined;
  renderItem(item: Item, index: number): ReactElement;
  loadMore?(): void;
  /** Scrolls with the list, above it. */
  top?: ReactElement;
  empty: ReactElement;
  /** Fewer than the usual ten, for rows that take long to draw. */
  rowsAtOnce?: number;
  listRef?: Ref<FlatList<Item>>;
}

// The list estimates where its undrawn rows are from the drawn ones' heights, which a `gap` is no part of.
function RowGap(): ReactElement {
  return <Column height={SPACE.snug} />;
}

/** A screen around a list that draws only the rows near the viewport. */
export function ListPage<Item extends { id: string }>({
  items,
  renderItem,
  loadMore,
  top,
  empty,
  rowsAtOnce,
  listRef,
  ...frame
}: ListPageProps<Item>): ReactElement {
  return (
    <PageFrame {...frame}>
      <FlatList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderItem(item, index)}
        ItemSeparatorComponent={RowGap}
        ListHeaderComponent={top}
        ListHeaderComponentStyle={{ marginBottom: SPACE.snug }}
        ListEmptyComponent={items && empty}
        onEndReached={loadMore}
        onEndReachedThreshold={1.5}
        initialNumToRender={rowsAtOnce}
        maxToRenderPerBatch={rowsAtOnce}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PAGE_PADDING}
      />
    </PageFrame>
  );
}
