import { useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useModerationAction } from "../../hooks/useModeration";
import { LIMITS } from "../../services/api/constants";
import { colors, spacing } from "../../theme/theme";
import { createTextRules } from "../../utils/formRules";
import { togglePreset } from "../../utils/moderation/reasonForms";
import { AppText } from "../shared/AppText";
import { Button } from "../shared/Button";
import { Chip } from "../shared/Chip";
import { ErrorNotice } from "../shared/ErrorNotice";
import { FormField } from "../shared/FormField";
import { Sheet } from "../shared/Sheet";

const REASON_RULES = createTextRules({
  ...LIMITS.DecisionReason,
  required: "Choose a reason above, or write your own.",
});

/**
 * Asks for a reason in the wording of `form`, and then applies `action` to `item`. The text stays
 * when the sheet is closed or the request fails.
 */
export function ReasonSheet({ visible, form, action, item, onClose, onSuccess }) {
  const mutation = useModerationAction(action);
  const { control, handleSubmit, reset, setValue } = useForm({ defaultValues: { reason: "" } });
  const reason = useWatch({ control, name: "reason" });

  function handleSuccess() {
    reset();
    onClose();
    onSuccess();
  }

  const submitReason = handleSubmit(() =>
    mutation.mutate({ id: item.id, revision: item.revision, reason }, { onSuccess: handleSuccess }),
  );

  function selectPreset(preset) {
    const nextReason = togglePreset(reason, preset);
    setValue("reason", nextReason, { shouldValidate: nextReason !== "" });
  }

  const footer = (
    <Button
      variant="danger"
      label={form.submitLabel}
      busy={mutation.isPending}
      onPress={submitReason}
    />
  );

  return (
    <Sheet visible={visible} onClose={onClose} title={form.title} footer={footer}>
      <AppText variant="bodySmall" color={colors.textSecondary}>
        {form.message}
      </AppText>
      <View role="group" aria-label="Common reasons" style={styles.presets}>
        {form.presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            selected={reason.includes(preset.text)}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="reason"
        rules={REASON_RULES}
        label="Reason"
        maxLength={LIMITS.DecisionReason.maxLength}
        multiline
        showCounter
      />
      <ErrorNotice error={mutation.error} onRetry={submitReason} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
