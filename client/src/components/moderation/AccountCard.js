import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, spacing } from "../../theme/theme";
import { formatRelativeTime } from "../../utils/dates";
import { ACCOUNT_STATUS_BADGES } from "../../utils/moderation/labels";
import { AppText } from "../shared/AppText";
import { Avatar } from "../shared/Avatar";
import { Badge } from "../shared/Badge";
import { Card } from "../shared/Card";
import { Icon } from "../shared/Icon";
import { useReviewNavigation } from "./useReviewNavigation";

function listBadges({ status, emailConfirmed, openReportCount, upheldReportCount }, formatCount) {
  return [
    status !== "active" && ACCOUNT_STATUS_BADGES[status],
    upheldReportCount > 0 && {
      label: formatCount(upheldReportCount, "upheld report"),
      tone: "error",
    },
    openReportCount > 0 && { label: formatCount(openReportCount, "open report"), tone: "warning" },
    status === "active" && !emailConfirmed && { label: "Email not confirmed", tone: "warning" },
  ].filter(Boolean);
}

/** The account behind a reviewed item. It opens that account's own review. */
export function AccountCard({ account, roleLabel }) {
  const { formatCount } = useFormatters();
  const { openReview } = useReviewNavigation("user");
  const badges = listBadges(account, formatCount);

  return (
    <Card onPress={() => openReview(account.id)}>
      <View style={styles.row}>
        <Avatar name={account.status === "deleted" ? null : account.displayName} />
        <View style={styles.text}>
          <AppText variant="subheading">{account.displayName}</AppText>
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {roleLabel} · joined {formatRelativeTime(account.createdAt)}
          </AppText>
        </View>
        <Icon name="chevron-right" color={colors.placeholder} />
      </View>
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
