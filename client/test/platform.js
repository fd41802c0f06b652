import { Platform } from "react-native";

/** Defines tests that exist only under one platform's preset. */
export function describeOnPlatform(platform, defineTests) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}
