const FLAGGED = { icon: "alert-triangle", tone: "warning" };

function describePrice(indicator, listing, formatters) {
  const { flagged, unit, unitPrice, medianUnitPrice, comparableCount } = indicator;
  const { convertToSqm, formatCount, formatPrice, sizeUnit } = formatters;
  if (medianUnitPrice === null) {
    const detail = `${listing.city} has ${formatCount(comparableCount, "similar listing")}`;
    return { icon: "tag", tone: "neutral", title: "Too few prices to compare", detail };
  }

  function formatUnitPrice(price) {
    // A price per area converts in the opposite direction to an area.
    const amount = unit === "sqm" ? convertToSqm(price) : price;
    return formatPrice(amount < 10 ? amount : Math.round(amount));
  }
  const detail =
    `${formatUnitPrice(unitPrice)} per ${unit === "sqm" ? sizeUnit : "person"}, against a median ` +
    `of ${formatUnitPrice(medianUnitPrice)} for ${formatCount(comparableCount, "similar listing")}`;
  return flagged
    ? { ...FLAGGED, title: "Price is far below the area", detail }
    : { icon: "tag", tone: "success", title: "Price isn't unusually low", detail };
}

function describePhotos({ flagged, matches }) {
  if (!flagged) {
    const detail = "None is on another account";
    return { icon: "image", tone: "success", title: "No copied photos found", detail };
  }
  const subject = matches.length === 1 ? "A photo is" : `${matches.length} photos are`;
  return { ...FLAGGED, title: `${subject} on another account`, detail: "Open the other listing" };
}

function describePin({ flagged, distanceKm }, listing, { formatDistance }) {
  const detail = `${formatDistance(distanceKm)} from the center of ${listing.postalCode}`;
  return flagged
    ? { ...FLAGGED, title: "Pin is far from the ZIP code", detail }
    : { icon: "map-pin", tone: "success", title: "Pin matches the ZIP code", detail };
}

function describeRejections({ flagged, rejectionCount }, listing, { formatCount }) {
  const detail = "Across this provider's listings";
  return flagged
    ? { ...FLAGGED, title: formatCount(rejectionCount, "earlier rejection"), detail }
    : { icon: "check", tone: "success", title: "No earlier rejections", detail };
}

const DESCRIBERS = {
  price: describePrice,
  photos: describePhotos,
  pin: describePin,
  rejections: describeRejections,
};

export function countFlags(indicators) {
  return Object.values(indicators).filter((indicator) => indicator?.flagged).length;
}

/**
 * Puts a listing's risk indicators into words, flagged ones first.
 *
 * @returns {{name: string, icon: string, tone: string, title: string, detail: string}[]}
 */
export function describeRisks(indicators, listing, formatters) {
  const names = Object.keys(DESCRIBERS).filter((name) => indicators[name] !== null);
  return [
    ...names.filter((name) => indicators[name].flagged),
    ...names.filter((name) => !indicators[name].flagged),
  ].map((name) => ({ name, ...DESCRIBERS[name](indicators[name], listing, formatters) }));
}
