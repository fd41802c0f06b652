import { parseNumber } from "../../src/utils/parseNumber";

test.each([
  ["2400", 2400],
  ["2,400", 2400],
  ["$2,400.50", 2400.5],
  [" 1,250,000 ", 1_250_000],
  ["12.", 12],
  [".5", 0.5],
])("parses %p as %p", (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(["", "  ", "$"])("returns null for the empty text %p", (text) => {
  expect(parseNumber(text)).toBeNull();
});

test.each(["abc", "2,40", "1.2.3", "-5", "1e3", "."])("returns NaN for %p", (text) => {
  expect(parseNumber(text)).toBeNaN();
});

test("swaps the separators for a decimal comma", () => {
  expect(parseNumber("2.400,50 €", ",")).toBe(2400.5);
});
