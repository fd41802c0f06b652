import { useState } from "react";
import { useMutationForm } from "../../hooks/useMutationForm";
import { usePasswordSignIn, useSignUp } from "../../hooks/useSignIn";
import { SegmentedControl } from "../shared/SegmentedControl";
import { AccountSetup } from "./AccountSetup";
import { SignInForm } from "./SignInForm";
import { SignUpForm } from "./SignUpForm";
import { WelcomeLayout } from "./WelcomeLayout";
import { WelcomeNotice } from "./WelcomeNotice";

const MODE_OPTIONS = [
  { value: "signIn", label: "Sign in" },
  { value: "signUp", label: "Create account" },
];

export function WelcomeScreen() {
  const [mode, setMode] = useState("signIn");
  const mutationsByMode = { signIn: usePasswordSignIn(), signUp: useSignUp() };
  const mutation = mutationsByMode[mode];
  // Both modes share one form, so that switching keeps what was typed.
  const form = useMutationForm(mutation, {
    defaultValues: { displayName: "", email: "", password: "" },
  });

  function changeMode(nextMode) {
    if (mutation.isPending) return;
    mutation.reset();
    form.reset(undefined, { keepValues: true });
    setMode(nextMode);
  }

  if (mutation.setupSession) return <AccountSetup session={mutation.setupSession} />;
  return (
    <WelcomeLayout>
      <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={changeMode} />
      <WelcomeNotice />
      {mode === "signIn" ? <SignInForm form={form} /> : <SignUpForm form={form} />}
    </WelcomeLayout>
  );
}
