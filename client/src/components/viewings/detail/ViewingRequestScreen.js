import { useAuth } from "../../../context/AuthContext";
import { useViewing } from "../../../hooks/useViewings";
import { Card } from "../../shared/Card";
import { OfflineBanner } from "../../shared/OfflineBanner";
import { QueryContent } from "../../shared/QueryContent";
import { Screen } from "../../shared/Screen";
import { ScreenHeader } from "../../shared/ScreenHeader";
import { ScreenScrollView } from "../../shared/ScreenScrollView";
import { SignedOutState } from "../../shared/SignedOutState";
import { useSlotChoice } from "../useSlotChoice";
import { ViewingRating } from "../ViewingRating";
import { ViewingSkeleton } from "../ViewingSkeleton";
import { CancelAction } from "./CancelAction";
import { ConsentCard } from "./ConsentCard";
import { PartyCard } from "./PartyCard";
import { RequestFooter } from "./RequestFooter";
import { RequestedListingCard } from "./RequestedListingCard";
import { StatusCard } from "./StatusCard";

export function ViewingRequestScreen({ route }) {
  const { isSignedIn } = useAuth();

  return (
    <Screen>
      <ScreenHeader title="Viewing request" />
      {isSignedIn ? (
        <RequestLoader requestId={route.params.requestId} />
      ) : (
        <SignedOutState
          icon="calendar"
          title="Sign in to see this request"
          message="Only the two people who are meeting can open it."
        />
      )}
    </Screen>
  );
}

function RequestLoader({ requestId }) {
  const query = useViewing(requestId);

  return (
    <QueryContent query={query} skeleton={<ViewingSkeleton />}>
      {(viewing) => <RequestContent viewing={viewing} onRefresh={query.refetch} />}
    </QueryContent>
  );
}

function RequestContent({ viewing, onRefresh }) {
  const slotChoice = useSlotChoice(viewing);
  const { allowedActions } = viewing;

  return (
    <>
      <OfflineBanner message="Offline. Reconnect to make changes." />
      <ScreenScrollView onRefresh={onRefresh}>
        <StatusCard viewing={viewing} slotChoice={slotChoice} />
        {allowedActions.includes("rate") && (
          <Card>
            <ViewingRating viewing={viewing} />
          </Card>
        )}
        <RequestedListingCard listing={viewing.listing} />
        <PartyCard viewing={viewing} />
        {allowedActions.includes("change_consent") && <ConsentCard viewing={viewing} />}
        {allowedActions.includes("cancel") && <CancelAction viewing={viewing} />}
      </ScreenScrollView>
      <RequestFooter viewing={viewing} selectedSlot={slotChoice.selectedSlot} />
    </>
  );
}
