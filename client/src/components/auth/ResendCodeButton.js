import { useSnackbar } from "../../context/SnackbarContext";
import { useCodeRequest } from "../../hooks/useSignIn";
import { ErrorNotice } from "../shared/ErrorNotice";
import { FormLink } from "./FormLink";

/** Mails a new code to `email`, and clears the cancelled one from `form`. */
export function ResendCodeButton({ email, form }) {
  const codeRequest = useCodeRequest();
  const showSnackbar = useSnackbar();

  function resendCode() {
    codeRequest.mutate(
      { email },
      {
        onSuccess() {
          form.reset({ ...form.getValues(), code: "" });
          showSnackbar("New code sent. Earlier codes no longer work.");
        },
      },
    );
  }

  return (
    <>
      <FormLink
        icon="refresh-cw"
        label={codeRequest.isPending ? "Sending…" : "Send a new code"}
        disabled={codeRequest.isPending}
        onPress={resendCode}
      />
      <ErrorNotice error={codeRequest.error} onRetry={resendCode} />
    </>
  );
}
