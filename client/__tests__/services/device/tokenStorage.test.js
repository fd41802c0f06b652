import {
  deleteToken,
  readSignedOutTokens,
  readToken,
  writeSignedOutTokens,
  writeToken,
} from "../../../src/services/device/tokenStorage";

jest.mock("expo-secure-store", () => {
  const entries = new Map();
  return {
    getItemAsync: async (key) => entries.get(key) ?? null,
    setItemAsync: async (key, value) => entries.set(key, value),
    deleteItemAsync: async (key) => entries.delete(key),
  };
});

test("reads the token that was written", async () => {
  await writeToken("token-1");

  expect(await readToken()).toBe("token-1");
});

test("reads null after the token is deleted", async () => {
  await writeToken("token-1");
  await deleteToken();

  expect(await readToken()).toBeNull();
});

test("keeps the signed-out tokens when the current token is deleted", async () => {
  await writeSignedOutTokens(["token-1"]);
  await deleteToken();

  expect(await readSignedOutTokens()).toEqual(["token-1"]);
});
