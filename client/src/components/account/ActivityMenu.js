import { useNavigation } from "@react-navigation/native";
import { useIsModerator, useModerationCounts } from "../../hooks/useModeration";
import { useUnreadNotificationCount } from "../../hooks/useNotifications";
import { useScreeningProfile } from "../../hooks/useScreening";
import { Badge } from "../shared/Badge";
import { CountBadge } from "../shared/CountBadge";
import { ListGroup } from "../shared/ListGroup";
import { ListRow } from "../shared/ListRow";

export function ActivityMenu() {
  const navigation = useNavigation();
  const isModerator = useIsModerator();
  const unreadCount = useUnreadNotificationCount();

  return (
    <ListGroup>
      <ListRow
        icon="shield"
        title="Screening profile"
        trailing={<ScreeningBadge />}
        onPress={() => navigation.navigate("ScreeningProfile")}
      />
      {isModerator && (
        <ListRow
          icon="check-square"
          title="Moderation queue"
          trailing={<QueueBadge />}
          onPress={() => navigation.navigate("ModerationQueue")}
        />
      )}
      <ListRow
        icon="bell"
        title="Notifications"
        trailing={<CountBadge count={unreadCount} />}
        onPress={() => navigation.navigate("Notifications")}
      />
    </ListGroup>
  );
}

function ScreeningBadge() {
  const { data: screeningProfile } = useScreeningProfile();
  if (!screeningProfile) return null;
  return screeningProfile.complete ? (
    <Badge label="Complete" tone="success" />
  ) : (
    <Badge label="To do" />
  );
}

function QueueBadge() {
  const { data: counts } = useModerationCounts();
  return counts?.total > 0 ? <Badge label={String(counts.total)} tone="warning" /> : null;
}
