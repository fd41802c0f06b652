import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Avatar } from "../shared/Avatar";

/** The other party of a request: avatar, name with an optional `badge`, and a subtitle. */
export function PartyRow({ name, subtitle, badge }) {
  return (
    <View style={styles.row}>
      <Avatar name={name} size={48} />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="heading" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          {badge}
        </View>
        <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  nameRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
