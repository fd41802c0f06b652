import { useNavigation } from "@react-navigation/native";
import { useFormatters } from "../../context/FormattersContext";
import { useFilterPreview } from "../../hooks/useListingSearch";
import { useCities } from "../../hooks/usePlaces";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { LIMITS } from "../../services/api/constants";
import { createRadiusArea } from "../../utils/searchFilter/areas";
import { clearFilters, hasArea, hasCenter, setArea } from "../../utils/searchFilter/searchState";
import { SaveSearchButton } from "../saved/SaveSearchButton";
import { Button } from "../shared/Button";
import { EmptyState } from "../shared/EmptyState";
import { ListGroup } from "../shared/ListGroup";
import { SuggestionRow } from "./SuggestionRow";

const MAX_RADIUS_KM = LIMITS.SearchFilter.radiusKm.maximum;
const MAX_SUGGESTION_COUNT = 3;

/** The state of an area that has no listings at all, with other areas that have some. */
export function EmptyArea({ search, onSearchChange }) {
  const suggestions = useAreaSuggestions(search);
  const { filter } = search;
  const alertButton = <SaveSearchButton search={search} variant="button" />;

  if (!hasArea(filter)) {
    return (
      <EmptyState
        icon="briefcase"
        title="No spaces listed yet"
        message="They appear here once they're verified."
      >
        <ListSpaceButton />
        {alertButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="map-pin"
      title={`No spaces in ${filter.city ?? "this area"} yet`}
      message="New spaces are verified every day. Until then, try a wider search."
    >
      {suggestions.length > 0 && (
        <ListGroup>
          {suggestions.map(({ nextSearch, ...rowProps }) => (
            <SuggestionRow
              key={rowProps.title}
              {...rowProps}
              onPress={() => onSearchChange(nextSearch)}
            />
          ))}
        </ListGroup>
      )}
      <Button label="Search all cities" onPress={() => onSearchChange(setArea(search, {}))} />
      {alertButton}
    </EmptyState>
  );
}

function ListSpaceButton() {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (
    <Button
      label="List your space"
      onPress={() => requireSignIn(() => navigation.navigate("ListingEditor"))}
    />
  );
}

/** The widest radius around the area if it finds spaces, then the cities with the most. */
function useAreaSuggestions(search) {
  const { formatDistance } = useFormatters();
  const center = useAreaCenter(search);
  const widerSearch = center ? setArea(search, createRadiusArea(center, MAX_RADIUS_KM)) : search;
  const { data: widerSummary } = useFilterPreview(widerSearch.filter, { enabled: Boolean(center) });
  const { data: cities = [] } = useCities();

  const radiusSuggestion = {
    icon: "target",
    title: `Within ${formatDistance(MAX_RADIUS_KM)}`,
    listingCount: widerSummary?.listingCount,
    nextSearch: widerSearch,
  };
  // A city's count ignores the filters, so choosing it clears them.
  const citySuggestions = cities.map(({ city, listingCount }) => ({
    icon: "map-pin",
    title: city,
    listingCount,
    nextSearch: setArea(clearFilters(search), { city }),
  }));
  return [radiusSuggestion, ...citySuggestions]
    .filter(({ listingCount }) => listingCount > 0)
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns `{lat, lng, label}` for a city or radius search, and otherwise null. */
function useAreaCenter({ filter, placeLabel }) {
  const { data: matchingCities } = useCities(filter.city);
  const city = matchingCities?.find((entry) => entry.city === filter.city);

  if (city) return { lat: city.lat, lng: city.lng, label: city.city };
  return hasCenter(filter)
    ? { lat: filter.centerLat, lng: filter.centerLng, label: placeLabel }
    : null;
}
