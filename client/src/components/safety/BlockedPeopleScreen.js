import { useAuth } from "../../context/AuthContext";
import { OfflineBanner } from "../shared/OfflineBanner";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SignedOutState } from "../shared/SignedOutState";
import { BlockedPeopleList } from "./BlockedPeopleList";

export function BlockedPeopleScreen() {
  const { isSignedIn } = useAuth();

  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <OfflineBanner message="Offline. Reconnect to unblock someone." />
      {isSignedIn ? (
        <BlockedPeopleList />
      ) : (
        <SignedOutState
          icon="slash"
          title="Choose who can contact you"
          message="Sign in to see the people you've blocked."
        />
      )}
    </Screen>
  );
}
