import { useNavigation } from "@react-navigation/native";
import { useDevice } from "../../context/DeviceContext";
import { useFormatters } from "../../context/FormattersContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button } from "../shared/Button";
import { ErrorNotice } from "../shared/ErrorNotice";
import { Footer } from "../shared/Footer";
import { filterRows, findImportedRows, isChangedRow } from "./importRows";

export function ImportFooter({ preview, importMutation, onChooseFile }) {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const { playHaptic } = useDevice();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const changedCount = preview.rows.filter(isChangedRow).length;
  const errorCount = filterRows(preview.rows, "error").length;

  function openImportedListings(result) {
    const importedRows = findImportedRows(preview.rows, result.rows);
    const selectedIds = filterRows(importedRows, "create").map((row) => row.listing.id);
    const hasNewDrafts = selectedIds.length > 0;
    const outcome = `${formatCount(importedRows.length, "listing")} imported`;
    playHaptic("success");
    showSnackbar(hasNewDrafts ? `${outcome}. Add photos next.` : outcome);
    navigation.popTo("MyListings", hasNewDrafts ? { status: "draft", selectedIds } : undefined);
  }

  function importFile() {
    importMutation.mutate(preview.file, { onSuccess: openImportedListings });
  }

  if (changedCount === 0) {
    return (
      <Footer note="This file has nothing to import.">
        <Button label="Choose another file" disabled={!isOnline} onPress={onChooseFile} />
      </Footer>
    );
  }
  return (
    <Footer note={errorCount > 0 && `${formatCount(errorCount, "row")} will be skipped.`}>
      <ErrorNotice error={importMutation.error} onRetry={importFile} />
      <Button
        label={`Import ${formatCount(changedCount, "listing")}`}
        disabled={!isOnline}
        busy={importMutation.isPending}
        onPress={importFile}
      />
    </Footer>
  );
}
