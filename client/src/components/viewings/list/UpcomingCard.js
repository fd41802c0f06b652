import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDialer } from "../../../hooks/useDialer";
import { useOpenViewing } from "../../../hooks/useOpenViewing";
import { spacing } from "../../../theme/theme";
import { formatSlot } from "../../../utils/slotFormat";
import { ActionMenu } from "../../shared/ActionMenu";
import { Card } from "../../shared/Card";
import { IconButton } from "../../shared/IconButton";
import { ListingRow } from "../../shared/ListingRow";
import { CalendarButton } from "../CalendarButton";
import { CancelViewingSheet } from "../CancelViewingSheet";
import { OverlapNotice } from "../OverlapNotice";
import { ViewingChatButton } from "../ViewingChatButton";
import { CardHeading } from "./CardHeading";
import { RequestLink } from "./RequestLink";

/** An accepted viewing, for either party. */
export function UpcomingCard({ viewing }) {
  const openViewing = useOpenViewing();
  const dialNumber = useDialer();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);
  const { id, listing, provider, seeker, teamSize } = viewing;
  const isSeeker = viewing.role === "seeker";
  const time = formatSlot(viewing.chosenSlot, listing.timeZone);

  const menuActions = [
    { label: "View details", icon: "file-text", onPress: () => openViewing(id) },
    isSeeker &&
      provider.phone && {
        label: `Call ${provider.firstName}`,
        icon: "phone",
        onPress: () => dialNumber(provider.phone),
      },
    viewing.allowedActions.includes("cancel") && {
      label: "Cancel viewing",
      icon: "x-circle",
      destructive: true,
      onPress: () => setIsCancelling(true),
    },
  ].filter(Boolean);

  return (
    <Card tone="success">
      <RequestLink viewing={viewing}>
        <CardHeading title={time} status={viewing.status} />
        <ListingRow
          listing={listing}
          subtitle={isSeeker ? listing.address : `${seeker.firstName} · team of ${teamSize}`}
        />
      </RequestLink>
      <OverlapNotice viewing={viewing} />
      <View style={styles.actions}>
        <CalendarButton viewing={viewing} variant="secondary" compact style={styles.calendar} />
        <View style={styles.chatAndMenu}>
          <ViewingChatButton
            viewing={viewing}
            label="Chat"
            icon="message-circle"
            style={styles.chat}
          />
          <IconButton
            variant="outlined"
            icon="more-horizontal"
            label={`More actions for ${listing.title}`}
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
      </View>
      <ActionMenu
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={time}
        actions={menuActions}
      />
      <CancelViewingSheet
        viewing={viewing}
        visible={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  // On one line the calendar button takes the spare width. On two, each line fills the card.
  calendar: { flexGrow: 100 },
  chatAndMenu: { flexGrow: 1, flexDirection: "row", gap: spacing.sm },
  chat: { flexGrow: 1 },
});
