import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useRateViewing } from "../../hooks/useViewingMutations";
import { LIMITS } from "../../services/api/constants";
import { colors, sizes, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Button } from "../shared/Button";
import { Touchable } from "../shared/Touchable";

const MAX_RATING = LIMITS.ViewingRatingInput.rating.maximum;
const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

/** Rates the provider. A rating is final, so choosing stars and sending are separate steps. */
export function ViewingRating({ viewing }) {
  const isOnline = useIsOnline();
  const submission = useRateViewing(viewing);
  const [selectedRating, setSelectedRating] = useState(0);
  const question = `How was your viewing with ${viewing.provider.firstName}?`;

  return (
    <View style={styles.rating}>
      <AppText variant="label" align="center">
        {question}
      </AppText>
      <View role="radiogroup" aria-label={question} style={styles.stars}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === selectedRating}
            accessibilityLabel={`${rating} out of ${MAX_RATING}`}
            onPress={() => setSelectedRating(rating)}
            style={styles.target}
          >
            <Star isFilled={rating <= selectedRating} />
          </Touchable>
        ))}
      </View>
      {selectedRating > 0 && (
        <Button
          compact
          label="Send rating"
          busy={submission.isPending}
          disabled={!isOnline}
          onPress={() => submission.mutate(selectedRating)}
        />
      )}
    </View>
  );
}

// Feather has no filled star.
function Star({ isFilled }) {
  return (
    <AppText
      aria-hidden
      allowFontScaling={false}
      color={isFilled ? colors.rating : colors.inputBorder}
      style={styles.star}
    >
      {isFilled ? "★" : "☆"}
    </AppText>
  );
}

const styles = StyleSheet.create({
  rating: { gap: spacing.xs },
  stars: { flexDirection: "row", justifyContent: "center" },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  star: { fontSize: 30, lineHeight: 36 },
});
