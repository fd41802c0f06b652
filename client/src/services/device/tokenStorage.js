import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "floorlark.token";

/** @returns {Promise<string | null>} */
export function readToken() {
  return SecureStore.getItemAsync(TOKEN_KEY);
}

/** @param {string} token */
export function writeToken(token) {
  return SecureStore.setItemAsync(TOKEN_KEY, token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export function deleteToken() {
  return SecureStore.deleteItemAsync(TOKEN_KEY);
}
