import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "floorlark.token";
const SIGNED_OUT_TOKENS_KEY = "floorlark.signedOutTokens";
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** @returns {Promise<string | null>} */
export function readToken() {
  return SecureStore.getItemAsync(TOKEN_KEY);
}

/** @param {string} token */
export function writeToken(token) {
  return SecureStore.setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS);
}

export function deleteToken() {
  return SecureStore.deleteItemAsync(TOKEN_KEY);
}

/** @returns {Promise<string[]>} The tokens of ended sessions that the server has not revoked yet. */
export async function readSignedOutTokens() {
  return JSON.parse((await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY)) ?? "[]");
}

/** @param {string[]} tokens */
export function writeSignedOutTokens(tokens) {
  return SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens), WRITE_OPTIONS);
}
