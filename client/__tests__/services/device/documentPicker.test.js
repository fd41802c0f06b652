import { getDocumentAsync } from "expo-document-picker";
import { pickDocument } from "../../../src/services/device/documentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ size: 4096 })) }));

const OPTIONS = { mimeTypes: ["application/pdf"] };

test("returns the chosen document", async () => {
  const asset = { uri: "file:///id.pdf", name: "id.pdf", mimeType: "application/pdf" };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...asset, size: 2048 }] });

  expect(await pickDocument(OPTIONS)).toEqual({ ...asset, sizeBytes: 2048 });
});

test("fills in a type and size that the document's provider omits", async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///id", name: "id" }],
  });

  expect(await pickDocument(OPTIONS)).toMatchObject({
    mimeType: "application/octet-stream",
    sizeBytes: 4096,
  });
});

test("returns null when cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument(OPTIONS)).toBeNull();
});
