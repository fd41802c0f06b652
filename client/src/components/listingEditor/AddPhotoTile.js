import { StyleSheet } from "react-native";
import { colors } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { IconCircle } from "../shared/IconCircle";
import { Touchable } from "../shared/Touchable";
import { photoTileStyles } from "./photoTileStyles";

/** The dashed tile that adds photos. `isCover` is the large form, for an empty grid. */
export function AddPhotoTile({ label, icon, isCover = false, onPress }) {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[photoTileStyles.tile, styles.tile, isCover && [photoTileStyles.cover, styles.cover]]}
    >
      {isCover ? <IconCircle icon={icon} size={56} /> : <Icon name={icon} color={colors.primary} />}
      <AppText variant={isCover ? "subheading" : "label"} color={colors.primary} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.primary },
  cover: { backgroundColor: colors.primarySurface },
});
