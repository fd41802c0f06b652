import { useMutationForm } from "../../hooks/useMutationForm";
import { usePasswordReset } from "../../hooks/useSignIn";
import { MutationFormScreen } from "../shared/MutationFormScreen";
import { AccountSetup } from "./AccountSetup";
import { CodeField } from "./CodeField";
import { CodeIntro } from "./CodeIntro";
import { PasswordField } from "./PasswordField";
import { ResendCodeButton } from "./ResendCodeButton";

export function PasswordResetScreen({ route }) {
  const { email } = route.params;
  const reset = usePasswordReset();
  const form = useMutationForm(reset, { defaultValues: { email, code: "", password: "" } });

  if (reset.setupSession) return <AccountSetup session={reset.setupSession} />;
  return (
    <MutationFormScreen title="Reset password" form={form} submitLabel="Save password">
      <CodeIntro email={email} />
      <CodeField control={form.control} onComplete={() => form.setFocus("password")} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
      <ResendCodeButton email={email} form={form} />
    </MutationFormScreen>
  );
}
