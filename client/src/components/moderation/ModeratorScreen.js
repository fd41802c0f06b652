import { useAuth } from "../../context/AuthContext";
import { useIsModerator } from "../../hooks/useModeration";
import { EmptyState } from "../shared/EmptyState";
import { OfflineBanner } from "../shared/OfflineBanner";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SignedOutState } from "../shared/SignedOutState";

/** The frame of every moderation screen. A deep link can open one for any user. */
export function ModeratorScreen({ header, children }) {
  const { isSignedIn } = useAuth();
  const isModerator = useIsModerator();

  if (!isModerator) {
    const State = isSignedIn ? EmptyState : SignedOutState;
    return (
      <Screen>
        <ScreenHeader title="Moderation" />
        <State
          icon="shield"
          title="For moderators only"
          message="This is where Floorlark staff review listings, checks and reports."
        />
      </Screen>
    );
  }

  return (
    <Screen>
      {header}
      <OfflineBanner message="Offline. Decisions need a connection." />
      {children}
    </Screen>
  );
}
