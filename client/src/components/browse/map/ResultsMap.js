import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../../context/DeviceContext";
import { useFormatters } from "../../../context/FormattersContext";
import { useAndroidBack } from "../../../hooks/useAndroidBack";
import { useListingMap } from "../../../hooks/useListingSearch";
import { LIMITS } from "../../../services/api/constants";
import { spacing } from "../../../theme/theme";
import { intersectBounds, panToLatitude } from "../../../utils/searchFilter/areas";
import { setArea } from "../../../utils/searchFilter/searchState";
import { FloatingButton } from "../FloatingButton";
import { MapStatus } from "./MapStatus";
import { MarkerSheet } from "./MarkerSheet";

// A monthly price has no suffix, as most pins are monthly and a pin is narrow.
const PERIOD_SUFFIXES = { hour: "/hr", day: "/day", month: "" };
const NO_MARKERS = [];

/** The matches of `search` as pins and clusters, with the sheet of the selected marker. */
export function ResultsMap({
  search,
  searchBounds,
  summaryQuery,
  viewedListingIds,
  onListingView,
  onSearchChange,
  onShowList,
  onTileError,
}) {
  const { ListingsMap, playHaptic } = useDevice();
  const [viewport, setViewport] = useFilterScopedState(search.filter);
  const [pannedBounds, setPannedBounds] = useFilterScopedState(search.filter);
  const [selection, setSelection] = useFilterScopedState(search.filter);
  const [sheetHeight, setSheetHeight] = useState(0);
  const focusBounds = pannedBounds ?? searchBounds;
  const clearSelection = () => setSelection(null);
  useAndroidBack(true, selection ? clearSelection : onShowList);

  // Server clusters are refined for each viewport; a smaller result is loaded whole, once.
  const isClustered = summaryQuery.data?.listingCount > LIMITS.ListingMap.pins.maxItems;
  const visibleBounds = isClustered && viewport ? intersectBounds(viewport, searchBounds) : null;
  const mapQuery = useListingMap(search.filter, visibleBounds ?? searchBounds);
  const pins = useLabelledPins(mapQuery.data?.pins ?? NO_MARKERS);

  // The sheet and the List button cover the lower half of the map.
  function revealPin(lat) {
    const bounds = panToLatitude(viewport ?? focusBounds, lat);
    if (!bounds) return;
    setPannedBounds(bounds);
    if (viewport) setViewport(bounds);
  }

  function selectPin(pinId) {
    const { lat, lng } = pins.find((pin) => pin.id === pinId);
    const colocatedPins = pins.filter((pin) => pin.lat === lat && pin.lng === lng);
    playHaptic("selection");
    setSelection({ pinId, bounds: [lng, lat, lng, lat], listingCount: colocatedPins.length });
    revealPin(lat);
    onListingView(pinId);
  }

  function searchViewport() {
    setViewport(null);
    onSearchChange(setArea(search, { bounds: viewport }));
  }

  return (
    <View style={styles.container}>
      <ListingsMap
        focusBounds={focusBounds}
        pins={pins}
        clusters={mapQuery.data?.clusters ?? NO_MARKERS}
        selectedPinId={selection?.pinId ?? null}
        viewedPinIds={viewedListingIds}
        onPinPress={selectPin}
        onColocatedPress={setSelection}
        onClusterZoom={setViewport}
        onBoundsChange={setViewport}
        onMapPress={clearSelection}
        onTileError={onTileError}
      />
      {viewport && !mapQuery.isError ? (
        <FloatingButton
          variant="light"
          icon="refresh-cw"
          label="Search this area"
          top={spacing.md}
          onPress={searchViewport}
        />
      ) : (
        <MapStatus mapQuery={mapQuery} summaryQuery={summaryQuery} />
      )}
      <FloatingButton
        icon="list"
        label="List"
        bottom={spacing.lg + (selection ? sheetHeight : 0)}
        onPress={onShowList}
      />
      {selection && (
        <MarkerSheet
          filter={search.filter}
          selection={selection}
          onListingView={onListingView}
          onHeightChange={setSheetHeight}
          onClose={clearSelection}
        />
      )}
    </View>
  );
}

/** State that returns to null whenever `filter` changes. */
function useFilterScopedState(filter) {
  const [state, setState] = useState({ filter, value: null });
  return [state.filter === filter ? state.value : null, (value) => setState({ filter, value })];
}

function useLabelledPins(pins) {
  const { formatCompactPrice } = useFormatters();
  return useMemo(
    () =>
      pins.map(({ id, lat, lng, price, pricePeriod }) => ({
        id,
        lat,
        lng,
        label: formatCompactPrice(price) + PERIOD_SUFFIXES[pricePeriod],
      })),
    [pins, formatCompactPrice],
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
});
