import { useMutationForm } from "../../hooks/useMutationForm";
import { useCodeSignIn } from "../../hooks/useSignIn";
import { MutationFormScreen } from "../shared/MutationFormScreen";
import { AccountSetup } from "./AccountSetup";
import { CodeField } from "./CodeField";
import { CodeIntro } from "./CodeIntro";
import { ResendCodeButton } from "./ResendCodeButton";

export function CodeSignInScreen({ route }) {
  const { email } = route.params;
  const signIn = useCodeSignIn();
  const form = useMutationForm(signIn, { defaultValues: { email, code: "" } });

  if (signIn.setupSession) return <AccountSetup session={signIn.setupSession} />;
  return (
    <MutationFormScreen title="Sign in with a code" form={form} submitLabel="Continue">
      <CodeIntro email={email} />
      <CodeField control={form.control} onComplete={form.submitForm} />
      <ResendCodeButton email={email} form={form} />
    </MutationFormScreen>
  );
}
