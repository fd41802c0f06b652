import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildOwnListing } from "../../../test/factories/ownListings";
import { fillInputs } from "../../../test/formInputs";
import { pressButton } from "../../../test/interactions";
import {
  POSTAL_PLACE,
  renderListingEditor,
  waitForSavedInput,
} from "../../../test/renderListingEditor";

const CHICAGO_POINT = { lat: 41.8858, lng: -87.6181 };

async function enterPostalCode(postalCode) {
  const listing = buildOwnListing({ status: "draft", postalCode: null, lat: null, lng: null });
  const result = await renderListingEditor({ listing, section: "Location" });
  await fillInputs({ "ZIP code": postalCode });
  return result;
}

async function fireMapEvent(eventName, payload) {
  await fireEventAsync(await screen.findByTestId("pin-map"), eventName, payload);
}

test.each(["10010", "10010-1234"])("the pin starts at the centroid of %s", async (postalCode) => {
  await enterPostalCode(postalCode);

  const { lat, lng } = POSTAL_PLACE;
  expect(await screen.findByTestId("pin-map")).toHaveProp("point", { lat, lng });
});

test("an unknown postal code is reported in the user's words", async () => {
  await enterPostalCode("00000");

  await pressButton("Review listing");

  expect(await screen.findByText(/We can't find this postal code/)).toBeOnTheScreen();
});

test("a moved pin is saved", async () => {
  const { api } = await enterPostalCode("10010");

  await fireMapEvent("pointChange", { lat: 40.74, lng: -73.99 });
  await pressButton("Save draft");

  expect(await waitForSavedInput(api)).toEqual({ postalCode: "10010", lat: 40.74, lng: -73.99 });
});

test("a pin over 50 km from the postal code gets a warning", async () => {
  await enterPostalCode("10010");

  await fireMapEvent("pointChange", CHICAGO_POINT);

  expect(screen.getByText("Is the pin in the right place?")).toBeOnTheScreen();
});

test("without a map, the pin can come from the device's location", async () => {
  await enterPostalCode("10010");
  await fireMapEvent("tileError");

  await pressButton("Use my current location");

  expect(await screen.findByText(/The pin is 0.8 km from the center of 10010/)).toBeOnTheScreen();
});
