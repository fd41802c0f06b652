import {
  AmenitySection,
  AvailabilitySection,
  CapacitySection,
  FurnishedSection,
  SizeSection,
  TypeSection,
} from "./basicSections";
import { LocationSection } from "./LocationSection";
import { PriceSection } from "./PriceSection";

/**
 * The sections of the Filters sheet, in order. `label` names the chip that edits one alone.
 * A section takes `{draft, errors, previewQuery, onFilterChange, onAreaChange}`.
 */
export const FILTER_SECTIONS = [
  { criterion: "types", label: "Type", Section: TypeSection },
  { criterion: "price", label: "Price", Section: PriceSection },
  { criterion: "capacityMin", label: "People", Section: CapacitySection },
  { criterion: "furnished", label: "Furnishing", Section: FurnishedSection },
  { criterion: "amenities", label: "Amenities", Section: AmenitySection },
  { criterion: "size", label: "Size", Section: SizeSection },
  { criterion: "area", label: "Distance", Section: LocationSection },
  { criterion: "availableBy", label: "Move-in", Section: AvailabilitySection },
];
