function preventLineBreaks(text) {
  return text.replace(/ /g, "\u00a0");
}

/** Summarizes a provider's listing counts by status: "8 verified · 2 pending · 1 needs a fix". */
export function describeListingCounts({ verified, pending, rejected, draft }) {
  const parts = [
    verified > 0 && `${verified} verified`,
    pending > 0 && `${pending} pending`,
    rejected > 0 && `${rejected} ${rejected === 1 ? "needs" : "need"} a fix`,
  ].filter(Boolean);

  if (parts.length > 0) return parts.map(preventLineBreaks).join(" · ");
  if (draft > 0) return `${draft} ${draft === 1 ? "draft" : "drafts"} to finish`;
  return "List an office, desk or studio";
}
