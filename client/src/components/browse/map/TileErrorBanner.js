import { StyleSheet } from "react-native";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { colors, spacing } from "../../../theme/theme";
import { Banner } from "../../shared/Banner";
import { IconButton } from "../../shared/IconButton";

const ONLINE_NOTICE = { icon: "map", message: "The map couldn't load. Showing the list." };
const OFFLINE_NOTICE = { icon: "wifi-off", message: "Offline. The map can't load." };

/** Says why the list replaced the map. */
export function TileErrorBanner({ onDismiss }) {
  const notice = useIsOnline() ? ONLINE_NOTICE : OFFLINE_NOTICE;

  return (
    <Banner
      {...notice}
      trailing={
        <IconButton
          icon="x"
          iconSize={18}
          label="Dismiss notice"
          color={colors.warning}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  dismissButton: { marginRight: -spacing.md },
});
