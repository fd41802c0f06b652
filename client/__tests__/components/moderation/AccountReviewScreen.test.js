import { screen, userEvent } from "@testing-library/react-native";
import { buildAccountReview, buildAccountStanding } from "../../../test/factories/moderation";
import { pressButton } from "../../../test/interactions";
import { renderModeratorScreen } from "../../../test/renderModeratorScreen";

// FlashList updates its layout from timers, which only fake timers keep inside act.
jest.useFakeTimers();

test("a suspension names its consequences first", async () => {
  await renderModeratorScreen("AccountReview", {
    params: { userId: "provider-1" },
    api: { "GET /moderation/users/:id": buildAccountReview() },
  });

  await pressButton("Suspend account");

  expect(screen.getByText(/their listings are hidden/)).toBeOnTheScreen();
});

test("an account is restored from the list of suspended accounts", async () => {
  const account = buildAccountStanding({ status: "suspended" });
  const items = [{ id: account.id, displayName: "Daniel Reyes", suspendedAt: account.createdAt }];
  await renderModeratorScreen("SuspendedAccounts", {
    api: {
      "GET /moderation/suspended-users": { items, nextCursor: null },
      "GET /moderation/users/:id": buildAccountReview({ account, allowedActions: ["restore"] }),
      "POST /moderation/users/provider-1/restore": {},
    },
  });
  await pressButton(/Daniel Reyes/);
  await userEvent.press(await screen.findByRole("button", { name: "Restore account" }));

  await pressButton("Restore");

  expect(await screen.findByText("Account restored")).toBeOnTheScreen();
});
