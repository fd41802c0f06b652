import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, spacing } from "../../theme/theme";
import { describeChanges } from "../../utils/moderation/describeChanges";
import { AppText } from "../shared/AppText";
import { Divider } from "../shared/Divider";
import { Icon } from "../shared/Icon";
import { PhotoStrip } from "./PhotoStrip";
import { SectionCard } from "./SectionCard";
import { TextDifference } from "./TextDifference";

const ADDED_BADGE = { label: "Added", tone: "success" };
const REMOVED_BADGE = { label: "Removed", tone: "error" };

export function ChangesCard({ listing, changes }) {
  const rows = describeChanges(listing, changes, useFormatters());
  const changedPhotos = [
    ...changes.addedPhotos.map((photo) => ({ ...photo, badge: ADDED_BADGE })),
    ...changes.removedPhotos.map((photo) => ({ ...photo, badge: REMOVED_BADGE })),
  ];

  return (
    <SectionCard title="Changed since last verified">
      {rows.length === 0 && (
        <AppText variant="bodySmall" color={colors.textSecondary}>
          Nothing. This is the version that was verified before.
        </AppText>
      )}
      {rows.map((row, index) => (
        <Fragment key={row.label}>
          {index > 0 && <Divider />}
          <ChangeRow {...row} />
        </Fragment>
      ))}
      {changedPhotos.length > 0 && <PhotoStrip photos={changedPhotos} photoHeight={80} />}
    </SectionCard>
  );
}

function ChangeRow({ label, previousText, text, isMultiline }) {
  // Screen readers do not announce a strikethrough.
  const spokenValue = previousText ? `was ${previousText}, now ${text}` : text;
  const Difference = isMultiline ? TextDifference : ValueDifference;

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spokenValue}`}
      style={isMultiline ? styles.column : styles.row}
    >
      <AppText variant="bodySmall" color={colors.textSecondary}>
        {label}
      </AppText>
      <Difference previousText={previousText} text={text} />
    </View>
  );
}

function ValueDifference({ previousText, text }) {
  return (
    <View style={styles.values}>
      {previousText && (
        <>
          <AppText variant="bodySmall" color={colors.textSecondary} style={styles.previous}>
            {previousText}
          </AppText>
          <Icon name="arrow-right" size={14} />
        </>
      )}
      <AppText variant="label" align="right">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  column: { gap: spacing.xs },
  values: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
  },
  previous: { textDecorationLine: "line-through" },
});
