import AsyncStorage from "@react-native-async-storage/async-storage";
import { readJson } from "./accountStorage";

const PROFILE_KEY = "session:profile";
const GUEST_CHOICE_KEY = "session:hasChosenGuest";

/** Reads the stored session. `token` and `profile` are either both set or both null. */
export async function readSession(device) {
  const [token, profile, hasChosenGuest] = await Promise.all([
    // An unreadable keystore, as after a restore onto another phone, means signed out.
    device.readToken().catch(() => null),
    readJson(PROFILE_KEY),
    readJson(GUEST_CHOICE_KEY),
  ]);
  // The iOS keychain outlives an uninstall, so a token without a profile is a previous install's.
  if (token && profile) return { token, profile, hasChosenGuest: false };
  return { token: null, profile: null, hasChosenGuest: hasChosenGuest === true };
}

export async function writeSession(device, { token, profile }) {
  // In this order, an interruption never pairs the token with another account's profile.
  await AsyncStorage.removeItem(PROFILE_KEY);
  await device.writeToken(token);
  await writeProfile(profile);
}

export function writeProfile(profile) {
  return AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
}

export function writeGuestChoice() {
  return AsyncStorage.setItem(GUEST_CHOICE_KEY, "true");
}

export async function deleteSession(device) {
  await Promise.all([
    AsyncStorage.multiRemove([PROFILE_KEY, GUEST_CHOICE_KEY]),
    device.deleteToken(),
  ]);
}
