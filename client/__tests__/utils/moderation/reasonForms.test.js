import { togglePreset } from "../../../src/utils/moderation/reasonForms";

const PRESET = { text: "Move the pin." };

test("a preset is appended to typed text", () => {
  expect(togglePreset("Almost there. ", PRESET)).toBe("Almost there. Move the pin.");
});

test("a preset that is present is removed from between typed text", () => {
  expect(togglePreset("Hello. Move the pin. Thanks.", PRESET)).toBe("Hello. Thanks.");
});
