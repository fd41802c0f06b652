import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors, spacing } from "../../theme/theme";
import { getErrorMessage } from "../../utils/errorMessages/getErrorMessage";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { TextButton } from "../shared/TextButton";
import { photoTileStyles } from "./photoTileStyles";

export function FailedPhotoTile({ error, index, onRetry, onRemove }) {
  const message = error.isTransient ? "Upload failed" : getErrorMessage(error);
  const photoName = `photo ${index + 1}`;
  useAnnouncement(message);

  return (
    <View style={[photoTileStyles.tile, index === 0 && photoTileStyles.cover, styles.tile]}>
      <Icon name="alert-circle" color={colors.error} />
      <AppText role="alert" variant="bodySmall" color={colors.error} align="center">
        {message}
      </AppText>
      <View style={styles.actions}>
        {error.isTransient && (
          <TextButton
            label="Retry"
            accessibilityLabel={`Retry ${photoName}`}
            color={colors.error}
            onPress={onRetry}
          />
        )}
        <TextButton
          label="Remove"
          accessibilityLabel={`Remove ${photoName}`}
          color={colors.textSecondary}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingTop: spacing.lg, paddingBottom: 0, backgroundColor: colors.errorTint },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.md,
    marginTop: -spacing.xs,
  },
});
