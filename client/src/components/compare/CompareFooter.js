import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme/theme";
import { MIN_COMPARED_COUNT } from "../../utils/comparison";
import { flattenPages } from "../../utils/pagination";
import { Button } from "../shared/Button";
import { Footer } from "../shared/Footer";
import { ComparePickerSheet } from "./ComparePickerSheet";

/** The Saved tab's Compare button, shown once enough saved listings are available. */
export function CompareFooter({ favouritesQuery }) {
  const navigation = useNavigation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const cards = flattenPages(favouritesQuery.data).flatMap(({ card }) => card ?? []);
  if (cards.length < MIN_COMPARED_COUNT) return null;

  function openComparison(listingIds) {
    setIsPickerVisible(false);
    navigation.navigate("Compare", { listingIds });
  }

  function startComparison() {
    const hasChoice = cards.length > MIN_COMPARED_COUNT || favouritesQuery.hasNextPage;
    if (hasChoice) setIsPickerVisible(true);
    else openComparison(cards.map(({ id }) => id));
  }

  return (
    <Footer style={styles.footer}>
      <Button label="Compare spaces" icon="columns" onPress={startComparison} />
      <ComparePickerSheet
        visible={isPickerVisible}
        cards={cards}
        favouritesQuery={favouritesQuery}
        onCompare={openComparison}
        onClose={() => setIsPickerVisible(false)}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  // The tab bar below already covers the bottom inset.
  footer: { paddingBottom: spacing.md },
});
