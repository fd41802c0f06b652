import { useSnackbar } from "../../context/SnackbarContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useMutationForm } from "../../hooks/useMutationForm";
import { useScreenExit } from "../../hooks/useScreenExit";
import { useSaveScreeningProfile } from "../../hooks/useScreening";
import { useUnsavedChangesPrompt } from "../../hooks/useUnsavedChangesPrompt";
import { ConfirmEmailNotice } from "../auth/ConfirmEmailNotice";
import { Button } from "../shared/Button";
import { Divider } from "../shared/Divider";
import { ErrorNotice } from "../shared/ErrorNotice";
import { FormScrollView } from "../shared/FormScrollView";
import { OfflineBanner } from "../shared/OfflineBanner";
import { StickyFooter } from "../shared/StickyFooter";
import { CheckSection } from "./CheckSection";
import { ScreeningFields } from "./ScreeningFields";
import { SectionHeading } from "./SectionHeading";

const COMPLETE_BADGE = { label: "Complete", tone: "success" };
const INCOMPLETE_BADGE = { label: "Incomplete", tone: "warning" };

function getFormValues(screening) {
  const { companyName, jobTitle, teamSize, intendedUse } = screening;
  const { moveInDate, monthlyBudget, referencesCount } = screening;
  return {
    companyName,
    jobTitle,
    teamSize,
    intendedUse,
    moveInDate,
    monthlyBudget,
    referencesCount,
  };
}

export function ScreeningForm({ screening, isRequired }) {
  const { closeScreen } = useScreenExit();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const saving = useSaveScreeningProfile();
  const { control, formState, reset, setFocus, submitForm, submitError } = useMutationForm(saving, {
    defaultValues: getFormValues(screening),
    onSuccess: handleSuccess,
  });
  const allowLeaving = useUnsavedChangesPrompt(formState.isDirty);

  function handleSuccess(savedScreening) {
    if (isRequired) {
      allowLeaving();
      closeScreen();
      return;
    }
    reset(getFormValues(savedScreening));
    showSnackbar(
      savedScreening.complete
        ? "Profile saved."
        : "Saved. Fill in every field to request viewings.",
    );
  }

  return (
    <>
      <OfflineBanner message="Offline. You can save once you're back." />
      <FormScrollView>
        <ConfirmEmailNotice />
        {!isRequired && (
          <>
            <CheckSection screening={screening} />
            <Divider />
          </>
        )}
        <SectionHeading
          title="About your team"
          badge={screening.complete ? COMPLETE_BADGE : INCOMPLETE_BADGE}
          message="A provider sees this only if you share it, and only while your request is open."
        />
        <ScreeningFields control={control} isRequired={isRequired} setFocus={setFocus} />
      </FormScrollView>
      <StickyFooter>
        <ErrorNotice error={submitError} onRetry={submitForm} />
        <Button
          label={isRequired ? "Save and continue" : "Save profile"}
          busy={saving.isPending}
          disabled={!isOnline}
          onPress={submitForm}
        />
      </StickyFooter>
    </>
  );
}
