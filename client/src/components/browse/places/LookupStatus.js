import { StyleSheet } from "react-native";
import { colors, spacing } from "../../../theme/theme";
import { AppText } from "../../shared/AppText";
import { ErrorNotice } from "../../shared/ErrorNotice";
import { Notice } from "../../shared/Notice";
import { Skeleton } from "../../shared/Skeleton";
import { SkeletonGroup } from "../../shared/SkeletonGroup";

/** The offline, error, loading or no-match line of a place or city `query`; otherwise nothing. */
export function LookupStatus({ query, emptyMessage }) {
  if (query.isPaused) {
    return (
      <Notice
        tone="warning"
        icon="wifi-off"
        message="You're offline. Looking up a place needs a connection."
        style={styles.status}
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorNotice error={query.error} onRetry={() => query.refetch()} style={styles.status} />
    );
  }
  if (query.isPending) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width="60%" />
        <Skeleton width="45%" />
        <Skeleton width="55%" />
      </SkeletonGroup>
    );
  }
  if (query.data.length > 0 || !emptyMessage) return null;
  return (
    <AppText variant="bodySmall" color={colors.textSecondary} style={styles.status}>
      {emptyMessage}
    </AppText>
  );
}

const styles = StyleSheet.create({
  status: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
  skeleton: { gap: spacing.xxxl, padding: spacing.gutter },
});
