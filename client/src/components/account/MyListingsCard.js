import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useMyListingCounts } from "../../hooks/useMyListings";
import { colors, radius, spacing } from "../../theme/theme";
import { describeListingCounts } from "../../utils/describeListingCounts";
import { AppText } from "../shared/AppText";
import { BrandGradient } from "../shared/BrandGradient";
import { Icon } from "../shared/Icon";
import { Touchable } from "../shared/Touchable";

export function MyListingsCard() {
  const navigation = useNavigation();
  const { data: counts } = useMyListingCounts();
  const summary = counts ? describeListingCounts(counts) : "The spaces you offer";

  return (
    <Touchable onPress={() => navigation.navigate("MyListings")}>
      <BrandGradient style={styles.card}>
        <Icon name="briefcase" size={26} color={colors.textInverse} />
        <View style={styles.text}>
          <AppText variant="heading" color={colors.textInverse}>
            My listings
          </AppText>
          <AppText variant="bodySmall" color={colors.primaryTint}>
            {summary}
          </AppText>
        </View>
        <Icon name="chevron-right" color={colors.textInverse} />
      </BrandGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});
