import AsyncStorage from "@react-native-async-storage/async-storage";

/**
 * @typedef {object} AccountStorage
 * @property {(key: string) => Promise<unknown>} readItem Null when absent or unreadable.
 * @property {(key: string, value: unknown) => Promise<void>} writeItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<void>} removeAllItems
 */

/** Returns null for an absent or corrupt entry, so that stored data never prevents a launch. */
export async function readJson(storageKey) {
  try {
    return JSON.parse(await AsyncStorage.getItem(storageKey));
  } catch {
    return null;
  }
}

/**
 * JSON storage whose keys are private to one account.
 *
 * @param {string | null} accountId Null for a guest.
 * @returns {AccountStorage}
 */
export function createAccountStorage(accountId) {
  const keyPrefix = `account:${accountId ?? "guest"}:`;

  return {
    readItem: (key) => readJson(keyPrefix + key),
    writeItem: (key, value) => AsyncStorage.setItem(keyPrefix + key, JSON.stringify(value)),
    removeItem: (key) => AsyncStorage.removeItem(keyPrefix + key),
    async removeAllItems() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
    },
  };
}
