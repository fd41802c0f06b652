import { StyleSheet, View } from "react-native";
import { ENUMS } from "../../services/api/constants";
import { spacing } from "../../theme/theme";
import { REPORT_REASONS } from "../../utils/reportLabels";
import { Field } from "../shared/Field";
import { OptionRow } from "../shared/OptionRow";

export function ReportReasonField({ label, value, onChange, error }) {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {ENUMS.ReportReason.map((reason) => (
          <OptionRow
            key={reason}
            {...REPORT_REASONS[reason]}
            selected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
