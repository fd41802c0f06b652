import { useState } from "react";
import { useCities } from "../../../hooks/usePlaces";
import { setArea } from "../../../utils/searchFilter/searchState";
import { LookupHeading } from "./LookupHeading";
import { LookupRow } from "./LookupRow";
import { LookupSheet } from "./LookupSheet";
import { LookupStatus } from "./LookupStatus";
import { NearMeRow } from "./NearMeRow";

/** The city picker: cities that have listings come first, with their counts. */
export function CitySheet({ visible, onClose, search, onSearchChange, nearMe }) {
  const [text, setText] = useState("");
  const citiesQuery = useCities(text);

  function selectArea(area) {
    onSearchChange(setArea(search, area));
    onClose();
  }

  return (
    <LookupSheet
      visible={visible}
      onClose={onClose}
      title="Choose a city"
      placeholder="City name"
      value={text}
      onChange={setText}
    >
      {text.trim() === "" && (
        <>
          <NearMeRow nearMe={nearMe} onClose={onClose} />
          <LookupRow
            icon="globe"
            tone="primary"
            title="All cities"
            onPress={() => selectArea({})}
          />
          <LookupHeading title="Cities" />
        </>
      )}
      <LookupStatus query={citiesQuery} emptyMessage="No city has that name. Check the spelling." />
      {citiesQuery.data?.map(({ city, listingCount }) => {
        const isCurrent = city === search.filter.city;
        return (
          <LookupRow
            key={city}
            icon={isCurrent ? "check" : "map-pin"}
            tone={isCurrent ? "primary" : "neutral"}
            title={city}
            listingCount={listingCount}
            accessibilityHint={isCurrent ? "Current city" : undefined}
            onPress={() => selectArea({ city })}
          />
        );
      })}
    </LookupSheet>
  );
}
