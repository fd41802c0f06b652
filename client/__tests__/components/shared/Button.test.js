import { render, screen, userEvent } from "@testing-library/react-native";
import { Button } from "../../../src/components/shared/Button";

test("a busy button ignores presses", async () => {
  const onPress = jest.fn();
  render(<Button label="Send" busy onPress={onPress} />);

  await userEvent.press(screen.getByRole("button", { name: "Send", busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test("a disabled button reports its state to screen readers", () => {
  render(<Button label="Send" disabled onPress={jest.fn()} />);

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});
