import { screen } from "@testing-library/react-native";
import { ListingEditorScreen } from "../src/components/listingEditor/ListingEditorScreen";
import { buildPhoto } from "./factories/listings";
import { buildOwnListing } from "./factories/ownListings";
import { pressButton } from "./interactions";
import { renderScreen } from "./renderScreen";

export const POSTAL_PLACE = {
  kind: "postal_code",
  label: "10010 New York, NY",
  postalCode: "10010",
  placeName: "New York",
  city: "New York, NY",
  lat: 40.7375,
  lng: -73.9813,
};

/** Renders the editor for `listing`, or for a new one, and opens the review's `section`. */
export async function renderListingEditor({ listing, section, api, ...renderOptions } = {}) {
  const storedListing = listing ?? buildOwnListing({ status: "draft" });
  let uploadCount = 0;

  const result = await renderScreen(ListingEditorScreen, {
    params: { listingId: listing?.id },
    api: {
      "GET /places": { items: [POSTAL_PLACE] },
      "GET /listings/:id": storedListing,
      "POST /listings": jest.fn(() => storedListing),
      "PATCH /listings/:id": jest.fn(() => storedListing),
      "DELETE /listings/:id": jest.fn(),
      "POST /listings/:id/submit": jest.fn(() => buildOwnListing({ status: "pending" })),
      "POST /listings/:id/photos": jest.fn(() => buildPhoto(`upload-${++uploadCount}`)),
      ...api,
    },
    ...renderOptions,
  });
  await screen.findByText(/^Step \d of 5$/);
  if (section) await pressButton(new RegExp(`^${section}`));
  return result;
}

/** Waits for the editor to close, and returns the body of its last edit. */
export async function waitForSavedInput(api) {
  await screen.findByText("Previous screen");
  return api["PATCH /listings/:id"].mock.lastCall[0].body;
}
