// A sign-out does not wait for the server. Its token stays in the secure store until it is revoked.

import { revokeToken } from "../api/authApi";

/** @typedef {import("../../context/DeviceContext").Device} Device */

/**
 * @param {Device} device
 * @param {string} token
 */
export async function addSignedOutToken(device, token) {
  await device.writeSignedOutTokens([...(await device.readSignedOutTokens()), token]);
}

async function removeSignedOutToken(device, token) {
  const tokens = await device.readSignedOutTokens();
  await device.writeSignedOutTokens(tokens.filter((otherToken) => otherToken !== token));
}

function ignoreAlreadyRevoked(error) {
  if (error.status !== 401) throw error;
}

/**
 * Rejects at the first failure, which leaves the remaining tokens for the next call.
 * @param {Device} device
 */
export async function revokeSignedOutTokens(device) {
  for (const token of await device.readSignedOutTokens()) {
    await revokeToken(token).catch(ignoreAlreadyRevoked);
    await removeSignedOutToken(device, token);
  }
}
