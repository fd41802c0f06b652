import { useProfileRefresh } from "../../hooks/useAccount";

/** Keeps the stored profile current while any screen is open. */
export function ProfileRefresher() {
  useProfileRefresh();
  return null;
}
