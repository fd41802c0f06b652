import { fireEventAsync, screen } from "@testing-library/react-native";
import { createPendingListing } from "../../../e2e/support/listings";
import { launchApp, setUpBackend } from "../../test/acceptance";
import { pressButton } from "../../test/interactions";

const backend = setUpBackend();

test("check 3: a listing that a moderator verifies appears in the list and on the map", async () => {
  await createPendingListing(await backend.signUp(), { title: "Corner loft", price: 5200 });
  await launchApp(backend, { user: await backend.signUpModerator() });
  await fireEventAsync.press(await screen.findByRole("tab", { name: /^Account/ }));
  await pressButton(/^Moderation queue/);
  await pressButton(/Corner loft/);

  await pressButton("Verify");
  await screen.findByText("No listings to review");

  await launchApp(backend, { user: await backend.signUp() });
  expect(await screen.findByText("Corner loft")).toBeOnTheScreen();
  await pressButton("Map");
  expect(await screen.findByTestId("map-pin")).toHaveAccessibleName("$5,200");
});
