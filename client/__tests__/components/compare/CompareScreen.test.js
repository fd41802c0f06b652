import { screen } from "@testing-library/react-native";
import { CompareScreen } from "../../../src/components/compare/CompareScreen";
import { buildErrorResponse, NETWORK_FAILURE } from "../../../test/apiStub";
import { buildListing } from "../../../test/factories/listings";
import { pressButton } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

const ROUTES = {
  "GET /listings/loft": buildListing({ id: "loft", title: "Loft", price: 5200 }),
  "GET /listings/office": buildListing({ id: "office", title: "Office", price: 3840 }),
  "GET /listings/withdrawn": buildErrorResponse(404, "not_found"),
};

function renderCompare(listingIds, api) {
  return renderScreen(CompareScreen, { params: { listingIds }, api: { ...ROUTES, ...api } });
}

test("names the best value and its listing for screen readers", async () => {
  await renderCompare(["loft", "office"]);

  expect(await screen.findByLabelText("$3,840, best, Office")).toBeOnTheScreen();
});

test("shares the shortlist as links", async () => {
  const { device } = await renderCompare(["loft", "office"]);

  await pressButton("Share shortlist");

  expect(device.shareText.mock.lastCall[0].message).toBe(
    "Loft, $5,200 / month\nhttp://api.test/share/loft\n\n" +
      "Office, $3,840 / month\nhttp://api.test/share/office",
  );
});

test("compares the rest when one listing was withdrawn", async () => {
  await renderCompare(["loft", "withdrawn", "office"]);

  expect(await screen.findByText("1 space is no longer available.")).toBeOnTheScreen();
  expect(screen.getAllByText("Request viewing")).toHaveLength(2);
});

test("explains when only one listing is left", async () => {
  await renderCompare(["loft", "withdrawn"]);

  expect(await screen.findByText("Not enough to compare")).toBeOnTheScreen();
});

test("retries a listing that failed to load", async () => {
  const { api } = await renderCompare(["loft", "office"], {
    "GET /listings/office": NETWORK_FAILURE,
  });
  await screen.findByText(/Can't reach Floorlark/);

  Object.assign(api, ROUTES);
  await pressButton("Retry");

  expect(await screen.findByText("Price per month")).toBeOnTheScreen();
});
