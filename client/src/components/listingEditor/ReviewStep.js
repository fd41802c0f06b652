import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { toPreviewListing } from "../../services/listingForm/formValues";
import { colors, radius, spacing } from "../../theme/theme";
import { ListingContent } from "../listingDetail/ListingContent";
import { AppText } from "../shared/AppText";
import { Notice } from "../shared/Notice";
import { StepChecklist } from "./StepChecklist";

export function ReviewStep({ form, listing }) {
  const formatters = useFormatters();
  const preview = toPreviewListing(form.values, form.place, formatters);
  const isComplete = Object.keys(form.submitErrors).length === 0;

  return (
    <>
      <StatusNotice listing={listing} />
      <StepChecklist form={form} preview={preview} />
      {isComplete && (
        <>
          <AppText role="heading" variant="heading" style={styles.previewHeading}>
            Preview
          </AppText>
          <View style={styles.preview}>
            <ListingContent listing={preview} />
          </View>
        </>
      )}
    </>
  );
}

function StatusNotice({ listing }) {
  if (listing?.status === "rejected") {
    return (
      <Notice
        tone="error"
        icon="alert-circle"
        title="Why it was rejected"
        message={listing.rejectReason}
      />
    );
  }
  const message =
    listing?.status === "verified"
      ? "This listing is in Browse. A new title, description, price, address or photo sends it back to review."
      : "A moderator checks every listing before it appears in Browse.";
  return <Notice icon="shield" message={message} />;
}

const styles = StyleSheet.create({
  previewHeading: { marginTop: spacing.sm },
  preview: {
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
});
