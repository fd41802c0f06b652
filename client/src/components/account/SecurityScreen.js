import { useAuth } from "../../context/AuthContext";
import { useConfirm } from "../../context/ConfirmContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSignOutOtherDevices } from "../../hooks/useSignOut";
import { ConfirmEmailNotice } from "../auth/ConfirmEmailNotice";
import { ErrorNotice } from "../shared/ErrorNotice";
import { ListGroup } from "../shared/ListGroup";
import { ListRow } from "../shared/ListRow";
import { OfflineBanner } from "../shared/OfflineBanner";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { ScreenScrollView } from "../shared/ScreenScrollView";

const SIGN_OUT_DIALOG = {
  title: "Sign out of other devices?",
  message: "Every other device will have to sign in again. This one stays signed in.",
  confirmLabel: "Sign out",
  destructive: true,
};

export function SecurityScreen({ navigation }) {
  const { hasPassword } = useAuth().profile;
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const signOutOthers = useSignOutOtherDevices();

  function signOutOtherDevices() {
    signOutOthers.mutate(undefined, {
      onSuccess: () => showSnackbar("All other devices are signed out."),
    });
  }

  async function confirmSignOut() {
    if (await confirm(SIGN_OUT_DIALOG)) signOutOtherDevices();
  }

  return (
    <Screen>
      <ScreenHeader title="Password and devices" />
      <OfflineBanner message="Offline. Reconnect to change settings." />
      <ScreenScrollView>
        <ConfirmEmailNotice />
        <ListGroup>
          <ListRow
            icon="key"
            title={hasPassword ? "Change password" : "Set a password"}
            subtitle="An emailed code always works, too."
            onPress={() => navigation.navigate("ChangePassword")}
          />
          <ListRow
            icon="smartphone"
            title="Sign out of other devices"
            subtitle="For a lost, sold or shared phone."
            disabled={!isOnline || signOutOthers.isPending}
            onPress={confirmSignOut}
          />
        </ListGroup>
        <ErrorNotice error={signOutOthers.error} onRetry={signOutOtherDevices} />
      </ScreenScrollView>
    </Screen>
  );
}
