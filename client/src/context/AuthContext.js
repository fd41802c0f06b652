import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from "react";
import { setApiUrl, subscribeToUnauthorized } from "../services/api/apiClient";
import { createSessionStore } from "../services/session/sessionStore";
import { createAccountStorage } from "../services/storage/accountStorage";
import { useDevice } from "./DeviceContext";

const AuthContext = createContext(null);

/** Restores the stored session, then provides it. A refused token ends the session. */
export function AuthProvider({ children }) {
  const device = useDevice();
  const [store] = useState(() => createSessionStore(device));
  const session = useSyncExternalStore(store.subscribe, store.getSession);

  useEffect(() => {
    setApiUrl(device.apiUrl);
    store.restoreSession();
    return subscribeToUnauthorized(() => store.actions.endSession("expired"));
  }, [device, store]);

  const auth = useMemo(() => session && { ...session, ...store.actions }, [session, store]);

  if (!auth) return null;
  return <AuthContext value={auth}>{children}</AuthContext>;
}

/** Returns the `Session` and the actions of services/session/sessionStore.js. */
export function useAuth() {
  return useContext(AuthContext);
}

/** Returns the JSON storage of the signed-in account, or of the guest. */
export function useAccountStorage() {
  const accountId = useAuth().profile?.id ?? null;
  return useMemo(() => createAccountStorage(accountId), [accountId]);
}
