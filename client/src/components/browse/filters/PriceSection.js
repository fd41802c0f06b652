import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../context/FormattersContext";
import { ENUMS } from "../../../services/api/constants";
import { spacing } from "../../../theme/theme";
import {
  DEFAULT_PRICE_PERIOD,
  getPricePeriod,
  hasPriceBound,
} from "../../../utils/searchFilter/searchState";
import { Skeleton } from "../../shared/Skeleton";
import { InlineSelect } from "../InlineSelect";
import { FilterSection } from "./FilterSection";
import { HISTOGRAM_HEIGHT, PriceHistogram } from "./PriceHistogram";
import { RangeFields } from "./RangeFields";

const PERIOD_OPTIONS = ENUMS.PricePeriod.map((period) => ({
  value: period,
  label: `Per ${period}`,
}));

export function PriceSection({ title, draft, errors, previewQuery, onFilterChange }) {
  const { currencySymbol } = useFormatters();
  const { priceMin, priceMax } = draft.filter;
  const pricePeriod = getPricePeriod(draft.filter);
  const isPeriodIgnored = pricePeriod !== DEFAULT_PRICE_PERIOD && !hasPriceBound(draft.filter);
  const histogram = previewQuery.data?.priceHistogram;

  const periodSelect = (
    <View style={styles.periodSelect}>
      <InlineSelect
        title="Price period"
        options={PERIOD_OPTIONS}
        value={pricePeriod}
        onChange={(period) => onFilterChange({ pricePeriod: period })}
      />
    </View>
  );

  return (
    <FilterSection title={title} control={periodSelect}>
      {previewQuery.isLoading && <Skeleton height={HISTOGRAM_HEIGHT} />}
      {histogram && (
        <PriceHistogram histogram={histogram} priceMin={priceMin} priceMax={priceMax} />
      )}
      <RangeFields
        quantityName="price"
        prefix={currencySymbol}
        minimum={priceMin}
        maximum={priceMax}
        hint={
          isPeriodIgnored ? `Enter a price to see only spaces priced by the ${pricePeriod}.` : null
        }
        error={errors.price}
        onMinimumChange={(price) => onFilterChange({ priceMin: price })}
        onMaximumChange={(price) => onFilterChange({ priceMax: price })}
      />
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  // Keeps the 44-point target from making the title row taller than the other sections'.
  periodSelect: { marginVertical: -spacing.sm },
});
