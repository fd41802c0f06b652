import { StyleSheet } from "react-native";
import { colors, radius, spacing } from "../../theme/theme";
import { formatRelativeTime } from "../../utils/dates";
import { describeMissingFields, isListingComplete } from "../../utils/ownListings";
import { AppText } from "../shared/AppText";

const DESCRIBERS_BY_STATUS = {
  draft: (listing) =>
    isListingComplete(listing) ? "Ready for review." : `${describeMissingFields(listing)}.`,
  pending: ({ submittedAt }) => `Submitted for review ${formatRelativeTime(submittedAt)}.`,
  rejected: ({ rejectReason }) => rejectReason,
  archived: () => "Hidden from Browse. Relisting sends it to review.",
};

/** Why a listing that is not verified is out of Browse. */
export function StatusNote({ listing }) {
  const isRejected = listing.status === "rejected";

  // An error Notice would announce itself each time its card scrolls into view.
  return (
    <AppText
      variant="bodySmall"
      color={isRejected ? colors.error : colors.textSecondary}
      style={isRejected && styles.rejection}
    >
      {DESCRIBERS_BY_STATUS[listing.status](listing)}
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
