import { StyleSheet, View } from "react-native";
import { useConfirm } from "../../context/ConfirmContext";
import { useMessageQueue } from "../../context/MessageQueueContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { TextButton } from "../shared/TextButton";
import { MESSAGE_STATUSES } from "./messageStatuses";
import { getSendFailureText } from "./sendFailureText";

const DELETE_CONFIRMATION = {
  title: "Delete this message?",
  message: "It was never sent, and its text will be lost.",
  confirmLabel: "Delete message",
  destructive: true,
};

/** Why a message was not sent, with Retry and Delete. */
export function FailedMessageActions({ message }) {
  const queue = useMessageQueue();
  const confirm = useConfirm();
  const explanation = `${MESSAGE_STATUSES.failed.label}. ${getSendFailureText(message.errorCode)}`;
  useAnnouncement(explanation);

  async function deleteMessage() {
    if (await confirm(DELETE_CONFIRMATION)) queue.removeMessage(message.clientId);
  }

  return (
    <View style={styles.failure}>
      <AppText role="alert" variant="caption" color={colors.error} align="right">
        {explanation}
      </AppText>
      <View style={styles.buttons}>
        <TextButton label="Delete" color={colors.error} onPress={deleteMessage} />
        <TextButton
          label="Retry"
          icon="rotate-cw"
          onPress={() => queue.retryMessage(message.clientId)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: "82%", alignItems: "flex-end", marginBottom: -spacing.sm },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.xl,
  },
});
