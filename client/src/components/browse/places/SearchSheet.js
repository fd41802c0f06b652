import { useState } from "react";
import { useCities, useNamedPlaceLookup } from "../../../hooks/usePlaces";
import { useRecentSearches } from "../../../hooks/useRecentSearches";
import { createPlaceArea } from "../../../utils/searchFilter/areas";
import { setArea, updateFilter } from "../../../utils/searchFilter/searchState";
import { TextButton } from "../../shared/TextButton";
import { SEARCH_PLACEHOLDER } from "../SearchBox";
import { LookupHeading } from "./LookupHeading";
import { LookupRow } from "./LookupRow";
import { LookupSheet } from "./LookupSheet";
import { NearMeRow } from "./NearMeRow";
import { PlaceSuggestions } from "./PlaceSuggestions";

// Leaves the keyword row visible above the keyboard.
const PLACE_SUGGESTION_COUNT = 4;
const POPULAR_CITY_COUNT = 5;

const createPlaceChoice = (place) => ({ label: place.label, area: createPlaceArea(place) });
const createKeywordChoice = (keyword) => ({ label: `“${keyword}”`, keyword });

/** Suggests places for the typed text, then a keyword search; without text, recent searches. */
export function SearchSheet({ visible, onClose, search, onSearchChange, nearMe }) {
  const [text, setText] = useState(search.filter.q ?? "");
  const { recentSearches, addRecentSearch, clearRecentSearches } = useRecentSearches();
  const placeLookup = useNamedPlaceLookup();
  const keyword = text.trim();

  function closeSheet() {
    // A lookup that is still pending must not replace a later choice.
    placeLookup.reset();
    onClose();
  }

  // The field held the previous keyword, so a place that replaces its text also removes it.
  function applyChoice(choice) {
    const nextSearch = updateFilter(search, { q: choice.keyword });
    onSearchChange(choice.area ? setArea(nextSearch, choice.area) : nextSearch);
    addRecentSearch(choice);
    closeSheet();
  }

  function submitText() {
    if (keyword === "") {
      onSearchChange(updateFilter(search, { q: null }));
      closeSheet();
      return;
    }
    // A failed lookup has no place either, and becomes a keyword search.
    placeLookup.mutate(keyword, {
      onSettled: (place) =>
        applyChoice(place ? createPlaceChoice(place) : createKeywordChoice(keyword)),
    });
  }

  return (
    <LookupSheet
      visible={visible}
      onClose={closeSheet}
      title="Search"
      placeholder={SEARCH_PLACEHOLDER}
      autoFocus
      value={text}
      onChange={setText}
      onSubmitEditing={submitText}
    >
      {keyword === "" ? (
        <>
          <NearMeRow nearMe={nearMe} onClose={closeSheet} />
          <RecentSearches
            choices={recentSearches}
            onSelect={applyChoice}
            onClear={clearRecentSearches}
          />
          <PopularCities onSelect={applyChoice} />
        </>
      ) : (
        <>
          <PlaceSuggestions
            text={keyword}
            limit={PLACE_SUGGESTION_COUNT}
            onSelect={(place) => applyChoice(createPlaceChoice(place))}
          />
          <LookupRow
            icon="search"
            tone="primary"
            title={`Search for “${keyword}”`}
            subtitle="In titles, descriptions and addresses"
            onPress={() => applyChoice(createKeywordChoice(keyword))}
          />
        </>
      )}
    </LookupSheet>
  );
}

function RecentSearches({ choices, onSelect, onClear }) {
  if (choices.length === 0) return null;

  return (
    <>
      <LookupHeading
        title="Recent searches"
        action={
          <TextButton label="Clear" accessibilityLabel="Clear recent searches" onPress={onClear} />
        }
      />
      {choices.map((choice) => (
        <LookupRow
          key={choice.label}
          icon="clock"
          title={choice.label}
          onPress={() => onSelect(choice)}
        />
      ))}
    </>
  );
}

function PopularCities({ onSelect }) {
  const { data: cities = [] } = useCities();
  const popularCities = cities
    .filter(({ listingCount }) => listingCount > 0)
    .slice(0, POPULAR_CITY_COUNT);
  if (popularCities.length === 0) return null;

  return (
    <>
      <LookupHeading title="Popular cities" />
      {popularCities.map(({ city, listingCount }) => (
        <LookupRow
          key={city}
          icon="map-pin"
          title={city}
          listingCount={listingCount}
          onPress={() => onSelect({ label: city, area: { city } })}
        />
      ))}
    </>
  );
}
