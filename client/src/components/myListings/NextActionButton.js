import { useRequireOnline } from "../../hooks/useRequireOnline";
import { isListingComplete } from "../../utils/ownListings";
import { Button } from "../shared/Button";

/** The step that brings a draft, rejected or archived listing closer to Browse. */
export function NextActionButton({ listing, actions }) {
  const requireOnline = useRequireOnline();
  const openEditor = () => actions.openEditor(listing);
  const submitListing = () => requireOnline(() => actions.submitListing(listing));

  function getAction() {
    if (listing.status === "rejected") return { label: "Edit and resubmit", onPress: openEditor };
    if (listing.status === "archived") return { label: "Relist", onPress: submitListing };
    if (!isListingComplete(listing)) return { label: "Finish listing", onPress: openEditor };
    return { label: "Submit for review", onPress: submitListing };
  }

  return (
    <Button compact variant="secondary" busy={actions.isSubmitting(listing)} {...getAction()} />
  );
}
