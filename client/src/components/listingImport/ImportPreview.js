import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useImportListings } from "../../hooks/useSpreadsheet";
import { spacing } from "../../theme/theme";
import { Button } from "../shared/Button";
import { Chip } from "../shared/Chip";
import { ChipRow } from "../shared/ChipRow";
import { ErrorNotice } from "../shared/ErrorNotice";
import { Footer } from "../shared/Footer";
import { OfflineBanner } from "../shared/OfflineBanner";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { TextButton } from "../shared/TextButton";
import { countChangedRows, filterRows, IMPORT_ACTIONS } from "./importActions";
import { ImportNotices } from "./ImportNotices";
import { ImportRowCard } from "./ImportRowCard";

function renderRow({ item }) {
  return (
    <View style={styles.row}>
      <ImportRowCard row={item} />
    </View>
  );
}

function buildFilters(rows) {
  const actionFilters = Object.entries(IMPORT_ACTIONS).map(([action, { label }]) => ({
    label,
    rows: filterRows(rows, action),
  }));
  return [{ label: "All", rows }, ...actionFilters.filter((filter) => filter.rows.length > 0)];
}

export function ImportPreview({ preview, onStartOver }) {
  const navigation = useNavigation();
  const { formatCount, formatNumber } = useFormatters();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const importMutation = useImportListings();
  const [filterIndex, setFilterIndex] = useState(0);

  const filters = buildFilters(preview.rows);
  const changedCount = countChangedRows(preview.rows);
  const errorCount = filterRows(preview.rows, "error").length;

  function finishImport({ rows }) {
    showSnackbar(`Imported ${formatCount(countChangedRows(rows), "listing", "listings")}.`);
    const hasNewDrafts = filterRows(preview.rows, "create").length > 0;
    navigation.popTo("MyListings", hasNewDrafts ? { status: "draft" } : undefined);
  }

  return (
    <Screen>
      <ScreenHeader
        title="Check import"
        action={<TextButton label="Start over" onPress={onStartOver} />}
        contentStyle={styles.filters}
      >
        <ChipRow role="radiogroup" accessibilityLabel="Rows to show">
          {filters.map(({ label, rows }, index) => (
            <Chip
              key={label}
              role="radio"
              label={`${label} ${formatNumber(rows.length)}`}
              selected={index === filterIndex}
              onPress={() => setFilterIndex(index)}
            />
          ))}
        </ChipRow>
      </ScreenHeader>
      <OfflineBanner message="Offline. Connect to import these listings." />
      <FlashList
        key={filterIndex}
        tabIndex={0}
        data={filters[filterIndex].rows}
        keyExtractor={(row) => String(row.rowNumber)}
        renderItem={renderRow}
        ListHeaderComponent={<ImportNotices preview={preview} />}
        contentContainerStyle={styles.list}
      />
      <Footer note={errorCount > 0 && `${formatCount(errorCount, "row", "rows")} will be skipped.`}>
        <ErrorNotice error={importMutation.error} />
        <Button
          label={
            changedCount > 0
              ? `Import ${formatCount(changedCount, "listing", "listings")}`
              : "Nothing to import"
          }
          disabled={!isOnline || changedCount === 0}
          busy={importMutation.isPending}
          onPress={() => importMutation.mutate(preview.file, { onSuccess: finishImport })}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: 0, paddingBottom: spacing.sm },
  list: { padding: spacing.gutter },
  row: { paddingTop: spacing.md },
});
