import { useSuspendedAccounts } from "../../hooks/useModeration";
import { formatRelativeTime } from "../../utils/dates";
import { Avatar } from "../shared/Avatar";
import { EmptyState } from "../shared/EmptyState";
import { ListGroup } from "../shared/ListGroup";
import { ListRow } from "../shared/ListRow";
import { PaginatedList } from "../shared/PaginatedList";
import { ScreenHeader } from "../shared/ScreenHeader";
import { ModeratorScreen } from "./ModeratorScreen";
import { useReviewNavigation } from "./useReviewNavigation";

export function SuspendedAccountsScreen() {
  const query = useSuspendedAccounts();
  const { openReview } = useReviewNavigation("user");

  function renderItem({ item: { id, displayName, suspendedAt } }) {
    return (
      <ListGroup>
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={`Suspended ${formatRelativeTime(suspendedAt)}`}
          onPress={() => openReview(id)}
        />
      </ListGroup>
    );
  }

  return (
    <ModeratorScreen header={<ScreenHeader title="Suspended accounts" />}>
      <PaginatedList
        query={query}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="user-x"
            title="No suspended accounts"
            message="Suspend an account from a report or a listing review, and restore it here."
          />
        }
      />
    </ModeratorScreen>
  );
}
