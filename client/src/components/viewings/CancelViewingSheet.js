import { useCancelViewing } from "../../hooks/useViewingMutations";
import { LIMITS } from "../../services/api/constants";
import { createTextRules } from "../../utils/formRules";
import { getOtherParty } from "../../utils/viewingLabels";
import { TextEntrySheet } from "../shared/TextEntrySheet";
import { ReasonField } from "./ReasonField";

const { maxLength } = LIMITS.ViewingRequestUpdate.cancelReason;

const FIELD_PROPS_BY_ROLE = {
  seeker: {
    label: "Reason (optional)",
    rules: createTextRules({ maxLength }),
    presets: [
      { label: "Can't make it", value: "I can't make it at that time." },
      { label: "Found a space", value: "We found another space." },
    ],
  },
  provider: {
    label: "Reason",
    rules: createTextRules({ maxLength, required: "Choose a reason, or write your own." }),
    presets: [
      { label: "Can't make it", value: "I can't make it at that time. Please propose another." },
      { label: "Already taken", value: "The space is already taken." },
    ],
  },
};

/** Confirms the cancellation of an accepted viewing, and asks for the reason. */
export function CancelViewingSheet({ viewing, visible, onClose }) {
  const cancellation = useCancelViewing(viewing, { showsErrorInline: true });
  const otherName = getOtherParty(viewing).firstName;

  return (
    <TextEntrySheet
      visible={visible}
      onClose={onClose}
      title="Cancel this viewing?"
      initialText=""
      submitLabel="Cancel viewing"
      submitVariant="danger"
      mutation={cancellation}
      onSubmit={cancellation.mutate}
      component={ReasonField}
      introduction={`We'll tell ${otherName} and withdraw the emailed invitation.`}
      maxLength={maxLength}
      {...FIELD_PROPS_BY_ROLE[viewing.role]}
    />
  );
}
