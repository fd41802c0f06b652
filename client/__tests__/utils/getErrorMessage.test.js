import { getErrorMessage } from "../../src/utils/errorMessages/getErrorMessage";

test("explains a known code", () => {
  expect(getErrorMessage({ code: "timeout" })).toMatch(/taking too long/);
});

test("falls back to the status for an unknown code", () => {
  expect(getErrorMessage({ code: "code_from_newer_server", status: 429 })).toMatch(/Too many/);
});

test("never shows a technical message", () => {
  expect(getErrorMessage(new TypeError("x is not a function"))).toMatch(/^Something went wrong/);
});
