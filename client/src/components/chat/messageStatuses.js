export const MESSAGE_STATUSES = {
  queued: { label: "Queued", icon: "clock" },
  sending: { label: "Sending", icon: "clock" },
  failed: { label: "Not sent", icon: "alert-circle" },
  sent: { label: "Sent" },
  read: { label: "Read" },
};
