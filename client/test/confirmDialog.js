import { fireEvent, screen } from "@testing-library/react-native";

/** Presses a button without awaiting its handler, which resolves only after the dialog's answer. */
export async function openDialog(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

/** Presses the dialog's button, even when the screen below has one with the same name. */
export async function answerDialog(name) {
  const buttons = await screen.findAllByRole("button", { name });
  fireEvent.press(buttons.at(-1));
}
