import { StyleSheet } from "react-native";
import { AppText } from "../components/shared/AppText";
import { CountBadge } from "../components/shared/CountBadge";
import { Icon } from "../components/shared/Icon";
import { TabList } from "../components/shared/TabList";
import { Touchable } from "../components/shared/Touchable";
import { colors, spacing } from "../theme/theme";
import { TAB_ROUTES } from "./routes";

const useNoBadgeCount = () => 0;

export function TabBar({ state, navigation, insets }) {
  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (isSelected || event.defaultPrevented) return;
    // Without `merge`, the tab would lose its params, which hold its selected segment.
    navigation.navigate(route.name, undefined, { merge: true });
  }

  return (
    <TabList style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={TAB_ROUTES[index]}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </TabList>
  );
}

function TabButton({ tab, isSelected, onPress }) {
  const { name, icon, useBadgeCount = useNoBadgeCount } = tab;
  const badgeCount = useBadgeCount();
  const color = isSelected ? colors.primary : colors.placeholder;

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={badgeCount > 0 ? `${name}, ${badgeCount} new` : name}
      // Five labels cannot grow in one row; iOS shows them enlarged on a long press instead.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText
        variant={isSelected ? "captionStrong" : "caption"}
        color={isSelected ? colors.primary : colors.textSecondary}
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
      >
        {name}
      </AppText>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingTop: spacing.xs,
  },
  badge: { position: "absolute", top: 3, left: "50%", marginLeft: 3 },
});
