import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useImportListings } from "../../hooks/useSpreadsheet";
import { spacing } from "../../theme/theme";
import { Chip } from "../shared/Chip";
import { ChipRow } from "../shared/ChipRow";
import { OfflineBanner } from "../shared/OfflineBanner";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { TextButton } from "../shared/TextButton";
import { ImportFooter } from "./ImportFooter";
import { ImportNotices } from "./ImportNotices";
import { ImportRowCard } from "./ImportRowCard";
import { buildRowFilters } from "./importRows";

function renderRow({ item }) {
  return (
    <View style={styles.row}>
      <ImportRowCard row={item} />
    </View>
  );
}

export function ImportPreview({ preview, onChooseFile, onBack }) {
  const { formatNumber } = useFormatters();
  const importMutation = useImportListings();
  const [filterIndex, setFilterIndex] = useState(0);
  const filters = buildRowFilters(preview.rows);
  const isFiltered = filterIndex > 0;
  useAndroidBack(true, onBack);

  return (
    <Screen>
      <ScreenHeader
        title="Check import"
        onBack={onBack}
        action={
          <TextButton
            label="Change file"
            disabled={importMutation.isPending}
            onPress={onChooseFile}
          />
        }
        contentStyle={styles.filters}
      >
        <ChipRow role="radiogroup" aria-label="Rows to show">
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
      <OfflineBanner message="Offline. Connect to import." />
      <FlashList
        // A new filter starts at the top of its rows.
        key={filterIndex}
        // The rows hold no controls, so a keyboard can scroll them only by focusing the list.
        tabIndex={0}
        data={filters[filterIndex].rows}
        keyExtractor={(row) => String(row.rowNumber)}
        renderItem={renderRow}
        ListHeaderComponent={isFiltered ? null : <ImportNotices preview={preview} />}
        contentContainerStyle={styles.list}
      />
      <ImportFooter preview={preview} importMutation={importMutation} onChooseFile={onChooseFile} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: 0, paddingBottom: spacing.sm },
  list: { padding: spacing.gutter, paddingTop: spacing.xs },
  row: { paddingTop: spacing.md },
});
