import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildReport, buildReportReview } from "../../../test/factories/moderation";
import { pressButton } from "../../../test/interactions";
import { renderModeratorScreen } from "../../../test/renderModeratorScreen";

const RESOLVE_ROUTE = "POST /moderation/reports/report-1/resolve";
const SUSPEND_ROUTE = "POST /moderation/users/provider-1/suspend";

function renderReview(overrides) {
  return renderModeratorScreen("ReportReview", {
    params: { reportId: "report-1", fromQueue: true },
    api: {
      "GET /moderation/reports/:id": buildReportReview(overrides),
      [RESOLVE_ROUTE]: jest.fn(() => ({})),
      [SUSPEND_ROUTE]: jest.fn(() => ({})),
    },
  });
}

test("the reported message is labelled among its neighbors", async () => {
  const sentAt = "2027-01-04T15:00:00.000Z";
  await renderReview({
    report: buildReport({ targetType: "message", targetId: "message-2" }),
    messages: [
      { id: "message-1", senderId: "provider-1", body: "It is free.", sentAt },
      { id: "message-2", senderId: "provider-1", body: "Pay first.", sentAt },
    ],
  });

  expect(await screen.findAllByText(/^Reported · Daniel Reyes/)).toHaveLength(1);
});

test("one tap dismisses a report", async () => {
  const { api } = await renderReview();

  await pressButton("Dismiss");

  await screen.findByText("Report dismissed");
  expect(api[RESOLVE_ROUTE].mock.lastCall[0].body).toEqual({ status: "dismissed" });
});

test("a suspension from a report also upholds the report", async () => {
  const { api } = await renderReview();
  await pressButton("Uphold");
  await pressButton("Suspend account");
  await fireEventAsync.press(screen.getByRole("checkbox", { name: "Spam" }));

  await pressButton("Suspend");

  await screen.findByText("Report upheld");
  expect(api[SUSPEND_ROUTE].mock.lastCall[0].body).toEqual({ reason: "The account sent spam." });
});

test("only the sanctions that the server allows are offered", async () => {
  await renderReview({ allowedActions: ["resolve"] });

  await pressButton("Uphold");

  expect(screen.queryByRole("button", { name: /Suspend|Take down/ })).toBeNull();
});
