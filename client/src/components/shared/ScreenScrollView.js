import { RefreshControl, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { spacing } from "../../theme/theme";

/** Padded scrolling content, 12 points apart. `onRefresh` (async) enables pull to refresh. */
export function ScreenScrollView({ onRefresh, contentStyle, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
        contentStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
});
