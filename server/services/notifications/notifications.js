const { publishEvent } = require("../events");
const { findPage } = require("../pagination");
const { enqueueNotificationMail } = require("./notificationMail");

// The badge shows "99+", so counting further would only cost time.
const COUNT_UNREAD_SQL = `
  SELECT count(*) AS "unreadCount"
  FROM (SELECT FROM notifications WHERE user_id = $1 AND read_at IS NULL LIMIT 100) unread`;

/**
 * Stores a notification in the transaction of the change that caused it, publishes
 * `notification.new` and queues its mail.
 * @param {import("../../context").Context} context
 * @param {import("./notificationMail").NotificationContent} content
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<object>} The Notification row.
 */
async function createNotification(context, content, transaction) {
  const { userId, actorId, category, title, body, target, mail } = content;
  const notification = await context.models.Notification.create(
    {
      userId,
      actorId,
      category,
      title,
      body,
      targetType: target.type,
      targetId: target.id,
      createdAt: context.clock.now(),
    },
    { transaction },
  );
  if (mail !== false) await enqueueNotificationMail(context, content, transaction);
  await publishEvent(
    context,
    { type: "notification.new", userIds: [userId], payload: { id: notification.id } },
    transaction,
  );
  return notification;
}

/**
 * @param {import("../../context").Context} context
 * @param {string} id
 * @returns {Promise<object | null>} The Notification row.
 */
function findNotification(context, id) {
  return context.models.Notification.findByPk(id);
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{cursor?: string, limit: number}} query
 * @returns {Promise<{items: object[], nextCursor: string | null}>} Newest first.
 */
function listNotifications(context, viewer, { cursor, limit }) {
  return findPage(context.models.Notification, { where: { userId: viewer.id }, cursor, limit });
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @returns {Promise<number>} At most 100.
 */
async function countUnreadNotifications(context, viewer) {
  const [{ unreadCount }] = await context.queryPrepared(COUNT_UNREAD_SQL, [viewer.id]);
  return unreadCount;
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{ids?: string[]}} selection Without ids, all of the viewer's notifications.
 * @returns {Promise<void>}
 */
async function markNotificationsRead(context, viewer, { ids }) {
  await context.models.Notification.update(
    { readAt: context.clock.now() },
    { where: { userId: viewer.id, readAt: null, ...(ids && { id: ids }) } },
  );
}

module.exports = {
  createNotification,
  findNotification,
  listNotifications,
  countUnreadNotifications,
  markNotificationsRead,
};
