import { useAuth } from "../../context/AuthContext";
import { useRefreshAccountOverview } from "../../hooks/useAccount";
import { ConfirmEmailNotice } from "../auth/ConfirmEmailNotice";
import { OfflineBanner } from "../shared/OfflineBanner";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { ScreenScrollView } from "../shared/ScreenScrollView";
import { SignedOutState } from "../shared/SignedOutState";
import { TextButton } from "../shared/TextButton";
import { ActivityMenu } from "./ActivityMenu";
import { MyListingsCard } from "./MyListingsCard";
import { ProfileHeader } from "./ProfileHeader";
import { SessionMenu } from "./SessionMenu";
import { SettingsMenu } from "./SettingsMenu";

export function AccountScreen({ navigation }) {
  const { isSignedIn } = useAuth();
  const refreshOverview = useRefreshAccountOverview();

  if (!isSignedIn) {
    return (
      <Screen>
        <ScreenHeader title="Account" variant="tab" />
        <SignedOutState
          icon="user"
          title="Find a space, or list your own"
          message="One account lets you save spaces, book viewings, chat and rent out your space."
        >
          <TextButton label="Help and legal" onPress={() => navigation.navigate("Help")} />
        </SignedOutState>
      </Screen>
    );
  }
  return (
    <Screen>
      <ProfileHeader />
      <OfflineBanner message="Offline. Reconnect to change settings." />
      <ScreenScrollView onRefresh={refreshOverview}>
        <ConfirmEmailNotice />
        <MyListingsCard />
        <ActivityMenu />
        <SettingsMenu />
        <SessionMenu />
      </ScreenScrollView>
    </Screen>
  );
}
