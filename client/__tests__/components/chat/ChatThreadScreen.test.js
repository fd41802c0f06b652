import {
  cleanupAsync,
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { createAccountStorage } from "../../../src/services/storage/accountStorage";
import { QUERY_CACHE_KEY } from "../../../src/services/storage/queryPersister";
import { renderThread } from "../../../test/chatThread";
import { buildMessage, buildThread, OWN_ID } from "../../../test/factories/chat";

jest.useFakeTimers();

const pressButton = async (name) => userEvent.press(await screen.findByRole("button", { name }));

test("pins the listing above the messages", async () => {
  await renderThread();

  expect(screen.getByRole("button", { name: /Corner loft/ })).toBeOnTheScreen();
});

test("copies a message's text after a long press", async () => {
  const { device } = await renderThread({ messages: [buildMessage({ body: "Door code 4411" })] });

  await fireEventAsync(screen.getByText("Door code 4411"), "longPress");
  await pressButton("Copy text");

  expect(device.copyText).toHaveBeenCalledWith("Door code 4411");
});

test("opens the dialer with the provider's number", async () => {
  const { device } = await renderThread({ thread: { phone: "+12125550123" } });

  await pressButton("Call Daniel");

  expect(device.openDialer).toHaveBeenCalledWith("+12125550123");
});

test("has no call button when the provider shows no number", async () => {
  await renderThread({ thread: { phone: null } });

  expect(screen.queryByRole("button", { name: "Call Daniel" })).not.toBeOnTheScreen();
});

test('shows "Deleted user" and a disabled composer after the other party is deleted', async () => {
  await renderThread({
    thread: {
      otherParty: { id: "provider-1", firstName: "Deleted user" },
      restriction: "recipient_deleted",
    },
    messages: [buildMessage({ body: null })],
  });

  expect(screen.getByRole("heading", { name: "Deleted user" })).toBeOnTheScreen();
  expect(screen.getByText("Message deleted")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toBeDisabled();
});

test("enables the composer after Unblock", async () => {
  const { api } = await renderThread({
    thread: { restriction: "user_blocked", blockedByCaller: true },
    api: { "DELETE /blocked-users/:id": null },
  });
  await pressButton("Unblock");
  api["GET /conversations/thread"] = buildThread();

  await fireEventAsync.press(screen.getAllByRole("button", { name: "Unblock" }).at(-1));

  await waitFor(() => expect(screen.getByLabelText("Message")).toBeEnabled());
});

test("updates the viewing request's card when the request changes", async () => {
  const slot = "2027-01-12T15:00:00.000Z";
  const viewingRequest = {
    id: "request-1",
    role: "seeker",
    status: "pending",
    slots: [slot],
    chosenSlot: null,
    createdAt: "2027-01-08T15:00:00.000Z",
  };
  const { api, socket } = await renderThread({ thread: { viewingRequest } });
  api["GET /conversations/thread"] = buildThread({
    viewingRequest: { ...viewingRequest, status: "accepted", chosenSlot: slot },
  });

  await socket.emitEvent("request.updated", { id: "request-1", status: "accepted" });

  expect(await screen.findByText("Viewing accepted")).toBeOnTheScreen();
});

test("shows a recent thread after an offline start", async () => {
  await renderThread({ messages: [buildMessage({ body: "Door code 4411" })] });
  await waitFor(async () => {
    const storedCache = await createAccountStorage(OWN_ID).readItem(QUERY_CACHE_KEY);
    expect(JSON.stringify(storedCache)).toContain("Door code 4411");
  });
  await cleanupAsync();

  await renderThread({ device: { isOnline: false } });

  expect(screen.getByText("Door code 4411")).toBeOnTheScreen();
});
