import { setStringAsync } from "expo-clipboard";
import { copyText } from "../../../src/services/device/clipboard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

test("copies text to the clipboard", async () => {
  await copyText("See you at ten");

  expect(setStringAsync).toHaveBeenCalledWith("See you at ten");
});
