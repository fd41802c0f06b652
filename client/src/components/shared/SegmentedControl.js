import { StyleSheet, View } from "react-native";
import { BAR_FONT_SCALE_LIMIT, colors, radius, shadows, sizes, spacing } from "../../theme/theme";
import { AppText } from "./AppText";
import { TabList } from "./TabList";
import { Touchable } from "./Touchable";

/** Two to four exclusive `options` ({value, label}). `role` of a segment is tab or radio. */
export function SegmentedControl({
  options,
  value,
  onChange,
  role = "tab",
  accessibilityLabel,
  style,
}) {
  const isTabList = role === "tab";
  const Container = isTabList ? TabList : RadioGroup;

  return (
    <Container aria-label={accessibilityLabel} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                align="center"
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                color={isSelected ? colors.primary : colors.textSecondary}
                style={!isSelected && styles.unselectedLabel}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Container>
  );
}

function RadioGroup(viewProps) {
  return <View role="radiogroup" {...viewProps} />;
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    paddingHorizontal: 2,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radius.small,
  },
  selected: { backgroundColor: colors.card, ...shadows.card },
  unselectedLabel: { fontWeight: "500" },
});
