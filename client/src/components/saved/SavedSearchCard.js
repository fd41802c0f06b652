import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useOpenSavedSearch } from "../../hooks/useOpenSavedSearch";
import { colors, spacing } from "../../theme/theme";
import { describeArea, describeFilter } from "../../utils/searchFilter/describeFilter";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";
import { Card } from "../shared/Card";
import { IconCircle } from "../shared/IconCircle";
import { Touchable } from "../shared/Touchable";
import { SavedSearchMenu } from "./SavedSearchMenu";

export function SavedSearchCard({ savedSearch }) {
  const { name, filter, muted, newMatchCount } = savedSearch;
  const formatters = useFormatters();
  const openSavedSearch = useOpenSavedSearch();

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openSavedSearch(savedSearch)} style={styles.link}>
        <IconCircle icon={muted ? "bell-off" : "bell"} tone={muted ? "neutral" : "primary"} />
        <View style={styles.text}>
          <AppText variant="subheading" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={3}>
            {`${describeArea(savedSearch)} · ${describeFilter(filter, formatters)}`}
          </AppText>
          <View style={styles.badges}>
            {newMatchCount > 0 ? (
              <Badge tone="success" label={formatters.formatCount(newMatchCount, "new space")} />
            ) : (
              <Badge label="Nothing new" />
            )}
            {muted && <Badge label="Muted" />}
          </View>
        </View>
      </Touchable>
      <SavedSearchMenu savedSearch={savedSearch} style={styles.menuButton} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  link: { flexDirection: "row", gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: 2 },
  name: { marginRight: spacing.xxxl },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.sm },
  menuButton: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
