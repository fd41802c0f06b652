import { useIsOnline } from "../../hooks/useIsOnline";
import { useAddToCalendar } from "../../hooks/useViewingMutations";
import { Button } from "../shared/Button";

export function CalendarButton({ viewing, ...buttonProps }) {
  const isOnline = useIsOnline();
  const calendarExport = useAddToCalendar(viewing);

  return (
    <Button
      label="Add to calendar"
      icon="calendar"
      busy={calendarExport.isPending}
      disabled={!isOnline}
      onPress={() => calendarExport.mutate()}
      {...buttonProps}
    />
  );
}
