import { setAuthToken } from "../api/apiClient";
import { createAccountStorage } from "../storage/accountStorage";
import { QUERY_CACHE_KEY } from "../storage/queryPersister";
import {
  deleteSession,
  readSession,
  writeGuestChoice,
  writeProfile,
  writeSession,
} from "../storage/sessionStorage";

/**
 * @typedef {object} Session
 * @property {string | null} token
 * @property {import("../api/schema").components["schemas"]["Profile"] | null} profile
 * @property {boolean} isSignedIn
 * @property {boolean} hasChosenGuest The user chose to browse without an account.
 * @property {"signed_out" | "expired" | "deleted" | null} endReason Why the last session ended.
 * @property {number} generation Increments when an account leaves. The app remounts on a change,
 *   so that no cache or screen state passes to the next account.
 */

/** Holds the session, and keeps the API client and the device's storage consistent with it. */
export function createSessionStore(device) {
  /** @type {Session | null} */
  let session = null;
  let pendingAction = null;
  const listeners = new Set();

  function updateSession(changes) {
    const { token } = { ...session, ...changes };
    session = { ...session, ...changes, isSignedIn: token !== null };
    setAuthToken(token);
    listeners.forEach((listener) => listener());
  }

  async function restoreSession() {
    updateSession({ ...(await readSession(device)), endReason: null, generation: 0 });
  }

  /** Takes the `{token, profile}` response of an /auth route. */
  async function startSession({ token, profile }) {
    await writeSession(device, { token, profile });
    const replacesAccount = session.isSignedIn && session.profile.id !== profile.id;
    const generation = replacesAccount ? session.generation + 1 : session.generation;
    updateSession({ token, profile, endReason: null, generation });
  }

  /**
   * Ends the session on this device only. Drafts and queued messages stay for the account's next
   * sign-in, unless `endReason` is "deleted".
   */
  async function endSession(endReason = "signed_out") {
    if (!session.isSignedIn) return;
    const storage = createAccountStorage(session.profile.id);
    pendingAction = null;
    updateSession({
      token: null,
      profile: null,
      hasChosenGuest: false,
      endReason,
      generation: session.generation + 1,
    });
    await deleteSession(device);
    await (endReason === "deleted"
      ? storage.removeAllItems()
      : storage.removeItem(QUERY_CACHE_KEY));
  }

  /** Ignores a response that arrives after its account has signed out. */
  async function updateProfile(profile) {
    if (profile.id !== session.profile?.id) return;
    updateSession({ profile });
    await writeProfile(profile);
  }

  async function chooseGuest() {
    updateSession({ hasChosenGuest: true, endReason: null });
    await writeGuestChoice();
  }

  /** Stores the action that a guest attempted, to be run after sign-in. */
  function setPendingAction(action) {
    pendingAction = action;
  }

  function takePendingAction() {
    const action = pendingAction;
    pendingAction = null;
    return action;
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getSession: () => session,
    subscribe,
    restoreSession,
    actions: {
      startSession,
      endSession,
      updateProfile,
      chooseGuest,
      setPendingAction,
      takePendingAction,
    },
  };
}
