import { getFieldErrorMessage } from "../../utils/errorMessages/getErrorMessage";
import { createNumberRules, createTextRules } from "../../utils/formRules";
import { LIMITS } from "../api/constants";

const FIELD_LIMITS = LIMITS.ListingInput;

const REQUIRED_MESSAGES = {
  type: "Choose a space type.",
  title: "Enter a title.",
  description: "Describe the space.",
  size: "Enter the size.",
  capacity: "Enter how many.",
  address: "Enter the street address.",
  postalCode: "Enter the postal code.",
  price: "Enter a price.",
  photos: "Add at least one photo.",
};

const FORM_NAMES_BY_API_NAME = { sizeSqm: "size", photoIds: "photos" };

function createRules({ isDraft, formatters }) {
  const requiredMessages = isDraft ? {} : REQUIRED_MESSAGES;

  function createTextFieldRules(name) {
    const { maxLength, minLengthOnSubmit } = FIELD_LIMITS[name] ?? {};
    const minLength = isDraft ? 0 : minLengthOnSubmit;
    return createTextRules({ required: requiredMessages[name], minLength, maxLength });
  }

  function createNumberFieldRules(name, options) {
    return createNumberRules({
      required: requiredMessages[name],
      ...FIELD_LIMITS[name],
      ...options,
    });
  }

  return {
    type: createTextFieldRules("type"),
    title: createTextFieldRules("title"),
    description: createTextFieldRules("description"),
    size: createNumberFieldRules("size", {
      minimum: formatters.convertFromSqm(FIELD_LIMITS.sizeSqm.minimum),
      maximum: formatters.convertFromSqm(FIELD_LIMITS.sizeSqm.maximum),
    }),
    capacity: createNumberFieldRules("capacity", { integer: true }),
    address: createTextFieldRules("address"),
    postalCode: createTextFieldRules("postalCode"),
    price: createNumberFieldRules("price"),
    deposit: createNumberFieldRules("deposit"),
    minimumTermMonths: createNumberFieldRules("minimumTermMonths", { integer: true }),
    photos: { validate: (photos) => photos.length > 0 || (requiredMessages.photos ?? true) },
  };
}

/**
 * Validates the fields of every step. react-hook-form would skip those that are not mounted.
 *
 * @param {object} values
 * @param {{isDraft: boolean, formatters: object}} options A draft may be incomplete.
 * @returns {Record<string, string>} Messages by field name.
 */
export function findFormErrors(values, options) {
  const results = Object.entries(createRules(options)).map(([name, { validate }]) => [
    name,
    validate(values[name]),
  ]);
  return Object.fromEntries(results.filter(([, result]) => result !== true));
}

/** Converts an `ApiError`'s field codes to the result type of `findFormErrors`. */
export function toFormErrors({ fields = {} }) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, code]) => [
      FORM_NAMES_BY_API_NAME[name] ?? name,
      getFieldErrorMessage(name, code),
    ]),
  );
}
