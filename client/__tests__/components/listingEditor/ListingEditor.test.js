import { cleanupAsync, screen, waitFor } from "@testing-library/react-native";
import { ListingEditorScreen } from "../../../src/components/listingEditor/ListingEditorScreen";
import { pressAndroidBack } from "../../../test/androidBack";
import { NETWORK_FAILURE, buildErrorResponse } from "../../../test/apiStub";
import { buildListing } from "../../../test/factories/listings";
import { buildOwnListing } from "../../../test/factories/ownListings";
import { buildProfile } from "../../../test/factories/profiles";
import { confirmPicker } from "../../../test/fakeDeviceViews";
import { fillInputs } from "../../../test/formInputs";
import { pressButton } from "../../../test/interactions";
import { describeOnPlatform } from "../../../test/platform";
import { renderListingEditor, waitForSavedInput } from "../../../test/renderListingEditor";
import { renderScreen } from "../../../test/renderScreen";

const DRAFT = buildOwnListing({ status: "draft" });

describe("validation", () => {
  test("Next stays on a step that has errors", async () => {
    await renderListingEditor();

    await fillInputs({ Title: "Loft" });
    await pressButton("Next");

    expect(await screen.findByText("Use at least 5 characters.")).toBeOnTheScreen();
  });

  test("editing a field clears its error", async () => {
    await renderListingEditor();
    await pressButton("Next");
    await screen.findByText("Enter a title.");

    await fillInputs({ Title: "Corner loft" });

    expect(screen.queryByText("Enter a title.")).toBeNull();
  });

  test("submitting an incomplete draft opens the step that lacks a field", async () => {
    await renderListingEditor({ listing: { ...DRAFT, price: null } });

    await pressButton("Submit for review");

    expect(await screen.findByRole("alert", { name: "Enter a price." })).toBeOnTheScreen();
  });

  test("a field error from the server opens that field's step", async () => {
    const error = buildErrorResponse(400, "validation_failed", { externalId: "duplicate" });
    await renderListingEditor({ listing: DRAFT, api: { "PATCH /listings/:id": error } });

    await pressButton("Submit for review");

    expect(await screen.findByText(/has this unit code/)).toBeOnTheScreen();
  });
});

describe("saving", () => {
  test("a draft may be incomplete", async () => {
    const { api } = await renderListingEditor();

    await fillInputs({ Title: "Lof" });
    await pressButton("Save draft");

    expect(await waitForSavedInput(api)).toEqual({ title: "Lof" });
  });

  test.each([
    ["2,400", 2400],
    ["$2,400.50", 2400.5],
  ])("the price %s is still %d on a second save", async (text, expectedPrice) => {
    const patchListing = jest.fn(() => DRAFT).mockReturnValueOnce(NETWORK_FAILURE);
    const { api } = await renderListingEditor({
      listing: DRAFT,
      section: "Price",
      api: { "PATCH /listings/:id": patchListing },
    });

    await fillInputs({ Price: text });
    await pressButton("Save draft");
    await pressButton("Retry");

    expect(await waitForSavedInput(api)).toEqual({ price: expectedPrice });
  });

  test("sends the period, deposit, minimum term and date", async () => {
    const { api } = await renderListingEditor({ listing: DRAFT, section: "Price" });

    await pressButton(/^Per/);
    await confirmPicker("day");
    await fillInputs({ Deposit: "1,000", "Minimum term": "6" });
    await pressButton(/^Available from/);
    await confirmPicker("2027-03-01");
    await pressButton("Save draft");

    expect(await waitForSavedInput(api)).toEqual({
      pricePeriod: "day",
      deposit: 1000,
      minimumTermMonths: 6,
      availableFrom: "2027-03-01",
    });
  });

  test("a rejected listing is resubmitted", async () => {
    const listing = buildOwnListing({ status: "rejected", rejectReason: "The pin is wrong." });
    const { api } = await renderListingEditor({ listing });

    await pressButton("Submit for review");

    expect(await screen.findByText("Submitted for review")).toBeOnTheScreen();
    expect(api["POST /listings/:id/submit"]).toHaveBeenCalledTimes(1);
  });

  test("is disabled offline, with the reason", async () => {
    const { device } = await renderListingEditor({ listing: DRAFT });

    await device.setOnline(false);

    expect(screen.getByRole("button", { name: "Submit for review" })).toBeDisabled();
    expect(screen.getByText("You can send this once you're back online.")).toBeOnTheScreen();
  });
});

describe("editing a verified listing", () => {
  /** Saves an edit that the server says would leave the listing in `status`. */
  async function saveEditWithResult(status) {
    const patchListing = jest.fn(() => buildOwnListing({ status }));
    await renderListingEditor({
      listing: buildOwnListing(),
      section: "Price",
      api: { "PATCH /listings/:id": patchListing },
    });
    await fillInputs({ Price: "4900" });
    await pressButton("Save");
    return () => patchListing.mock.calls.filter(([{ query }]) => !query.dryRun).length;
  }

  test("stores nothing when the user declines the re-review", async () => {
    const countStoredEdits = await saveEditWithResult("pending");

    await pressButton("Keep editing");

    expect(countStoredEdits()).toBe(0);
  });

  test("asks nothing when the listing stays verified", async () => {
    const countStoredEdits = await saveEditWithResult("verified");

    await screen.findByText("Changes saved");

    expect(countStoredEdits()).toBe(1);
  });
});

describe("unsaved input", () => {
  test("survives an app restart", async () => {
    await renderListingEditor({ listing: DRAFT, section: "Price" });
    await fillInputs({ Price: "4900" });

    await cleanupAsync();
    await renderListingEditor({ listing: DRAFT });

    expect(screen.getByLabelText("Price")).toHaveDisplayValue("4,900");
  });

  test("can be kept for later when the editor is closed offline", async () => {
    await renderListingEditor({ device: { isOnline: false } });
    await fillInputs({ Title: "Sunny studio" });

    await pressButton("Close");
    await pressButton(/^Finish later/);
    await screen.findByText("Previous screen");
    await cleanupAsync();
    await renderListingEditor();

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Sunny studio");
  });

  test("is not shown to another account", async () => {
    await renderListingEditor();
    await fillInputs({ Title: "Sunny studio" });

    await cleanupAsync();
    await renderListingEditor({ profile: buildProfile({ id: "other-account" }) });

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
  });

  test("is gone once discarded", async () => {
    await renderListingEditor();
    await fillInputs({ Title: "Sunny studio" });

    await pressButton("Close");
    await pressButton("Discard changes");
    await screen.findByText("Previous screen");
    await cleanupAsync();
    await renderListingEditor();

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
  });

  test("leaves no draft behind when it was never saved", async () => {
    const { api } = await renderListingEditor({ api: { "PATCH /listings/:id": NETWORK_FAILURE } });
    await fillInputs({ Title: "Sunny studio" });
    await pressButton("Save draft");
    await screen.findByText("Retry");

    await pressButton("Close");
    await pressButton("Discard changes");

    await waitFor(() => expect(api["DELETE /listings/:id"]).toHaveBeenCalledTimes(1));
  });
});

describeOnPlatform("android", () => {
  test("the back button returns to the previous step", async () => {
    await renderListingEditor({ listing: DRAFT, section: "Price" });

    await pressAndroidBack();

    expect(screen.getByText("Review your listing")).toBeOnTheScreen();
  });

  test("the back button closes the editor from the first step", async () => {
    await renderListingEditor();

    await pressAndroidBack();

    expect(screen.getByText("Previous screen")).toBeOnTheScreen();
  });

  test("the back button asks before it drops unsaved input", async () => {
    await renderListingEditor();
    await fillInputs({ Title: "Sunny studio" });

    await pressAndroidBack();

    expect(screen.getByText("Keep your changes?")).toBeOnTheScreen();
  });
});

test("a link to another provider's listing opens no form", async () => {
  const listing = buildListing();
  await renderScreen(ListingEditorScreen, {
    params: { listingId: listing.id },
    api: { "GET /listings/:id": listing },
  });

  expect(await screen.findByText("This isn't your listing")).toBeOnTheScreen();
});

test.each([
  ["desk", "The price is per person."],
  ["team_office", "For the whole space: $520 per person."],
])("says what the price of a %s covers", async (type, expectedText) => {
  await renderListingEditor({ listing: { ...DRAFT, type }, section: "Price" });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
