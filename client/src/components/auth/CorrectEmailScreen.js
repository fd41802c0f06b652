import { useAuth } from "../../context/AuthContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useCorrectEmail } from "../../hooks/useAccount";
import { useMutationForm } from "../../hooks/useMutationForm";
import { useScreenExit } from "../../hooks/useScreenExit";
import { MutationFormScreen } from "../shared/MutationFormScreen";
import { EmailField } from "./EmailField";
import { StepIntro } from "./StepIntro";

export function CorrectEmailScreen() {
  const { closeScreen } = useScreenExit();
  const { profile } = useAuth();
  const showSnackbar = useSnackbar();
  const form = useMutationForm(useCorrectEmail(), {
    defaultValues: { email: profile.email },
    onSuccess() {
      showSnackbar("Email updated. A new code is on its way.");
      closeScreen();
    },
  });

  return (
    <MutationFormScreen title="Fix your email" form={form} submitLabel="Save and send code">
      <StepIntro icon="edit-2" title="What's the right email?">
        {"We'll send a new code there. You'll sign in with this email from now on."}
      </StepIntro>
      <EmailField
        control={form.control}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </MutationFormScreen>
  );
}
