import { StyleSheet, View } from "react-native";
import { useAuth } from "../../context/AuthContext";
import { useInitialEditorState } from "../../hooks/useInitialEditorState";
import { colors, radius, sizes, spacing } from "../../theme/theme";
import { EmptyState } from "../shared/EmptyState";
import { QueryContent } from "../shared/QueryContent";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SignedOutState } from "../shared/SignedOutState";
import { Skeleton } from "../shared/Skeleton";
import { SkeletonGroup } from "../shared/SkeletonGroup";
import { ListingEditor } from "./ListingEditor";

const SKELETON_ROW_COUNT = 4;

export function ListingEditorScreen({ route }) {
  const listingId = route.params?.listingId;
  const { isSignedIn } = useAuth();
  const title = listingId ? "Edit listing" : "New listing";

  if (isSignedIn) return <EditorLoader listingId={listingId} title={title} />;
  return (
    <EditorFrame title={title}>
      <SignedOutState
        icon="briefcase"
        title="List your space"
        message="Sign in to offer an office, a desk or a studio."
      />
    </EditorFrame>
  );
}

function EditorLoader({ listingId, title }) {
  const query = useInitialEditorState(listingId);
  if (!query.data) {
    return (
      <EditorFrame title={title}>
        <QueryContent query={query} skeleton={<EditorSkeleton />} />
      </EditorFrame>
    );
  }

  const { listing, backup } = query.data;
  if (listing && !listing.allowedActions.includes("edit")) {
    return (
      <EditorFrame title={title}>
        <EmptyState
          icon="lock"
          title="This isn't your listing"
          message="Only the account that listed a space can edit it."
        />
      </EditorFrame>
    );
  }
  return <ListingEditor title={listing?.title ?? title} initialListing={listing} backup={backup} />;
}

function EditorFrame({ title, children }) {
  return (
    <Screen backgroundColor={colors.card}>
      <ScreenHeader variant="close" title={title} />
      {children}
    </Screen>
  );
}

function EditorSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="60%" height={28} />
      <Skeleton width="80%" />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton width={sizes.control} height={sizes.control} borderRadius={radius.full} />
          <Skeleton width="70%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.gutter },
  skeletonRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
