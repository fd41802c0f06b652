import { StyleSheet, View } from "react-native";
import { useDevice } from "../../context/DeviceContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { ENUMS, LIMITS } from "../../services/api/constants";
import { colors, radius, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Field } from "../shared/Field";
import { Icon } from "../shared/Icon";
import { Touchable } from "../shared/Touchable";

const { maxBytes } = LIMITS.UploadedFile;
const MAX_MEGABYTES = maxBytes / 2 ** 20;

// The server checks the format, from the file's content.
export const DOCUMENT_RULES = {
  validate(document) {
    if (!document) return "Choose a document to send.";
    return (
      document.sizeBytes <= maxBytes ||
      `This file is over ${MAX_MEGABYTES} MB. Choose a smaller one.`
    );
  },
};

/** A `LocalFile`, chosen with the platform's document picker. */
export function DocumentField({ value: document, onChange, error }) {
  const { pickDocument } = useDevice();
  const showSnackbar = useSnackbar();

  async function chooseDocument() {
    try {
      const pickedDocument = await pickDocument({ mimeTypes: ENUMS.CheckDocumentType });
      if (pickedDocument) onChange(pickedDocument);
    } catch {
      showSnackbar("That file couldn't be opened. Try again, or choose another one.");
    }
  }

  return (
    <Field label="Document" error={error}>
      <Touchable
        onPress={chooseDocument}
        style={[styles.picker, document && styles.filled, error && styles.invalid]}
      >
        <Icon name={document ? "file-text" : "upload"} size={24} color={colors.primary} />
        <View style={styles.text}>
          <AppText
            variant="subheading"
            color={document ? colors.text : colors.primary}
            numberOfLines={2}
          >
            {document?.name ?? "Choose a document"}
          </AppText>
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {document ? "Tap to replace" : `PDF, JPEG or PNG, up to ${MAX_MEGABYTES} MB`}
          </AppText>
        </View>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.primary,
  },
  filled: { borderStyle: "solid", backgroundColor: colors.primarySurface },
  invalid: { borderColor: colors.error, backgroundColor: colors.card },
  text: { flex: 1 },
});
