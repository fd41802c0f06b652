import { useOpenThread } from "../../hooks/useOpenThread";
import { getOtherParty } from "../../utils/viewingLabels";
import { Button } from "../shared/Button";

/** Opens the chat with the request's other party. */
export function ViewingChatButton({ viewing, ...buttonProps }) {
  const openThread = useOpenThread();
  const { id, firstName } = getOtherParty(viewing);
  const threadPreview = { listing: viewing.listing, otherParty: { id, firstName } };

  return (
    <Button
      variant="secondary"
      compact
      onPress={() => openThread({ viewingRequestId: viewing.id }, threadPreview)}
      {...buttonProps}
    />
  );
}
