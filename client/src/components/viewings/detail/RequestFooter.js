import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { spacing } from "../../../theme/theme";
import { isViewingOpen } from "../../../utils/viewingTiming";
import { Button } from "../../shared/Button";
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
        <View style={styles.answers}>
          <DeclineButton viewing={viewing} style={styles.answer} />
          <AcceptButton viewing={viewing} slot={selectedSlot} style={styles.answer} />
        </View>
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

const styles = StyleSheet.create({
  answers: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  // The narrow padding keeps both on one line of a 320-point screen.
  answer: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
