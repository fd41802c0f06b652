import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DatePicker } from "../../../../src/services/device/pickers/DatePicker";
import { DateTimePicker } from "../../../../src/services/device/pickers/DateTimePicker";
import { describeOnPlatform } from "../../../../test/platform";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: (props) => <View testID="native-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };

function renderDatePicker(props) {
  render(<DatePicker title="Available from" value="2027-03-01" {...handlers} {...props} />);
}

function renderDateTimePicker(value = new Date("2027-03-01T20:00:00Z")) {
  render(<DateTimePicker title="Time" value={value} timeZone="America/Chicago" {...handlers} />);
}

describeOnPlatform("ios", () => {
  const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));

  test("shows a calendar date as that day on the phone", () => {
    renderDatePicker();

    expect(screen.getByTestId("native-picker")).toHaveProp("value", new Date(2027, 2, 1));
  });

  test("confirms the chosen day, whatever the time of day", () => {
    renderDatePicker();

    fireEvent(screen.getByTestId("native-picker"), "valueChange", {}, new Date(2027, 3, 2, 23, 30));
    pressButton("Done");

    expect(handlers.onConfirm).toHaveBeenCalledWith("2027-04-02");
  });

  test("confirms the minimum date when the value is earlier", () => {
    renderDatePicker({ minimumDate: "2027-03-05" });

    pressButton("Done");

    expect(handlers.onConfirm).toHaveBeenCalledWith("2027-03-05");
  });

  test("shows a time in the given zone", () => {
    renderDateTimePicker();

    expect(screen.getByTestId("native-picker")).toHaveProp("timeZoneName", "America/Chicago");
  });

  test("confirms the rounded time that the wheel displays", () => {
    renderDateTimePicker(new Date("2027-03-01T20:07:31Z"));

    pressButton("Done");

    expect(handlers.onConfirm).toHaveBeenCalledWith(new Date("2027-03-01T20:05:00Z"));
  });

  test("cancels from the toolbar", () => {
    renderDatePicker();

    pressButton("Cancel");

    expect(handlers.onCancel).toHaveBeenCalled();
  });
});

describeOnPlatform("android", () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const chooseDate = (date) => act(async () => getOpenDialog().onValueChange({}, date));

  test("confirms the chosen day, whatever the time of day", async () => {
    renderDatePicker();

    await chooseDate(new Date(2027, 3, 2, 23, 30));

    expect(handlers.onConfirm).toHaveBeenCalledWith("2027-04-02");
  });

  test("asks for the time on the chosen date, in the given zone", async () => {
    const date = new Date("2027-03-04T20:00:00Z");
    renderDateTimePicker();

    await chooseDate(date);

    expect(getOpenDialog()).toMatchObject({
      mode: "time",
      value: date,
      timeZoneName: "America/Chicago",
    });
  });

  test("confirms once, after both dialogs", async () => {
    renderDateTimePicker();

    await chooseDate(new Date("2027-03-04T20:00:00Z"));
    await chooseDate(new Date("2027-03-04T15:30:00Z"));

    expect(handlers.onConfirm.mock.calls).toEqual([[new Date("2027-03-04T15:30:00Z")]]);
  });

  test("cancels when the time dialog is dismissed", async () => {
    renderDateTimePicker();

    await chooseDate(new Date("2027-03-04T20:00:00Z"));
    await act(async () => getOpenDialog().onDismiss());

    expect(handlers.onCancel).toHaveBeenCalled();
  });
});
