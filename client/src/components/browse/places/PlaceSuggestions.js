import { usePlaceSuggestions } from "../../../hooks/usePlaces";
import { LookupRow } from "./LookupRow";
import { LookupStatus } from "./LookupStatus";

const PLACE_KINDS = {
  city: { icon: "map-pin", label: "City" },
  district: { icon: "map", label: "District" },
  postal_code: { icon: "hash", label: "ZIP code" },
};

/** The best `limit` places for `text`. */
export function PlaceSuggestions({ text, limit, emptyMessage, onSelect }) {
  const placesQuery = usePlaceSuggestions(text);

  return (
    <>
      <LookupStatus query={placesQuery} emptyMessage={emptyMessage} />
      {placesQuery.data?.slice(0, limit).map((place) => {
        const { icon, label } = PLACE_KINDS[place.kind];
        return (
          <LookupRow
            key={place.label}
            icon={icon}
            title={place.label}
            subtitle={label}
            accessibilityLabel={`${place.label}, ${label}`}
            onPress={() => onSelect(place)}
          />
        );
      })}
    </>
  );
}
