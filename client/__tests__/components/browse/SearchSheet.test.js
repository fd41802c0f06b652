import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { DeviceError } from "../../../src/services/device/DeviceError";
import { buildPlace } from "../../../test/factories/search";
import { pressControl } from "../../../test/interactions";
import { getLastQuery, renderBrowse } from "../../../test/renderBrowse";

jest.useFakeTimers();

async function typeSearch(text, places = [buildPlace()]) {
  const { api } = await renderBrowse({
    api: { "GET /places": async () => ({ items: await places }) },
  });
  await pressControl(/^Search,/);
  await fireEventAsync.changeText(await screen.findByRole("searchbox"), text);
  return api;
}

function waitForQuery(api, expectedQuery) {
  return waitFor(() => expect(getLastQuery(api["GET /listings"])).toMatchObject(expectedQuery));
}

test("a suggested city becomes the area", async () => {
  const api = await typeSearch("port");

  await pressControl("Portland, ME, City");

  await waitForQuery(api, { city: "Portland, ME" });
});

test("the keyword row searches for the text", async () => {
  const api = await typeSearch("loft & 100% 🐕");

  await pressControl(/^Search for/);

  await waitForQuery(api, { q: "loft & 100% 🐕" });
});

test("submitting a complete ZIP code searches around it", async () => {
  const place = buildPlace({ kind: "postal_code", label: "04101 Portland, ME" });
  const api = await typeSearch("04101-1234", [place]);

  await fireEventAsync(screen.getByRole("searchbox"), "submitEditing");

  await waitForQuery(api, { centerLat: place.lat, sort: "distance" });
});

test("submitting the prefix of a place name searches for the keyword", async () => {
  const api = await typeSearch("port");

  await fireEventAsync(screen.getByRole("searchbox"), "submitEditing");

  await waitForQuery(api, { q: "port" });
});

test("ignores a lookup that finishes after the sheet was closed", async () => {
  let resolveLookup;
  await typeSearch("Portland", new Promise((resolve) => (resolveLookup = resolve)));
  await fireEventAsync(screen.getByRole("searchbox"), "submitEditing");
  await pressControl("Close");

  resolveLookup([buildPlace()]);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole("button", { name: "Change city, All cities" })).toBeOnTheScreen();
});

test("a choice is offered as a recent search", async () => {
  await typeSearch("port");
  await pressControl("Portland, ME, City");

  await pressControl(/^Search,/);

  expect(await screen.findByText("Recent searches")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Portland, ME" })).toBeOnTheScreen();
});

describe("Near me", () => {
  test("searches around the device's rounded position, nearest first", async () => {
    const getCurrentLocation = async () => ({ lat: 40.741123, lng: -73.989712 });
    const { api } = await renderBrowse({ device: { getCurrentLocation } });

    await pressControl("Near me");

    await waitForQuery(api, { centerLat: 40.741, centerLng: -73.99, sort: "distance" });
  });

  test("disappears when the user denies permission", async () => {
    const { device } = await renderBrowse();
    const button = await screen.findByRole("button", { name: "Near me" });
    device.getCurrentLocation.mockRejectedValue(new DeviceError("location_permission_denied"));
    device.getLocationPermission.mockResolvedValue("denied");

    await fireEventAsync.press(button);

    expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByRole("button", { name: "Near me" })).toBeNull());
  });
});
