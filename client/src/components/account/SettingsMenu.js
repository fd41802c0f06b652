import { useNavigation } from "@react-navigation/native";
import { ListGroup } from "../shared/ListGroup";
import { ListRow } from "../shared/ListRow";
import { PhoneVisibilityRow } from "./PhoneVisibilityRow";
import { UnitsRow } from "./UnitsRow";

export function SettingsMenu() {
  const { navigate } = useNavigation();

  return (
    <ListGroup>
      <PhoneVisibilityRow />
      <ListRow
        icon="mail"
        title="Notification settings"
        onPress={() => navigate("NotificationSettings")}
      />
      <UnitsRow />
      <ListRow icon="lock" title="Password and devices" onPress={() => navigate("Security")} />
      <ListRow icon="slash" title="Blocked people" onPress={() => navigate("BlockedPeople")} />
      <ListRow icon="info" title="Help and legal" onPress={() => navigate("Help")} />
    </ListGroup>
  );
}
