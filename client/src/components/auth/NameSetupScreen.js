import { useMutationForm } from "../../hooks/useMutationForm";
import { useNameSetup } from "../../hooks/useSignIn";
import { MutationFormScreen } from "../shared/MutationFormScreen";
import { NameField } from "./NameField";
import { StepIntro } from "./StepIntro";

export function NameSetupScreen({ session }) {
  const form = useMutationForm(useNameSetup(session), { defaultValues: { displayName: "" } });

  return (
    <MutationFormScreen title="Finish signing up" form={form} submitLabel="Continue">
      <StepIntro icon="user" title="What's your name?">
        People you contact on Floorlark see only your first name.
      </StepIntro>
      <NameField
        control={form.control}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
    </MutationFormScreen>
  );
}
