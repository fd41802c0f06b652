import { useState } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { TextButton } from "../shared/TextButton";
import { ListingSection } from "./ListingSection";

const COLLAPSED_LINE_COUNT = 4;
// More than fits in COLLAPSED_LINE_COUNT lines on the widest phone.
const COLLAPSIBLE_LENGTH = 240;

export function DescriptionSection({ description }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!description) return null;
  const isCollapsible = description.length > COLLAPSIBLE_LENGTH;
  const isCollapsed = isCollapsible && !isExpanded;

  return (
    <ListingSection>
      <AppText
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        style={styles.description}
      >
        {isCollapsed ? description.replace(/\s+/g, " ") : description}
      </AppText>
      {isCollapsible && (
        <TextButton
          label={isExpanded ? "Show less" : "Read more"}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </ListingSection>
  );
}

const styles = StyleSheet.create({
  description: { lineHeight: 24 },
  // The button's touch target already provides the spacing around its label.
  toggle: { alignSelf: "flex-start", marginVertical: -spacing.md },
});
