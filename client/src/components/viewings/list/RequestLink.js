import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";
import { Touchable } from "../../shared/Touchable";

/** The part of a card that opens the request. Its children must not be controls. */
export function RequestLink({ viewing, children }) {
  const navigation = useNavigation();

  return (
    <Touchable
      accessibilityHint="Opens the request"
      onPress={() => navigation.navigate("ViewingRequest", { requestId: viewing.id })}
      style={styles.link}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { gap: spacing.md },
});
