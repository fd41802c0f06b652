import { screen, waitFor } from "@testing-library/react-native";
import { ChatThreadScreen } from "../../../src/components/chat/ChatThreadScreen";
import { ViewingRequestScreen } from "../../../src/components/viewings/detail/ViewingRequestScreen";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import {
  buildClosedViewing,
  buildIncomingViewing,
  buildViewing,
} from "../../../test/factories/viewings";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

function renderRequest(viewing, api = {}, screens = {}) {
  return renderScreen(ViewingRequestScreen, {
    params: { requestId: viewing.id },
    api: { [`GET /viewings/${viewing.id}`]: viewing, ...api },
    screens,
  });
}

test("a seeker can withdraw consent", async () => {
  const updateViewing = jest.fn(() => buildViewing({ shareScreening: false }));
  await renderRequest(buildViewing({ shareScreening: true }), {
    "PATCH /viewings/:id": updateViewing,
  });

  await pressControl(/^Share my screening profile/, "switch");

  await waitFor(() =>
    expect(updateViewing.mock.calls[0][0].body).toEqual({ shareScreening: false }),
  );
});

test("the consent switch returns when the change fails", async () => {
  await renderRequest(buildViewing({ shareScreening: true }), {
    "PATCH /viewings/:id": NETWORK_FAILURE,
  });

  await pressControl(/^Share my screening profile/, "switch");

  await screen.findByText(/Can't reach Floorlark/);
  await waitFor(() => expect(screen.getByRole("switch")).toBeChecked());
});

test("a seeker can call a provider who shows a number", async () => {
  const provider = { id: "provider-1", firstName: "Daniel", phone: "+12125550142" };
  const { device } = await renderRequest(buildViewing({ provider }));

  await pressControl("Call");

  expect(device.openDialer).toHaveBeenCalledWith("+12125550142");
});

test("Open chat opens the thread of this request", async () => {
  const { onNavigate } = await renderRequest(buildViewing({ id: "viewing-7" }));

  await pressControl("Open chat");

  expect(onNavigate).toHaveBeenCalledWith("ChatThread", { viewingRequestId: "viewing-7" });
});

test("Open chat shows a provider the request before the thread has loaded", async () => {
  await renderRequest(buildIncomingViewing(), {}, { ChatThread: ChatThreadScreen });

  await pressControl("Open chat");

  expect(await screen.findByRole("button", { name: /Viewing requested/ })).toBeOnTheScreen();
});

test("a declined request shows the reason", async () => {
  await renderRequest(buildClosedViewing({ status: "declined", declineReason: "Already taken" }));

  expect(await screen.findByText("Already taken")).toBeOnTheScreen();
});

test("an expired request leads to a new one", async () => {
  const { onNavigate } = await renderRequest(buildClosedViewing({ status: "expired" }));

  await pressControl("Request another viewing");

  expect(onNavigate).toHaveBeenCalledWith("ViewingRequestForm", { listingId: "listing-1" });
});
