import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "../../theme/theme";
import { CallButton } from "../chat/CallButton";
import { ChatButton } from "../chat/ChatButton";
import { Banner } from "../shared/Banner";
import { OfflineBanner } from "../shared/OfflineBanner";
import { Screen } from "../shared/Screen";
import { DetailFooter } from "./DetailFooter";
import { DetailTopBar, TOP_BAR_HEIGHT } from "./DetailTopBar";
import { ListingContent } from "./ListingContent";
import { CAROUSEL_ASPECT_RATIO } from "./PhotoCarousel";
import { SafetyLinks } from "./SafetyLinks";

/** A listing with the viewer's actions. With `detailsFallback`, `listing` is only a card's data. */
export function ListingDetailView({ listing, detailsFallback }) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isPastPhoto, setIsPastPhoto] = useState(false);
  const photoEndOffset = width / CAROUSEL_ASPECT_RATIO - insets.top - TOP_BAR_HEIGHT;

  const providerActions = listing.allowedActions.includes("chat") && (
    <>
      <ChatButton listing={listing} style={styles.providerAction} />
      <CallButton listing={listing} style={styles.providerAction} />
    </>
  );

  return (
    <Screen backgroundColor={colors.card} statusBarStyle={isPastPhoto ? "dark" : "light"}>
      <DetailTopBar listing={listing} isOpaque={isPastPhoto} />
      <ScrollView
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsPastPhoto(nativeEvent.contentOffset.y > photoEndOffset)}
      >
        <ListingContent
          listing={listing}
          providerActions={providerActions}
          detailsFallback={detailsFallback}
        />
        <SafetyLinks listing={listing} />
      </ScrollView>
      {listing.status !== "verified" && (
        <Banner icon="eye-off" message="This listing isn't shown in Browse." />
      )}
      <OfflineBanner message="Offline. Reconnect to send requests." />
      <DetailFooter listing={listing} isPartial={Boolean(detailsFallback)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  providerAction: { flexGrow: 1 },
});
