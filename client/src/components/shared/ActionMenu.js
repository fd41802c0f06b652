import { StyleSheet } from "react-native";
import { spacing } from "../../theme/theme";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

/**
 * A sheet of `actions` ({label, icon, hint?, destructive?, disabled?, onPress}). It closes when
 * one is chosen.
 */
export function ActionMenu({ visible, onClose, title, actions }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={title} contentStyle={styles.content}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          icon={action.icon}
          title={action.label}
          subtitle={action.hint}
          destructive={action.destructive}
          disabled={action.disabled}
          showChevron={false}
          onPress={() => runAction(action)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.sm },
});
