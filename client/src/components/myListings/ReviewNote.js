import { StyleSheet } from "react-native";
import { colors, radius, spacing } from "../../theme/theme";
import { formatRelativeTime } from "../../utils/dates";
import { AppText } from "../shared/AppText";

/** Says where a pending or rejected listing stands in its review. */
export function ReviewNote({ listing }) {
  const isRejected = listing.status === "rejected";

  // An error Notice would announce itself each time its card scrolls into view.
  return (
    <AppText
      variant="bodySmall"
      color={isRejected ? colors.error : colors.textSecondary}
      style={isRejected && styles.rejection}
    >
      {isRejected
        ? listing.rejectReason
        : `Submitted for review ${formatRelativeTime(listing.submittedAt)}.`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  rejection: {
    padding: spacing.md,
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.errorTint,
  },
});
