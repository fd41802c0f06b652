import { screen } from "@testing-library/react-native";
import { BackgroundCheckScreen } from "../../../src/components/screening/BackgroundCheckScreen";
import { buildErrorResponse } from "../../../test/apiStub";
import { buildLocalFile } from "../../../test/factories/files";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

async function pickDocument({ document = buildLocalFile(), api }) {
  await renderScreen(BackgroundCheckScreen, {
    api,
    device: { pickDocument: async () => document },
  });
  await pressControl(/Choose a document/);
}

async function consentAndSend() {
  await pressControl(/^I consent to this review/, "switch");
  await pressControl("Send for review");
}

test("the screen closes once the document is sent", async () => {
  await pickDocument({ api: { "POST /checks": { status: "submitted" } } });

  await consentAndSend();

  expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
});

test("sending needs consent", async () => {
  await pickDocument({});

  await pressControl("Send for review");

  expect(await screen.findByText(/We need your consent/)).toBeOnTheScreen();
});

test("a cancelled picker leaves no document to send", async () => {
  await pickDocument({ document: null });

  await consentAndSend();

  expect(await screen.findByText("Choose a document to send.")).toBeOnTheScreen();
});

test("a file over 10 MB is refused before the upload", async () => {
  await pickDocument({ document: buildLocalFile({ sizeBytes: 10 * 1024 * 1024 + 1 }) });

  await consentAndSend();

  expect(await screen.findByText(/This file is over 10 MB/)).toBeOnTheScreen();
});

test("a wrong format is explained, and the consent is kept", async () => {
  const failure = buildErrorResponse(400, "validation_failed", {
    document: "unsupported_document",
  });
  await pickDocument({ api: { "POST /checks": failure } });

  await consentAndSend();

  expect(await screen.findByText(/isn't a PDF, JPEG or PNG/)).toBeOnTheScreen();
  expect(screen.getByRole("switch")).toBeChecked();
});
