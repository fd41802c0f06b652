import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "../../theme/theme";
import { formatDay, formatTime } from "../../utils/dates";
import { AppText } from "../shared/AppText";
import { SectionCard } from "./SectionCard";

/** The reported message among its neighbors, with the reporter's messages on the right. */
export function ReportedMessagesCard({ review: { report, messages, account, reporterName } }) {
  return (
    <SectionCard title="Reported message">
      {messages.map(({ id, senderId, body, sentAt }) => {
        const isFromReporter = senderId !== account.id;
        const isReported = id === report.targetId;
        const captionParts = [
          isReported && "Reported",
          isFromReporter ? reporterName : account.displayName,
          `${formatDay(sentAt)}, ${formatTime(sentAt)}`,
        ];
        return (
          <View key={id} accessible style={[styles.message, isFromReporter && styles.fromReporter]}>
            <View style={[styles.bubble, isReported && styles.reportedBubble]}>
              <AppText variant="bodySmall" color={body ? colors.text : colors.textSecondary}>
                {body ?? "Message deleted"}
              </AppText>
            </View>
            <AppText
              variant={isReported ? "captionStrong" : "caption"}
              color={isReported ? colors.error : colors.textSecondary}
            >
              {captionParts.filter(Boolean).join(" · ")}
            </AppText>
          </View>
        );
      })}
      <AppText variant="caption" color={colors.textSecondary}>
        {messages.length > 0
          ? "The rest of the conversation stays private."
          : "The conversation is private again now that the report is closed."}
      </AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: "flex-start", gap: spacing.xs },
  fromReporter: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "88%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.muted,
  },
  reportedBubble: { borderWidth: 1, borderColor: colors.error, backgroundColor: colors.errorTint },
});
