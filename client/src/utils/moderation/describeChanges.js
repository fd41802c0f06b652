import { formatCalendarDate } from "../dates";
import { calculateDistanceKm } from "../geo";
import { AMENITIES, LISTING_TYPE_LABELS } from "../listingLabels";

function buildFields({ formatCount, formatPrice, formatSize }) {
  const formatAmenities = (amenities) => amenities.map((name) => AMENITIES[name].label).join(", ");
  return [
    { name: "deposit", label: "Deposit", format: formatPrice },
    { name: "type", label: "Type", format: (type) => LISTING_TYPE_LABELS[type] },
    { name: "title", label: "Title", isMultiline: true },
    { name: "description", label: "Description", isMultiline: true },
    { name: "address", label: "Address", isMultiline: true },
    { name: "postalCode", label: "ZIP code" },
    { name: "district", label: "District" },
    { name: "sizeSqm", label: "Size", format: formatSize },
    { name: "capacity", label: "People" },
    { name: "furnished", label: "Furnished", format: (furnished) => (furnished ? "Yes" : "No") },
    { name: "amenities", label: "Amenities", format: formatAmenities, isMultiline: true },
    { name: "availableFrom", label: "Available", format: formatCalendarDate },
    {
      name: "minimumTermMonths",
      label: "Minimum term",
      format: (monthCount) => formatCount(monthCount, "month"),
    },
  ];
}

function describeFieldChanges(listing, previousValues, formatters) {
  return buildFields(formatters)
    .filter(({ name }) => name in previousValues)
    .map(({ name, label, format = String, isMultiline }) => {
      const formatValue = (value) => (value !== null && format(value)) || "None";
      const previousText = formatValue(previousValues[name]);
      return { label, previousText, text: formatValue(listing[name]), isMultiline };
    });
}

function describePriceChange(listing, previous, { formatPrice, formatPriceWithPeriod }) {
  const hasSamePeriod = previous.pricePeriod === listing.pricePeriod;
  if (hasSamePeriod && previous.price === listing.price) return null;
  return {
    label: "Price",
    previousText: hasSamePeriod
      ? formatPrice(previous.price)
      : formatPriceWithPeriod(previous.price, previous.pricePeriod),
    text: listing.price ? formatPriceWithPeriod(listing.price, listing.pricePeriod) : "None",
  };
}

function describePinChange(listing, previous, { formatDistance }) {
  if (previous.lat === listing.lat && previous.lng === listing.lng) return null;
  if (listing.lat === null) return { label: "Pin", text: "Removed" };
  const distanceKm = calculateDistanceKm(previous, listing);
  const text = distanceKm < 0.1 ? "Moved slightly" : `Moved ${formatDistance(distanceKm)}`;
  return { label: "Pin", text };
}

function describePhotoChange({ addedPhotos, removedPhotos, photosReordered }) {
  const parts = [
    photosReordered && "New order",
    addedPhotos.length > 0 && `${addedPhotos.length} added`,
    removedPhotos.length > 0 && `${removedPhotos.length} removed`,
  ].filter(Boolean);
  return parts.length > 0 ? { label: "Photos", text: parts.join(", ") } : null;
}

/**
 * Lists what differs from a listing's last verified version, photos last.
 *
 * @returns {{label: string, previousText?: string, text: string, isMultiline?: boolean}[]}
 */
export function describeChanges(listing, changes, formatters) {
  const previous = { ...listing, ...changes.previousValues };
  return [
    describePriceChange(listing, previous, formatters),
    ...describeFieldChanges(listing, changes.previousValues, formatters),
    describePinChange(listing, previous, formatters),
    describePhotoChange(changes),
  ].filter(Boolean);
}
