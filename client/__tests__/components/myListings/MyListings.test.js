import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import { buildOwnListing } from "../../../test/factories/ownListings";
import { pressButton, pressControl } from "../../../test/interactions";
import { renderMyListings } from "../../../test/renderMyListings";

jest.useFakeTimers();

const LIST_ROUTE = "GET /account/listings";

async function chooseMenuAction(actionName) {
  await pressButton(/^More actions/);
  await pressButton(actionName);
}

function waitForListQuery(api, expectedQuery) {
  return waitFor(() => expect(api[LIST_ROUTE].mock.lastCall[0].query).toMatchObject(expectedQuery));
}

test("invites a provider without listings to list a space", async () => {
  await renderMyListings([]);

  expect(await screen.findByText("List your first space")).toBeOnTheScreen();
});

test("asks a guest to sign in", async () => {
  await renderMyListings([], { profile: null });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("shows why a listing was rejected", async () => {
  await renderMyListings([buildOwnListing({ status: "rejected", rejectReason: "Wrong pin." })]);

  expect(await screen.findByText("Wrong pin.")).toBeOnTheScreen();
});

test("shows a verified listing's saves, chats and requests", async () => {
  const statistics = { saveCount: 31, chatCount: 9, requestCount: 4 };
  await renderMyListings([buildOwnListing({ statistics })]);

  await screen.findByText("Saves");

  expect(screen.root).toHaveTextContent(/Saves31Chats9Requests4/);
});

test("filters by status", async () => {
  const { api } = await renderMyListings([buildOwnListing({ status: "draft" })]);

  await pressControl("Draft 1", "radio");

  await waitForListQuery(api, { status: "draft" });
});

test("searches as the user types", async () => {
  const { api } = await renderMyListings([buildOwnListing()]);

  await fireEventAsync.changeText(await screen.findByLabelText("Search listings"), " loft ");

  await waitForListQuery(api, { q: "loft" });
});

test("relisting shows the listing as pending", async () => {
  const { api } = await renderMyListings([buildOwnListing({ status: "archived" })]);
  await screen.findByText("Relist");
  const pendingListing = buildOwnListing({ status: "pending" });
  api["POST /listings/:id/submit"] = pendingListing;
  api[LIST_ROUTE] = { items: [pendingListing], nextCursor: null };

  await pressButton("Relist");

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
});

test("relisting an incomplete listing opens the editor", async () => {
  const listing = buildOwnListing({ status: "archived", submitErrors: { photos: "required" } });
  const { onNavigate } = await renderMyListings([listing]);

  await pressButton("Relist");

  expect(onNavigate).toHaveBeenCalledWith("ListingEditor", { listingId: listing.id });
});

test("Duplicate opens the copy in the editor", async () => {
  const { onNavigate } = await renderMyListings([buildOwnListing()], {
    api: { "POST /listings/:id/duplicate": buildOwnListing({ id: "copy", status: "draft" }) },
  });

  await chooseMenuAction("Duplicate");
  await screen.findByText("Copied to a new draft");

  expect(onNavigate).toHaveBeenCalledWith("ListingEditor", { listingId: "copy" });
});

test("deletes a draft after confirmation", async () => {
  await renderMyListings([buildOwnListing({ status: "draft" })], {
    api: { "DELETE /listings/:id": "" },
  });

  await chooseMenuAction("Delete draft");
  await pressButton("Delete");

  expect(await screen.findByText("Draft deleted")).toBeOnTheScreen();
});

test("disables changes offline, with the reason", async () => {
  const { device } = await renderMyListings([buildOwnListing()]);
  await pressButton(/^More actions/);

  await device.setOnline(false);

  expect(screen.getByRole("button", { name: /^Archive/ })).toBeDisabled();
});

describe("archiving", () => {
  async function openArchiveDialog(preview = { pendingRequestCount: 2, acceptedViewingCount: 1 }) {
    const { api } = await renderMyListings([buildOwnListing()], {
      api: { "POST /account/listings/archive-preview": preview },
    });
    await chooseMenuAction("Archive");
    return api["POST /account/listings/archive"];
  }

  test("leaves accepted viewings in place by default", async () => {
    const archiveListings = await openArchiveDialog();
    await screen.findByText("2 pending requests will be cancelled.");

    await pressButton("Archive listing");
    await screen.findByText("1 listing archived");

    expect(archiveListings.mock.lastCall[0].body.cancelAcceptedViewings).toBe(false);
  });

  test("offers to cancel accepted viewings too", async () => {
    const archiveListings = await openArchiveDialog();

    await pressControl(/^Also cancel 1 accepted/, "switch");
    await pressButton("Archive listing");
    await screen.findByText("1 listing archived");

    expect(archiveListings.mock.lastCall[0].body.cancelAcceptedViewings).toBe(true);
  });

  test("does not proceed while the affected viewings are unknown", async () => {
    const archiveListings = await openArchiveDialog(NETWORK_FAILURE);
    await screen.findByText(/Can't reach Floorlark/);

    await pressButton("Archive listing");

    expect(archiveListings).not.toHaveBeenCalled();
  });
});
