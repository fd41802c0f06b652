import { SystemDatePicker } from "./SystemDatePicker";

const MINUTE_INTERVAL = 5;

/** @param {import("../../../context/DeviceContext").DateTimePickerProps} props */
export function DateTimePicker({ timeZone, onConfirm, ...pickerProps }) {
  return (
    <SystemDatePicker
      {...pickerProps}
      mode="datetime"
      timeZoneName={timeZone}
      minuteInterval={MINUTE_INTERVAL}
      onConfirm={(instant) => onConfirm(floorToInterval(instant))}
    />
  );
}

// iOS displays the initial value rounded down to the interval, but returns it unrounded.
function floorToInterval(instant) {
  const intervalMs = MINUTE_INTERVAL * 60_000;
  return new Date(Math.floor(instant.getTime() / intervalMs) * intervalMs);
}
