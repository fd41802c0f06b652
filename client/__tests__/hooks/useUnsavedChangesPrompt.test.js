import { screen } from "@testing-library/react-native";
import { Button } from "../../src/components/shared/Button";
import { ScreenHeader } from "../../src/components/shared/ScreenHeader";
import { useUnsavedChangesPrompt } from "../../src/hooks/useUnsavedChangesPrompt";
import { pressControl } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";

function DirtyScreen({ navigation }) {
  const allowLeaving = useUnsavedChangesPrompt(true);

  function saveAndClose() {
    allowLeaving();
    navigation.goBack();
  }

  return <ScreenHeader title="Editor" action={<Button label="Save" onPress={saveAndClose} />} />;
}

test.each([
  ["stays on Keep editing", ["Back", "Keep editing"], "Editor"],
  ["leaves on Discard", ["Back", "Discard"], "Previous screen"],
  ["leaves without a question after a save", ["Save"], "Previous screen"],
])("%s", async (_name, buttonNames, expectedText) => {
  await renderScreen(DirtyScreen);

  for (const buttonName of buttonNames) await pressControl(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
