import { Picker } from "@react-native-picker/picker";
import { useEffect, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { colors } from "../../../theme/theme";
import { PickerSheet } from "./PickerSheet";

/** @param {import("../../../context/DeviceContext").OptionPickerProps} props */
export function OptionPicker(props) {
  return Platform.OS === "android" ? (
    <AndroidOptionDialog {...props} />
  ) : (
    <IosOptionSheet {...props} />
  );
}

function IosOptionSheet({ title, options, value, onConfirm, onCancel }) {
  // The wheel shows its first option when none matches, without reporting a change.
  const initialOption = options.find((option) => option.value === value) ?? options[0];
  const [selectedValue, setSelectedValue] = useState(initialOption.value);
  return (
    <PickerSheet title={title} onConfirm={() => onConfirm(selectedValue)} onCancel={onCancel}>
      <Picker
        accessibilityLabel={title}
        itemStyle={styles.wheelItem}
        selectedValue={selectedValue}
        onValueChange={(itemValue) => setSelectedValue(itemValue)}
      >
        {options.map(renderItem)}
      </Picker>
    </PickerSheet>
  );
}

// The caller draws the field, so the picker's own control is invisible and only its dialog shows.
function AndroidOptionDialog({ title, options, value, onConfirm, onCancel }) {
  const pickerRef = useRef(null);
  const isConfirmedRef = useRef(false);

  useEffect(() => {
    pickerRef.current.focus();
  }, []);

  function handleValueChange(itemValue) {
    isConfirmedRef.current = true;
    onConfirm(itemValue);
  }

  // The picker blurs whenever its dialog closes, also after a selection.
  function handleBlur() {
    if (!isConfirmedRef.current) {
      onCancel();
    }
  }

  return (
    <Picker
      ref={pickerRef}
      mode="dialog"
      prompt={title}
      accessibilityLabel={title}
      style={styles.invisible}
      selectedValue={value}
      onValueChange={handleValueChange}
      onBlur={handleBlur}
    >
      {options.map(renderItem)}
    </Picker>
  );
}

function renderItem({ value, label }) {
  return <Picker.Item key={value} value={value} label={label} />;
}

const styles = StyleSheet.create({
  wheelItem: { color: colors.text },
  invisible: { position: "absolute", width: 1, height: 1, opacity: 0 },
});
