import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors } from "../../theme/theme";
import { listActiveCriteria } from "../../utils/searchFilter/describeFilter";
import { Chip } from "../shared/Chip";
import { ChipRow } from "../shared/ChipRow";
import { FILTER_SECTIONS } from "./filters/filterSections";

/**
 * "Filters", then the active criteria, then the unused ones. `onEdit` receives the chip's
 * criterion, or null for all of them.
 */
export function FilterChips({ filter, onEdit }) {
  const activeChips = listActiveCriteria(filter, useFormatters());
  const unusedSections = FILTER_SECTIONS.filter(
    (section) => !activeChips.some((chip) => chip.criterion === section.criterion),
  );
  const hasActiveChips = activeChips.length > 0;

  return (
    <View style={styles.bar}>
      {/* The key returns the row to its start, where a newly active chip appears. */}
      <ChipRow key={activeChips.length}>
        <Chip
          role="button"
          icon="sliders"
          label={hasActiveChips ? `Filters · ${activeChips.length}` : "Filters"}
          selected={hasActiveChips}
          onPress={() => onEdit(null)}
        />
        {activeChips.map(({ criterion, label }) => (
          <Chip
            key={label}
            role="button"
            label={label}
            accessibilityHint="Active filter"
            selected
            onPress={() => onEdit(criterion)}
          />
        ))}
        {unusedSections.map(({ criterion, label }) => (
          <Chip key={criterion} role="button" label={label} onPress={() => onEdit(criterion)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
});
