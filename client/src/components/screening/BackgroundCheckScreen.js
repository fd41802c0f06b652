import { StyleSheet, View } from "react-native";
import { useSnackbar } from "../../context/SnackbarContext";
import { useMutationForm } from "../../hooks/useMutationForm";
import { useScreenExit } from "../../hooks/useScreenExit";
import { useSubmitCheck } from "../../hooks/useScreening";
import { useUnsavedChangesPrompt } from "../../hooks/useUnsavedChangesPrompt";
import { LIMITS } from "../../services/api/constants";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Divider } from "../shared/Divider";
import { Field } from "../shared/Field";
import { FormField } from "../shared/FormField";
import { IconCircle } from "../shared/IconCircle";
import { MutationFormScreen } from "../shared/MutationFormScreen";
import { SwitchRow } from "../shared/SwitchRow";
import { DOCUMENT_RULES, DocumentField } from "./DocumentField";

const CONSENT_RULES = { required: "We need your consent to review the document." };

export function BackgroundCheckScreen() {
  const { closeScreen } = useScreenExit();
  const showSnackbar = useSnackbar();
  const form = useMutationForm(useSubmitCheck(), {
    defaultValues: { document: null, consent: false },
    onSuccess: handleSuccess,
  });
  const { control, formState } = form;
  const allowLeaving = useUnsavedChangesPrompt(formState.isDirty);

  function handleSuccess() {
    allowLeaving();
    showSnackbar("Sent. We'll let you know the result.");
    closeScreen();
  }

  return (
    <MutationFormScreen title="Background check" form={form} submitLabel="Send for review">
      <Explanation
        icon="user-check"
        title="A moderator reviews one document"
        message="Send a photo ID or a business registration. It isn't a credit or criminal record check."
      />
      <Explanation
        icon="lock"
        title="Providers see only the result"
        message={`We delete the document ${LIMITS.CheckDocumentType.retentionDays} days after the decision.`}
      />
      <Divider />
      <FormField
        control={control}
        name="document"
        rules={DOCUMENT_RULES}
        component={DocumentField}
      />
      <FormField control={control} name="consent" rules={CONSENT_RULES} component={ConsentField} />
    </MutationFormScreen>
  );
}

function Explanation({ icon, title, message }) {
  return (
    <View style={styles.explanation}>
      <IconCircle icon={icon} />
      <View accessible style={styles.explanationText}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="bodySmall" color={colors.textSecondary}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

function ConsentField({ value, onChange, error }) {
  return (
    <Field error={error}>
      <SwitchRow
        label="I consent to this review"
        hint="Floorlark may store this document and show it to its moderators."
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: "row", gap: spacing.md },
  explanationText: { flex: 1 },
});
