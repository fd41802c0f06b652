import { useCallback, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme";
import { IconButton } from "../shared/IconButton";
import { ViewingSummaryCard } from "../viewings/ViewingSummaryCard";
import { DaySeparator } from "./DaySeparator";
import { HistoryStatus } from "./HistoryStatus";
import { MessageBubble } from "./MessageBubble";
import { MessageMenu } from "./MessageMenu";

// Within this distance of the newest message, the list follows new ones. Beyond it, it holds still.
const FOLLOW_DISTANCE = 200;
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

/**
 * The rows of `buildThreadRows`. The list is inverted, which keeps the newest message in view when
 * the keyboard opens; FlashList 2.0 cannot invert.
 */
export function MessageList({ listRef, thread, rows, historyQuery }) {
  const [menu, setMenu] = useState({ message: null, isVisible: false });
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const openMenu = useCallback((message) => setMenu({ message, isVisible: true }), []);

  function loadOlderMessages() {
    if (historyQuery.hasNextPage && !historyQuery.isFetching && !historyQuery.isError) {
      historyQuery.fetchNextPage();
    }
  }

  function renderRow({ item: row }) {
    if (row.type === "day") return <DaySeparator label={row.label} />;
    if (row.type === "message") {
      return (
        <MessageBubble
          message={row}
          otherPartyName={thread.otherParty.firstName}
          onOpenMenu={openMenu}
        />
      );
    }
    return (
      <View style={styles.viewing}>
        <ViewingSummaryCard viewing={{ ...thread.viewingRequest, listing: thread.listing }} />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        renderItem={renderRow}
        initialNumToRender={20}
        ListFooterComponent={<HistoryStatus query={historyQuery} />}
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          icon="arrow-down"
          label="Go to the latest message"
          variant="floating"
          onPress={() => listRef.current.scrollToOffset({ offset: 0 })}
          style={styles.latestButton}
        />
      )}
      {menu.message && (
        <MessageMenu
          message={menu.message}
          visible={menu.isVisible}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  viewing: { paddingBottom: spacing.md },
  latestButton: { position: "absolute", bottom: spacing.md, alignSelf: "center" },
});
