import { useNavigation } from "@react-navigation/native";
import { useAuth } from "../../context/AuthContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useChangePassword } from "../../hooks/useAccount";
import { useMutationForm } from "../../hooks/useMutationForm";
import { useScreenExit } from "../../hooks/useScreenExit";
import { useCodeRequest } from "../../hooks/useSignIn";
import { FormLink } from "../auth/FormLink";
import { PasswordField } from "../auth/PasswordField";
import { ErrorNotice } from "../shared/ErrorNotice";
import { MutationFormScreen } from "../shared/MutationFormScreen";
import { Notice } from "../shared/Notice";

export function ChangePasswordScreen() {
  const { closeScreen } = useScreenExit();
  const { email, hasPassword } = useAuth().profile;
  const showSnackbar = useSnackbar();
  const form = useMutationForm(useChangePassword(), {
    defaultValues: hasPassword ? { currentPassword: "", newPassword: "" } : { newPassword: "" },
    onSuccess() {
      showSnackbar("Password saved.");
      closeScreen();
    },
  });

  return (
    <MutationFormScreen
      title={hasPassword ? "Change password" : "Set a password"}
      form={form}
      submitLabel="Save password"
    >
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
      )}
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
      <Notice icon="info" message="Saving a new password signs you out of your other devices." />
      {hasPassword && <ForgotPasswordButton email={email} />}
    </MutationFormScreen>
  );
}

function ForgotPasswordButton({ email }) {
  const navigation = useNavigation();
  const codeRequest = useCodeRequest();

  function sendCode() {
    const onSuccess = () => navigation.navigate("PasswordReset", { email });
    codeRequest.mutate({ email }, { onSuccess });
  }

  return (
    <>
      <FormLink
        label={codeRequest.isPending ? "Sending a code…" : "Forgot your current password?"}
        disabled={codeRequest.isPending}
        onPress={sendCode}
      />
      <ErrorNotice error={codeRequest.error} onRetry={sendCode} />
    </>
  );
}
