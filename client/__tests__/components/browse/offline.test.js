import { cleanupAsync, screen, waitFor } from "@testing-library/react-native";
import { createAccountStorage } from "../../../src/services/storage/accountStorage";
import { QUERY_CACHE_KEY } from "../../../src/services/storage/queryPersister";
import { buildListingCard } from "../../../test/factories/listings";
import { buildProfile } from "../../../test/factories/profiles";
import { pressControl } from "../../../test/interactions";
import { renderBrowse } from "../../../test/renderBrowse";

jest.useFakeTimers();

const CACHED_TITLE = buildListingCard().title;
const OFFLINE_DEVICE = { isOnline: false };

async function loadResultsAndQuit() {
  const { profile } = await renderBrowse();
  const storage = createAccountStorage(profile.id);
  await waitFor(async () =>
    expect(JSON.stringify(await storage.readItem(QUERY_CACHE_KEY))).toContain(CACHED_TITLE),
  );
  await cleanupAsync();
}

test("an offline cold start shows the last results with the banner", async () => {
  await loadResultsAndQuit();

  await renderBrowse({ device: OFFLINE_DEVICE });

  expect(await screen.findByText(CACHED_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test("a warm start shows the cached results before any response", async () => {
  await loadResultsAndQuit();

  await renderBrowse({ api: { "GET /listings": () => new Promise(() => {}) } });

  expect(await screen.findByText(CACHED_TITLE)).toBeOnTheScreen();
});

test("the results refresh on reconnect", async () => {
  await loadResultsAndQuit();
  const freshPage = { items: [buildListingCard({ title: "Fresh listing" })], nextCursor: null };
  const { device } = await renderBrowse({
    device: OFFLINE_DEVICE,
    api: { "GET /listings": freshPage },
  });

  await device.setOnline(true);

  expect(await screen.findByText("Fresh listing")).toBeOnTheScreen();
});

test("another account does not see the cached results", async () => {
  await loadResultsAndQuit();

  await renderBrowse({ device: OFFLINE_DEVICE, profile: buildProfile({ id: "other-account" }) });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test("the banner does not announce last results when there are none", async () => {
  await renderBrowse({ device: OFFLINE_DEVICE });
  await screen.findByText("You're offline");

  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("the search is restored at launch", async () => {
  await renderBrowse();
  await pressControl(/^Change city/);
  await pressControl("New York, NY, 128 spaces");
  await cleanupAsync();

  await renderBrowse();

  expect(screen.getByRole("button", { name: "Change city, New York, NY" })).toBeOnTheScreen();
});
