import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAuth } from "../../context/AuthContext";
import { BAR_FONT_SCALE_LIMIT, colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Avatar } from "../shared/Avatar";
import { TextButton } from "../shared/TextButton";

const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT };

export function ProfileHeader() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { displayName, email } = useAuth().profile;

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Avatar name={displayName} size={56} />
      <View style={styles.text}>
        <AppText role="heading" variant="title" {...SINGLE_LINE_PROPS}>
          {displayName}
        </AppText>
        <AppText variant="bodySmall" color={colors.textSecondary} {...SINGLE_LINE_PROPS}>
          {email}
        </AppText>
      </View>
      <TextButton
        label="Edit"
        accessibilityLabel="Edit profile"
        onPress={() => navigation.navigate("EditProfile")}
        style={styles.editButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
  editButton: { justifyContent: "flex-end" },
});
