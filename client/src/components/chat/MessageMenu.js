import { useNavigation } from "@react-navigation/native";
import { useDevice } from "../../context/DeviceContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { ActionMenu } from "../shared/ActionMenu";

/** The options of one `MessageRow`. */
export function MessageMenu({ message, visible, onClose }) {
  const navigation = useNavigation();
  const device = useDevice();
  const showSnackbar = useSnackbar();

  async function copyText() {
    await device.copyText(message.body);
    showSnackbar("Message copied");
  }

  const copyAction = { label: "Copy text", icon: "copy", onPress: copyText };
  const reportAction = {
    label: "Report message",
    icon: "flag",
    onPress: () =>
      navigation.navigate("Report", { targetType: "message", targetId: message.messageId }),
  };

  return (
    <ActionMenu
      visible={visible}
      onClose={onClose}
      title="Message options"
      actions={message.isOwn ? [copyAction] : [copyAction, reportAction]}
    />
  );
}
