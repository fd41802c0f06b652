import { StyleSheet, View } from "react-native";
import { spacing } from "../../../theme/theme";
import { formatSlotList } from "../../../utils/slotFormat";
import { Card } from "../../shared/Card";
import { ListingRow } from "../../shared/ListingRow";
import { CancelRequestButton } from "../CancelRequestButton";
import { CheckRequestNotice } from "../CheckRequestNotice";
import { ExpiryCountdown } from "../ExpiryCountdown";
import { OverlapNotice } from "../OverlapNotice";
import { CardHeading } from "./CardHeading";
import { RequestLink } from "./RequestLink";

/** A request that the viewer sent and that has no answer yet. */
export function PendingCard({ viewing }) {
  const { listing, slots } = viewing;
  const title = slots.length === 1 ? "1 time proposed" : `${slots.length} times proposed`;

  return (
    <Card tone="warning">
      <RequestLink viewing={viewing}>
        <CardHeading title={title} status={viewing.status} />
        <ListingRow listing={listing} subtitle={formatSlotList(slots, listing.timeZone)} />
      </RequestLink>
      <OverlapNotice viewing={viewing} />
      {viewing.checkRequestedAt ? <CheckRequestNotice viewing={viewing} /> : null}
      <View style={styles.footer}>
        <ExpiryCountdown viewing={viewing} />
        <CancelRequestButton viewing={viewing} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
});
