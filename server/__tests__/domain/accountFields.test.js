const { formatPhone, parseDisplayName, parsePhone } = require("../../domain/accountFields");

describe("parsePhone", () => {
  test.each([
    ["(212) 555-0142", "US", "+12125550142"],
    ["212.555.0142", "US", "+12125550142"],
    [" 1 212 555 0142 ", "US", "+12125550142"],
    ["+49 89 1234567", "US", "+49891234567"],
    ["089 / 123 45 67", "DE", "+49891234567"],
  ])("reads %p in %s as %s", (text, countryCode, expectedPhone) => {
    expect(parsePhone(text, countryCode)).toBe(expectedPhone);
  });

  test.each([null, "", "  "])("reads %p as no number", (text) => {
    expect(parsePhone(text, "US")).toBeNull();
  });

  test.each([
    ["555-0142", "invalid"],
    ["call me", "invalid"],
    ["212 555 0142 0142", "invalid"],
    ["212 555 0142 ext. 7", "has_extension"],
  ])("refuses %p as %s", (text, expectedCode) => {
    expect(() => parsePhone(text, "US")).toThrow(
      expect.objectContaining({ fields: { phone: expectedCode } }),
    );
  });
});

describe("formatPhone", () => {
  test("uses the national format for the market's country", () => {
    expect(formatPhone("+12125550142", "US")).toBe("(212) 555-0142");
  });

  test("uses the international format for another country", () => {
    expect(formatPhone("+49891234567", "US")).toBe("+49 89 1234567");
  });
});

test("parseDisplayName collapses spaces and line breaks", () => {
  expect(parseDisplayName("  Maya \n Chen ")).toBe("Maya Chen");
});
