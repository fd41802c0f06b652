import { useMutation } from "@tanstack/react-query";
import { useDevice } from "../../context/DeviceContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { LIMITS } from "../../services/api/constants";
import { MINUTE_MS } from "../../utils/dates";
import { getErrorMessage } from "../../utils/errorMessages/getErrorMessage";
import { formatSlot } from "../../utils/slotFormat";
import { getOtherParty } from "../../utils/viewingLabels";
import { Button } from "../shared/Button";

function buildCalendarEvent(viewing) {
  const { title, address, city, timeZone } = viewing.listing;
  const startDate = new Date(viewing.chosenSlot);
  return {
    title: `Viewing: ${title}`,
    startDate,
    endDate: new Date(startDate.getTime() + LIMITS.ViewingSlots.durationMinutes * MINUTE_MS),
    timeZone,
    location: `${address}, ${city}`,
    notes: `With ${getOtherParty(viewing).firstName} on ${formatSlot(startDate, timeZone)}.`,
  };
}

/** Opens the system's form for a new calendar event, filled in with an accepted viewing. */
export function CalendarButton({ viewing, ...buttonProps }) {
  const { addCalendarEvent, openSettings } = useDevice();
  const showSnackbar = useSnackbar();
  const eventCreation = useMutation({
    mutationFn: () => addCalendarEvent(buildCalendarEvent(viewing)),
    onError(error) {
      const isDenied = error.code === "calendar_permission_denied";
      const settingsAction = { actionLabel: "Settings", onAction: openSettings };
      showSnackbar(getErrorMessage(error), isDenied ? settingsAction : undefined);
    },
  });

  return (
    <Button
      label="Add to calendar"
      icon="calendar"
      busy={eventCreation.isPending}
      onPress={() => eventCreation.mutate()}
      {...buttonProps}
    />
  );
}
