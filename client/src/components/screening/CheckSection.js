import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme";
import { CHECK_STATUSES } from "../../utils/viewingLabels";
import { Button } from "../shared/Button";
import { Notice } from "../shared/Notice";
import { SectionHeading } from "./SectionHeading";

const TEXTS_BY_STATUS = {
  not_started: {
    label: "Not started",
    message: "Optional. A Floorlark moderator reviews one document that shows who you are.",
    actionLabel: "Start background check",
  },
  submitted: {
    label: "In review",
    message: "A moderator is reviewing your document. We'll let you know the result.",
  },
  passed: {
    label: "Passed",
    message: "A moderator reviewed your document. Providers see the result, never the document.",
  },
  failed: {
    label: "Not passed",
    message: "A moderator couldn't accept your document. Only you see the reason.",
    actionLabel: "Send another document",
  },
};

export function CheckSection({ screening }) {
  const navigation = useNavigation();
  const { check, checkStatus } = screening;
  const { label, message, actionLabel } = TEXTS_BY_STATUS[checkStatus];

  return (
    <View style={styles.section}>
      <SectionHeading
        title="Background check"
        badge={{ ...CHECK_STATUSES[checkStatus], label }}
        message={message}
      />
      {check?.note ? <Notice title="Reason" message={check.note} /> : null}
      {actionLabel ? (
        <Button
          variant="secondary"
          icon="shield"
          label={actionLabel}
          onPress={() => navigation.navigate("BackgroundCheck")}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
