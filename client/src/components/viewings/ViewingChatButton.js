import { useOpenThread } from "../../hooks/useOpenThread";
import { getOtherParty } from "../../utils/viewingLabels";
import { Button } from "../shared/Button";

/** Omits the request's screening data, because threads are stored on the device. */
function createThreadPreview(viewing) {
  const { id, role, status, slots, chosenSlot, createdAt } = viewing;
  const otherParty = getOtherParty(viewing);
  return {
    listing: viewing.listing,
    otherParty: { id: otherParty.id, firstName: otherParty.firstName },
    viewingRequest: { id, role, status, slots, chosenSlot, createdAt },
  };
}

/** Opens the chat with the request's other party. */
export function ViewingChatButton({ viewing, ...buttonProps }) {
  const openThread = useOpenThread();

  return (
    <Button
      variant="secondary"
      compact
      onPress={() => openThread({ viewingRequestId: viewing.id }, createThreadPreview(viewing))}
      {...buttonProps}
    />
  );
}
