import { useForm } from "react-hook-form";
import { applyFieldErrors } from "../utils/formRules";

/**
 * A react-hook-form whose `submitForm` passes the valid values to `mutation`. The server's field
 * errors appear below their inputs, and any other failure is returned as `submitError`.
 */
export function useMutationForm(mutation, { defaultValues, onSuccess }) {
  const form = useForm({ defaultValues });
  const hasFieldErrors = Object.keys(mutation.error?.fields ?? {}).length > 0;

  function sendValues(values) {
    // The keyboard's return key can submit while the button is busy.
    if (mutation.isPending) return;
    mutation.mutate(values, {
      onSuccess,
      onError: (error) => applyFieldErrors(error, form.setError),
    });
  }

  return {
    ...form,
    submitForm: () => form.handleSubmit(sendValues)(),
    submitError: hasFieldErrors ? null : mutation.error,
    isPending: mutation.isPending,
  };
}
