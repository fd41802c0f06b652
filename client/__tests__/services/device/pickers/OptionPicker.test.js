import { fireEvent, render, screen } from "@testing-library/react-native";
import { OptionPicker } from "../../../../src/services/device/pickers/OptionPicker";
import { describeOnPlatform } from "../../../../test/platform";

const mockFocus = jest.fn();

jest.mock("@react-native-picker/picker", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function Picker({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ focus: mockFocus }));
    return <View testID="native-picker" {...props} />;
  }
  Picker.Item = View;
  return { Picker };
});

const OPTIONS = [
  { value: "day", label: "Day" },
  { value: "month", label: "Month" },
];
const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };

function renderPicker(value) {
  render(<OptionPicker title="Price period" options={OPTIONS} value={value} {...handlers} />);
  return screen.getByTestId("native-picker");
}

describeOnPlatform("ios", () => {
  test("confirms the wheel's option on Done", () => {
    fireEvent(renderPicker("day"), "valueChange", "month", 1);
    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(handlers.onConfirm.mock.calls).toEqual([["month"]]);
  });

  test("confirms the first option when there is no value yet", () => {
    renderPicker(null);

    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(handlers.onConfirm).toHaveBeenCalledWith("day");
  });
});

describeOnPlatform("android", () => {
  test("opens the dialog on mount", () => {
    renderPicker("day");

    expect(mockFocus).toHaveBeenCalledTimes(1);
  });

  test("confirms a selection without also cancelling", () => {
    const picker = renderPicker("day");

    fireEvent(picker, "valueChange", "month", 1);
    fireEvent(picker, "blur");

    expect(handlers.onConfirm).toHaveBeenCalledWith("month");
    expect(handlers.onCancel).not.toHaveBeenCalled();
  });

  test("cancels when the dialog closes without a selection", () => {
    fireEvent(renderPicker("day"), "blur");

    expect(handlers.onCancel).toHaveBeenCalled();
  });
});
