import { fireEventAsync, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { NumberField } from "../../../src/components/shared/NumberField";
import { renderScreen } from "../../../test/renderScreen";

async function renderField(initialValue = null) {
  const onChange = jest.fn();

  function ControlledField() {
    const [value, setValue] = useState(initialValue);
    return (
      <NumberField label="Price" value={value} onChange={onChange.mockImplementation(setValue)} />
    );
  }

  await renderScreen(ControlledField);
  return { input: await screen.findByLabelText("Price"), onChange };
}

test.each([
  ["2,400", 2400],
  ["$2,400.50", 2400.5],
])("typing %p gives %p", async (text, expected) => {
  const { input, onChange } = await renderField();

  await userEvent.type(input, text);

  expect(onChange).toHaveBeenLastCalledWith(expected);
});

test("deleting a digit of a grouped number does not turn it into a decimal", async () => {
  const { input, onChange } = await renderField(2400);

  await fireEventAsync.changeText(input, "2,40");

  expect(onChange).toHaveBeenLastCalledWith(240);
});

test("text that is not a number remains after the field loses focus", async () => {
  const { input } = await renderField();

  await userEvent.type(input, "12a");

  expect(input).toHaveDisplayValue("12a");
});
