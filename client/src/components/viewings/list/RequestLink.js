import { StyleSheet } from "react-native";
import { useOpenViewing } from "../../../hooks/useOpenViewing";
import { spacing } from "../../../theme/theme";
import { Touchable } from "../../shared/Touchable";

/** The part of a card that opens the request. Its children must not be controls. */
export function RequestLink({ viewing, children }) {
  const openViewing = useOpenViewing();

  return (
    <Touchable
      accessibilityHint="Opens the request"
      onPress={() => openViewing(viewing.id)}
      style={styles.link}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { gap: spacing.md },
});
