import { screen, waitFor } from "@testing-library/react-native";
import { ListingImportScreen } from "../../../src/components/listingImport/ListingImportScreen";
import { pressAndroidBack } from "../../../test/androidBack";
import { buildErrorResponse, NETWORK_FAILURE } from "../../../test/apiStub";
import { buildLocalFile } from "../../../test/factories/files";
import { buildOwnListing } from "../../../test/factories/ownListings";
import { pressButton, pressControl } from "../../../test/interactions";
import { describeOnPlatform } from "../../../test/platform";
import { renderScreen } from "../../../test/renderScreen";

jest.useFakeTimers();

const IMPORT_ROUTE = "POST /listings/import";
const PRICE_ERROR = { field: "price", column: "Rent", value: "$20/SF/YR", code: "price_per_area" };

function buildImportResult(rowOverrides, resultOverrides) {
  const rows = rowOverrides.map(({ listing, ...overrides }, index) => ({
    rowNumber: index + 2,
    action: "create",
    listing: buildOwnListing({ submitErrors: { photos: "required" }, ...listing }),
    changedFields: [],
    leavesBrowse: false,
    errors: [],
    ...overrides,
  }));
  return { rows, ignoredColumns: [], ignoredSheets: [], ...resultOverrides };
}

async function chooseFile(response, file = buildLocalFile({ name: "units.csv" })) {
  const view = await renderScreen(ListingImportScreen, {
    device: { pickDocument: jest.fn(async () => file) },
    api: { [IMPORT_ROUTE]: jest.fn(() => response) },
  });
  await pressButton("Choose file");
  return view;
}

test("choosing a file sends only a dry run", async () => {
  const { api } = await chooseFile(buildImportResult([{}]));

  await screen.findByText("units.csv");

  expect(api[IMPORT_ROUTE].mock.calls.map(([{ query }]) => String(query.dryRun))).toEqual(["true"]);
});

test("a row error names the row, the column and the cause", async () => {
  await chooseFile(buildImportResult([{ action: "error", errors: [PRICE_ERROR] }]));

  expect(await screen.findByText(/^Row 2/)).toBeOnTheScreen();
  expect(screen.getByText("Rent: “$20/SF/YR”")).toBeOnTheScreen();
  expect(screen.getByText("Enter the full price, not a rate per area.")).toBeOnTheScreen();
});

test("the preview says how many listings would leave Browse", async () => {
  await chooseFile(
    buildImportResult([{ action: "update", changedFields: ["price"], leavesBrowse: true }, {}]),
  );

  expect(
    await screen.findByText("1 listing will leave Browse until verified again."),
  ).toBeOnTheScreen();
});

test("the preview names the details that keep rows from being submitted", async () => {
  const submitErrors = { description: "required", photos: "required" };
  await chooseFile(buildImportResult([{ listing: { submitErrors } }, {}]));

  expect(await screen.findByText("1 listing can't be submitted yet")).toBeOnTheScreen();
  expect(screen.getByText("Needs description.")).toBeOnTheScreen();
});

test("the preview warns about a pin that is far from its postal code", async () => {
  await chooseFile(buildImportResult([{ listing: { hasDistantPin: true } }]));

  expect(await screen.findByText("1 map pin is far from the postal code.")).toBeOnTheScreen();
});

test("the preview lists the ignored columns", async () => {
  await chooseFile(buildImportResult([{}], { ignoredColumns: ["Broker", "Floor"] }));

  expect(await screen.findByText("Ignored columns: Broker, Floor")).toBeOnTheScreen();
});

test("a chip filters the rows by action", async () => {
  await chooseFile(buildImportResult([{}, { action: "error", errors: [PRICE_ERROR] }]));

  await pressControl("Needs a fix 1", "radio");

  expect(screen.getByText(/^Row \d/)).toHaveTextContent(/^Row 3/);
});

test("importing opens My listings with the new drafts selected", async () => {
  const { onNavigate } = await chooseFile(
    buildImportResult([{ listing: { id: "new" } }, { action: "update", changedFields: ["price"] }]),
  );

  await pressButton("Import 2 listings");
  await screen.findByText(/^2 listings imported/);

  expect(onNavigate).toHaveBeenCalledWith("MyListings", { status: "draft", selectedIds: ["new"] });
});

test("a retry after a lost response reports the rows that the first attempt stored", async () => {
  const { api } = await chooseFile(buildImportResult([{}]));
  await screen.findByText("units.csv");
  api[IMPORT_ROUTE].mockReturnValueOnce(NETWORK_FAILURE);
  api[IMPORT_ROUTE].mockReturnValueOnce(buildImportResult([{ action: "unchanged" }]));

  await pressButton("Import 1 listing");
  await pressButton("Retry");

  expect(await screen.findByText(/^1 listing imported/)).toBeOnTheScreen();
});

test("a file with nothing to import leads back to the picker", async () => {
  const { device } = await chooseFile(buildImportResult([{ action: "unchanged" }]));
  device.pickDocument.mockResolvedValueOnce(null);

  await pressButton("Choose another file");
  await screen.findByRole("button", { name: "Choose file", busy: false });

  expect(device.pickDocument).toHaveBeenCalledTimes(2);
});

test("a failed import keeps the preview", async () => {
  const { api } = await chooseFile(buildImportResult([{}]));
  await screen.findByText("units.csv");
  api[IMPORT_ROUTE] = NETWORK_FAILURE;

  await pressButton("Import 1 listing");

  expect(await screen.findByRole("alert")).toBeOnTheScreen();
  expect(screen.getByText("units.csv")).toBeOnTheScreen();
});

test("a file over 5 MB is refused before any upload", async () => {
  const { api } = await chooseFile(null, buildLocalFile({ sizeBytes: 6_000_000 }));

  expect(await screen.findByText(/over 5 MB/)).toBeOnTheScreen();
  expect(api[IMPORT_ROUTE]).not.toHaveBeenCalled();
});

test.each([
  ["header_missing", /couldn't find the column names/],
  ["too_many_rows", /over 1,000 rows/],
])("the file error %s is explained", async (code, expectedText) => {
  await chooseFile(buildErrorResponse(400, "validation_failed", { file: code }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("Export shares the CSV file", async () => {
  const { device } = await renderScreen(ListingImportScreen, {
    api: { "GET /account/listings/export": "id,title" },
  });

  await pressButton("Export spreadsheet");

  await waitFor(() =>
    expect(device.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: "floorlark-listings.csv" }),
    ),
  );
});

test("choosing a file is disabled offline", async () => {
  await renderScreen(ListingImportScreen, { device: { isOnline: false } });

  expect(screen.getByRole("button", { name: "Choose file" })).toBeDisabled();
});

describeOnPlatform("android", () => {
  test("the back button closes the preview and stays on the screen", async () => {
    await chooseFile(buildImportResult([{}]));
    await screen.findByText("units.csv");

    await pressAndroidBack();

    expect(await screen.findByText("List a whole building")).toBeOnTheScreen();
  });
});
