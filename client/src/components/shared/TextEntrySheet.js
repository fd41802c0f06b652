import { useEffect, useEffectEvent } from "react";
import { useForm } from "react-hook-form";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";
import { FormField } from "./FormField";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";

/**
 * A sheet that edits one text and shows the state of the `mutation` that `onSubmit` starts. Text
 * that was typed survives closing the sheet, until `subjectKey` or `initialText` changes. Other
 * props go to the field.
 */
export function TextEntrySheet({
  visible,
  onClose,
  title,
  subjectKey,
  initialText,
  submitLabel,
  submitVariant,
  onSubmit,
  mutation,
  ...fieldProps
}) {
  const isOnline = useIsOnline();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { text: initialText } });
  const submitText = handleSubmit(({ text }) => onSubmit(text.trim()));
  const resetMutation = useEffectEvent(() => mutation.reset());

  useEffect(() => reset({ text: initialText }), [reset, subjectKey, initialText]);

  useEffect(() => {
    if (visible) {
      resetMutation();
    }
  }, [visible]);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      footer={
        <Button
          label={submitLabel}
          variant={submitVariant}
          busy={mutation.isPending}
          disabled={!isOnline}
          onPress={submitText}
        />
      }
    >
      <FormField control={control} name="text" {...fieldProps} />
      {isOnline ? (
        <ErrorNotice error={mutation.error} onRetry={submitText} />
      ) : (
        <Notice tone="warning" icon="wifi-off" message="You can do this once you're back online." />
      )}
    </Sheet>
  );
}
