const { createNotification } = require("../../services/notifications/notifications");

/** Notifies `recipient` through the real service, and returns the Notification row. */
function notifyMember(context, recipient, overrides = {}) {
  return createNotification(context, {
    userId: recipient.id,
    category: "listings",
    title: "Your listing is live",
    body: "Corner loft is now in Browse.",
    target: { type: "myListings" },
    ...overrides,
  });
}

module.exports = { notifyMember };
