import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { ListingImportScreen } from "../../../src/components/listingImport/ListingImportScreen";
import { buildErrorResponse, NETWORK_FAILURE } from "../../../test/apiStub";
import { buildLocalFile } from "../../../test/factories/files";
import { buildListing } from "../../../test/factories/listings";
import { renderScreen } from "../../../test/renderScreen";

const IMPORT_ROUTE = "POST /listings/import";
const PRICE_ERROR = { field: "price", column: "Rent", value: "$20/SF/YR", code: "price_per_area" };

function buildImportResult(rowOverrides, resultOverrides) {
  const rows = rowOverrides.map((overrides, index) => ({
    rowNumber: index + 2,
    action: "create",
    listing: buildListing({ externalId: null }),
    changedFields: [],
    leavesBrowse: false,
    errors: [],
    ...overrides,
  }));
  return { rows, ignoredColumns: [], ignoredSheets: [], ...resultOverrides };
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole("button", { name }));
}

async function chooseFile(response, file = buildLocalFile({ name: "units.csv" })) {
  const view = await renderScreen(ListingImportScreen, {
    device: { pickDocument: async () => file },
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

  expect(await screen.findByText("Row 2")).toBeOnTheScreen();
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

test("the preview lists the ignored columns", async () => {
  await chooseFile(buildImportResult([{}], { ignoredColumns: ["Broker", "Floor"] }));

  expect(await screen.findByText("Broker, Floor")).toBeOnTheScreen();
});

test("a chip filters the rows by action", async () => {
  await chooseFile(buildImportResult([{}, { action: "error", errors: [PRICE_ERROR] }]));

  await fireEventAsync.press(await screen.findByRole("radio", { name: "Needs a fix 1" }));

  expect(screen.getByText(/^Row \d/)).toHaveTextContent("Row 3");
});

test("importing opens the drafts in My listings", async () => {
  const { onNavigate } = await chooseFile(buildImportResult([{}, {}]));

  await pressButton("Import 2 listings");

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("MyListings", { status: "draft" }));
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

test("a file error from the server is explained", async () => {
  await chooseFile(buildErrorResponse(400, "validation_failed", { file: "header_missing" }));

  expect(await screen.findByText(/couldn't find the column names/)).toBeOnTheScreen();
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
