import { useState } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useDeclineViewing } from "../../hooks/useViewingMutations";
import { LIMITS } from "../../services/api/constants";
import { createTextRules } from "../../utils/formRules";
import { Button } from "../shared/Button";
import { TextEntrySheet } from "../shared/TextEntrySheet";
import { ReasonField } from "./ReasonField";

const { maxLength } = LIMITS.ViewingRequestUpdate.declineReason;
const REASON_RULES = createTextRules({
  maxLength,
  required: "Choose a reason, or write your own.",
});

const PRESETS = [
  { label: "Times don't work", value: "None of these times work. Please propose others." },
  { label: "Already taken", value: "The space is already taken." },
  { label: "Team size", value: "The space doesn't suit a team of this size." },
  { label: "Intended use", value: "The space doesn't suit this use." },
];

/** Declines a pending request, after asking for the reason. */
export function DeclineButton({ viewing, ...buttonProps }) {
  const isOnline = useIsOnline();
  const decline = useDeclineViewing(viewing);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        label="Decline"
        disabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
        {...buttonProps}
      />
      <TextEntrySheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Decline this request?"
        initialText=""
        submitLabel="Decline request"
        submitVariant="danger"
        mutation={decline}
        onSubmit={decline.mutate}
        component={ReasonField}
        introduction={`${viewing.seeker.firstName} will see your reason, and can send a new request.`}
        presets={PRESETS}
        label="Reason"
        maxLength={maxLength}
        rules={REASON_RULES}
      />
    </>
  );
}
