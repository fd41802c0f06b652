import { screen } from "@testing-library/react-native";
import { DeleteAccountScreen } from "../../../src/components/account/DeleteAccountScreen";
import { createAccountStorage } from "../../../src/services/storage/accountStorage";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import { answerDialog, openDialog } from "../../../test/confirmDialog";
import { renderMemberScreen } from "../../../test/renderMemberScreen";

async function openConfirmation(deleteRoute) {
  const stubs = await renderMemberScreen(DeleteAccountScreen, {
    api: { "DELETE /account": deleteRoute },
  });
  await openDialog("Delete my account");
  return stubs;
}

test("deletes nothing when the user keeps the account", async () => {
  const deleteRoute = jest.fn();
  await openConfirmation(deleteRoute);

  await answerDialog("Keep account");

  await screen.findByRole("button", { name: "Delete my account" });
  expect(deleteRoute).not.toHaveBeenCalled();
});

test("removes the account's data from the phone", async () => {
  const { profile } = await openConfirmation(jest.fn());
  const storage = createAccountStorage(profile.id);
  await storage.writeItem("draft", { title: "Corner loft" });

  await answerDialog("Delete");

  await screen.findByText("Session ended");
  expect(await storage.readItem("draft")).toBeNull();
});

test("stays signed in and offers Retry when the deletion fails", async () => {
  const { device } = await openConfirmation(NETWORK_FAILURE);

  await answerDialog("Delete");

  await screen.findByRole("button", { name: "Retry" });
  expect(await device.readToken()).not.toBeNull();
});
