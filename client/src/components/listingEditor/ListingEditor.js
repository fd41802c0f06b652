import { useRef } from "react";
import { useDevice } from "../../context/DeviceContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useEditedListing } from "../../hooks/useEditedListing";
import { useEditorBackup } from "../../hooks/useEditorBackup";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useListingForm } from "../../hooks/useListingForm";
import { useScreenExit } from "../../hooks/useScreenExit";
import { findInvalidStep } from "../../services/listingForm/formSteps";
import { toFormErrors } from "../../services/listingForm/formValidation";
import { findChangedValues } from "../../services/listingForm/formValues";
import { colors } from "../../theme/theme";
import { canSubmitListing } from "../../utils/ownListings";
import { ErrorNotice } from "../shared/ErrorNotice";
import { OfflineBanner } from "../shared/OfflineBanner";
import { Screen } from "../shared/Screen";
import { EditorFooter } from "./EditorFooter";
import { EditorHeader } from "./EditorHeader";
import { EditorStep } from "./EditorStep";
import { UnsavedChangesMenu } from "./UnsavedChangesMenu";

const SAVE_MESSAGES = { draft: "Draft saved", pending: "Submitted for review" };

export function ListingEditor({ title, initialListing, backup }) {
  const { closeScreen } = useScreenExit();
  const showSnackbar = useSnackbar();
  const { playHaptic } = useDevice();
  const isOnline = useIsOnline();
  const isSavedRef = useRef(false);

  const { listing, savedValues, saveMutation, ensureListing, discardUnsavedDraft } =
    useEditedListing(initialListing);
  const form = useListingForm({
    initialValues: { ...savedValues, ...backup?.changes },
    initialStepHistory: backup?.stepHistory ?? [initialListing ? "review" : "space"],
    ensureListing,
  });
  const changes = findChangedValues(savedValues, form.values);
  const hasChanges = Object.keys(changes).length > 0;
  const deleteBackup = useEditorBackup(
    listing?.id,
    hasChanges ? { changes, stepHistory: form.steps.history } : null,
  );

  const canSubmit = !listing || canSubmitListing(listing);
  const canSave = isOnline && form.photoUploads.unfinishedCount === 0;
  const saveLabel = !listing || listing.status === "draft" ? "Save draft" : "Save";
  const { error: saveError, isPending: isSaving, variables: lastSave } = saveMutation;
  const isFieldError = saveError && findInvalidStep(toFormErrors(saveError));

  function closeAfterSave(savedListing) {
    isSavedRef.current = true;
    deleteBackup();
    playHaptic("success");
    showSnackbar(SAVE_MESSAGES[savedListing.status] ?? "Changes saved");
    closeScreen();
  }

  function saveListing({ shouldSubmit }) {
    const errors = form.findErrors({ isDraft: canSubmit && !shouldSubmit });
    if (isSaving || form.showErrors(errors)) return;
    saveMutation.mutate(
      { values: form.values, shouldSubmit },
      {
        onSuccess: (savedListing) => savedListing && closeAfterSave(savedListing),
        onError: (error) => form.showErrors(toFormErrors(error)),
      },
    );
  }

  function discardChanges() {
    deleteBackup();
    discardUnsavedDraft();
  }

  const saveAction = {
    label: saveLabel,
    disabled: !canSave || isSaving,
    onPress: () => saveListing({ shouldSubmit: false }),
  };
  const finishAction = {
    label: canSubmit ? "Submit for review" : "Save changes",
    disabled: !canSave || !(canSubmit || hasChanges),
    onPress: () => saveListing({ shouldSubmit: canSubmit }),
  };

  return (
    <Screen backgroundColor={colors.card}>
      <EditorHeader title={title} step={form.steps.step} saveAction={hasChanges && saveAction} />
      <OfflineBanner message="Offline. Your changes are kept here." />
      <EditorStep key={form.steps.step} form={form} listing={initialListing} backup={backup} />
      <EditorFooter form={form} finishAction={finishAction} isSaving={isSaving}>
        {!isFieldError && <ErrorNotice error={saveError} onRetry={() => saveListing(lastSave)} />}
      </EditorFooter>
      <UnsavedChangesMenu
        hasChanges={hasChanges}
        isSavedRef={isSavedRef}
        saveAction={saveAction}
        onDiscard={discardChanges}
      />
    </Screen>
  );
}
