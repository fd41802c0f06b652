import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../../theme/theme";
import { formatDay, formatTime, getCalendarDate } from "../../utils/dates";
import { isDeepEqual } from "../../utils/isDeepEqual";
import { AVAILABILITY_LABELS } from "../../utils/listingLabels";
import { AppText } from "../shared/AppText";
import { Avatar } from "../shared/Avatar";
import { CountBadge } from "../shared/CountBadge";
import { Icon } from "../shared/Icon";
import { ListingPhoto } from "../shared/ListingPhoto";
import { Touchable } from "../shared/Touchable";
import { MESSAGE_STATUSES } from "./messageStatuses";

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);

function buildLabels({ threadPreview, previewText, time, unsentStatus }, today) {
  const { listing, otherParty } = threadPreview;
  return {
    name: otherParty.firstName,
    listing: joinParts([AVAILABILITY_LABELS[listing.availability], listing.title], " · "),
    preview: joinParts([MESSAGE_STATUSES[unsentStatus]?.label, previewText], ": "),
    time: getCalendarDate(time) === today ? formatTime(time) : formatDay(time),
  };
}

/** One `InboxRow`. A refetch rebuilds every row object, so props are compared by value. */
export const ConversationRow = memo(function ConversationRow({ row, today, onOpen }) {
  const { target, threadPreview, unreadCount, unsentStatus } = row;
  const labels = buildLabels(row, today);
  const isUnread = unreadCount > 0;

  return (
    <Touchable
      accessibilityHint={isUnread ? `${unreadCount} unread` : undefined}
      onPress={() => onOpen(target, threadPreview)}
      style={styles.row}
    >
      <View>
        <ListingPhoto url={threadPreview.listing.thumbnailUrl} style={styles.thumbnail} />
        <View style={styles.avatar}>
          <Avatar name={labels.name} size={26} />
        </View>
      </View>
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="subheading" numberOfLines={1} style={styles.fill}>
            {labels.name}
          </AppText>
          <AppText
            variant={isUnread ? "captionStrong" : "caption"}
            color={isUnread ? colors.primary : colors.textSecondary}
          >
            {labels.time}
          </AppText>
        </View>
        <PreviewLine text={labels.preview} unreadCount={unreadCount} unsentStatus={unsentStatus} />
        <AppText variant="caption" color={colors.placeholder} numberOfLines={1}>
          {labels.listing}
        </AppText>
      </View>
    </Touchable>
  );
}, isDeepEqual);

function PreviewLine({ text, unreadCount, unsentStatus }) {
  const isUnread = unreadCount > 0;
  const defaultColor = isUnread ? colors.text : colors.textSecondary;
  const color = unsentStatus === "failed" ? colors.error : defaultColor;

  return (
    <View style={styles.line}>
      {unsentStatus && <Icon name={MESSAGE_STATUSES[unsentStatus].icon} size={14} color={color} />}
      <AppText
        variant={isUnread ? "label" : "bodySmall"}
        color={color}
        numberOfLines={1}
        style={styles.fill}
      >
        {text}
      </AppText>
      <CountBadge count={unreadCount} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.control },
  avatar: {
    position: "absolute",
    right: -spacing.sm,
    bottom: -6,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.card,
  },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  fill: { flex: 1 },
});
