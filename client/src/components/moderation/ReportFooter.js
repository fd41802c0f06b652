import { useState } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useModerationAction } from "../../hooks/useModeration";
import { SUSPENSION_FORM, TAKEDOWN_FORM } from "../../utils/moderation/reasonForms";
import { ActionMenu } from "../shared/ActionMenu";
import { Button } from "../shared/Button";
import { ButtonRow } from "../shared/ButtonRow";
import { ErrorNotice } from "../shared/ErrorNotice";
import { Footer } from "../shared/Footer";
import { ReasonSheet } from "./ReasonSheet";
import { useReviewNavigation } from "./useReviewNavigation";

function listSanctions({ listing, account, allowedActions }) {
  return [
    { action: "take_down", icon: "eye-off", form: TAKEDOWN_FORM, item: listing },
    { action: "suspend", icon: "user-x", form: SUSPENSION_FORM, item: account },
  ].filter(({ action }) => allowedActions.includes(action));
}

/** Dismisses a report, or upholds it with or without a sanction. */
export function ReportFooter({ review }) {
  const isOnline = useIsOnline();
  const resolution = useModerationAction("resolve");
  const { finishDecision } = useReviewNavigation("report");
  const [openSheet, setOpenSheet] = useState(null);
  const sanctions = listSanctions(review);
  const pendingStatus = resolution.isPending ? resolution.variables.status : null;
  const closeSheet = () => setOpenSheet(null);

  function resolveReport(status) {
    resolution.mutate(
      { id: review.report.id, status },
      { onSuccess: () => finishDecision(`Report ${status}`, review.queue.nextItemId) },
    );
  }

  const menuActions = [
    ...sanctions.map(({ action, icon, form }) => ({
      label: form.title,
      icon,
      destructive: true,
      onPress: () => setOpenSheet(action),
    })),
    {
      label: "Only record it",
      hint: "It counts against the account in later reviews",
      icon: "flag",
      onPress: () => resolveReport("upheld"),
    },
  ];

  return (
    <>
      <Footer>
        <ErrorNotice
          error={resolution.error}
          onRetry={() => resolveReport(resolution.variables.status)}
        />
        <ButtonRow>
          <Button
            variant="secondary"
            label="Dismiss"
            busy={pendingStatus === "dismissed"}
            disabled={!isOnline || pendingStatus === "upheld"}
            onPress={() => resolveReport("dismissed")}
          />
          <Button
            label="Uphold"
            busy={pendingStatus === "upheld"}
            disabled={!isOnline || pendingStatus === "dismissed"}
            onPress={() => setOpenSheet("menu")}
          />
        </ButtonRow>
      </Footer>
      <ActionMenu
        visible={openSheet === "menu"}
        title="Uphold report"
        actions={menuActions}
        onClose={closeSheet}
      />
      {sanctions.map(({ action, form, item }) => (
        <ReasonSheet
          key={action}
          visible={openSheet === action}
          form={form}
          action={action}
          item={item}
          onClose={closeSheet}
          onSuccess={() => resolveReport("upheld")}
        />
      ))}
    </>
  );
}
