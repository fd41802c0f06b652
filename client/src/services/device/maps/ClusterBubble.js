import { StyleSheet, Text, View } from "react-native";
import { colors, radius, typography } from "../../../theme/theme";

const HALO_WIDTH = 5;

export function getClusterLabel(listingCount) {
  return `${listingCount} spaces`;
}

// Android clips a marker whose view has no fixed size or is flattened into its parent.
export function ClusterBubble({ listingCount }) {
  const text = abbreviateCount(listingCount);
  const size = text.length > 2 ? 56 : 48;
  return (
    <View collapsable={false} style={{ width: size, height: size }}>
      <View style={[StyleSheet.absoluteFill, styles.halo]} />
      <View style={styles.bubble}>
        <Text allowFontScaling={false} style={styles.count}>
          {text}
        </Text>
      </View>
    </View>
  );
}

// Hermes on iOS has no compact number notation.
function abbreviateCount(count) {
  if (count < 1000) {
    return String(count);
  }
  return `${count < 10_000 ? Math.round(count / 100) / 10 : Math.round(count / 1000)}k`;
}

const styles = StyleSheet.create({
  halo: { borderRadius: radius.full, backgroundColor: colors.primary, opacity: 0.25 },
  bubble: {
    flex: 1,
    margin: HALO_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  count: { ...typography.label, fontWeight: "700", color: colors.textInverse },
});
