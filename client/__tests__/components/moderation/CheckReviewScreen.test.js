import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import { buildCheckReview } from "../../../test/factories/moderation";
import { pressButton } from "../../../test/interactions";
import { renderModeratorScreen } from "../../../test/renderModeratorScreen";

function renderReview(api, checkOverrides) {
  return renderModeratorScreen("CheckReview", {
    params: { checkId: "check-1", fromQueue: true },
    api: { "GET /moderation/checks/:id": buildCheckReview(checkOverrides), ...api },
  });
}

test("a PDF opens through the share sheet", async () => {
  const { device } = await renderReview({ "GET /checks/check-1/document": "%PDF" });

  await pressButton("Open document");

  await waitFor(() =>
    expect(device.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: "document.pdf", mimeType: "application/pdf" }),
    ),
  );
});

test("a failed download is explained", async () => {
  await renderReview({ "GET /checks/check-1/document": NETWORK_FAILURE });

  await pressButton("Open document");

  expect(await screen.findByText(/Can't reach Floorlark/)).toBeOnTheScreen();
});

test("an image loads only on request", async () => {
  await renderReview({}, { documentType: "image/jpeg" });
  await screen.findByText("Photo of a document");
  expect(screen.queryByLabelText("The submitted document")).toBeNull();

  await pressButton("Open document");

  expect(screen.getByLabelText("The submitted document")).toBeOnTheScreen();
});

test("Pass decides the check", async () => {
  await renderReview({ "POST /moderation/check-1/verify": {} });

  await pressButton("Pass");

  expect(await screen.findByText("Check passed")).toBeOnTheScreen();
});

test("Fail sends the chosen reason", async () => {
  const rejectRoute = jest.fn(() => ({}));
  await renderReview({ "POST /moderation/check-1/reject": rejectRoute });
  await pressButton("Fail");
  await fireEventAsync.press(screen.getByRole("checkbox", { name: "Expired" }));

  await pressButton("Fail check");

  await screen.findByText("Check marked as failed");
  expect(rejectRoute.mock.lastCall[0].body.reason).toContain("has expired");
});
