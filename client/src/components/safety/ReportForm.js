import { useForm } from "react-hook-form";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useCreateReport } from "../../hooks/useSafety";
import { useUnsavedChangesPrompt } from "../../hooks/useUnsavedChangesPrompt";
import { LIMITS } from "../../services/api/constants";
import { Button } from "../shared/Button";
import { ErrorNotice } from "../shared/ErrorNotice";
import { FormField } from "../shared/FormField";
import { FormScrollView } from "../shared/FormScrollView";
import { Notice } from "../shared/Notice";
import { StickyFooter } from "../shared/StickyFooter";
import { ReportReasonField } from "./ReportReasonField";

const PRIVACY_NOTES = {
  listing: "Only moderators see your report. The provider isn't told who sent it.",
  user: "Only moderators see your report. This person isn't told who sent it.",
  message:
    "Moderators see this message and the two before and after it. The sender isn't told who reported it.",
};

export function ReportForm({ targetType, targetId, onSent }) {
  const isOnline = useIsOnline();
  const creation = useCreateReport();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { reason: null, details: "" },
  });
  useUnsavedChangesPrompt(Boolean(formState.dirtyFields.details), {
    title: "Discard this report?",
    message: "It hasn't been sent.",
  });

  const sendReport = handleSubmit((values) =>
    creation.mutate({ targetType, targetId, ...values }, { onSuccess: onSent }),
  );

  return (
    <>
      <FormScrollView>
        <Notice icon="lock" message={PRIVACY_NOTES[targetType]} />
        <FormField
          control={control}
          name="reason"
          rules={{ required: "Choose a reason." }}
          component={ReportReasonField}
          label="What's wrong?"
        />
        <FormField
          control={control}
          name="details"
          label="Details (optional)"
          placeholder="What happened?"
          maxLength={LIMITS.ReportInput.details.maxLength}
          multiline
          showCounter
        />
      </FormScrollView>
      <StickyFooter note={!isOnline && "Offline. Reconnect to send this report."}>
        <ErrorNotice error={creation.error} onRetry={sendReport} />
        <Button
          label="Send report"
          busy={creation.isPending}
          disabled={!isOnline}
          onPress={sendReport}
        />
      </StickyFooter>
    </>
  );
}
