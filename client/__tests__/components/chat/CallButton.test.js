import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { CallButton } from "../../../src/components/chat/CallButton";
import { buildThread } from "../../../test/factories/chat";
import { buildListing, buildProvider } from "../../../test/factories/listings";
import { renderScreen } from "../../../test/renderScreen";

const PHONE = "+12125550123";

async function pressCall(phone, options) {
  const listing = buildListing({ allowedActions: ["call"], provider: buildProvider({ phone }) });
  const stubs = await renderScreen(<CallButton listing={listing} />, options);
  await fireEventAsync.press(await screen.findByRole("button", { name: "Call" }));
  return stubs;
}

test("opens the dialer with the provider's number", async () => {
  const { device } = await pressCall(PHONE);

  expect(device.openDialer).toHaveBeenCalledWith(PHONE);
});

test("is hidden when the provider shows no number", async () => {
  await renderScreen(<CallButton listing={buildListing({ allowedActions: ["chat"] })} />);

  expect(screen.queryByRole("button", { name: "Call" })).not.toBeOnTheScreen();
});

test("leads a guest to sign-in", async () => {
  const { onNavigate } = await pressCall(null, { profile: null });

  expect(onNavigate).toHaveBeenCalledWith("Welcome", undefined);
});

test("fetches the number for a listing that was loaded before sign-in", async () => {
  const { device } = await pressCall(null, {
    api: { "GET /conversations/thread": buildThread({ phone: PHONE }) },
  });

  await waitFor(() => expect(device.openDialer).toHaveBeenCalledWith(PHONE));
});

test("shows the number on a device that has no dialer", async () => {
  await pressCall(PHONE, { device: { openDialer: () => Promise.reject(new Error("No dialer")) } });

  expect(await screen.findByText(PHONE, { exact: false })).toBeOnTheScreen();
});
