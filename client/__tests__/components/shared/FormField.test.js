import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { TextInput } from "react-native";
import { Button } from "../../../src/components/shared/Button";
import { FormField } from "../../../src/components/shared/FormField";
import { FormScreen } from "../../../src/components/shared/FormScreen";
import { renderScreen } from "../../../test/renderScreen";

function ExampleForm() {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: "Maya", company: "", role: "" },
  });

  return (
    <FormScreen footer={<Button label="Save" onPress={handleSubmit(() => {})} />}>
      <FormField control={control} name="name" label="Name" rules={{ required: "Enter a name." }} />
      <FormField
        control={control}
        name="company"
        label="Company"
        rules={{ required: "Enter a company." }}
      />
      <FormField control={control} name="role" label="Role" rules={{ required: "Enter a role." }} />
    </FormScreen>
  );
}

async function submitInvalidForm() {
  await renderScreen(ExampleForm);
  await fireEventAsync.press(await screen.findByRole("button", { name: "Save" }));
}

test("a failed submit shows each field's error", async () => {
  await submitInvalidForm();

  expect(await screen.findByRole("alert", { name: "Enter a company." })).toBeOnTheScreen();
  expect(screen.getByRole("alert", { name: "Enter a role." })).toBeOnTheScreen();
});

test("a failed submit focuses the first invalid field", async () => {
  await submitInvalidForm();

  const { focus } = TextInput.prototype;
  await waitFor(() => expect(focus).toHaveBeenCalled());
  expect(focus.mock.contexts.at(-1).props.accessibilityLabel).toBe("Company");
});
