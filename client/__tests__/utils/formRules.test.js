import { applyFieldErrors, createNumberRules, createTextRules } from "../../src/utils/formRules";

test.each([
  ["   ", "Enter a title."],
  ["Loft", "Use at least 5 characters."],
  ["Corner loft", "Use at most 6 characters."],
  ["🐕🐕🐕🐕🐕🐕", true],
])("validates the text %p as %p", (text, expected) => {
  const { validate } = createTextRules({ required: "Enter a title.", minLength: 5, maxLength: 6 });

  expect(validate(text)).toBe(expected);
});

test.each([
  [null, true],
  [NaN, "Enter a number."],
  [1.5, "Enter a whole number."],
  [0, "Enter at least 1."],
  [1001, "Enter at most 1,000."],
])("validates the optional number %p as %p", (value, expected) => {
  const { validate } = createNumberRules({ integer: true, minimum: 1, maximum: 1000 });

  expect(validate(value)).toBe(expected);
});

test("focuses only the first field that the server refused", () => {
  const setError = jest.fn();

  applyFieldErrors({ fields: { first: "required", second: "too_long" } }, setError);

  expect(setError.mock.calls.map(([name, , { shouldFocus }]) => [name, shouldFocus])).toEqual([
    ["first", true],
    ["second", false],
  ]);
});
