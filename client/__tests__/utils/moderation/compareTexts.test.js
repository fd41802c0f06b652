import { compareTexts } from "../../../src/utils/moderation/compareTexts";

test("a replaced word is isolated whole", () => {
  expect(compareTexts("24 W 21st St", "24 W 23rd St")).toEqual({
    prefix: "24 W ",
    removed: "21st",
    added: "23rd",
    suffix: " St",
  });
});

test("an appended sentence removes nothing", () => {
  expect(compareTexts("A loft.", "A loft. Pay first.")).toEqual({
    prefix: "A loft.",
    removed: "",
    added: " Pay first.",
    suffix: "",
  });
});

test("a repeated word is not counted at both ends", () => {
  expect(compareTexts("very very quiet", "very quiet")).toEqual({
    prefix: "very ",
    removed: "very ",
    added: "",
    suffix: "quiet",
  });
});
