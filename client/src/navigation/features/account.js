import { AccountScreen } from "../../components/account/AccountScreen";
import { ChangePasswordScreen } from "../../components/account/ChangePasswordScreen";
import { DeleteAccountScreen } from "../../components/account/DeleteAccountScreen";
import { EditProfileScreen } from "../../components/account/EditProfileScreen";
import { HelpScreen } from "../../components/account/HelpScreen";
import { NotificationSettingsScreen } from "../../components/account/NotificationSettingsScreen";
import { ProfileRefresher } from "../../components/account/ProfileRefresher";
import { SecurityScreen } from "../../components/account/SecurityScreen";
import { useAuth } from "../../context/AuthContext";

// The badge keeps asking for confirmation from every tab.
function useUnconfirmedEmailCount() {
  return useAuth().profile?.emailConfirmed === false ? 1 : 0;
}

/** @type {import("../routes").Feature} */
export const accountFeature = {
  tab: {
    name: "Account",
    component: AccountScreen,
    icon: "user",
    path: "account",
    useBadgeCount: useUnconfirmedEmailCount,
  },
  screens: [
    { name: "EditProfile", component: EditProfileScreen },
    { name: "NotificationSettings", component: NotificationSettingsScreen },
    { name: "Security", component: SecurityScreen },
    { name: "ChangePassword", component: ChangePasswordScreen },
    { name: "Help", component: HelpScreen },
    { name: "DeleteAccount", component: DeleteAccountScreen },
  ],
  Overlay: ProfileRefresher,
};
