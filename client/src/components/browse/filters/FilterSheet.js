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
    onRadiusRemove: () => setDraft((current) => removeRadius(current, search)),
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
        onPress={() => setDraft(resetDraft(draft, search, criterion))}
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
    const { title, Section } = FILTER_SECTIONS.find((section) => section.criterion === criterion);
    return (
      <Sheet title={title} {...sheetProps}>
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

/** Removes the draft's radius, and restores the city or map area of `search` that it replaced. */
function removeRadius(draft, search) {
  if (!hasCenter(draft.filter)) return draft;
  const { city, bounds } = search.filter;
  return setArea({ ...draft, sort: search.sort }, { city, bounds });
}

/** Resets what the sheet shows, which excludes the city, the map area and the keyword. */
function resetDraft(draft, search, criterion) {
  if (criterion === "area") return removeRadius(draft, search);
  if (criterion) return removeCriterion(draft, criterion);
  return updateFilter(clearFilters(removeRadius(draft, search)), { q: search.filter.q });
}

function AllSections(sectionProps) {
  return (
    <SheetScrollView bottomOffset={KEYBOARD_BOTTOM_OFFSET}>
      <View style={styles.sections}>
        {FILTER_SECTIONS.map(({ criterion, title, Section }, index) => (
          <Fragment key={criterion}>
            {index > 0 && <Divider />}
            <Section title={title} {...sectionProps} />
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
