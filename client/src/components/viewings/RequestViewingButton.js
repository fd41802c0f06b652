import { useNavigation } from "@react-navigation/native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOpenViewing } from "../../hooks/useOpenViewing";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { Button } from "../shared/Button";

const OPEN_REQUEST_LABELS = { pending: "Request sent", accepted: "Viewing booked" };

/** Opens the request form for `listing`, or the viewer's open request if there is one. */
export function RequestViewingButton({ listing, ...buttonProps }) {
  const navigation = useNavigation();
  const openViewing = useOpenViewing();
  const requireSignIn = useRequireSignIn();
  const isOnline = useIsOnline();
  const { id: listingId, openViewingRequest, allowedActions } = listing;

  if (openViewingRequest) {
    return (
      <Button
        variant="secondary"
        icon="check-circle"
        label={OPEN_REQUEST_LABELS[openViewingRequest.status]}
        accessibilityHint="Opens your request"
        onPress={() => openViewing(openViewingRequest.id)}
        {...buttonProps}
      />
    );
  }
  if (!allowedActions.includes("request_viewing")) return null;

  return (
    <Button
      variant="booking"
      label="Request viewing"
      disabled={!isOnline}
      onPress={() => requireSignIn(() => navigation.navigate("ViewingRequestForm", { listingId }))}
      {...buttonProps}
    />
  );
}
