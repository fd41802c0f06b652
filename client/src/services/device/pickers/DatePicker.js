import { SystemDatePicker } from "./SystemDatePicker";

/** @param {import("../../../context/DeviceContext").DatePickerProps} props */
export function DatePicker({ title, value, minimumDate, onConfirm, onCancel }) {
  return (
    <SystemDatePicker
      mode="date"
      title={title}
      value={value ? toLocalMidnight(value) : new Date()}
      minimumDate={minimumDate ? toLocalMidnight(minimumDate) : undefined}
      onConfirm={(date) => onConfirm(toCalendarDate(date))}
      onCancel={onCancel}
    />
  );
}

// `new Date("2027-03-01")` is midnight in UTC, which the picker shows as February 28 in America.
function toLocalMidnight(calendarDate) {
  const [year, month, day] = calendarDate.split("-").map(Number);
  return new Date(year, month - 1, day);
}

function toCalendarDate(date) {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}
