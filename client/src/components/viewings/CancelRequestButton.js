import { useConfirm } from "../../context/ConfirmContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useCancelViewing } from "../../hooks/useViewingMutations";
import { colors } from "../../theme/theme";
import { TextButton } from "../shared/TextButton";

/** Cancels the seeker's pending request, after a confirmation. */
export function CancelRequestButton({ viewing }) {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const cancellation = useCancelViewing(viewing);

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: "Cancel this request?",
      message: `${viewing.provider.firstName} won't be able to accept it. You can send a new one later.`,
      confirmLabel: "Yes, cancel it",
      cancelLabel: "Keep request",
      destructive: true,
    });
    if (isConfirmed) cancellation.mutate();
  }

  return (
    <TextButton
      label="Cancel request"
      color={colors.error}
      disabled={!isOnline || cancellation.isPending}
      onPress={confirmCancellation}
    />
  );
}
