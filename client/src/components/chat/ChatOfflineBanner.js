import { useFormatters } from "../../context/FormattersContext";
import { OfflineBanner } from "../shared/OfflineBanner";

/** The offline banner, with the number of `unsentMessages` that wait for a connection. */
export function ChatOfflineBanner({ unsentMessages }) {
  const { formatCount } = useFormatters();
  const queuedCount = unsentMessages.filter((message) => message.status !== "failed").length;
  const subject = queuedCount > 0 ? formatCount(queuedCount, "message", "messages") : "Messages";

  return <OfflineBanner message={`Offline. ${subject} will send when you're back.`} />;
}
