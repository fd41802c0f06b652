import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useExportListings } from "../../hooks/useSpreadsheet";
import { LIMITS } from "../../services/api/constants";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Button } from "../shared/Button";
import { Card } from "../shared/Card";
import { ErrorNotice } from "../shared/ErrorNotice";
import { Footer } from "../shared/Footer";
import { IconCircle } from "../shared/IconCircle";
import { ListGroup } from "../shared/ListGroup";
import { ListRow } from "../shared/ListRow";
import { OfflineBanner } from "../shared/OfflineBanner";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { ScreenScrollView } from "../shared/ScreenScrollView";
import { FileErrorNotice } from "./FileErrorNotice";

const STEPS = [
  {
    icon: "file-text",
    title: "Choose your spreadsheet",
    subtitle:
      "One space per row: unit, type, title, description, address, postal code, price, size and capacity.",
  },
  {
    icon: "eye",
    title: "Check every row",
    subtitle: "See what's new, what changes and what needs a fix before anything is saved.",
  },
  {
    icon: "camera",
    title: "Add photos and submit",
    subtitle: "New spaces arrive as drafts. Give them photos and submit them all at once.",
  },
];

export function ImportIntroduction({ fileError, isReading, onChooseFile }) {
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const exportMutation = useExportListings();

  return (
    <Screen>
      <ScreenHeader title="Import and export" />
      <OfflineBanner message="Offline. Connect to import or export." />
      <ScreenScrollView>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            List a whole building
          </AppText>
          <AppText color={colors.textSecondary}>
            Bring in up to {formatNumber(LIMITS.ImportUpload.maxRows)} spaces from an Excel or CSV
            file.
          </AppText>
        </View>
        <ListGroup>
          {STEPS.map(({ icon, ...step }) => (
            <ListRow key={icon} leading={<IconCircle icon={icon} />} {...step} />
          ))}
        </ListGroup>
        <Card>
          <AppText variant="subheading">Need a template?</AppText>
          <AppText variant="bodySmall" color={colors.textSecondary}>
            The export has every column, and any listings you already have. Edit it and import it to
            update them all at once.
          </AppText>
          <ErrorNotice error={exportMutation.error} />
          <Button
            label="Export spreadsheet"
            icon="download"
            variant="secondary"
            compact
            disabled={!isOnline}
            busy={exportMutation.isPending}
            onPress={() => exportMutation.mutate()}
          />
        </Card>
      </ScreenScrollView>
      <Footer>
        {fileError && <FileErrorNotice error={fileError} />}
        <Button
          label="Choose file"
          icon="upload"
          disabled={!isOnline}
          busy={isReading}
          onPress={onChooseFile}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
});
