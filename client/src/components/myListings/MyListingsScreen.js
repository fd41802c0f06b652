import { useAuth } from "../../context/AuthContext";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SignedOutState } from "../shared/SignedOutState";
import { MyListings } from "./MyListings";

/** The `status` param is the status filter. An import passes its new drafts as `selectedIds`. */
export function MyListingsScreen({ route, navigation }) {
  const { isSignedIn } = useAuth();
  const { status, selectedIds } = route.params ?? {};

  if (!isSignedIn) {
    return (
      <Screen>
        <ScreenHeader title="My listings" />
        <SignedOutState
          icon="briefcase"
          title="Manage your spaces"
          message="Sign in to list a space and see how it's doing."
        />
      </Screen>
    );
  }
  return (
    <MyListings
      // Each import resets the search and the selection.
      key={selectedIds?.[0]}
      initialSelectedIds={selectedIds}
      status={status}
      onStatusChange={(nextStatus) => navigation.setParams({ status: nextStatus })}
    />
  );
}
