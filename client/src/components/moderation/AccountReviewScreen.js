import { StyleSheet, View } from "react-native";
import { useConfirm } from "../../context/ConfirmContext";
import { useFormatters } from "../../context/FormattersContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useModerationAction } from "../../hooks/useModeration";
import { spacing } from "../../theme/theme";
import { formatDay } from "../../utils/dates";
import { ACCOUNT_STATUS_BADGES } from "../../utils/moderation/labels";
import { SUSPENSION_FORM } from "../../utils/moderation/reasonForms";
import { AppText } from "../shared/AppText";
import { Avatar } from "../shared/Avatar";
import { Badge } from "../shared/Badge";
import { Button } from "../shared/Button";
import { ErrorNotice } from "../shared/ErrorNotice";
import { Footer } from "../shared/Footer";
import { ListGroup } from "../shared/ListGroup";
import { ListRow } from "../shared/ListRow";
import { ScreenScrollView } from "../shared/ScreenScrollView";
import { HistoryCard } from "./HistoryCard";
import { ReviewScreen } from "./ReviewScreen";
import { SanctionButton } from "./SanctionButton";
import { useReviewNavigation } from "./useReviewNavigation";

const NO_ACTION_NOTES = {
  active: "A moderator's account can't be suspended here.",
  deleted: "This account was deleted.",
};

export function AccountReviewScreen({ route }) {
  return (
    <ReviewScreen title="Review account" itemType="user" id={route.params.userId}>
      {(review) => <AccountReview review={review} />}
    </ReviewScreen>
  );
}

function AccountReview({ review: { account, history, allowedActions } }) {
  const { formatNumber } = useFormatters();
  const { finishDecision } = useReviewNavigation("user");

  return (
    <>
      <ScreenScrollView>
        <View style={styles.identity}>
          <Avatar name={account.status === "deleted" ? null : account.displayName} size={72} />
          <AppText role="heading" variant="title" align="center">
            {account.displayName}
          </AppText>
          <Badge {...ACCOUNT_STATUS_BADGES[account.status]} style={styles.badge} />
        </View>
        <ListGroup>
          <ListRow icon="calendar" title="Joined" value={formatDay(account.createdAt)} />
          <ListRow
            icon="mail"
            title="Email"
            value={account.emailConfirmed ? "Confirmed" : "Not confirmed"}
          />
          <ListRow
            icon="home"
            title="Verified listings"
            value={formatNumber(account.verifiedListingCount)}
          />
          <ListRow icon="flag" title="Open reports" value={formatNumber(account.openReportCount)} />
          <ListRow
            icon="alert-triangle"
            title="Upheld reports"
            value={formatNumber(account.upheldReportCount)}
          />
        </ListGroup>
        <HistoryCard history={history} />
      </ScreenScrollView>
      <Footer note={allowedActions.length === 0 && NO_ACTION_NOTES[account.status]}>
        {allowedActions.includes("suspend") && (
          <SanctionButton
            icon="user-x"
            form={SUSPENSION_FORM}
            action="suspend"
            item={account}
            onSuccess={() => finishDecision("Account suspended")}
          />
        )}
        {allowedActions.includes("restore") && (
          <RestoreButton account={account} onSuccess={() => finishDecision("Account restored")} />
        )}
      </Footer>
    </>
  );
}

function RestoreButton({ account, onSuccess }) {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const restoration = useModerationAction("restore");

  async function confirmRestoration() {
    const isConfirmed = await confirm({
      title: `Restore ${account.displayName}?`,
      message: "They can sign in again, and their verified listings return to Browse.",
      confirmLabel: "Restore",
    });
    if (isConfirmed) restoration.mutate(account, { onSuccess });
  }

  return (
    <>
      <ErrorNotice error={restoration.error} />
      <Button
        icon="user-check"
        label="Restore account"
        busy={restoration.isPending}
        disabled={!isOnline}
        onPress={confirmRestoration}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.sm },
  badge: { alignSelf: "center" },
});
