import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../theme';
import { Divider } from './Divider';
import { NextPageFooter, type PagingState } from './NextPageFooter';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

type Props<Item> = Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached'
> & {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** An infinite query, whose next page loads as the end of the list comes into view. */
  paging?: PagingState;
};

/** A virtualized list that looks like a `RowGroup`. Its `Screen` needs `scrollable={false}`. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  onRefresh,
  paging,
  ...listProps
}: Props<Item>): ReactNode {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlashList
      onEndReached={() => {
        if (paging?.hasNextPage && !paging.isFetching) void paging.fetchNextPage();
      }}
      ListFooterComponent={paging && <NextPageFooter paging={paging} />}
      {...listProps}
      data={items}
      keyExtractor={getKey}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        // An empty state fills the list, and centres itself.
        flexGrow: items.length === 0 ? 1 : 0,
        paddingBottom: bottomInset + spacing.lg,
      }}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface, borderColor: colors.border },
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
});
