import { fireEventAsync, screen } from "@testing-library/react-native";

/** Waits for the button with the accessible `name`, and presses it. */
export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole("button", { name }));
}
