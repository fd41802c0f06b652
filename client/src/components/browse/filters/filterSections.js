import {
  AmenitySection,
  AvailabilitySection,
  CapacitySection,
  FurnishedSection,
  SizeSection,
  TypeSection,
} from "./basicSections";
import { PriceSection } from "./PriceSection";
import { RadiusSection } from "./RadiusSection";

/**
 * The sections of the Filters sheet, in order. `label` names the chip that edits one alone.
 * A section takes `{draft, errors, previewQuery, onFilterChange, onAreaChange, onRadiusRemove}`,
 * and `title` unless the sheet's header already shows it.
 */
export const FILTER_SECTIONS = [
  { criterion: "types", label: "Type", title: "Space type", Section: TypeSection },
  { criterion: "price", label: "Price", title: "Price", Section: PriceSection },
  { criterion: "capacityMin", label: "People", title: "Team size", Section: CapacitySection },
  { criterion: "amenities", label: "Amenities", title: "Amenities", Section: AmenitySection },
  { criterion: "furnished", label: "Furnishing", title: "Furnished", Section: FurnishedSection },
  { criterion: "size", label: "Size", title: "Size", Section: SizeSection },
  { criterion: "area", label: "Distance", title: "Near a place", Section: RadiusSection },
  {
    criterion: "availableBy",
    label: "Move-in",
    title: "Available by",
    Section: AvailabilitySection,
  },
];
