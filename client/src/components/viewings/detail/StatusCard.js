import { StyleSheet, View } from "react-native";
import { LIMITS } from "../../../services/api/constants";
import { colors, spacing } from "../../../theme/theme";
import { formatSlot } from "../../../utils/slotFormat";
import {
  describeTimeZone,
  describeViewingStatus,
  VIEWING_STATUSES,
} from "../../../utils/viewingLabels";
import { AppText } from "../../shared/AppText";
import { Card } from "../../shared/Card";
import { Divider } from "../../shared/Divider";
import { Fact } from "../../shared/Fact";
import { IconCircle } from "../../shared/IconCircle";
import { Notice } from "../../shared/Notice";
import { ExpiryCountdown } from "../ExpiryCountdown";
import { OverlapNotice } from "../OverlapNotice";
import { SlotOptions } from "../SlotOptions";

const MAX_RATING = LIMITS.ViewingRatingInput.rating.maximum;

export function StatusCard({ viewing, slotChoice }) {
  const { title, tone, icon } = VIEWING_STATUSES[viewing.status];
  const reason = viewing.declineReason ?? viewing.cancelReason;

  return (
    <Card tone={tone}>
      <View style={styles.heading}>
        <IconCircle icon={icon} tone={tone} size={48} />
        <View style={styles.headingText}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {describeViewingStatus(viewing)}
          </AppText>
        </View>
      </View>
      {reason ? <Notice title="Reason" message={reason} /> : <Divider />}
      {viewing.allowedActions.includes("accept") ? (
        <SlotOptions {...slotChoice} />
      ) : (
        <SlotList viewing={viewing} />
      )}
      {viewing.status === "pending" && <ExpiryCountdown viewing={viewing} />}
      {viewing.rating !== null && (
        <Fact label="Your rating" value={`${viewing.rating} out of ${MAX_RATING}`} />
      )}
    </Card>
  );
}

function SlotList({ viewing }) {
  const { chosenSlot, listing } = viewing;
  const slots = chosenSlot ? [chosenSlot] : viewing.slots;
  const caption = chosenSlot ? `${LIMITS.ViewingSlots.durationMinutes} minutes` : "Proposed";

  return (
    <>
      <View style={styles.slots}>
        <AppText variant="caption" color={colors.textSecondary}>
          {caption} · {describeTimeZone(listing)}
        </AppText>
        {slots.map((slot) => (
          <AppText key={slot} variant="subheading">
            {formatSlot(slot, listing.timeZone)}
          </AppText>
        ))}
      </View>
      <OverlapNotice viewing={viewing} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  headingText: { flex: 1 },
  slots: { gap: spacing.xs },
});
