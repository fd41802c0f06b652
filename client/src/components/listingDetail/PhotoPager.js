import { FlatList } from "react-native-gesture-handler";

/** Full-width pages, one for each photo. Only the visible page and its neighbors load. */
export function PhotoPager({ photos, pageWidth, renderPhoto, onIndexChange, ...listProps }) {
  function handleScroll({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
    onIndexChange(Math.min(Math.max(index, 0), photos.length - 1));
  }

  return (
    <FlatList
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={photos}
      // Keyed by position, so that the cover from a search result stays mounted when the rest load.
      keyExtractor={(_photo, index) => String(index)}
      renderItem={({ item, index }) => renderPhoto(item, index)}
      getItemLayout={(_photos, index) => ({ index, length: pageWidth, offset: pageWidth * index })}
      initialNumToRender={1}
      windowSize={3}
      scrollEventThrottle={50}
      onScroll={handleScroll}
      {...listProps}
    />
  );
}
