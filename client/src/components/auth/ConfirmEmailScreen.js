import { View } from "react-native";
import { useAuth } from "../../context/AuthContext";
import { useDevice } from "../../context/DeviceContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useConfirmEmail } from "../../hooks/useAccount";
import { useMutationForm } from "../../hooks/useMutationForm";
import { useScreenExit } from "../../hooks/useScreenExit";
import { MutationFormScreen } from "../shared/MutationFormScreen";
import { CodeField } from "./CodeField";
import { CodeIntro } from "./CodeIntro";
import { FormLink } from "./FormLink";
import { ResendCodeButton } from "./ResendCodeButton";

export function ConfirmEmailScreen({ navigation }) {
  const { closeScreen } = useScreenExit();
  const { email } = useAuth().profile;
  const { playHaptic } = useDevice();
  const showSnackbar = useSnackbar();
  const form = useMutationForm(useConfirmEmail(), {
    defaultValues: { code: "" },
    onSuccess() {
      playHaptic("success");
      showSnackbar("Email confirmed.");
      closeScreen();
    },
  });

  return (
    <MutationFormScreen title="Confirm your email" form={form} submitLabel="Confirm email">
      <CodeIntro email={email} />
      <CodeField control={form.control} onComplete={form.submitForm} />
      <View>
        <ResendCodeButton email={email} form={form} />
        <FormLink
          icon="edit-2"
          label="Fix a mistyped email"
          onPress={() => navigation.navigate("CorrectEmail")}
        />
      </View>
    </MutationFormScreen>
  );
}
