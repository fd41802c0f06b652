import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { colors, radius, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";
import { ListingPhoto } from "../shared/ListingPhoto";
import { Touchable } from "../shared/Touchable";
import { photoTileStyles } from "./photoTileStyles";

const OFFLINE_TEXT = "Waiting for a connection";

export function PhotoTile({ upload: { file, photo, progress = 0 }, index, onPress }) {
  const isOnline = useIsOnline();
  const isCover = index === 0;
  const percentage = Math.round(progress * 100);
  const uploadState = isOnline ? `${percentage}% uploaded` : OFFLINE_TEXT;
  const labelParts = [`Photo ${index + 1}`, !photo && uploadState, isCover && "cover"];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      accessibilityHint="Move or remove"
      onPress={onPress}
      style={[photoTileStyles.tile, isCover && photoTileStyles.cover]}
    >
      <ListingPhoto url={file?.uri ?? photo.thumbnailUrl} style={StyleSheet.absoluteFill} />
      {!photo && <UploadOverlay percentage={percentage} isOnline={isOnline} />}
      {isCover && <Badge label="Cover" tone="light" style={styles.badge} />}
    </Touchable>
  );
}

function UploadOverlay({ percentage, isOnline }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {isOnline ? (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percentage}%` }]} />
        </View>
      ) : (
        <AppText variant="label" color={colors.textInverse} align="center">
          {OFFLINE_TEXT}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: spacing.sm, left: spacing.sm },
  overlay: { justifyContent: "center", padding: spacing.xl, backgroundColor: colors.backdrop },
  track: { borderRadius: radius.full, backgroundColor: colors.outline },
  bar: { height: 6, minWidth: 6, borderRadius: radius.full, backgroundColor: colors.chart },
});
