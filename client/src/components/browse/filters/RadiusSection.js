import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useFormatters } from "../../../context/FormattersContext";
import { LIMITS } from "../../../services/api/constants";
import { colors, spacing } from "../../../theme/theme";
import { createRadiusArea } from "../../../utils/searchFilter/areas";
import { describeArea } from "../../../utils/searchFilter/describeFilter";
import { hasCenter } from "../../../utils/searchFilter/searchState";
import { AppText } from "../../shared/AppText";
import { Icon } from "../../shared/Icon";
import { IconButton } from "../../shared/IconButton";
import { InputFrame } from "../../shared/InputFrame";
import { Stepper } from "../../shared/Stepper";
import { TextField } from "../../shared/TextField";
import { PlaceSuggestions } from "../places/PlaceSuggestions";
import { FilterSection } from "./FilterSection";

const PLACE_SUGGESTION_COUNT = 3;
const RADIUS_LIMITS_KM = LIMITS.SearchFilter.radiusKm;

/** The center and radius of a distance search. Choosing a place replaces the city or map area. */
export function RadiusSection({ title, draft, onFilterChange, onAreaChange, onRadiusRemove }) {
  return (
    <FilterSection title={title}>
      {hasCenter(draft.filter) ? (
        <>
          <SelectedPlace label={describeArea(draft)} onRemove={onRadiusRemove} />
          <RadiusStepper
            radiusKm={draft.filter.radiusKm}
            onChange={(radiusKm) => onFilterChange({ radiusKm })}
          />
        </>
      ) : (
        <PlaceLookup onSelect={(place) => onAreaChange(createRadiusArea(place))} />
      )}
    </FilterSection>
  );
}

function PlaceLookup({ onSelect }) {
  const [text, setText] = useState("");

  function selectPlace(place) {
    Keyboard.dismiss();
    onSelect(place);
  }

  return (
    <>
      <TextField
        accessibilityLabel="ZIP code or place"
        placeholder="ZIP code or place"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={LIMITS.PlaceQuery.maxLength}
        value={text}
        onChange={setText}
      />
      {text.trim() !== "" && (
        <View style={styles.suggestions}>
          <PlaceSuggestions
            text={text}
            limit={PLACE_SUGGESTION_COUNT}
            emptyMessage="No place matches. Check the spelling."
            onSelect={selectPlace}
          />
        </View>
      )}
    </>
  );
}

function SelectedPlace({ label, onRemove }) {
  return (
    <InputFrame style={styles.selectedPlace}>
      <Icon name="map-pin" size={18} color={colors.primary} />
      <AppText variant="subheading" style={styles.placeLabel}>
        {label}
      </AppText>
      <IconButton icon="x" label="Remove place" color={colors.textSecondary} onPress={onRemove} />
    </InputFrame>
  );
}

function RadiusStepper({ radiusKm, onChange }) {
  const { distanceUnit, convertToKm } = useFormatters();
  const kmPerUnit = convertToKm(1);

  return (
    <Stepper
      label={`Radius in ${distanceUnit}`}
      minimum={Math.ceil(RADIUS_LIMITS_KM.minimum / kmPerUnit)}
      maximum={Math.floor(RADIUS_LIMITS_KM.maximum / kmPerUnit)}
      value={Math.round(radiusKm / kmPerUnit)}
      onChange={(radius) => onChange(convertToKm(radius))}
    />
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.gutter },
  selectedPlace: {
    paddingRight: 0,
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
  placeLabel: { flex: 1 },
});
