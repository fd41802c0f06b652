import { fireEvent, render, screen } from "@testing-library/react-native";
import { Stepper } from "../../../src/components/shared/Stepper";

function renderStepper(props) {
  const onChange = jest.fn();
  render(<Stepper label="People" minimum={1} maximum={50} onChange={onChange} {...props} />);
  return onChange;
}

test("cannot step above the maximum", () => {
  renderStepper({ value: 50 });

  expect(screen.getByRole("button", { name: "Increase People" })).toBeDisabled();
});

test("limits a typed number to the maximum", () => {
  const onChange = renderStepper({ value: 5 });

  fireEvent.changeText(screen.getByLabelText("People"), "500");

  expect(onChange).toHaveBeenCalledWith(50);
});

test("steps below the minimum to null when it has an empty label", () => {
  const onChange = renderStepper({ value: 1, emptyLabel: "Any" });

  fireEvent.press(screen.getByRole("button", { name: "Decrease People" }));

  expect(onChange).toHaveBeenCalledWith(null);
});
