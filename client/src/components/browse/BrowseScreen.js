import { useState } from "react";
import { useBrowseSearch } from "../../hooks/useBrowseSearch";
import { useDeviceLocation } from "../../hooks/useDeviceLocation";
import { createCurrentLocationArea } from "../../utils/searchFilter/areas";
import { describeArea } from "../../utils/searchFilter/describeFilter";
import { removeCriterion, setArea } from "../../utils/searchFilter/searchState";
import { Screen } from "../shared/Screen";
import { BrowseHeader } from "./BrowseHeader";
import { BrowseResults } from "./BrowseResults";
import { FilterChips } from "./FilterChips";
import { FilterSheet } from "./filters/FilterSheet";
import { CitySheet } from "./places/CitySheet";
import { SearchSheet } from "./places/SearchSheet";
import { SearchBox } from "./SearchBox";

export function BrowseScreen() {
  const [search, setSearch] = useBrowseSearch();
  const nearMe = useDeviceLocation((point) =>
    setSearch(setArea(search, createCurrentLocationArea(point))),
  );
  const { sheet, openSheet, closeSheet } = useSheetState();
  if (!search) return null;

  const sheetProps = {
    visible: sheet.isVisible,
    onClose: closeSheet,
    search,
    onSearchChange: setSearch,
  };

  return (
    <Screen statusBarStyle="light">
      <BrowseHeader areaLabel={describeArea(search)} onAreaPress={() => openSheet("city")}>
        <SearchBox
          keyword={search.filter.q}
          nearMe={nearMe}
          onPress={() => openSheet("search")}
          onClearKeyword={() => setSearch(removeCriterion(search, "q"))}
        />
      </BrowseHeader>
      <FilterChips filter={search.filter} onEdit={(criterion) => openSheet("filter", criterion)} />
      <BrowseResults search={search} onSearchChange={setSearch} />

      {sheet.name === "city" && <CitySheet key={sheet.key} {...sheetProps} nearMe={nearMe} />}
      {sheet.name === "search" && <SearchSheet key={sheet.key} {...sheetProps} nearMe={nearMe} />}
      {sheet.name === "filter" && (
        <FilterSheet key={sheet.key} {...sheetProps} criterion={sheet.criterion} />
      )}
    </Screen>
  );
}

/** The last opened sheet stays mounted to animate out; a new `key` resets its input on opening. */
function useSheetState() {
  const [sheet, setSheet] = useState({ name: null, key: 0, isVisible: false });

  return {
    sheet,
    openSheet: (name, criterion) =>
      setSheet(({ key }) => ({ name, criterion, key: key + 1, isVisible: true })),
    closeSheet: () => setSheet((current) => ({ ...current, isVisible: false })),
  };
}
