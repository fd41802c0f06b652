import { useState } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useModerationAction } from "../../hooks/useModeration";
import { CHECK_FAILURE_FORM, LISTING_REJECTION_FORM } from "../../utils/moderation/reasonForms";
import { Button } from "../shared/Button";
import { ButtonRow } from "../shared/ButtonRow";
import { ErrorNotice } from "../shared/ErrorNotice";
import { Footer } from "../shared/Footer";
import { ReasonSheet } from "./ReasonSheet";
import { useReviewNavigation } from "./useReviewNavigation";

const DECISION_TEXTS = {
  listing: {
    verifyLabel: "Verify",
    rejectLabel: "Reject",
    verifiedMessage: "Listing verified",
    rejectedMessage: "Listing rejected",
    rejectionForm: LISTING_REJECTION_FORM,
  },
  check: {
    verifyLabel: "Pass",
    rejectLabel: "Fail",
    verifiedMessage: "Check passed",
    rejectedMessage: "Check marked as failed",
    rejectionForm: CHECK_FAILURE_FORM,
  },
};

/** Verifies a listing or check with one tap, or rejects it with a reason. */
export function DecisionFooter({ itemType, item, nextItemId }) {
  const texts = DECISION_TEXTS[itemType];
  const isOnline = useIsOnline();
  const verification = useModerationAction("verify");
  const { finishDecision } = useReviewNavigation(itemType);
  const [isRejecting, setIsRejecting] = useState(false);

  function verifyItem() {
    verification.mutate(item, {
      onSuccess: () => finishDecision(texts.verifiedMessage, nextItemId),
    });
  }

  return (
    <>
      <Footer>
        <ErrorNotice error={verification.error} onRetry={verifyItem} />
        <ButtonRow>
          <Button
            variant="secondaryDanger"
            label={texts.rejectLabel}
            disabled={!isOnline || verification.isPending}
            onPress={() => setIsRejecting(true)}
          />
          <Button
            label={texts.verifyLabel}
            busy={verification.isPending || verification.isSuccess}
            disabled={!isOnline}
            onPress={verifyItem}
          />
        </ButtonRow>
      </Footer>
      <ReasonSheet
        visible={isRejecting}
        form={texts.rejectionForm}
        action="reject"
        item={item}
        onClose={() => setIsRejecting(false)}
        onSuccess={() => finishDecision(texts.rejectedMessage, nextItemId)}
      />
    </>
  );
}
