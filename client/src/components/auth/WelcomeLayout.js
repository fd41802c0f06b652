import { useNavigationState } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWelcomeExit } from "../../hooks/useWelcomeExit";
import { BAR_FONT_SCALE_LIMIT, colors, radius, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { BrandGradient } from "../shared/BrandGradient";
import { Card } from "../shared/Card";
import { FormScrollView } from "../shared/FormScrollView";
import { IconButton } from "../shared/IconButton";
import { Screen } from "../shared/Screen";
import { TextButton } from "../shared/TextButton";
import { LegalConsent } from "./LegalConsent";

// The free height above the brand, as a share of what the form does not need. Centering instead
// would move the inputs whenever an error appears.
const TOP_MARGIN_SHARE = 0.3;
const CONTENT_HEIGHT = 600;

/** The brand, the card that holds `children`, and the ways to leave without signing in. */
export function WelcomeLayout({ children }) {
  const insets = useSafeAreaInsets();
  const marginTop = Math.max(0, useWindowDimensions().height - CONTENT_HEIGHT) * TOP_MARGIN_SHARE;
  const { continueAsGuest } = useWelcomeExit();
  const isAboveAnotherScreen = useNavigationState(
    (state) => state.routes.findLastIndex(({ name }) => name === "Welcome") > 0,
  );

  return (
    <Screen statusBarStyle="light">
      <BrandGradient style={[styles.background, { paddingTop: insets.top }]}>
        <FormScrollView contentStyle={[styles.content, { paddingBottom: insets.bottom }]}>
          <View style={[styles.main, { marginTop }]}>
            <View style={styles.brand}>
              <AppText
                role="heading"
                variant="display"
                color={colors.textInverse}
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
              >
                Floorlark
              </AppText>
              <AppText color={colors.primaryTint}>
                {"Verified offices, desks and studios.\nFind yours and book a viewing."}
              </AppText>
            </View>
            <Card style={styles.card}>{children}</Card>
            <TextButton
              label="Browse without an account"
              color={colors.textInverse}
              onPress={continueAsGuest}
            />
          </View>
          <LegalConsent />
          {isAboveAnotherScreen && (
            <IconButton
              icon="x"
              label="Close"
              color={colors.textInverse}
              onPress={continueAsGuest}
              style={styles.closeButton}
            />
          )}
        </FormScrollView>
      </BrandGradient>
    </Screen>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  content: { gap: spacing.sm, paddingTop: spacing.xs },
  main: { flexGrow: 1, gap: spacing.xs },
  brand: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  card: { gap: spacing.lg, borderRadius: radius.sheet },
  closeButton: { position: "absolute", top: spacing.xs, right: spacing.sm },
});
