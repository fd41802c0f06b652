import { useNavigation } from "@react-navigation/native";
import { useConfirm } from "../../context/ConfirmContext";
import { useUnsentMessages } from "../../context/MessageQueueContext";
import { useSignOut } from "../../hooks/useSignOut";
import { ListGroup } from "../shared/ListGroup";
import { ListRow } from "../shared/ListRow";

function describeSignOut(unsentCount) {
  if (unsentCount === 0) {
    return { title: "Sign out?", message: "You can sign back in at any time." };
  }
  return {
    title: `Sign out with ${unsentCount} unsent ${unsentCount === 1 ? "message" : "messages"}?`,
    message: "Unsent messages won't be delivered until you sign in on this phone again.",
    destructive: true,
  };
}

export function SessionMenu() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const unsentCount = useUnsentMessages().length;

  async function confirmSignOut() {
    const dialog = { ...describeSignOut(unsentCount), confirmLabel: "Sign out" };
    if (await confirm(dialog)) signOut.mutate();
  }

  return (
    <ListGroup>
      <ListRow icon="log-out" title="Sign out" onPress={confirmSignOut} />
      <ListRow
        icon="trash-2"
        title="Delete account"
        destructive
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </ListGroup>
  );
}
