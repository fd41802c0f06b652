import { screen } from "@testing-library/react-native";
import { launchApp, setUpBackend } from "../../test/acceptance";
import { answerDialog, openDialog } from "../../test/confirmDialog";
import { fillInputs } from "../../test/formInputs";
import { pressControl } from "../../test/interactions";

const backend = setUpBackend();
const EMPTY_BROWSE_TITLE = "No spaces listed yet";

async function waitForCode(email) {
  const mail = await backend.waitForMail(({ to }) => to === email);
  return mail.text.match(/\b\d{6}\b/)[0];
}

test("check 1: a new user who signs up on an empty database sees the empty Browse", async () => {
  await launchApp(backend);

  await pressControl("Create account", "tab");
  await fillInputs({ Name: "Maya Chen", Email: "maya@example.com", Password: "a long password" });
  await pressControl("Create account");

  expect(await screen.findByText(EMPTY_BROWSE_TITLE)).toBeOnTheScreen();
});

test("a first sign-in by code creates an account with the name that it asks for", async () => {
  await launchApp(backend);

  await fillInputs({ Email: "sam@example.com" });
  await pressControl("Email me a code");
  await fillInputs({ Code: await waitForCode("sam@example.com"), Name: "Sam Okafor" });
  await pressControl("Continue");
  await pressControl(/^Account/, "tab");

  expect(await screen.findByRole("heading", { name: "Sam Okafor" })).toBeOnTheScreen();
});

test("the code from the sign-up mail confirms the address", async () => {
  const user = await backend.signUp();
  await launchApp(backend, { user });

  await pressControl(/^Account/, "tab");
  await pressControl("Confirm");
  await fillInputs({ Code: await waitForCode(user.email) });

  expect(await screen.findByText("Email confirmed.")).toBeOnTheScreen();
});

test("deleting the account returns to Welcome and says so", async () => {
  await launchApp(backend, { user: await backend.signUp() });

  await pressControl(/^Account/, "tab");
  await pressControl("Delete account");
  await openDialog("Delete my account");
  await answerDialog("Delete");

  expect(await screen.findByText("Your account is deleted.")).toBeOnTheScreen();
});
