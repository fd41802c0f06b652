import { StyleSheet } from "react-native";
import { useFormatters } from "../../../context/FormattersContext";
import { LIMITS } from "../../../services/api/constants";
import { getCalendarDate } from "../../../utils/dates";
import { AMENITY_OPTIONS, LISTING_TYPE_OPTIONS } from "../../../utils/listingLabels";
import { ChipGroup } from "../../shared/ChipGroup";
import { DateField } from "../../shared/DateField";
import { SegmentedControl } from "../../shared/SegmentedControl";
import { Stepper } from "../../shared/Stepper";
import { FilterSection } from "./FilterSection";
import { RangeFields } from "./RangeFields";

const FURNISHED_OPTIONS = [
  { value: null, label: "Any" },
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

export function TypeSection({ title, draft, onFilterChange }) {
  return (
    <FilterSection title={title}>
      <ChipGroup
        multiple
        accessibilityLabel="Space type"
        options={LISTING_TYPE_OPTIONS}
        value={draft.filter.types ?? []}
        onChange={(types) => onFilterChange({ types })}
      />
    </FilterSection>
  );
}

export function CapacitySection({ draft, onFilterChange }) {
  return (
    <Stepper
      label="People, at least"
      emptyLabel="Any"
      {...LIMITS.SearchFilter.capacityMin}
      value={draft.filter.capacityMin ?? null}
      onChange={(capacityMin) => onFilterChange({ capacityMin })}
    />
  );
}

export function FurnishedSection({ title, draft, onFilterChange }) {
  const control = (
    <SegmentedControl
      role="radio"
      accessibilityLabel="Furnished"
      options={FURNISHED_OPTIONS}
      value={draft.filter.furnished ?? null}
      onChange={(furnished) => onFilterChange({ furnished })}
      style={styles.furnishedControl}
    />
  );
  return <FilterSection title={title} control={control} />;
}

export function AmenitySection({ title, draft, onFilterChange }) {
  return (
    <FilterSection title={title}>
      <ChipGroup
        multiple
        accessibilityLabel="Amenities"
        options={AMENITY_OPTIONS}
        value={draft.filter.amenities ?? []}
        onChange={(amenities) => onFilterChange({ amenities })}
      />
    </FilterSection>
  );
}

export function SizeSection({ title, draft, errors, onFilterChange }) {
  const { sizeUnit, convertFromSqm, convertToSqm } = useFormatters();

  return (
    <FilterSection title={title}>
      <RangeFields
        quantityName="size"
        integer
        suffix={sizeUnit}
        minimum={convertFromSqm(draft.filter.sizeMin)}
        maximum={convertFromSqm(draft.filter.sizeMax)}
        error={errors.size}
        onMinimumChange={(size) => onFilterChange({ sizeMin: convertToSqm(size) })}
        onMaximumChange={(size) => onFilterChange({ sizeMax: convertToSqm(size) })}
      />
    </FilterSection>
  );
}

export function AvailabilitySection({ title, draft, onFilterChange }) {
  return (
    <FilterSection title={title}>
      <DateField
        accessibilityLabel="Available by"
        placeholder="Any date"
        clearable
        minimumDate={getCalendarDate()}
        value={draft.filter.availableBy}
        onChange={(availableBy) => onFilterChange({ availableBy })}
      />
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  furnishedControl: { minWidth: "60%" },
});
