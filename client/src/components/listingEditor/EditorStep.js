import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { LIMITS } from "../../services/api/constants";
import { STEPS } from "../../services/listingForm/formSteps";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { FormScrollView } from "../shared/FormScrollView";
import { Notice } from "../shared/Notice";
import { LocationStep } from "./LocationStep";
import { PhotosStep } from "./PhotosStep";
import { ReviewStep } from "./ReviewStep";
import { SpaceStep } from "./SpaceStep";
import { TermsStep } from "./TermsStep";

const STEP_VIEWS = {
  space: {
    Content: SpaceStep,
    title: "Describe your space",
    hint: "What it is, and what it's like to work there.",
  },
  location: {
    Content: LocationStep,
    title: "Where is it?",
    hint: "People search by city, by distance and on the map.",
  },
  terms: {
    Content: TermsStep,
    title: "Price and amenities",
    hint: "What it costs, and what comes with it.",
  },
  photos: {
    Content: PhotosStep,
    title: "Add photos",
    hint: `Up to ${LIMITS.ListingPhotoIds.maxItems}. Tap a photo to move or remove it.`,
  },
  review: {
    Content: ReviewStep,
    title: "Review your listing",
    hint: "Tap a section to change it.",
  },
};

/** The scrolling content of the form's current step. */
export function EditorStep({ form, listing, backup }) {
  const { step, history } = form.steps;
  const { Content, title, hint } = STEP_VIEWS[step];
  const position = `Step ${STEPS.indexOf(step) + 1} of ${STEPS.length}`;
  const isRestoredStep = history === backup?.stepHistory;
  useAnnouncement(`${position}: ${title}`);

  return (
    <FormScrollView>
      <View>
        <AppText variant="caption" color={colors.textSecondary}>
          {position}
        </AppText>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="bodySmall" color={colors.textSecondary} style={styles.hint}>
          {hint}
        </AppText>
      </View>
      {isRestoredStep && (
        <Notice tone="primary" icon="rotate-ccw" message="We kept your unsaved changes." />
      )}
      <Content form={form} listing={listing} />
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.xs },
});
