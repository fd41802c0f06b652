import { colors } from "../../theme/theme";
import { AppText } from "../shared/AppText";

export function RequestMessage({ viewing }) {
  if (!viewing.message) return null;
  return <AppText color={colors.textSecondary}>{viewing.message}</AppText>;
}
