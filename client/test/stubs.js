import { writeGuestChoice, writeSession } from "../src/services/storage/sessionStorage";
import { stubApi } from "./apiStub";
import { buildProfile } from "./factories/profiles";
import { createFakeDevice } from "./fakeDevice";

/**
 * @typedef {object} StubOptions
 * @property {object} [api] Routes for `stubApi`.
 * @property {object} [device] Options for `createFakeDevice`.
 * @property {object | null} [profile] The signed-in account, or null for a guest.
 * @property {boolean} [isFirstLaunch] Stores neither a session nor the guest choice.
 */

/** @param {StubOptions} options */
export async function prepareStubs({
  api,
  device: deviceOptions,
  profile = buildProfile(),
  isFirstLaunch = false,
}) {
  const device = createFakeDevice(deviceOptions);
  if (!isFirstLaunch) {
    await (profile ? writeSession(device, { token: "test-token", profile }) : writeGuestChoice());
  }
  return { api: stubApi(api), device, profile };
}
