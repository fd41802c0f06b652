import { describeListingCounts } from "../../src/utils/describeListingCounts";

const NO_LISTINGS = { draft: 0, pending: 0, verified: 0, rejected: 0, archived: 0 };

test.each([
  [{ verified: 8, pending: 2, rejected: 1, draft: 4 }, "8 verified · 2 pending · 1 needs a fix"],
  [{ rejected: 2 }, "2 need a fix"],
  [{ draft: 1 }, "1 draft to finish"],
  [{ archived: 3 }, "List an office, desk or studio"],
])("describes %j as %p", (counts, expectedText) => {
  const text = describeListingCounts({ ...NO_LISTINGS, ...counts });

  expect(text.replace(/\s/g, " ")).toBe(expectedText);
});
