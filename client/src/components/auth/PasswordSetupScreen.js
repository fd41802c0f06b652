import { useMutationForm } from "../../hooks/useMutationForm";
import { useCompleteSignIn, usePasswordSetup } from "../../hooks/useSignIn";
import { MutationFormScreen } from "../shared/MutationFormScreen";
import { FormLink } from "./FormLink";
import { PasswordField } from "./PasswordField";
import { RevocationIntro } from "./RevocationIntro";

export function PasswordSetupScreen({ session }) {
  const completeSignIn = useCompleteSignIn();
  const form = useMutationForm(usePasswordSetup(session), { defaultValues: { newPassword: "" } });

  return (
    <MutationFormScreen title="Email confirmed" form={form} submitLabel="Save password">
      <RevocationIntro />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
      <FormLink
        label="Continue without a password"
        disabled={form.isPending}
        onPress={() => completeSignIn(session)}
      />
    </MutationFormScreen>
  );
}
