import { useFormatters } from "../../context/FormattersContext";
import { Notice } from "../shared/Notice";
import { ScreenScrollView } from "../shared/ScreenScrollView";
import { AccountCard } from "./AccountCard";
import { CheckDocumentCard } from "./CheckDocumentCard";
import { DecisionFooter } from "./DecisionFooter";
import { FindingRow } from "./FindingRow";
import { HistoryCard } from "./HistoryCard";
import { NextItemFooter } from "./NextItemFooter";
import { ReviewScreen } from "./ReviewScreen";
import { SectionCard } from "./SectionCard";

const NO_DECISION_NOTES = {
  submitted: "This is your own check, so another moderator reviews it.",
  passed: "This check has passed.",
  failed: "This check has failed.",
};

export function CheckReviewScreen({ route }) {
  return (
    <ReviewScreen title="Review check" itemType="check" id={route.params.checkId}>
      {(review) => <CheckReview review={review} />}
    </ReviewScreen>
  );
}

function CheckReview({ review }) {
  const { check, account, failedCheckCount, history, queue, allowedActions } = review;
  const canDecide = allowedActions.includes("verify");

  return (
    <>
      <ScreenScrollView>
        <AccountCard account={account} roleLabel="Member" />
        {check.documentType ? (
          <CheckDocumentCard check={check} />
        ) : (
          <Notice icon="trash-2" message="The document has been deleted." />
        )}
        {canDecide && <CriteriaCard account={account} failedCheckCount={failedCheckCount} />}
        <HistoryCard history={history} />
      </ScreenScrollView>
      {canDecide ? (
        <DecisionFooter itemType="check" item={check} nextItemId={queue.nextItemId} />
      ) : (
        <NextItemFooter
          itemType="check"
          note={NO_DECISION_NOTES[check.status]}
          nextItemId={queue.nextItemId}
        />
      )}
    </>
  );
}

function CriteriaCard({ account, failedCheckCount }) {
  const { formatCount } = useFormatters();

  return (
    <SectionCard title="Check these">
      {failedCheckCount > 0 && (
        <FindingRow
          icon="alert-triangle"
          tone="warning"
          title={`${formatCount(failedCheckCount, "earlier check")} failed`}
          detail="This document is a resubmission"
        />
      )}
      <FindingRow
        icon="user"
        tone="neutral"
        title="Does the name match?"
        detail={`It should name ${account.displayName}`}
      />
      <FindingRow
        icon="calendar"
        tone="neutral"
        title="Is it valid?"
        detail="Readable, complete and not expired"
      />
    </SectionCard>
  );
}
