import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useOwnListingActions } from "../../hooks/useOwnListingActions";
import { spacing } from "../../theme/theme";
import { LISTING_STATUSES, canSubmitListing, getListingTitle } from "../../utils/ownListings";
import { Card } from "../shared/Card";
import { Divider } from "../shared/Divider";
import { IconButton } from "../shared/IconButton";
import { Touchable } from "../shared/Touchable";
import { ListingStatistics } from "./ListingStatistics";
import { MyListingSummary } from "./MyListingSummary";
import { NextActionButton } from "./NextActionButton";
import { ReviewNote } from "./ReviewNote";

/** A press opens the editor, and a long press starts a selection. */
export const MyListingCard = memo(function MyListingCard({ listing, onOpenMenu, onSelect }) {
  const actions = useOwnListingActions();
  const hasNextAction = canSubmitListing(listing);
  const hasReviewNote = listing.status === "pending" || listing.status === "rejected";
  const wasEverVerified = listing.verifiedAt !== null;

  // The last section shares its row with the menu button.
  const sections = [
    hasReviewNote && <ReviewNote key="note" listing={listing} />,
    wasEverVerified && <ListingStatistics key="statistics" statistics={listing.statistics} />,
    hasNextAction && <NextActionButton key="action" listing={listing} actions={actions} />,
  ].filter(Boolean);

  return (
    <Card tone={LISTING_STATUSES[listing.status].tone}>
      <Touchable
        accessibilityHint="Opens the editor"
        onPress={() => actions.openEditor(listing)}
        onLongPress={() => onSelect(listing)}
      >
        <MyListingSummary listing={listing} />
      </Touchable>
      {!hasNextAction && <Divider />}
      {sections.slice(0, -1)}
      <View style={styles.lastRow}>
        <View style={styles.lastSection}>{sections.at(-1)}</View>
        <IconButton
          icon="more-horizontal"
          label={`More actions for ${getListingTitle(listing)}`}
          variant={hasNextAction ? "outlined" : "plain"}
          onPress={() => onOpenMenu(listing)}
          style={!hasNextAction && styles.plainMenuButton}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  lastRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  lastSection: { flex: 1 },
  plainMenuButton: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
