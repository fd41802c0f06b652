import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../context/DeviceContext";
import { colors, radius, sizes, spacing } from "../../theme/theme";
import { formatTime } from "../../utils/dates";
import { isDeepEqual } from "../../utils/isDeepEqual";
import { getMessageText } from "../../utils/threads";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { Touchable } from "../shared/Touchable";
import { FailedMessageActions } from "./FailedMessageActions";
import { MESSAGE_STATUSES } from "./messageStatuses";

// A screen reader's double tap does what a long press does.
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

function formatCaption({ messageId, isOwn, time, status }) {
  if (!isOwn) return formatTime(time);
  const { label } = MESSAGE_STATUSES[status];
  return messageId === null ? label : `${formatTime(time)} · ${label}`;
}

/** One `MessageRow`. Each new message rebuilds every row object, so props are compared by value. */
export const MessageBubble = memo(function MessageBubble({ message, otherPartyName, onOpenMenu }) {
  const device = useDevice();
  const { isOwn, body, status, isLastInGroup } = message;
  const text = getMessageText(body);
  const caption = formatCaption(message);

  function openMenu() {
    if (body === null) return;
    device.playHaptic("selection");
    onOpenMenu(message);
  }

  return (
    <View style={[styles.message, isOwn && styles.ownMessage, isLastInGroup && styles.groupEnd]}>
      <Touchable
        accessibilityLabel={`${isOwn ? "You" : otherPartyName}: ${text}, ${caption}`}
        accessibilityHint={body === null ? undefined : "Shows message options"}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={openMenu}
        onLongPress={openMenu}
        style={[styles.bubble, isOwn && styles.ownBubble]}
      >
        <AppText
          color={isOwn ? colors.textInverse : colors.text}
          style={body === null && styles.deletedText}
        >
          {text}
        </AppText>
      </Touchable>
      {status === "failed" && <FailedMessageActions message={message} />}
      {status !== "failed" && isLastInGroup && (
        <Caption icon={MESSAGE_STATUSES[status]?.icon} text={caption} />
      )}
    </View>
  );
}, isDeepEqual);

function Caption({ icon, text }) {
  return (
    <View style={styles.caption}>
      {icon && <Icon name={icon} size={12} color={colors.textSecondary} />}
      <AppText variant="caption" color={colors.textSecondary}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: "flex-start", gap: spacing.xs, paddingBottom: spacing.xs },
  ownMessage: { alignItems: "flex-end" },
  groupEnd: { paddingBottom: spacing.md },
  bubble: {
    maxWidth: "82%",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.divider,
  },
  ownBubble: { backgroundColor: colors.primary },
  deletedText: { color: colors.textSecondary, fontStyle: "italic" },
  caption: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
