import { useNavigation } from "@react-navigation/native";
import { useAuth } from "../../context/AuthContext";
import { useProfileSetting } from "../../hooks/useAccount";
import { useIsOnline } from "../../hooks/useIsOnline";
import { ListRow } from "../shared/ListRow";
import { SwitchRow } from "../shared/SwitchRow";

export function PhoneVisibilityRow() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { profile } = useAuth();
  const [isShown, setIsShown] = useProfileSetting(profile.showPhone, (showPhone) => ({
    showPhone,
  }));

  if (!profile.phone) {
    return (
      <ListRow
        icon="phone"
        title="Add a phone number"
        onPress={() => navigation.navigate("EditProfile")}
      />
    );
  }
  return (
    <SwitchRow
      icon="phone"
      label="Show my phone number"
      hint={profile.formattedPhone}
      value={isShown}
      onChange={setIsShown}
      disabled={!isOnline}
    />
  );
}
