import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../../theme/theme";
import { AppText, BarFontScale } from "./AppText";
import { IconButton } from "./IconButton";

const LEADING_BUTTONS = {
  back: { icon: "arrow-left", label: "Back" },
  close: { icon: "x", label: "Close" },
};

/**
 * The white header below the status bar. `variant` is back, close or tab (large title, no button).
 * `action` is a `TextButton` or text, and `iconActions` are `IconButton`s. Children, such as a
 * segmented control, appear below the title.
 */
export function ScreenHeader({
  title,
  variant = "back",
  onBack,
  action,
  iconActions,
  contentStyle,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const leadingButton = LEADING_BUTTONS[variant];

  return (
    <BarFontScale>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={styles.titleRow}>
          {leadingButton && (
            <IconButton
              {...leadingButton}
              onPress={onBack ?? (() => navigation.goBack())}
              style={styles.leadingButton}
            />
          )}
          <AppText
            role="heading"
            variant={leadingButton ? "heading" : "title"}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
          {action}
          {iconActions ? <View style={styles.iconActions}>{iconActions}</View> : null}
        </View>
        {children ? <View style={[styles.content, contentStyle]}>{children}</View> : null}
      </View>
    </BarFontScale>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.card },
  titleRow: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  leadingButton: { marginLeft: -spacing.md },
  title: { flex: 1 },
  iconActions: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
