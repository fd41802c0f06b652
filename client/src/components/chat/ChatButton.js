import { useOpenThread } from "../../hooks/useOpenThread";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { Button } from "../shared/Button";

function createThreadPreview({ id, title, price, pricePeriod, photos, provider, conversationId }) {
  return {
    conversationId,
    listing: {
      id,
      title,
      price,
      pricePeriod,
      thumbnailUrl: photos[0]?.thumbnailUrl,
      availability: "available",
    },
    otherParty: { id: provider.id, firstName: provider.firstName },
    phone: provider.phone,
  };
}

/** Opens the viewer's thread about `listing`, after sign-in for a guest. */
export function ChatButton({ listing, ...buttonProps }) {
  const requireSignIn = useRequireSignIn();
  const openThread = useOpenThread();
  const openListingThread = () =>
    openThread({ listingId: listing.id }, createThreadPreview(listing));

  return (
    <Button
      label="Chat"
      icon="message-circle"
      variant="secondary"
      compact
      onPress={() => requireSignIn(openListingThread)}
      {...buttonProps}
    />
  );
}
