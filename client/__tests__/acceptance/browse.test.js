import { screen, userEvent } from "@testing-library/react-native";
import { createVerifiedListing } from "../../../e2e/support/listings";
import { launchApp, setUpBackend } from "../../test/acceptance";
import { pressControl } from "../../test/interactions";

const backend = setUpBackend();

test("check 5: filtering by pet friendly shows only the pet-friendly listing", async () => {
  const users = { provider: await backend.signUp(), moderator: await backend.signUpModerator() };
  await createVerifiedListing(users, { title: "Loft with a dog bed", amenities: ["pet_friendly"] });
  await createVerifiedListing(users, { title: "Suite without pets", amenities: ["wifi"] });
  await launchApp(backend, { user: await backend.signUp() });
  await screen.findByText("Suite without pets");

  await pressControl("Filters");
  await screen.findByText("Show 2 spaces");
  await userEvent.press(screen.getByRole("checkbox", { name: "Pet friendly" }));
  await pressControl("Show 1 space");

  expect(await screen.findByText("1 space")).toBeOnTheScreen();
  expect(await screen.findByText("Loft with a dog bed")).toBeOnTheScreen();
  expect(screen.queryByText("Suite without pets")).toBeNull();
});
