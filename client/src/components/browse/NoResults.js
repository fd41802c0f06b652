import { AMENITIES } from "../../utils/listingLabels";
import { applyRelaxation, clearFilters, hasFilters } from "../../utils/searchFilter/searchState";
import { SaveSearchButton } from "../saved/SaveSearchButton";
import { Button } from "../shared/Button";
import { EmptyState } from "../shared/EmptyState";
import { ListGroup } from "../shared/ListGroup";
import { BrowseSkeleton } from "./BrowseSkeleton";
import { EmptyArea } from "./EmptyArea";
import { SuggestionRow } from "./SuggestionRow";

const RELAXATION_ROWS = {
  area: { icon: "globe", title: "In all cities" },
  q: { icon: "search", title: "Without the keyword" },
  types: { icon: "grid", title: "Any space type" },
  price: { icon: "tag", title: "Any price" },
  size: { icon: "maximize", title: "Any size" },
  capacityMin: { icon: "users", title: "Any team size" },
  furnished: { icon: "package", title: "Furnished or not" },
  availableBy: { icon: "calendar", title: "Any date" },
};

function getRelaxationRow({ filter, amenity }) {
  if (filter !== "amenity") return RELAXATION_ROWS[filter];
  return { icon: "x-circle", title: `Without ${AMENITIES[amenity].label}` };
}

/** An empty result, with the single filters whose removal finds spaces. */
export function NoResults({ search, summaryQuery, onSearchChange }) {
  if (summaryQuery.isLoading) return <BrowseSkeleton />;
  const { isAreaEmpty = false, relaxations = [] } = summaryQuery.data ?? {};
  if (isAreaEmpty || !hasFilters(search.filter)) {
    return <EmptyArea search={search} onSearchChange={onSearchChange} />;
  }
  const hasRelaxations = relaxations.length > 0;

  return (
    <EmptyState
      icon="search"
      title="No spaces match these filters"
      message={
        hasRelaxations
          ? "Loosen one filter and these come up."
          : "Clear them to see every space here."
      }
    >
      {hasRelaxations && (
        <ListGroup>
          {relaxations.map((relaxation) => (
            <SuggestionRow
              key={relaxation.amenity ?? relaxation.filter}
              {...getRelaxationRow(relaxation)}
              listingCount={relaxation.listingCount}
              onPress={() => onSearchChange(applyRelaxation(search, relaxation))}
            />
          ))}
        </ListGroup>
      )}
      <Button label="Clear filters" onPress={() => onSearchChange(clearFilters(search))} />
      <SaveSearchButton search={search} variant="button" />
    </EmptyState>
  );
}
