import { useIsOnline } from "../../hooks/useIsOnline";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";
import { FormScreen } from "./FormScreen";
import { OfflineBanner } from "./OfflineBanner";
import { ScreenHeader } from "./ScreenHeader";

/**
 * A `FormScreen` for a `useMutationForm` form, with its submit button and offline state. A failure
 * appears in the footer, where the keyboard cannot hide it.
 */
export function MutationFormScreen({ title, form, submitLabel, children }) {
  const isOnline = useIsOnline();

  return (
    <FormScreen
      header={
        <>
          <ScreenHeader title={title} />
          <OfflineBanner message="Offline. Reconnect to continue." />
        </>
      }
      footer={
        <>
          <ErrorNotice error={form.submitError} onRetry={form.submitForm} />
          <Button
            label={submitLabel}
            busy={form.isPending}
            disabled={!isOnline}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {children}
    </FormScreen>
  );
}
