import { LIMITS } from "../../../services/api/constants";
import { browseErrorMessages } from "../../../utils/errorMessages/browse";

function validateRange(minimum, maximum, limit) {
  if (Number.isNaN(minimum) || Number.isNaN(maximum)) return "Enter a number.";
  if (minimum > limit || maximum > limit) return "This number is too large.";
  if (minimum > maximum) return browseErrorMessages.reversed_range;
  return null;
}

/** Returns the error message, or null, of each range that the user types. */
export function validateFilter(filter) {
  return {
    price: validateRange(filter.priceMin, filter.priceMax, LIMITS.SearchFilter.priceMax.maximum),
    size: validateRange(filter.sizeMin, filter.sizeMax, LIMITS.SearchFilter.sizeMax.maximum),
  };
}

export function isFilterValid(filter) {
  return Object.values(validateFilter(filter)).every((message) => message === null);
}
