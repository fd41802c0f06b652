import { getFieldErrorMessage } from "./errorMessages/getErrorMessage";

const formatLimit = (limit) => limit.toLocaleString("en-US");

/**
 * Builds react-hook-form rules for text from a generated `LIMITS` entry. `required` is the message
 * for an empty value; without it the field is optional.
 */
export function createTextRules({ required, minLength = 0, maxLength = Infinity }) {
  function validateText(value) {
    // The contract's limits count code points.
    const { length } = Array.from(value?.trim() ?? "");
    if (length === 0) return required || true;
    if (length < minLength) return `Use at least ${formatLimit(minLength)} characters.`;
    if (length > maxLength) return `Use at most ${formatLimit(maxLength)} characters.`;
    return true;
  }
  return { validate: validateText };
}

/** The counterpart of `createTextRules` for a `NumberField`. */
export function createNumberRules({
  required,
  integer = false,
  minimum,
  exclusiveMinimum,
  maximum,
}) {
  function validateNumber(value) {
    if (value === null || value === undefined) return required || true;
    if (Number.isNaN(value)) return "Enter a number.";
    if (integer && !Number.isInteger(value)) return "Enter a whole number.";
    if (value <= exclusiveMinimum) return `Enter more than ${formatLimit(exclusiveMinimum)}.`;
    if (value < minimum) return `Enter at least ${formatLimit(minimum)}.`;
    if (value > maximum) return `Enter at most ${formatLimit(maximum)}.`;
    return true;
  }
  return { validate: validateNumber };
}

/**
 * Shows an `ApiError`'s field errors on a form and focuses the first.
 *
 * @returns {boolean} Whether the error named any field.
 */
export function applyFieldErrors(error, setError) {
  const fieldErrors = Object.entries(error.fields ?? {});
  fieldErrors.forEach(([fieldName, code], index) => {
    const message = getFieldErrorMessage(fieldName, code);
    setError(fieldName, { type: code, message }, { shouldFocus: index === 0 });
  });
  return fieldErrors.length > 0;
}
