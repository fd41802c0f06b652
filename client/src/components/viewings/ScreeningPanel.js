import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useRequestCheck } from "../../hooks/useViewingMutations";
import { colors, radius, spacing } from "../../theme/theme";
import { formatCalendarDate } from "../../utils/dates";
import { CHECK_STATUSES } from "../../utils/viewingLabels";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";
import { Fact } from "../shared/Fact";
import { Icon } from "../shared/Icon";
import { TextButton } from "../shared/TextButton";

/** What the provider of an open request may know about its seeker. */
export function ScreeningPanel({ viewing }) {
  return (
    <View style={styles.panel}>
      {viewing.screening ? (
        <ScreeningFacts screening={viewing.screening} />
      ) : (
        <View style={styles.withheld}>
          <Icon name="eye-off" size={16} color={colors.textSecondary} />
          <AppText variant="label">Screening withheld</AppText>
        </View>
      )}
      <CheckRequest viewing={viewing} />
    </View>
  );
}

function ScreeningFacts({ screening }) {
  const { formatCount, formatPriceWithPeriod } = useFormatters();
  // A seeker can clear a field after sending the request.
  const formatField = (fieldName, formatValue = String) =>
    screening[fieldName] === null ? "Not given" : formatValue(screening[fieldName]);
  const valuesByLabel = {
    Company: formatField("companyName"),
    Role: formatField("jobTitle"),
    Team: formatField("teamSize", (size) => formatCount(size, "person", "people")),
    Budget: formatField("monthlyBudget", (budget) => formatPriceWithPeriod(budget, "month")),
    "Move-in": formatField("moveInDate", formatCalendarDate),
    References: formatField("referencesCount"),
  };

  return (
    <>
      <View style={styles.heading}>
        <AppText variant="label">Screening</AppText>
        <Badge {...CHECK_STATUSES[screening.checkStatus]} />
      </View>
      <View style={styles.facts}>
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <Fact key={label} label={label} value={value} style={styles.fact} />
        ))}
      </View>
      <Fact label="Intended use" value={formatField("intendedUse")} />
    </>
  );
}

function CheckRequest({ viewing }) {
  const isOnline = useIsOnline();
  const checkRequest = useRequestCheck(viewing);

  if (viewing.allowedActions.includes("request_check")) {
    return (
      <TextButton
        label="Ask for a background check"
        disabled={!isOnline || checkRequest.isPending}
        onPress={() => checkRequest.mutate()}
        style={styles.checkButton}
      />
    );
  }
  if (!viewing.checkRequestedAt || viewing.screening?.checkStatus === "passed") return null;
  return (
    <AppText variant="bodySmall" color={colors.textSecondary}>
      You asked for a background check.
    </AppText>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  facts: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  // A long value takes a whole line instead of breaking inside its words.
  fact: { minWidth: "50%", maxWidth: "100%", paddingRight: spacing.sm },
  withheld: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  checkButton: { alignSelf: "flex-start", marginVertical: -spacing.sm },
});
