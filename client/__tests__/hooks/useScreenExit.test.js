import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { Button } from "../../src/components/shared/Button";
import { useScreenExit } from "../../src/hooks/useScreenExit";
import { pressControl } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";

jest.useFakeTimers();

const SAVE_DURATION_MS = 5000;

function SlowFormScreen({ navigation }) {
  const { closeScreen } = useScreenExit();

  function saveAndOpenChat() {
    setTimeout(closeScreen, SAVE_DURATION_MS);
    navigation.navigate("Chat");
  }

  return <Button label="Save" onPress={saveAndOpenChat} />;
}

function ChatScreen() {
  return <Text>Chat</Text>;
}

test("closes the calling screen, not one that was opened above it", async () => {
  await renderScreen(SlowFormScreen, { screens: { Chat: ChatScreen } });
  await pressControl("Save");

  await act(() => jest.advanceTimersByTimeAsync(SAVE_DURATION_MS));

  expect(screen.getByText("Chat")).toBeOnTheScreen();
  expect(screen.queryByText("Save", { includeHiddenElements: true })).toBeNull();
});
