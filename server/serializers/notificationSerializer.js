function serializeNotification(notification) {
  return {
    id: notification.id,
    category: notification.category,
    title: notification.title,
    body: notification.body,
    target: { type: notification.targetType, id: notification.targetId },
    createdAt: notification.createdAt,
    readAt: notification.readAt,
  };
}

module.exports = { serializeNotification };
