import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { ErrorNotice } from "../shared/ErrorNotice";
import { TextButton } from "../shared/TextButton";

/** Above the oldest loaded message: the state of the history `query`'s remaining pages. */
export function HistoryStatus({ query }) {
  const hasUnloadedMessages = query.isEnabled && (query.data === undefined || query.hasNextPage);
  if (!hasUnloadedMessages) return null;
  const loadMessages = () => query.fetchNextPage();

  if (query.isPaused) {
    return (
      <AppText variant="caption" color={colors.textSecondary} align="center" style={styles.status}>
        {"Earlier messages will load when you're back online."}
      </AppText>
    );
  }
  if (query.isFetching) {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading earlier messages"
        color={colors.primary}
        style={styles.status}
      />
    );
  }
  if (query.isError) {
    return <ErrorNotice error={query.error} onRetry={loadMessages} style={styles.status} />;
  }
  return <TextButton label="Show earlier messages" onPress={loadMessages} />;
}

const styles = StyleSheet.create({
  status: { marginVertical: spacing.md },
});
