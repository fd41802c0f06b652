import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LIMITS } from "../../../services/api/constants";
import { spacing } from "../../../theme/theme";
import { FullSheet } from "../../shared/FullSheet";
import { SearchField } from "../../shared/SearchField";
import { SheetScrollView } from "../../shared/SheetScrollView";

/** A sheet with a fixed `SearchField` above scrolling rows. Other props go to the field. */
export function LookupSheet({ visible, onClose, title, children, ...fieldProps }) {
  const insets = useSafeAreaInsets();

  return (
    <FullSheet visible={visible} onClose={onClose} title={title}>
      <SearchField maxLength={LIMITS.PlaceQuery.maxLength} style={styles.field} {...fieldProps} />
      <SheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}>
        {children}
      </SheetScrollView>
    </FullSheet>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginTop: spacing.md, marginBottom: spacing.xs },
});
