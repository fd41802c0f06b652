import { isViewingOpen } from "./viewingTiming";

const SECTIONS_BY_ROLE = {
  seeker: [
    { kind: "accepted", title: "Upcoming" },
    { kind: "pending", title: "Waiting for a reply" },
    { kind: "closed", title: "Past" },
  ],
  provider: [
    { kind: "pending", title: "Needs your answer" },
    { kind: "accepted", title: "Upcoming" },
    { kind: "closed", title: "Past" },
  ],
};

function getSectionKind(viewing) {
  return isViewingOpen(viewing) ? viewing.status : "closed";
}

/** Groups requests into list rows: each section's heading, and then its requests. */
export function buildViewingRows(viewings, role) {
  // A request whose status changed between two page loads arrives twice. The later copy is newer.
  const uniqueViewings = [...new Map(viewings.map((viewing) => [viewing.id, viewing])).values()];

  return SECTIONS_BY_ROLE[role].flatMap(({ kind, title }) => {
    const rows = uniqueViewings
      .filter((viewing) => getSectionKind(viewing) === kind)
      .map((viewing) => ({ id: viewing.id, kind, viewing }));
    return rows.length > 0 ? [{ id: kind, kind: "heading", title }, ...rows] : [];
  });
}
