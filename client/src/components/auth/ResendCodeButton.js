import { StyleSheet } from "react-native";
import { useSnackbar } from "../../context/SnackbarContext";
import { useCodeRequest } from "../../hooks/useSignIn";
import { ErrorNotice } from "../shared/ErrorNotice";
import { TextButton } from "../shared/TextButton";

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
      <TextButton
        icon="refresh-cw"
        label={codeRequest.isPending ? "Sending…" : "Send a new code"}
        disabled={codeRequest.isPending}
        onPress={resendCode}
        style={styles.button}
      />
      <ErrorNotice error={codeRequest.error} onRetry={resendCode} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start" },
});
