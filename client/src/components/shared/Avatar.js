import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../theme/theme";
import { AppText } from "./AppText";
import { IconCircle } from "./IconCircle";

/** A circle with the first letter of `name`; a neutral icon when there is no name. */
export function Avatar({ name, size = 44 }) {
  const [initial] = Array.from(name?.trim() ?? "");
  if (!initial) return <IconCircle icon="user" tone="neutral" size={size} />;

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText
        variant={size > 48 ? "heading" : "subheading"}
        color={colors.primary}
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
});
