import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { formatRelativeTime } from "../../utils/dates";
import { getTargetIcon } from "../../utils/notificationTargets";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";
import { Card } from "../shared/Card";
import { IconCircle } from "../shared/IconCircle";

export const NotificationCard = memo(function NotificationCard({ notification, onOpen }) {
  const { title, body, target, createdAt, readAt } = notification;
  const isUnread = readAt === null;

  return (
    <Card onPress={() => onOpen(notification)} style={styles.card}>
      <IconCircle icon={getTargetIcon(target)} tone={isUnread ? "primary" : "neutral"} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant={isUnread ? "subheading" : "body"} style={styles.title}>
            {title}
          </AppText>
          {isUnread && <Badge label="New" tone="primary" />}
        </View>
        <AppText variant="bodySmall" color={colors.textSecondary}>
          {body}
        </AppText>
        <AppText variant="caption" color={colors.placeholder}>
          {formatRelativeTime(createdAt)}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  text: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  title: { flex: 1 },
});
