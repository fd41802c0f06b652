import { useEffect } from "react";
import { useListing } from "../../../hooks/useListing";
import { useScreeningProfile } from "../../../hooks/useScreening";
import { useCreateViewing } from "../../../hooks/useViewingMutations";
import { colors } from "../../../theme/theme";
import { EmptyState } from "../../shared/EmptyState";
import { FormSkeleton } from "../../shared/FormSkeleton";
import { QueryContent } from "../../shared/QueryContent";
import { Screen } from "../../shared/Screen";
import { ScreenHeader } from "../../shared/ScreenHeader";
import { ViewingRequestForm } from "./ViewingRequestForm";

export function ViewingRequestFormScreen({ navigation, route }) {
  const { listingId } = route.params;
  const listingQuery = useListing(listingId);
  const screeningQuery = useScreeningProfile();
  const creation = useCreateViewing(listingId);
  const listing = listingQuery.data;
  // A guest who signed in on the way here may already have an open request. That excludes the one
  // that this form is sending, and one in a stale listing, which may have closed since.
  const isSubmitted = creation.isPending || creation.isSuccess;
  const existingRequestId =
    isSubmitted || listingQuery.isStale ? null : listing?.openViewingRequest?.id;

  useEffect(() => {
    if (existingRequestId) navigation.replace("ViewingRequest", { requestId: existingRequestId });
  }, [existingRequestId, navigation]);

  function renderContent(screening) {
    if (existingRequestId) return null;
    if (!listing.allowedActions.includes("request_viewing")) {
      const isOwnListing = listing.allowedActions.includes("edit");
      return (
        <EmptyState
          icon="calendar"
          title="You can't request this viewing"
          message={
            isOwnListing ? "This is your own listing." : "This space isn't available to you."
          }
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      );
    }
    if (!screening.complete) {
      return (
        <EmptyState
          icon="user-check"
          title="Complete your screening profile first"
          message="Providers like to know who is coming. It takes a minute, and you decide who sees it."
          actionLabel="Complete profile"
          onAction={() => navigation.navigate("ScreeningProfile", { isRequired: true })}
        />
      );
    }
    return <ViewingRequestForm listing={listing} screening={screening} creation={creation} />;
  }

  return (
    <Screen backgroundColor={colors.card}>
      <ScreenHeader variant="close" title="Request a viewing" />
      <QueryContent query={listing ? screeningQuery : listingQuery} skeleton={<FormSkeleton />}>
        {renderContent}
      </QueryContent>
    </Screen>
  );
}
