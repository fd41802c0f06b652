import { useAuth } from "../../context/AuthContext";
import { useConfirm } from "../../context/ConfirmContext";
import { useDeleteAccount } from "../../hooks/useAccount";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button } from "../shared/Button";
import { ErrorNotice } from "../shared/ErrorNotice";
import { Footer } from "../shared/Footer";
import { ListGroup } from "../shared/ListGroup";
import { ListRow } from "../shared/ListRow";
import { Notice } from "../shared/Notice";
import { OfflineBanner } from "../shared/OfflineBanner";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { ScreenScrollView } from "../shared/ScreenScrollView";

const CONSEQUENCES = [
  {
    icon: "user-x",
    title: "Your profile is erased",
    subtitle: "Name, email, phone, password, saved spaces, saved searches and notifications.",
  },
  {
    icon: "archive",
    title: "Your listings are archived",
    subtitle: "Their photos and descriptions are erased.",
  },
  {
    icon: "calendar",
    title: "Open viewings are cancelled",
    subtitle: "Accepted ones too. We tell the other people.",
  },
  {
    icon: "shield-off",
    title: "Your screening is erased",
    subtitle: "Both the profile and your background check documents.",
  },
  {
    icon: "message-circle",
    title: "Your messages are erased",
    subtitle: "Others see “Deleted user”. A reported message is kept until its report is resolved.",
  },
];

export function DeleteAccountScreen() {
  const { email } = useAuth().profile;
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const deletion = useDeleteAccount();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: "Delete your account for good?",
      message: `This erases your account, ${email}, right now.`,
      confirmLabel: "Delete",
      cancelLabel: "Keep account",
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <OfflineBanner message="Offline. Reconnect to delete your account." />
      <ScreenScrollView>
        <Notice
          tone="warning"
          icon="alert-triangle"
          title="This can't be undone"
          message="You can sign up again with the same email, but nothing comes back."
        />
        <ListGroup>
          {CONSEQUENCES.map((consequence) => (
            <ListRow key={consequence.title} {...consequence} />
          ))}
        </ListGroup>
      </ScreenScrollView>
      <Footer>
        <ErrorNotice error={deletion.error} onRetry={() => deletion.mutate()} />
        <Button
          variant="danger"
          label="Delete my account"
          busy={deletion.isPending}
          disabled={!isOnline}
          onPress={confirmDeletion}
        />
      </Footer>
    </Screen>
  );
}
