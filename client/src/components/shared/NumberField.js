import { useState } from "react";
import { useFormatters } from "../../context/FormattersContext";
import { TextField } from "./TextField";

/**
 * A `TextField` whose value is a number: null when empty, NaN when the text is not a number.
 * It accepts group separators and currency symbols. `integer` selects the digits-only keypad.
 */
export function NumberField({ value = null, onChange, onBlur, integer = false, ...fieldProps }) {
  const { formatNumber, parseNumber, groupSeparator } = useFormatters();
  const [draftText, setDraftText] = useState(null);
  // A draft that no longer parses to `value` was superseded by the parent, as in a form reset.
  const isDraftCurrent = draftText !== null && Object.is(parseNumber(draftText), value);
  const formattedText = Number.isFinite(value) ? formatNumber(value) : "";

  function changeText(text) {
    // Separators that the field inserted are misplaced after an edit: "2,400" becomes "2,40".
    const hasInsertedSeparators = !isDraftCurrent && formattedText.includes(groupSeparator);
    const nextText = hasInsertedSeparators ? text.replaceAll(groupSeparator, "") : text;
    setDraftText(nextText);
    onChange(parseNumber(nextText));
  }

  function handleBlur(event) {
    if (!Number.isNaN(value)) setDraftText(null);
    onBlur?.(event);
  }

  return (
    <TextField
      inputMode={integer ? "numeric" : "decimal"}
      returnKeyType="done"
      value={isDraftCurrent ? draftText : formattedText}
      onChange={changeText}
      onBlur={handleBlur}
      {...fieldProps}
    />
  );
}
