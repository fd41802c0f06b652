import { fireEventAsync, screen } from "@testing-library/react-native";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import { buildConversation, buildMessage } from "../../../test/factories/chat";
import { buildListingReference } from "../../../test/factories/listings";
import { renderApp } from "../../../test/renderApp";
import { renderWithSocket } from "../../../test/renderWithSocket";

jest.useFakeTimers();

const INBOX_URL = "floorlark://inbox";
const buildPage = (...items) => ({ items, nextCursor: null });
const renderInbox = (api) => renderWithSocket({ url: INBOX_URL, api });
const pressControl = async (role, name) =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

test("asks a guest to sign in", async () => {
  await renderApp({ url: INBOX_URL, profile: null });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("points to Browse when there are no chats", async () => {
  await renderInbox({ "GET /conversations": buildPage() });

  expect(await screen.findByRole("button", { name: "Browse spaces" })).toBeOnTheScreen();
});

test("loads the chats on Retry after a failure", async () => {
  const { api } = await renderInbox({ "GET /conversations": NETWORK_FAILURE });
  await screen.findByRole("button", { name: "Retry" });
  api["GET /conversations"] = buildPage(buildConversation());

  await pressControl("button", "Retry");

  expect(await screen.findByText("Message 1")).toBeOnTheScreen();
});

test("updates the preview, unread count and tab badge when a message arrives", async () => {
  const { api, socket } = await renderInbox({
    "GET /conversations": buildPage(buildConversation()),
    "GET /conversations/summary": { unreadConversationCount: 0 },
  });
  await screen.findByText("Message 1");
  const lastMessage = buildMessage({ sequence: 2, body: "Dogs are welcome." });
  api["GET /conversations"] = buildPage(buildConversation({ lastMessage, unreadCount: 2 }));
  api["GET /conversations/summary"] = { unreadConversationCount: 1 };

  await socket.emitEvent("message.new", lastMessage);

  expect(await screen.findByHintText("2 unread")).toHaveTextContent(/Dogs are welcome/);
  expect(await screen.findByLabelText("Inbox, 1 new")).toBeOnTheScreen();
});

test("opens a thread before it has loaded", async () => {
  await renderInbox({ "GET /conversations": buildPage(buildConversation()) });

  await pressControl("button", /Daniel/);

  expect(await screen.findByRole("heading", { name: "Daniel" })).toBeOnTheScreen();
});

test("filters by unread", async () => {
  await renderInbox({
    "GET /conversations": ({ query }) =>
      query.unread ? buildPage() : buildPage(buildConversation()),
  });

  await pressControl("checkbox", "Unread");

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

test("filters by one of the provider's listings", async () => {
  const listing = buildListingReference({ id: "listing-2", title: "Window desk" });
  await renderInbox({
    "GET /conversations/listings": buildPage(listing),
    "GET /conversations": ({ query }) =>
      query.listingId === listing.id ? buildPage(buildConversation({ listing })) : buildPage(),
  });

  await pressControl("button", "By listing");
  await pressControl("radio", /Window desk/);

  expect(await screen.findByText("Message 1")).toBeOnTheScreen();
});
