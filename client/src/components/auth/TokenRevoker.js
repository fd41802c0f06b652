import { useTokenRevocation } from "../../hooks/useSignOut";

/** Completes earlier sign-outs on the server while any screen is open. */
export function TokenRevoker() {
  useTokenRevocation();
  return null;
}
