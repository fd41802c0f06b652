import { formatDay, formatTime } from "../../utils/dates";
import { AUDIT_ACTIONS } from "../../utils/moderation/labels";
import { FindingRow } from "./FindingRow";
import { SectionCard } from "./SectionCard";

/** An item's audit events, newest first. Renders nothing while there are none. */
export function HistoryCard({ history }) {
  if (history.length === 0) return null;

  return (
    <SectionCard title="History">
      {history.map(({ id, action, actorName, reason, createdAt }) => {
        const { label, icon, tone } = AUDIT_ACTIONS[action];
        return (
          <FindingRow
            key={id}
            icon={icon}
            tone={tone}
            title={`${label} by ${actorName}`}
            detail={`${formatDay(createdAt)}, ${formatTime(createdAt)}`}
            reason={reason}
          />
        );
      })}
    </SectionCard>
  );
}
