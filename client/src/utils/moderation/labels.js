export const AUDIT_ACTIONS = {
  listing_verified: { label: "Verified", icon: "check", tone: "success" },
  listing_rejected: { label: "Rejected", icon: "x", tone: "error" },
  listing_taken_down: { label: "Taken down", icon: "eye-off", tone: "error" },
  check_passed: { label: "Passed", icon: "check", tone: "success" },
  check_failed: { label: "Failed", icon: "x", tone: "error" },
  document_opened: { label: "Document opened", icon: "eye", tone: "neutral" },
  report_upheld: { label: "Upheld", icon: "flag", tone: "error" },
  report_dismissed: { label: "Dismissed", icon: "check", tone: "neutral" },
  account_suspended: { label: "Suspended", icon: "user-x", tone: "error" },
  account_restored: { label: "Restored", icon: "user-check", tone: "success" },
};

export const ACCOUNT_STATUS_BADGES = {
  active: { label: "Active", tone: "success" },
  suspended: { label: "Suspended", tone: "error" },
  deleted: { label: "Deleted", tone: "neutral" },
};

export const DOCUMENT_TYPE_LABELS = {
  "application/pdf": "PDF document",
  "image/jpeg": "Photo of a document",
  "image/png": "Photo of a document",
};
