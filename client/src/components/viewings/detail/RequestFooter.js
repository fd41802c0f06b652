import { useNavigation } from "@react-navigation/native";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { isViewingOpen } from "../../../utils/viewingTiming";
import { Button } from "../../shared/Button";
import { ButtonRow } from "../../shared/ButtonRow";
import { Footer } from "../../shared/Footer";
import { AcceptButton } from "../AcceptButton";
import { CalendarButton } from "../CalendarButton";
import { DeclineButton } from "../DeclineButton";

/** The main action for the request's status, if it has one. */
export function RequestFooter({ viewing, selectedSlot }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { allowedActions, listing } = viewing;

  if (allowedActions.includes("accept")) {
    return (
      <Footer>
        <ButtonRow grow="last">
          <DeclineButton viewing={viewing} />
          <AcceptButton viewing={viewing} slot={selectedSlot} />
        </ButtonRow>
      </Footer>
    );
  }
  if (allowedActions.includes("add_to_calendar")) {
    return (
      <Footer>
        <CalendarButton viewing={viewing} />
      </Footer>
    );
  }

  const canRequestAgain =
    viewing.role === "seeker" && !isViewingOpen(viewing) && listing.availability === "available";
  if (!canRequestAgain) return null;
  return (
    <Footer>
      <Button
        variant="booking"
        label="Request another viewing"
        disabled={!isOnline}
        onPress={() => navigation.replace("ViewingRequestForm", { listingId: listing.id })}
      />
    </Footer>
  );
}
