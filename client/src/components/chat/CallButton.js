import { useDialer, useProviderDialer } from "../../hooks/useDialer";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { Button } from "../shared/Button";

/** Calls the provider of `listing`. Renders nothing unless the provider shows a phone number. */
export function CallButton({ listing, ...buttonProps }) {
  const requireSignIn = useRequireSignIn();
  const dialNumber = useDialer();
  const dialProvider = useProviderDialer();
  if (!listing.allowedActions.includes("call")) return null;

  function startCall() {
    // A guest's listing has no phone number.
    if (listing.provider.phone) dialNumber(listing.provider.phone);
    else requireSignIn(() => dialProvider(listing.id));
  }

  return (
    <Button
      label="Call"
      icon="phone"
      variant="secondary"
      compact
      onPress={startCall}
      {...buttonProps}
    />
  );
}
