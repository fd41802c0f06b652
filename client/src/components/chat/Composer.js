import { StyleSheet, TextInput, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { LIMITS } from "../../services/api/constants";
import { colors, opacity, radius, sizes, spacing, typography } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Footer } from "../shared/Footer";
import { IconButton } from "../shared/IconButton";
import { RestrictionNotice } from "./RestrictionNotice";

const MAX_LENGTH = LIMITS.MessageSendPayload.body.maxLength;
const COUNTER_MIN_LENGTH = 0.9 * MAX_LENGTH;

/** The message input and Send button. Both are disabled while the thread is restricted. */
export function Composer({ thread, value, onChange, onSend }) {
  const isEditable = thread.restriction === null;
  // The limit counts code points. TextInput's maxLength would count an emoji as two.
  const length = Array.from(value.trim()).length;

  return (
    <Footer>
      {!isEditable && <RestrictionNotice thread={thread} />}
      {length >= COUNTER_MIN_LENGTH && <LengthCounter length={length} />}
      <View style={styles.row}>
        <TextInput
          accessibilityLabel="Message"
          aria-disabled={!isEditable}
          placeholder="Message"
          placeholderTextColor={colors.textSecondary}
          multiline
          editable={isEditable}
          value={value}
          onChangeText={onChange}
          style={[styles.input, !isEditable && styles.disabledInput]}
        />
        <IconButton
          icon="send"
          label="Send"
          iconSize={20}
          color={colors.textInverse}
          disabled={!isEditable || length === 0 || length > MAX_LENGTH}
          onPress={onSend}
          style={styles.sendButton}
        />
      </View>
    </Footer>
  );
}

function LengthCounter({ length }) {
  const { formatCount, formatNumber } = useFormatters();
  const isTooLong = length > MAX_LENGTH;
  useAnnouncement(isTooLong ? "The message is too long." : null);

  return (
    <AppText variant="caption" color={isTooLong ? colors.error : colors.textSecondary}>
      {isTooLong
        ? `Too long by ${formatCount(length - MAX_LENGTH, "character", "characters")}`
        : `${formatNumber(length)} / ${formatNumber(MAX_LENGTH)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    maxHeight: 136,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.control - typography.body.lineHeight) / 2,
    borderRadius: radius.card,
    backgroundColor: colors.muted,
    color: colors.text,
    ...typography.body,
  },
  disabledInput: { opacity: opacity.disabled },
  sendButton: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
});
