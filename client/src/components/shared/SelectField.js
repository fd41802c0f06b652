import { useState } from "react";
import { useDevice } from "../../context/DeviceContext";
import { PickerField } from "./PickerField";

/** One of `options` ({value, label}), chosen with the platform's picker. */
export function SelectField({
  label,
  options,
  value,
  onChange,
  placeholder = "Choose",
  hint,
  error,
  style,
}) {
  const { OptionPicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <OptionPicker
          title={label}
          options={options}
          value={value ?? options[0].value}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
