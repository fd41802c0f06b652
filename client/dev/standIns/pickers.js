import { useState } from "react";
import { PickerSheet } from "../../src/services/device/pickers/PickerSheet";
import { colors } from "../../src/theme/theme";

export function DatePicker({ value, minimumDate, ...props }) {
  const today = toWallTime(new Date()).slice(0, 10);
  return <InputSheet {...props} type="date" initialValue={value ?? today} min={minimumDate} />;
}

export function DateTimePicker({ title, value, timeZone, onConfirm, onCancel }) {
  return (
    <InputSheet
      title={title}
      type="datetime-local"
      initialValue={toWallTime(value, timeZone)}
      onConfirm={(wallTime) => onConfirm(toInstant(wallTime, timeZone))}
      onCancel={onCancel}
    />
  );
}

export function OptionPicker({ title, options, value, onConfirm, onCancel }) {
  return (
    <PickerSheet title={title} onConfirm={onCancel} onCancel={onCancel}>
      {options.map((option) => (
        <label key={option.value} style={styles.option}>
          {option.label}
          <input
            type="radio"
            style={styles.radio}
            defaultChecked={option.value === value}
            onClick={() => onConfirm(option.value)}
          />
        </label>
      ))}
    </PickerSheet>
  );
}

function InputSheet({ title, type, initialValue, min, onConfirm, onCancel }) {
  const [value, setValue] = useState(initialValue);
  return (
    <PickerSheet
      title={title}
      onConfirm={() => onConfirm(value || initialValue)}
      onCancel={onCancel}
    >
      <input
        data-testid="picker-input"
        aria-label={title}
        type={type}
        min={min}
        style={styles.input}
        value={value}
        onChange={(event) => setValue(event.target.value)}
      />
    </PickerSheet>
  );
}

// The Swedish locale formats as "YYYY-MM-DD HH:mm:ss".
function toWallTime(instant, timeZone) {
  return instant.toLocaleString("sv-SE", { timeZone }).replace(" ", "T").slice(0, 16);
}

function toInstant(wallTime, timeZone) {
  const wallMs = Date.parse(`${wallTime}Z`);
  const getOffsetMs = (ms) => Date.parse(`${toWallTime(new Date(ms), timeZone)}Z`) - ms;
  // The second pass corrects an estimate that fell on the other side of a daylight saving change.
  return new Date(wallMs - getOffsetMs(wallMs - getOffsetMs(wallMs)));
}

const styles = {
  input: { margin: 16, padding: 14, fontSize: 16, borderRadius: 12, border: "1px solid" },
  option: { display: "flex", justifyContent: "space-between", padding: 16, color: colors.text },
  radio: { width: 20, height: 20, margin: 0, accentColor: colors.primary },
};
