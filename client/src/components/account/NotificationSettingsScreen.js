import { StyleSheet, View } from "react-native";
import { useAuth } from "../../context/AuthContext";
import { useProfileSetting } from "../../hooks/useAccount";
import { useIsOnline } from "../../hooks/useIsOnline";
import { ENUMS } from "../../services/api/constants";
import { colors, spacing } from "../../theme/theme";
import { ConfirmEmailNotice } from "../auth/ConfirmEmailNotice";
import { AppText } from "../shared/AppText";
import { ListGroup } from "../shared/ListGroup";
import { OfflineBanner } from "../shared/OfflineBanner";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { ScreenScrollView } from "../shared/ScreenScrollView";
import { SwitchRow } from "../shared/SwitchRow";

const ROWS_BY_CATEGORY = {
  viewings: { icon: "calendar", label: "Viewings", hint: "Requests, answers and reminders" },
  messages: { icon: "message-circle", label: "Messages", hint: "When a message stays unread" },
  listings: { icon: "briefcase", label: "Listings and checks", hint: "When a moderator decides" },
  savedSearches: { icon: "search", label: "Saved searches", hint: "New matches, at most daily" },
};

export function NotificationSettingsScreen() {
  const { email } = useAuth().profile;

  return (
    <Screen>
      <ScreenHeader title="Notification settings" />
      <OfflineBanner message="Offline. Reconnect to change settings." />
      <ScreenScrollView>
        <ConfirmEmailNotice />
        <View style={styles.intro}>
          <AppText role="heading" variant="subheading">
            Email me about
          </AppText>
          <AppText variant="bodySmall" color={colors.textSecondary}>
            Emails go to {email}. Updates always appear in the app too.
          </AppText>
        </View>
        <ListGroup>
          {ENUMS.NotificationCategory.map((category) => (
            <CategoryRow key={category} category={category} />
          ))}
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

function CategoryRow({ category }) {
  const isOnline = useIsOnline();
  const { notificationSettings } = useAuth().profile;
  const [isOn, setIsOn] = useProfileSetting(notificationSettings[category], (value) => ({
    notificationSettings: { [category]: value },
  }));

  return (
    <SwitchRow
      {...ROWS_BY_CATEGORY[category]}
      value={isOn}
      onChange={setIsOn}
      disabled={!isOnline}
    />
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs },
});
