import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { spacing } from "../../theme/theme";
import { Fact } from "../shared/Fact";

export function ListingStatistics({ statistics: { saveCount, chatCount, requestCount } }) {
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.row}>
      <Fact label="Saves" value={formatNumber(saveCount)} style={styles.fact} />
      <Fact label="Chats" value={formatNumber(chatCount)} style={styles.fact} />
      <Fact label="Requests" value={formatNumber(requestCount)} style={styles.fact} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  fact: { flexGrow: 1, minWidth: "28%" },
});
