import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, radius, spacing } from "../../theme/theme";
import { formatRelativeTime } from "../../utils/dates";
import { DOCUMENT_TYPE_LABELS } from "../../utils/moderation/labels";
import { REPORT_REASONS, REPORT_TARGETS } from "../../utils/reportLabels";
import { AppText } from "../shared/AppText";
import { Avatar } from "../shared/Avatar";
import { Badge } from "../shared/Badge";
import { Card } from "../shared/Card";
import { IconCircle } from "../shared/IconCircle";
import { ListingPhoto } from "../shared/ListingPhoto";
import { useReviewNavigation } from "./useReviewNavigation";

const REPORT_TARGET_PREFIXES = { listing: "Listing by", message: "Message from", user: "About" };

const ITEM_DESCRIBERS = {
  listing: (item, { formatPriceWithPeriod }) => ({
    leading: <ListingPhoto url={item.thumbnailUrl} style={styles.thumbnail} />,
    title: item.title,
    subtitle: `${formatPriceWithPeriod(item.price, item.pricePeriod)} · ${item.city}`,
  }),
  check: (item) => ({
    leading: <Avatar name={item.displayName} size={48} />,
    title: item.displayName,
    subtitle: DOCUMENT_TYPE_LABELS[item.documentType],
  }),
  report: (item) => ({
    leading: <IconCircle icon={REPORT_TARGETS[item.targetType].icon} tone="error" size={48} />,
    title: REPORT_REASONS[item.reason].label,
    subtitle: `${REPORT_TARGET_PREFIXES[item.targetType]} ${item.displayName}`,
  }),
};

export function QueueCard({ item }) {
  const { openReview } = useReviewNavigation(item.itemType);
  const { leading, title, subtitle } = ITEM_DESCRIBERS[item.itemType](item, useFormatters());

  return (
    <Card onPress={() => openReview(item.id, { fromQueue: true })} style={styles.card}>
      {leading}
      <View style={styles.text}>
        <AppText variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={2}>
          {subtitle}
        </AppText>
        <View style={styles.status}>
          <AppText variant="caption" color={colors.textSecondary}>
            Sent {formatRelativeTime(item.submittedAt)}
          </AppText>
          {item.edited && <Badge label="Edited" tone="warning" />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.md },
  thumbnail: { width: 68, height: 68, borderRadius: radius.control },
  text: { flex: 1 },
  status: {
    minHeight: 26,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.sm,
  },
});
