import { roundDerivedPrice } from "../../src/utils/roundDerivedPrice";

test("drops the cents of a price of 10 or more", () => {
  expect(roundDerivedPrice(355 / 11)).toBe(32);
});

test("keeps the cents of a lower price", () => {
  expect(roundDerivedPrice(5 / 12)).toBe(0.42);
});
