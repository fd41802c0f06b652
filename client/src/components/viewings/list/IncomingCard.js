import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { formatCountdown } from "../../../utils/viewingTiming";
import { Badge } from "../../shared/Badge";
import { ButtonRow } from "../../shared/ButtonRow";
import { Card } from "../../shared/Card";
import { AcceptButton } from "../AcceptButton";
import { DeclineButton } from "../DeclineButton";
import { PartyRow } from "../PartyRow";
import { RequestMessage } from "../RequestMessage";
import { ScreeningPanel } from "../ScreeningPanel";
import { SlotOptions } from "../SlotOptions";
import { useSlotChoice } from "../useSlotChoice";
import { ViewingChatButton } from "../ViewingChatButton";
import { RequestLink } from "./RequestLink";

/** A request that the viewer received, with everything needed to answer it. */
export function IncomingCard({ viewing }) {
  const now = useCurrentTime();
  const slotChoice = useSlotChoice(viewing);

  return (
    <Card tone="warning">
      <RequestLink viewing={viewing}>
        <PartyRow
          name={viewing.seeker.firstName}
          subtitle={`Team of ${viewing.teamSize} · ${viewing.listing.title}`}
          badge={<Badge tone="warning" label={`${formatCountdown(viewing.closesAt, now)} left`} />}
        />
        <RequestMessage viewing={viewing} />
      </RequestLink>
      <ScreeningPanel viewing={viewing} />
      <SlotOptions {...slotChoice} />
      <AcceptButton viewing={viewing} slot={slotChoice.selectedSlot} />
      <ButtonRow>
        <DeclineButton viewing={viewing} compact />
        <ViewingChatButton viewing={viewing} label="Open chat" />
      </ButtonRow>
    </Card>
  );
}
