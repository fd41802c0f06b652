import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { OVERLAP_WARNING } from "../../utils/viewingLabels";
import { OptionRow } from "../shared/OptionRow";

function getHint({ hasPassed, isOverlapping }) {
  if (hasPassed) return "This time has passed";
  return isOverlapping ? OVERLAP_WARNING : undefined;
}

/** Renders the result of `useSlotChoice`. */
export function SlotOptions({ options, selectedSlot, selectSlot }) {
  return (
    <View role="radiogroup" aria-label="Proposed times" style={styles.options}>
      {options.map((option) => (
        <OptionRow
          key={option.slot}
          label={option.label}
          hint={getHint(option)}
          hintColor={colors.warning}
          selected={option.slot === selectedSlot}
          disabled={option.hasPassed}
          onPress={() => selectSlot(option.slot)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
