import { useNavigation } from "@react-navigation/native";
import { memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import { useViewingList } from "../../../hooks/useViewings";
import { spacing } from "../../../theme/theme";
import { flattenPages } from "../../../utils/pagination";
import { buildViewingRows } from "../../../utils/viewingSections";
import { AppText } from "../../shared/AppText";
import { EmptyState } from "../../shared/EmptyState";
import { PaginatedList } from "../../shared/PaginatedList";
import { ViewingSkeleton } from "../ViewingSkeleton";
import { IncomingCard } from "./IncomingCard";
import { PastCard } from "./PastCard";
import { PendingCard } from "./PendingCard";
import { UpcomingCard } from "./UpcomingCard";

const ViewingCard = memo(function ViewingCard({ viewing }) {
  if (viewing.status === "accepted") return <UpcomingCard viewing={viewing} />;
  if (viewing.status !== "pending") return <PastCard viewing={viewing} />;
  if (viewing.role === "provider") return <IncomingCard viewing={viewing} />;
  return <PendingCard viewing={viewing} />;
});

function renderRow({ item, index }) {
  if (item.kind === "heading") {
    return (
      <AppText role="heading" variant="subheading" style={index > 0 && styles.laterHeading}>
        {item.title}
      </AppText>
    );
  }
  // The key keeps a recycled cell from carrying a chosen slot or a typed reason to another request.
  return <ViewingCard key={item.id} viewing={item.viewing} />;
}

const getRowKind = (row) => row.kind;

export function ViewingList({ role }) {
  const query = useViewingList(role);
  const rows = useMemo(() => buildViewingRows(flattenPages(query.data), role), [query.data, role]);

  return (
    <PaginatedList
      query={query}
      items={rows}
      renderItem={renderRow}
      getItemType={getRowKind}
      skeleton={<ViewingSkeleton />}
      empty={<NoViewings role={role} />}
    />
  );
}

function NoViewings({ role }) {
  const navigation = useNavigation();

  if (role === "provider") {
    return (
      <EmptyState
        icon="inbox"
        title="No requests yet"
        message="When someone wants to see one of your spaces, you'll answer them here."
        actionLabel="Go to My listings"
        onAction={() => navigation.navigate("MyListings")}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar"
      title="No viewings yet"
      message="Find a space you like, then propose a few times to see it."
      actionLabel="Browse spaces"
      onAction={() => navigation.navigate("Browse")}
    />
  );
}

const styles = StyleSheet.create({
  laterHeading: { paddingTop: spacing.sm },
});
