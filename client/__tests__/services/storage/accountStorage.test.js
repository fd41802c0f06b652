import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAccountStorage } from "../../../src/services/storage/accountStorage";

const firstStorage = createAccountStorage("first");
const secondStorage = createAccountStorage("second");

test("one account cannot read another's item", async () => {
  await firstStorage.writeItem("draft", { title: "Loft" });

  expect(await secondStorage.readItem("draft")).toBeNull();
});

test("removing all items affects only that account", async () => {
  await firstStorage.writeItem("draft", "first");
  await secondStorage.writeItem("draft", "second");

  await firstStorage.removeAllItems();

  expect(await firstStorage.readItem("draft")).toBeNull();
  expect(await secondStorage.readItem("draft")).toBe("second");
});

test("a corrupt item reads as absent", async () => {
  await AsyncStorage.setItem("account:first:draft", "{truncated");

  expect(await firstStorage.readItem("draft")).toBeNull();
});
