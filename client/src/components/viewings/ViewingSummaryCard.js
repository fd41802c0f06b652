import { StyleSheet, View } from "react-native";
import { useOpenViewing } from "../../hooks/useOpenViewing";
import { colors, spacing } from "../../theme/theme";
import { formatSlotList } from "../../utils/slotFormat";
import { VIEWING_STATUSES } from "../../utils/viewingLabels";
import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";
import { IconCircle } from "../shared/IconCircle";

/** A request's status and time inside a chat thread. It opens the request. */
export function ViewingSummaryCard({ viewing }) {
  const openViewing = useOpenViewing();
  const { title, icon, tone } = VIEWING_STATUSES[viewing.status];
  const slots = viewing.chosenSlot ? [viewing.chosenSlot] : viewing.slots;

  return (
    <Card onPress={() => openViewing(viewing.id)} style={styles.card}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="bodySmall" color={colors.textSecondary}>
          {formatSlotList(slots, viewing.listing.timeZone)}
        </AppText>
      </View>
      <AppText variant="label" color={colors.primary}>
        View
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.md },
  text: { flex: 1 },
});
