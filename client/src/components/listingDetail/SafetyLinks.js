import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useAuth } from "../../context/AuthContext";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { colors, spacing } from "../../theme/theme";
import { TextButton } from "../shared/TextButton";

/** The links at the end of a listing: report it, and for a moderator, review it. */
export function SafetyLinks({ listing }) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { profile } = useAuth();

  const openReport = () =>
    navigation.navigate("Report", { targetType: "listing", targetId: listing.id });
  const openReview = () => navigation.navigate("ListingReview", { listingId: listing.id });

  return (
    <View style={styles.links}>
      {listing.allowedActions.includes("report") && (
        <TextButton
          label="Report listing"
          icon="flag"
          color={colors.textSecondary}
          onPress={() => requireSignIn(openReport)}
        />
      )}
      {profile?.role === "moderator" && (
        <TextButton label="Moderate listing" icon="shield" onPress={openReview} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xxl,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
