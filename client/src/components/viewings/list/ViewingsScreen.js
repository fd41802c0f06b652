import { useState } from "react";
import { useAuth } from "../../../context/AuthContext";
import { useUnansweredCount } from "../../../hooks/useViewings";
import { ENUMS } from "../../../services/api/constants";
import { NotificationBell } from "../../notifications/NotificationBell";
import { OfflineBanner } from "../../shared/OfflineBanner";
import { Screen } from "../../shared/Screen";
import { ScreenHeader } from "../../shared/ScreenHeader";
import { SegmentedControl } from "../../shared/SegmentedControl";
import { SignedOutState } from "../../shared/SignedOutState";
import { ViewingList } from "./ViewingList";

function buildRoleOptions(unansweredCount) {
  const countText = unansweredCount > 99 ? "99+" : unansweredCount;
  return [
    { value: "seeker", label: "My viewings" },
    { value: "provider", label: unansweredCount > 0 ? `Incoming · ${countText}` : "Incoming" },
  ];
}

export function ViewingsScreen({ navigation, route }) {
  const { isSignedIn } = useAuth();
  const unansweredCount = useUnansweredCount();
  // The tab's badge counts incoming requests, so a badged tab opens on them.
  const [initialRole] = useState(unansweredCount > 0 ? "provider" : "seeker");
  const role = ENUMS.ViewingRole.includes(route.params?.role) ? route.params.role : initialRole;

  if (!isSignedIn) {
    return (
      <Screen>
        <ScreenHeader variant="tab" title="Viewings" />
        <SignedOutState
          icon="calendar"
          title="Keep track of your viewings"
          message="Sign in to request viewings, and to answer requests for your own spaces."
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader variant="tab" title="Viewings" iconActions={<NotificationBell />}>
        <SegmentedControl
          accessibilityLabel="Requests"
          options={buildRoleOptions(unansweredCount)}
          value={role}
          onChange={(nextRole) => navigation.setParams({ role: nextRole })}
        />
      </ScreenHeader>
      <OfflineBanner message="Offline. Reconnect to make changes." />
      <ViewingList key={role} role={role} />
    </Screen>
  );
}
