import { useAuth } from "../../context/AuthContext";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SignedOutState } from "../shared/SignedOutState";
import { MyListings } from "./MyListings";

/** The `status` param is the status filter, which the import screen sets to "draft". */
export function MyListingsScreen({ route, navigation }) {
  const { isSignedIn } = useAuth();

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
      status={route.params?.status}
      onStatusChange={(status) => navigation.setParams({ status })}
    />
  );
}
