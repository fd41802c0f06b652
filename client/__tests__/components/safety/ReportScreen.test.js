import { fireEventAsync, screen } from "@testing-library/react-native";
import { ReportScreen } from "../../../src/components/safety/ReportScreen";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import { pressButton } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

const TARGET = { targetType: "listing", targetId: "listing-1" };

async function renderFilledReport(reportRoute) {
  await renderScreen(ReportScreen, { params: TARGET, api: { "POST /reports": reportRoute } });
  await fireEventAsync.press(await screen.findByRole("radio", { name: /^Scam or fraud/ }));
  await fireEventAsync.changeText(screen.getByLabelText("Details (optional)"), "Wants cash.");
}

test("a report is sent with its reason and details", async () => {
  const reportRoute = jest.fn(() => ({}));
  await renderFilledReport(reportRoute);

  await pressButton("Send report");

  await screen.findByText("Report sent");
  const expectedBody = { ...TARGET, reason: "scam", details: "Wants cash." };
  expect(reportRoute.mock.lastCall[0].body).toEqual(expectedBody);
});

test("a report needs a reason", async () => {
  await renderScreen(ReportScreen, { params: TARGET });

  await pressButton("Send report");

  expect(await screen.findByText("Choose a reason.")).toBeOnTheScreen();
});

test("a failed report keeps its details", async () => {
  await renderFilledReport(NETWORK_FAILURE);

  await pressButton("Send report");

  await screen.findByRole("button", { name: "Retry" });
  expect(screen.getByDisplayValue("Wants cash.")).toBeOnTheScreen();
});

test("closing with typed details asks first", async () => {
  await renderFilledReport({});

  await pressButton("Close");

  expect(await screen.findByText("Discard this report?")).toBeOnTheScreen();
});

test("a sent report closes without a question", async () => {
  await renderFilledReport({});
  await pressButton("Send report");

  await pressButton("Done");

  expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
});

test("a guest is asked to sign in", async () => {
  await renderScreen(ReportScreen, { params: TARGET, profile: null });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
