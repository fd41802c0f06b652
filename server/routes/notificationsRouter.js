const { Router } = require("express");
const { buildDeepLink } = require("../domain/deepLinks");
const { serializeNotification } = require("../serializers/notificationSerializer");
const { serializePage } = require("../serializers/pageSerializer");
const {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} = require("../services/notifications/notifications");

function createNotificationsRouter(context) {
  const router = Router();

  router.get("/notifications", async (request, response) => {
    const page = await listNotifications(context, request.viewer, request.query);
    response.json(serializePage(page, serializeNotification));
  });

  router.get("/notifications/summary", async (request, response) => {
    response.json({ unreadCount: await countUnreadNotifications(context, request.viewer) });
  });

  router.post("/notifications/read", async (request, response) => {
    await markNotificationsRead(context, request.viewer, request.body);
    response.status(204).end();
  });

  // Mail clients drop links with an app's URL scheme, so notification mail links to this page.
  router.get("/open", (request, response) => {
    response.render("openApp", { deepLink: buildDeepLink(request.query) });
  });

  return router;
}

module.exports = { createNotificationsRouter };
