import { fireEventAsync, screen } from "@testing-library/react-native";

/** Waits for the control with the accessible `name`, and presses it. */
export async function pressControl(name, role = "button") {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl(name, "button");
}
