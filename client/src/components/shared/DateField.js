import { useState } from "react";
import { useDevice } from "../../context/DeviceContext";
import { formatLongCalendarDate } from "../../utils/dates";
import { PickerField } from "./PickerField";

/** A `YYYY-MM-DD` date, chosen with the platform's picker. A `clearable` one can return to null. */
export function DateField({
  label,
  accessibilityLabel = label,
  value,
  onChange,
  minimumDate,
  clearable = false,
  placeholder = "Choose a date",
  hint,
  error,
  style,
}) {
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(calendarDate) {
    setIsOpen(false);
    onChange(calendarDate);
  }

  return (
    <>
      <PickerField
        label={label}
        accessibilityLabel={accessibilityLabel}
        hint={hint}
        error={error}
        text={value ? formatLongCalendarDate(value) : null}
        placeholder={placeholder}
        icon="calendar"
        onPress={() => setIsOpen(true)}
        onClear={clearable ? () => onChange(null) : undefined}
        style={style}
      />
      {isOpen && (
        <DatePicker
          title={accessibilityLabel}
          value={value ?? null}
          minimumDate={minimumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
