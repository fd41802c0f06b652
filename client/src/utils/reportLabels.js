export const REPORT_REASONS = {
  scam: { label: "Scam or fraud", hint: "Asks for money up front, or isn't real" },
  spam: { label: "Spam", hint: "Ads, duplicates or unrelated offers" },
  abuse: { label: "Abuse or harassment", hint: "Threats, insults or discrimination" },
  inaccurate: { label: "Inaccurate information", hint: "Details that are wrong or misleading" },
  other: { label: "Something else", hint: "Tell us more below" },
};

export const REPORT_TARGETS = {
  listing: { noun: "listing", icon: "home" },
  user: { noun: "person", icon: "user" },
  message: { noun: "message", icon: "message-circle" },
};
