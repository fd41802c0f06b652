import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { ActivityIndicator, RefreshControl, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { colors, spacing } from "../../theme/theme";
import { flattenPages } from "../../utils/pagination";
import { ErrorNotice } from "./ErrorNotice";
import { QueryContent } from "./QueryContent";
import { ScreenScrollView } from "./ScreenScrollView";

const getItemId = (item) => item.id;

/**
 * A FlashList over an infinite `query` of `{items, nextCursor}` pages, with the `skeleton`, error,
 * offline and `empty` states, pull to refresh and next-page loading. `items` replaces the flattened
 * pages, for example to insert section headings. Other props go to the FlashList.
 */
export function PaginatedList({
  query,
  items,
  skeleton,
  empty,
  onRefresh = query.refetch,
  contentStyle,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const rows = useMemo(() => items ?? flattenPages(query.data), [items, query.data]);

  async function loadNextPage() {
    if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) return;
    // By default, fetchNextPage would cancel a running refetch and leave the loaded pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    query.fetchNextPage({ cancelRefetch: false });
  }

  function renderContent() {
    if (rows.length === 0) {
      return (
        <ScreenScrollView onRefresh={onRefresh} contentStyle={styles.emptyContent}>
          {empty}
        </ScreenScrollView>
      );
    }
    return (
      <FlashList
        data={rows}
        keyExtractor={getItemId}
        ItemSeparatorComponent={RowSeparator}
        ListFooterComponent={<NextPageStatus query={query} />}
        refreshControl={<RefreshControl {...refreshProps} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
        // The default anchors the first visible row, which hides rows that a refresh prepends.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={StyleSheet.flatten([
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
          contentStyle,
        ])}
        {...listProps}
      />
    );
  }

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {renderContent}
    </QueryContent>
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading more"
        color={colors.primary}
        style={styles.status}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <ErrorNotice
        error={query.error}
        onRetry={() => query.fetchNextPage()}
        style={styles.status}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  emptyContent: { padding: 0, paddingBottom: 0 },
  separator: { height: spacing.md },
  status: { marginTop: spacing.lg },
});
