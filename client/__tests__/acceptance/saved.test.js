import { screen, waitFor } from "@testing-library/react-native";
import { createVerifiedListing } from "../../../e2e/support/listings";
import { createAccountStorage } from "../../src/services/storage/accountStorage";
import { QUERY_CACHE_KEY } from "../../src/services/storage/queryPersister";
import { launchApp, restartApp, setUpBackend } from "../../test/acceptance";
import { pressButton, pressControl } from "../../test/interactions";

const backend = setUpBackend();

async function publishListing(overrides) {
  const provider = await backend.signUp();
  const moderator = await backend.signUpModerator();
  return createVerifiedListing({ provider, moderator }, overrides);
}

async function waitUntilCached({ profile }, text) {
  await waitFor(async () => {
    const cache = await createAccountStorage(profile.id).readItem(QUERY_CACHE_KEY);
    expect(JSON.stringify(cache)).toContain(text);
  });
}

test("Saved works after an offline cold start, even if it was never opened", async () => {
  const { id } = await publishListing();
  const seeker = await backend.signUp();
  await seeker.api.put(`/favourites/${id}`);
  await seeker.api.patch(`/favourites/${id}`, { note: "Best light" });
  const device = await launchApp(backend, { user: seeker });
  await waitUntilCached(seeker, "Best light");

  await device.setOnline(false);
  await restartApp(device);
  await pressControl("Saved", "tab");

  expect(await screen.findByText("Best light")).toBeOnTheScreen();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test("a saved search counts a new match and opens it in Browse", async () => {
  const seeker = await backend.signUp();
  await seeker.api.post("/saved-searches", { name: "Studios", filter: { types: ["studio"] } });
  await publishListing({ type: "studio", title: "Daylight studio" });
  await publishListing({ type: "desk", title: "Window desk" });
  await launchApp(backend, { user: seeker });

  await pressControl("Saved, 1 new", "tab");
  await pressControl(/^Searches/, "tab");
  await pressButton(/1 new space/);

  expect(await screen.findByText("1 space")).toBeOnTheScreen();
  expect(await screen.findByText("Daylight studio")).toBeOnTheScreen();
});
