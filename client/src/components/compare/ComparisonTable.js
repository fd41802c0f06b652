import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useFormatters } from "../../context/FormattersContext";
import { spacing } from "../../theme/theme";
import { compareListings, hasComparablePrices } from "../../utils/comparison";
import { Footer } from "../shared/Footer";
import { Notice } from "../shared/Notice";
import { RequestViewingButton } from "../viewings/RequestViewingButton";
import { ColumnPhotos, ColumnTitles } from "./ColumnHeadings";
import { Columns } from "./Columns";
import { ComparisonRow } from "./ComparisonRow";

// The visible part of a third column shows that the table scrolls.
const MAX_VISIBLE_COLUMN_COUNT = 2.25;

/** One column for each listing. The footer scrolls sideways with the columns; labels stay. */
export function ComparisonTable({ listings }) {
  const { width } = useWindowDimensions();
  const rows = compareListings(listings, useFormatters());
  const tableWidth = width * Math.max(listings.length / MAX_VISIBLE_COLUMN_COUNT, 1);

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));

  return (
    <Animated.ScrollView horizontal bounces={false} onScroll={handleScroll}>
      <View style={{ width: tableWidth }}>
        <ScrollView stickyHeaderIndices={[1]} contentContainerStyle={styles.content}>
          <ColumnPhotos listings={listings} />
          <ColumnTitles listings={listings} />
          {!hasComparablePrices(listings) && (
            <Animated.View
              style={[styles.notice, { width: width - 2 * spacing.gutter }, pinnedStyle]}
            >
              <Notice
                icon="info"
                message="These prices cover different things, so none is marked as best."
              />
            </Animated.View>
          )}
          {rows.map((row) => (
            <ComparisonRow key={row.label} row={row} listings={listings} labelStyle={pinnedStyle} />
          ))}
        </ScrollView>
        <Footer>
          <Columns>
            {listings.map((listing) => (
              <RequestViewingButton
                key={listing.id}
                listing={listing}
                compact
                icon={null}
                accessibilityHint={listing.title}
              />
            ))}
          </Columns>
        </Footer>
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter },
  notice: { marginTop: spacing.md, marginBottom: spacing.xs },
});
