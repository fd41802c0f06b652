import { useState } from "react";
import { TAKEDOWN_FORM } from "../../utils/moderation/reasonForms";
import { Button } from "../shared/Button";
import { Footer } from "../shared/Footer";
import { Notice } from "../shared/Notice";
import { ScreenScrollView } from "../shared/ScreenScrollView";
import { AccountCard } from "./AccountCard";
import { ChangesCard } from "./ChangesCard";
import { DecisionFooter } from "./DecisionFooter";
import { HistoryCard } from "./HistoryCard";
import { ListingDetailsCard } from "./ListingDetailsCard";
import { ListingSummary } from "./ListingSummary";
import { NextItemFooter } from "./NextItemFooter";
import { ReviewScreen } from "./ReviewScreen";
import { RiskCard } from "./RiskCard";
import { SanctionButton } from "./SanctionButton";
import { useReviewNavigation } from "./useReviewNavigation";

const NO_DECISION_NOTES = {
  draft: "This listing is still a draft.",
  pending: "This is your own listing, so another moderator reviews it.",
  verified: "This listing is verified and appears in Browse.",
  rejected: "This listing was rejected.",
  archived: "This listing was withdrawn.",
};

export function ListingReviewScreen({ route }) {
  return (
    <ReviewScreen title="Review listing" itemType="listing" id={route.params.listingId}>
      {(review) => <ListingReview review={review} />}
    </ReviewScreen>
  );
}

function ListingReview({ review }) {
  const { listing, account, changes, riskIndicators, history, queue, allowedActions } = review;
  const { finishDecision } = useReviewNavigation("listing");
  // A refetch can replace content that was already read, and that must not be verified unseen.
  const [reviewedRevision, setReviewedRevision] = useState(listing.revision);
  const canVerify = allowedActions.includes("verify");

  const takedownButton = allowedActions.includes("take_down") && (
    <SanctionButton
      icon="eye-off"
      form={TAKEDOWN_FORM}
      action="take_down"
      item={listing}
      onSuccess={() => finishDecision("Listing taken down", queue.nextItemId)}
    />
  );

  function renderFooter() {
    if (!canVerify) {
      const note = NO_DECISION_NOTES[listing.status];
      return (
        <NextItemFooter itemType="listing" note={note} nextItemId={queue.nextItemId}>
          {takedownButton}
        </NextItemFooter>
      );
    }
    if (listing.revision !== reviewedRevision) {
      return <NewRevisionFooter onReview={() => setReviewedRevision(listing.revision)} />;
    }
    return <DecisionFooter itemType="listing" item={listing} nextItemId={queue.nextItemId} />;
  }

  return (
    <>
      <ScreenScrollView key={reviewedRevision}>
        <ListingSummary review={review} />
        {changes && <ChangesCard listing={listing} changes={changes} />}
        <RiskCard listing={listing} indicators={riskIndicators} />
        <ListingDetailsCard listing={listing} />
        <AccountCard account={account} roleLabel="Provider" />
        <HistoryCard history={history} />
        {canVerify && takedownButton}
      </ScreenScrollView>
      {renderFooter()}
    </>
  );
}

function NewRevisionFooter({ onReview }) {
  return (
    <Footer>
      <Notice
        tone="warning"
        icon="edit-3"
        message="The provider edited this listing while you had it open."
      />
      <Button label="Review the new version" onPress={onReview} />
    </Footer>
  );
}
