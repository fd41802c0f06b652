import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../context/FormattersContext";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { useFilterPreview } from "../../../hooks/useListingSearch";
import { spacing } from "../../../theme/theme";
import {
  clearFilters,
  hasCenter,
  removeCriterion,
  setArea,
  updateFilter,
} from "../../../utils/searchFilter/searchState";
import { Button } from "../../shared/Button";
import { ButtonRow } from "../../shared/ButtonRow";
import { Divider } from "../../shared/Divider";
import { FullSheet } from "../../shared/FullSheet";
import { Sheet } from "../../shared/Sheet";
import { SheetScrollView } from "../../shared/SheetScrollView";
import { FILTER_SECTIONS } from "./filterSections";
import { isFilterValid, validateFilter } from "./validateFilter";

// Leaves room for the footer and two place suggestions between the caret and the keyboard.
const KEYBOARD_BOTTOM_OFFSET = 210;

/**
 * Edits a draft of `search`: one `criterion` in a short sheet, or all of them when it is null.
 * The draft takes effect only through the apply button, which shows its result count.
 */
export function FilterSheet({ visible, onClose, search, onSearchChange, criterion }) {
  const [draft, setDraft] = useState(search);
  const previewFilter = useDebouncedValue(draft.filter);
  const previewQuery = useFilterPreview(previewFilter, {
    enabled: visible && isFilterValid(previewFilter),
  });

  const sectionProps = {
    draft,
    // Debounced, because a maximum is below the minimum while its first digits are typed.
    errors: validateFilter(previewFilter),
    previewQuery,
    onFilterChange: (changes) => setDraft((current) => updateFilter(current, changes)),
    onAreaChange: (area) => setDraft((current) => setArea(current, area)),
  };

  function applyDraft() {
    onSearchChange(draft);
    onClose();
  }

  const footer = (
    <ButtonRow grow="last">
      <Button
        label="Reset"
        variant="secondary"
        onPress={() => setDraft(resetDraft(draft, criterion))}
      />
      <ApplyButton
        isValid={isFilterValid(draft.filter)}
        previewQuery={previewQuery}
        onPress={applyDraft}
      />
    </ButtonRow>
  );
  const sheetProps = { visible, onClose, footer };

  if (criterion) {
    const { label, Section } = FILTER_SECTIONS.find((section) => section.criterion === criterion);
    return (
      <Sheet title={label} {...sheetProps}>
        <Section {...sectionProps} />
      </Sheet>
    );
  }
  return (
    <FullSheet title="Filters" {...sheetProps}>
      <AllSections {...sectionProps} />
    </FullSheet>
  );
}

/** Resets what the sheet shows. It shows a radius, but neither a city nor a map area. */
function resetDraft(draft, criterion) {
  const withoutRadius = hasCenter(draft.filter) ? removeCriterion(draft, "area") : draft;
  if (criterion === "area") return withoutRadius;
  return criterion ? removeCriterion(draft, criterion) : clearFilters(withoutRadius);
}

function AllSections(sectionProps) {
  return (
    <SheetScrollView bottomOffset={KEYBOARD_BOTTOM_OFFSET}>
      <View style={styles.sections}>
        {FILTER_SECTIONS.map(({ criterion, Section }, index) => (
          <Fragment key={criterion}>
            {index > 0 && <Divider />}
            <Section {...sectionProps} />
          </Fragment>
        ))}
      </View>
    </SheetScrollView>
  );
}

function ApplyButton({ isValid, previewQuery, onPress }) {
  const { formatCount } = useFormatters();
  const hasCount = isValid && previewQuery.isSuccess && !previewQuery.isPaused;
  const label = hasCount ? `Show ${formatCount(previewQuery.data.listingCount, "space")}` : "Apply";

  return <Button label={label} disabled={!isValid} onPress={onPress} />;
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md, padding: spacing.gutter, paddingBottom: spacing.xxl },
});
