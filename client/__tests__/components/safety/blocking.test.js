import { screen, userEvent } from "@testing-library/react-native";
import { BlockedPeopleScreen } from "../../../src/components/safety/BlockedPeopleScreen";
import { useBlockUser } from "../../../src/components/safety/useBlockUser";
import { Button } from "../../../src/components/shared/Button";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import { pressButton } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

// FlashList updates its layout from timers, which only fake timers keep inside act.
jest.useFakeTimers();

function BlockButton() {
  const { confirmBlock } = useBlockUser();
  return <Button label="Open" onPress={() => confirmBlock({ id: "user-1", name: "Daniel" })} />;
}

async function openBlockDialog(blockRoute) {
  await renderScreen(<BlockButton />, { api: { "PUT /blocked-users/user-1": blockRoute } });
  await userEvent.press(await screen.findByRole("button", { name: "Open" }));
}

test("a confirmed block is acknowledged", async () => {
  await openBlockDialog({});

  await pressButton("Block");

  expect(await screen.findByText("Daniel is blocked")).toBeOnTheScreen();
});

test("a cancelled block sends no request", async () => {
  const blockRoute = jest.fn();
  await openBlockDialog(blockRoute);

  await pressButton("Cancel");

  expect(blockRoute).not.toHaveBeenCalled();
});

test("a failed block is explained", async () => {
  await openBlockDialog(NETWORK_FAILURE);

  await pressButton("Block");

  expect(await screen.findByText(/Can't reach Floorlark/)).toBeOnTheScreen();
});

test("an unblocked person leaves the list", async () => {
  const items = [{ id: "user-1", firstName: "Daniel", blockedAt: "2027-01-04T15:00:00.000Z" }];
  const { api } = await renderScreen(BlockedPeopleScreen, {
    api: { "GET /blocked-users": { items, nextCursor: null }, "DELETE /blocked-users/user-1": {} },
  });
  await userEvent.press(await screen.findByRole("button", { name: "Unblock Daniel" }));
  api["GET /blocked-users"] = { items: [], nextCursor: null };

  await userEvent.press(await screen.findByLabelText("Unblock"));

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});
