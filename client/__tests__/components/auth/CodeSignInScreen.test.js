import { screen } from "@testing-library/react-native";
import { buildErrorResponse } from "../../../test/apiStub";
import { buildSession } from "../../../test/factories/accounts";
import { buildProfile } from "../../../test/factories/profiles";
import { fillInputs } from "../../../test/formInputs";
import { pressControl } from "../../../test/interactions";
import { renderWelcome } from "../../../test/renderWelcome";

async function requestCode(api) {
  const stubs = await renderWelcome({ api: { "POST /auth/code/request": null, ...api } });
  await fillInputs({ Email: "maya@example.com" });
  await pressControl("Email me a code");
  return stubs;
}

test("asks for the address before it requests a code", async () => {
  await renderWelcome();

  await pressControl("Email me a code");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Enter your email/);
});

test("shows a refused code request on Welcome", async () => {
  await requestCode({ "POST /auth/code/request": buildErrorResponse(429, "rate_limited") });

  expect(await screen.findByRole("alert")).toHaveTextContent(/Too many attempts/);
});

test("submits a pasted code without its spaces", async () => {
  const verifyRoute = jest.fn(() => buildSession());
  await requestCode({ "POST /auth/code/verify": verifyRoute });

  await fillInputs({ Code: " 123 456 " });

  await screen.findByText("Tabs screen");
  expect(verifyRoute.mock.calls[0][0].body).toEqual({ email: "maya@example.com", code: "123456" });
});

test("shows a wrong code's error below the input", async () => {
  const refusal = buildErrorResponse(400, "validation_failed", { code: "code_incorrect" });
  await requestCode({ "POST /auth/code/verify": refusal });

  await fillInputs({ Code: "123456" });

  expect(await screen.findByRole("alert")).toHaveTextContent(/That code isn't right/);
});

test("clears the typed digits when a new code is sent", async () => {
  await requestCode();
  await fillInputs({ Code: "123" });

  await pressControl("Send a new code");

  await screen.findByText(/New code sent/);
  expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
});

describe("a first sign-in", () => {
  const namelessSession = buildSession({ displayName: null });

  test("starts no session until the user has entered a name", async () => {
    const { device } = await requestCode({ "POST /auth/code/verify": namelessSession });

    await fillInputs({ Code: "123456" });

    await screen.findByText("What's your name?");
    expect(await device.readToken()).toBeNull();
  });

  test("saves the name with the new session's token", async () => {
    const patchRoute = jest.fn(() => buildProfile());
    await requestCode({ "POST /auth/code/verify": namelessSession, "PATCH /account": patchRoute });

    await fillInputs({ Code: "123456", Name: "Maya Chen" });
    await pressControl("Continue");

    await screen.findByText("Tabs screen");
    expect(patchRoute.mock.calls[0][0]).toMatchObject({
      body: { displayName: "Maya Chen" },
      headers: { Authorization: "Bearer new-token" },
    });
  });
});

describe("a sign-in that revoked the earlier credentials", () => {
  const revokingSession = buildSession({ credentialsRevoked: true, hasPassword: false });

  test("explains the revocation and saves a new password", async () => {
    await requestCode({
      "POST /auth/code/verify": revokingSession,
      "PUT /account/password": buildProfile(),
    });
    await fillInputs({ Code: "123456" });
    await screen.findByText("We secured your account");

    await fillInputs({ "New password": "a long password" });
    await pressControl("Save password");

    expect(await screen.findByText("Tabs screen")).toBeOnTheScreen();
  });

  test("can continue without a password", async () => {
    await requestCode({ "POST /auth/code/verify": revokingSession });
    await fillInputs({ Code: "123456" });

    await pressControl("Continue without a password");

    expect(await screen.findByText("Tabs screen")).toBeOnTheScreen();
  });
});
