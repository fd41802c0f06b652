import { useFormatters } from "../../context/FormattersContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button } from "../shared/Button";
import { ButtonRow } from "../shared/ButtonRow";
import { StickyFooter } from "../shared/StickyFooter";

/** Back, and Next or the last step's `finishAction`. Children appear above the buttons. */
export function EditorFooter({ form, finishAction, isSaving, children }) {
  const { formatCount } = useFormatters();
  const isOnline = useIsOnline();
  const { step, nextStep, canGoBack, openPreviousStep } = form.steps;
  const { unfinishedCount } = form.photoUploads;
  const isLastStep = step === "review";
  const nextAction = {
    label: nextStep === "review" ? "Review listing" : "Next",
    onPress: form.openNextStep,
  };

  function getNote() {
    if (!isOnline) return isLastStep ? "You can send this once you're back online." : null;
    return unfinishedCount > 0 ? `Uploading ${formatCount(unfinishedCount, "photo")}…` : null;
  }

  return (
    <StickyFooter note={getNote()}>
      {children}
      <ButtonRow grow="last">
        {canGoBack && <Button variant="secondary" label="Back" onPress={openPreviousStep} />}
        <Button busy={isSaving} {...(isLastStep ? finishAction : nextAction)} />
      </ButtonRow>
    </StickyFooter>
  );
}
