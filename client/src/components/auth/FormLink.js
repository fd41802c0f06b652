import { StyleSheet } from "react-native";
import { TextButton } from "../shared/TextButton";

/** A form's secondary action, aligned with the left edge of its inputs. */
export function FormLink(buttonProps) {
  return <TextButton style={styles.link} {...buttonProps} />;
}

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start" },
});
