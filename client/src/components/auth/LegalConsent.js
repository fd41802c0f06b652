import { StyleSheet, View } from "react-native";
import { useOpenLink } from "../../hooks/useOpenLink";
import { colors, sizes, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Touchable } from "../shared/Touchable";

// The links are views instead of nested text, because nested text cannot have a 44-point target.
export function LegalConsent() {
  return (
    <View style={styles.consent}>
      <ConsentText style={styles.lead}>By continuing you accept the</ConsentText>
      <View style={styles.links}>
        <LegalLink label="Terms" path="/terms" />
        <ConsentText>and</ConsentText>
        <LegalLink label="Privacy Policy" path="/privacy" />
      </View>
    </View>
  );
}

function LegalLink({ label, path }) {
  const openLink = useOpenLink();

  return (
    <Touchable role="link" onPress={() => openLink(path)} style={styles.link}>
      <ConsentText style={styles.linkLabel}>{label}</ConsentText>
    </Touchable>
  );
}

function ConsentText(textProps) {
  return <AppText variant="caption" color={colors.primaryTint} align="center" {...textProps} />;
}

const styles = StyleSheet.create({
  consent: { alignItems: "center" },
  lead: { marginBottom: -spacing.md },
  links: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center" },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
  },
  linkLabel: { textDecorationLine: "underline" },
});
