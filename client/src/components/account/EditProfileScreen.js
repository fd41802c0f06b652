import { useAuth } from "../../context/AuthContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useUpdateAccount } from "../../hooks/useAccount";
import { useMutationForm } from "../../hooks/useMutationForm";
import { useScreenExit } from "../../hooks/useScreenExit";
import { useUnsavedChangesPrompt } from "../../hooks/useUnsavedChangesPrompt";
import { LIMITS } from "../../services/api/constants";
import { NameField } from "../auth/NameField";
import { Divider } from "../shared/Divider";
import { FormField } from "../shared/FormField";
import { MutationFormScreen } from "../shared/MutationFormScreen";
import { SwitchRow } from "../shared/SwitchRow";

export function EditProfileScreen() {
  const { closeScreen } = useScreenExit();
  const { displayName, formattedPhone, showPhone } = useAuth().profile;
  const showSnackbar = useSnackbar();
  const form = useMutationForm(useUpdateAccount(), {
    defaultValues: { displayName, phone: formattedPhone ?? "", showPhone },
    onSuccess: finishEditing,
  });
  const allowLeaving = useUnsavedChangesPrompt(form.formState.isDirty);

  function finishEditing() {
    showSnackbar("Profile saved.");
    allowLeaving();
    closeScreen();
  }

  return (
    <MutationFormScreen title="Edit profile" form={form} submitLabel="Save">
      <NameField control={form.control} hint="Other people see only your first name." />
      <FormField
        control={form.control}
        name="phone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="tel"
        maxLength={LIMITS.ProfileUpdate.phone.maxLength}
      />
      <Divider />
      <FormField
        control={form.control}
        name="showPhone"
        component={SwitchRow}
        label="Show my phone number"
        hint="Lets signed-in people call you about the spaces you list."
      />
    </MutationFormScreen>
  );
}
