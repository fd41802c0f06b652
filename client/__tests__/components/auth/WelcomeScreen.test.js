import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildErrorResponse, NETWORK_FAILURE } from "../../../test/apiStub";
import { buildSession } from "../../../test/factories/accounts";
import { fillInputs } from "../../../test/formInputs";
import { pressControl } from "../../../test/interactions";
import { renderWelcome } from "../../../test/renderWelcome";

const CREDENTIALS = { Email: "maya@example.com", Password: "a long password" };

describe("signing in with a password", () => {
  async function submitCredentials(loginRoute) {
    const stubs = await renderWelcome({ api: { "POST /auth/login": loginRoute } });
    await fillInputs(CREDENTIALS);
    await pressControl("Sign in");
    return stubs;
  }

  test("stores the token and opens the tabs", async () => {
    const { device } = await submitCredentials(buildSession());

    expect(await screen.findByText("Tabs screen")).toBeOnTheScreen();
    expect(await device.readToken()).toBe("new-token");
  });

  test("shows a wrong password on the form, and keeps the input", async () => {
    await submitCredentials(buildErrorResponse(401, "invalid_credentials"));

    expect(await screen.findByRole("alert")).toHaveTextContent(/don't match/);
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(CREDENTIALS.Email);
  });

  test("offers Retry when the server is unreachable", async () => {
    const { api } = await submitCredentials(NETWORK_FAILURE);
    await screen.findByText(/Can't reach Floorlark/);

    api["POST /auth/login"] = buildSession();
    await pressControl("Retry");

    expect(await screen.findByText("Tabs screen")).toBeOnTheScreen();
  });

  test("ignores the return key while the request is pending", async () => {
    const loginRoute = jest.fn(() => new Promise(() => {}));
    await submitCredentials(loginRoute);
    await screen.findByRole("button", { name: "Sign in", busy: true });

    await fireEventAsync(screen.getByLabelText("Password"), "submitEditing");

    expect(loginRoute).toHaveBeenCalledTimes(1);
  });

  test("needs no name after a failed attempt to create an account", async () => {
    await renderWelcome({ api: { "POST /auth/login": buildSession() } });
    await pressControl("Create account", "tab");
    await pressControl("Create account");

    await pressControl("Sign in", "tab");
    await fillInputs(CREDENTIALS);
    await pressControl("Sign in");

    expect(await screen.findByText("Tabs screen")).toBeOnTheScreen();
  });
});

describe("creating an account", () => {
  test("keeps the address that was typed for sign-in", async () => {
    await renderWelcome();
    await fillInputs({ Email: CREDENTIALS.Email });

    await pressControl("Create account", "tab");

    expect(screen.getByLabelText("Email")).toHaveDisplayValue(CREDENTIALS.Email);
  });

  test("names each invalid field before it sends anything", async () => {
    await renderWelcome();
    await pressControl("Create account", "tab");

    await fillInputs({ Email: "maya@example", Password: "short" });
    await pressControl("Create account");

    expect(screen.getByText("Enter your name.")).toBeOnTheScreen();
    expect(screen.getByText("Enter an email like name@company.com.")).toBeOnTheScreen();
    expect(screen.getByText("Use at least 8 characters.")).toBeOnTheScreen();
  });

  test("opens the tabs and offers to enter the confirmation code", async () => {
    await renderWelcome({ api: { "POST /auth/signup": buildSession({ emailConfirmed: false }) } });
    await pressControl("Create account", "tab");
    await fillInputs({ Name: "Maya Chen", ...CREDENTIALS });
    await pressControl("Create account");
    await screen.findByText("Tabs screen");

    await pressControl("Enter code");

    expect(await screen.findByRole("heading", { name: "Confirm your email" })).toBeOnTheScreen();
  });
});

test("lets a guest browse without an account", async () => {
  await renderWelcome();

  await pressControl("Browse without an account");

  expect(await screen.findByText("Tabs screen")).toBeOnTheScreen();
});

test("reveals the password on request", async () => {
  await renderWelcome();

  await pressControl("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("disables sign-in while offline, and says why", async () => {
  await renderWelcome({ device: { isOnline: false } });

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sign in" })).toBeDisabled();
});

test("opens the server's privacy page", async () => {
  const { device } = await renderWelcome();

  await pressControl("Privacy Policy", "link");

  expect(device.openUrl).toHaveBeenCalledWith(`${device.apiUrl}/privacy`);
});
