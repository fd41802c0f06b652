import { useState } from "react";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { colors } from "../../../theme/theme";
import { TextButton } from "../../shared/TextButton";
import { CancelRequestButton } from "../CancelRequestButton";
import { CancelViewingSheet } from "../CancelViewingSheet";

export function CancelAction({ viewing }) {
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (viewing.status === "pending") return <CancelRequestButton viewing={viewing} />;

  return (
    <>
      <TextButton
        label="Cancel viewing"
        color={colors.error}
        disabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <CancelViewingSheet
        viewing={viewing}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
