import { createSessionStore } from "../../../src/services/session/sessionStore";
import { createAccountStorage } from "../../../src/services/storage/accountStorage";
import { QUERY_CACHE_KEY } from "../../../src/services/storage/queryPersister";
import { buildProfile } from "../../../test/factories/profiles";
import { createFakeDevice } from "../../../test/fakeDevice";

const profile = buildProfile();
const storage = createAccountStorage(profile.id);

async function restoreStore(device = createFakeDevice()) {
  const store = createSessionStore(device);
  await store.restoreSession();
  return store;
}

async function createSignedInStore(device) {
  const store = await restoreStore(device);
  await store.actions.startSession({ token: "token", profile });
  return store;
}

test("a session survives a restart", async () => {
  const device = createFakeDevice();
  await createSignedInStore(device);

  const store = await restoreStore(device);

  expect(store.getSession()).toMatchObject({ isSignedIn: true, token: "token", profile });
});

test("a token left by a previous install is ignored", async () => {
  const store = await restoreStore(createFakeDevice({ token: "stale" }));

  expect(store.getSession().isSignedIn).toBe(false);
});

test("an unreadable keystore starts signed out", async () => {
  const readToken = () => Promise.reject(new Error("Could not decrypt the value"));

  const store = await restoreStore(createFakeDevice({ readToken }));

  expect(store.getSession().isSignedIn).toBe(false);
});

test("ending a session deletes the token", async () => {
  const device = createFakeDevice();
  const store = await createSignedInStore(device);

  await store.actions.endSession();

  expect(await device.readToken()).toBeNull();
});

test("ending a session removes the account's cache", async () => {
  const store = await createSignedInStore();
  await storage.writeItem(QUERY_CACHE_KEY, {});

  await store.actions.endSession();

  expect(await storage.readItem(QUERY_CACHE_KEY)).toBeNull();
});

test.each([
  ["expired", "Loft"],
  ["deleted", null],
])("after a session ends as %s, a stored draft reads %p", async (endReason, expected) => {
  const store = await createSignedInStore();
  await storage.writeItem("draft", "Loft");

  await store.actions.endSession(endReason);

  expect(await storage.readItem("draft")).toBe(expected);
});

test("a profile response that arrives after sign-out is ignored", async () => {
  const store = await createSignedInStore();
  await store.actions.endSession();

  await store.actions.updateProfile(profile);

  expect(store.getSession().profile).toBeNull();
});

test("signing in as another account starts a new generation", async () => {
  const store = await createSignedInStore();

  await store.actions.startSession({ token: "other", profile: buildProfile({ id: "other" }) });

  expect(store.getSession().generation).toBe(1);
});
