import { findNamedPlace } from "../../../src/utils/searchFilter/areas";
import { buildPlace } from "../../../test/factories/search";

const PORTLAND = buildPlace({ label: "Portland, ME" });
const NEW_YORK = buildPlace({ label: "New York, NY" });
const ZIP_CODE = buildPlace({ kind: "postal_code", postalCode: "04101" });

test.each([
  ["portland", PORTLAND],
  ["Portland, ME", PORTLAND],
  ["Portland Maine", PORTLAND],
  ["NYC", NEW_YORK],
  ["04101-1234", ZIP_CODE],
])("%p names its best match", (text, place) => {
  expect(findNamedPlace([place], text)).toBe(place);
});

test.each([
  ["port", [PORTLAND]],
  ["041", [ZIP_CODE]],
  ["garden", [buildPlace({ label: "Garden Grove, CA" }), buildPlace({ label: "Garden, MI" })]],
  ["skylight", []],
])("%p names no place", (text, places) => {
  expect(findNamedPlace(places, text)).toBeNull();
});
