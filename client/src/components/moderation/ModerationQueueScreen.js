import { useState } from "react";
import { useModerationCounts, useModerationQueue } from "../../hooks/useModeration";
import { ENUMS } from "../../services/api/constants";
import { EmptyState } from "../shared/EmptyState";
import { IconButton } from "../shared/IconButton";
import { PaginatedList } from "../shared/PaginatedList";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SegmentedControl } from "../shared/SegmentedControl";
import { ModeratorScreen } from "./ModeratorScreen";
import { QueueCard } from "./QueueCard";

const QUEUE_TEXTS = {
  listing: {
    label: "Listings",
    emptyTitle: "No listings to review",
    emptyMessage: "New and edited listings appear here, except your own.",
  },
  check: {
    label: "Checks",
    emptyTitle: "No checks to review",
    emptyMessage: "Documents sent for a background check appear here.",
  },
  report: {
    label: "Reports",
    emptyTitle: "No open reports",
    emptyMessage: "Listings, people and messages that members report appear here.",
  },
};

const renderItem = ({ item }) => <QueueCard item={item} />;

export function ModerationQueueScreen({ navigation }) {
  const [itemType, setItemType] = useState("listing");
  const countsQuery = useModerationCounts();
  const queueQuery = useModerationQueue(itemType);
  const { emptyTitle, emptyMessage } = QUEUE_TEXTS[itemType];

  const refetchQueue = () => Promise.all([queueQuery.refetch(), countsQuery.refetch()]);

  const options = ENUMS.QueueItemType.map((value) => {
    const { label } = QUEUE_TEXTS[value];
    const itemCount = countsQuery.data?.[value];
    return { value, label: itemCount ? `${label} · ${itemCount}` : label };
  });

  const header = (
    <ScreenHeader
      title="Moderation queue"
      iconActions={
        <IconButton
          icon="user-x"
          label="Suspended accounts"
          onPress={() => navigation.navigate("SuspendedAccounts")}
        />
      }
    >
      <SegmentedControl
        accessibilityLabel="Queue"
        options={options}
        value={itemType}
        onChange={setItemType}
      />
    </ScreenHeader>
  );

  return (
    <ModeratorScreen header={header}>
      <PaginatedList
        key={itemType}
        query={queueQuery}
        onRefresh={refetchQueue}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="check"
            tone="success"
            title={emptyTitle}
            message={emptyMessage}
            actionLabel="Check again"
            onAction={refetchQueue}
          />
        }
      />
    </ModeratorScreen>
  );
}
