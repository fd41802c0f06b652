import NativeDatePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { colors } from "../../../theme/theme";
import { PickerSheet } from "./PickerSheet";

/** Takes the props of @react-native-community/datetimepicker, with `mode` date or datetime. */
export function SystemDatePicker({ value, ...props }) {
  // iOS displays a value below the minimum as the minimum, without reporting a change.
  const initialValue = props.minimumDate > value ? props.minimumDate : value;
  const Picker = Platform.OS === "android" ? AndroidDateDialog : IosDateSheet;
  return <Picker {...props} value={initialValue} />;
}

function IosDateSheet({ title, value, onConfirm, onCancel, ...pickerProps }) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <PickerSheet title={title} onConfirm={() => onConfirm(selectedDate)} onCancel={onCancel}>
      <NativeDatePicker
        {...pickerProps}
        display={pickerProps.mode === "date" ? "inline" : "spinner"}
        themeVariant="light"
        accentColor={colors.primary}
        style={styles.iosPicker}
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </PickerSheet>
  );
}

// Uses the imperative API, because the component resets the dialog whenever its parent renders.
function AndroidDateDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  timeZoneName,
  minuteInterval,
  onConfirm,
  onCancel,
}) {
  const openDialogs = useEffectEvent(async () => {
    const date = await openDialog({ mode: "date", value, minimumDate, maximumDate, timeZoneName });
    // Android has no datetime mode. The time dialog keeps the date of its value.
    return date && mode === "datetime"
      ? openDialog({ mode: "time", value: date, timeZoneName, minuteInterval })
      : date;
  });
  const reportResult = useEffectEvent((date) => (date ? onConfirm(date) : onCancel()));

  useEffect(() => {
    openDialogs().then((date) => reportResult(date));
  }, []);

  return null;
}

function openDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

const styles = StyleSheet.create({
  iosPicker: { alignSelf: "center" },
});
