import { useState } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button } from "../shared/Button";
import { ReasonSheet } from "./ReasonSheet";

/** A button that opens a `ReasonSheet`, which receives the other props. */
export function SanctionButton({ icon, form, ...sheetProps }) {
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        variant="secondaryDanger"
        icon={icon}
        label={form.title}
        disabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
      <ReasonSheet
        {...sheetProps}
        visible={isSheetVisible}
        form={form}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
