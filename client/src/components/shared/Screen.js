import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { colors } from "../../theme/theme";

/** The root view of a screen. `statusBarStyle` is "light" above a dark header. */
export function Screen({ backgroundColor = colors.page, statusBarStyle = "dark", children }) {
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
