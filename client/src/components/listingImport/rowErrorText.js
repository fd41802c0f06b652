import { LIMITS } from "../../services/api/constants";
import { getFieldErrorMessage } from "../../utils/errorMessages/getErrorMessage";
import {
  AMENITY_OPTIONS,
  LISTING_TYPE_OPTIONS,
  PRICE_PERIOD_OPTIONS,
} from "../../utils/listingLabels";
import { FIELD_LABELS } from "../../utils/ownListings";

const OPTIONS_BY_FIELD = {
  type: LISTING_TYPE_OPTIONS,
  pricePeriod: PRICE_PERIOD_OPTIONS,
  amenities: AMENITY_OPTIONS,
  furnished: [{ label: "Yes" }, { label: "No" }],
};

const CAUSES = {
  required: "This can't be empty.",
  invalid: "Enter a whole number.",
  invalid_characters: "This has a hidden character that we can't save. Type it again.",
  not_a_number: "Enter a number.",
  range: "Enter one number, not a range.",
  ambiguous_number: "This can be read two ways. Write it without a thousands separator.",
  price_per_area: "Enter the full price, not a rate per area.",
  other_currency: "This is in another currency.",
  unknown_unit: "Enter only the number.",
  "price.unknown_unit": "Enter one price per hour, day or month.",
  "deposit.unknown_unit": "Enter the deposit as an amount of money.",
  unit_missing: "Add m2 or sq ft to the value or to the column name.",
  conflict: "This disagrees with another column in the row.",
  not_a_date: "Write the date with its month name, like March 1, 2027.",
  ambiguous_date: "We can't tell the day from the month in this file. Write it like March 1, 2027.",
  unexpected_date: "Your spreadsheet turned this into a date. Format the cell as text.",
  formula_error: "The formula in this cell has an error.",
  not_utf8: "Some characters can't be read. Save the file as CSV UTF-8.",
  unknown_id: "None of your listings has this id. If it is your own code, name the column “unit”.",
  duplicate_row: "An earlier row is for the same listing.",
  similar_listing:
    "You already have a listing with this title and address. To change it, start from an export. To add another, give this row a code in a “unit” column.",
  not_a_listing: "This looks like a total or a note, not a listing.",
  extra_cells: "This row has more cells than there are columns. Look for a stray comma.",
};

function describeCause({ field, code }, { formatNumber, formatSize }) {
  const { minLengthOnSubmit, maxLength, minimum, maximum } = LIMITS.ListingInput[field] ?? {};
  const formatLimit = field === "sizeSqm" ? formatSize : formatNumber;
  switch (code) {
    case "too_short":
      return `Use at least ${minLengthOnSubmit} characters.`;
    case "too_long":
      return `Use at most ${formatNumber(maxLength)} characters.`;
    case "too_small":
      return `Enter at least ${formatLimit(minimum)}.`;
    case "too_large":
      return `Enter at most ${formatLimit(maximum)}.`;
    case "unknown_choice":
      return `Choose from: ${OPTIONS_BY_FIELD[field].map(({ label }) => label).join(", ")}.`;
    default:
      return CAUSES[`${field}.${code}`] ?? CAUSES[code] ?? getFieldErrorMessage(field, code);
  }
}

/** Returns the cell that an import error is about, as `title`, and its cause, as `message`. */
export function describeRowError(error, formatters) {
  const columnLabel = error.column ?? FIELD_LABELS[error.field];
  return {
    title: error.value ? `${columnLabel}: “${error.value}”` : columnLabel,
    message: describeCause(error, formatters),
  };
}
