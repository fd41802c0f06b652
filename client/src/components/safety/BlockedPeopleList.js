import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useBlockedUsers } from "../../hooks/useSafety";
import { colors } from "../../theme/theme";
import { formatRelativeTime } from "../../utils/dates";
import { AppText } from "../shared/AppText";
import { Avatar } from "../shared/Avatar";
import { Button } from "../shared/Button";
import { Card } from "../shared/Card";
import { EmptyState } from "../shared/EmptyState";
import { PaginatedList } from "../shared/PaginatedList";
import { useBlockUser } from "./useBlockUser";

export function BlockedPeopleList() {
  const query = useBlockedUsers();

  return (
    <PaginatedList
      query={query}
      renderItem={({ item }) => <BlockedPersonCard person={item} />}
      empty={
        <EmptyState
          icon="slash"
          title="You haven't blocked anyone"
          message="To stop someone's messages and viewing requests, block them from the menu in your chat."
        />
      }
    />
  );
}

function BlockedPersonCard({ person: { id, firstName, blockedAt } }) {
  const isOnline = useIsOnline();
  const { confirmUnblock } = useBlockUser();

  return (
    <Card style={styles.card}>
      <Avatar name={firstName} />
      <View style={styles.text}>
        <AppText variant="subheading" numberOfLines={1}>
          {firstName}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          Blocked {formatRelativeTime(blockedAt)}
        </AppText>
      </View>
      <Button
        compact
        variant="secondary"
        label="Unblock"
        accessibilityLabel={`Unblock ${firstName}`}
        disabled={!isOnline}
        onPress={() => confirmUnblock({ id, name: firstName })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
