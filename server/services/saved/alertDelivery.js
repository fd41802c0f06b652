const { QueryTypes } = require("sequelize");
const { addMilliseconds, DAY_MS } = require("../../domain/time");
const { enqueueNotificationMail } = require("../notifications/notificationMail");
const { createNotification } = require("../notifications/notifications");
const { buildAlertDigest, buildAlertNotifications } = require("./alertContent");

const CATEGORY = "savedSearches";

const DUE_USERS_SQL = `
  SELECT DISTINCT user_id AS "userId"
  FROM alert_matches JOIN saved_searches ON id = saved_search_id
  LEFT JOIN alert_digests USING (user_id)
  WHERE NOT is_notified OR last_sent_at IS NULL OR last_sent_at <= $1`;

const IS_OWN_MATCH = "saved_search_id IN (SELECT id FROM saved_searches WHERE user_id = $1)";

// A match whose listing has left search is claimed too, and is not announced.
const describeClaimedMatches = (claimSql) => `
  WITH claimed AS (${claimSql} RETURNING saved_search_id, listing_id)
  SELECT saved_search_id AS "savedSearchId", name AS "searchName", listing_id AS "listingId",
    title, type, price::float8, price_period AS "pricePeriod"
  FROM claimed
  JOIN saved_searches ON saved_searches.id = saved_search_id
  JOIN listings ON listings.id = listing_id AND status = 'verified'
  ORDER BY first_verified_at DESC, saved_searches.created_at`;

const CLAIM_FOR_NOTIFICATION_SQL = describeClaimedMatches(
  `UPDATE alert_matches SET is_notified = true WHERE NOT is_notified AND ${IS_OWN_MATCH}`,
);

const CLAIM_FOR_DIGEST_SQL = describeClaimedMatches(
  `DELETE FROM alert_matches WHERE is_notified AND ${IS_OWN_MATCH}
   AND NOT EXISTS (SELECT FROM alert_digests WHERE user_id = $1 AND last_sent_at > $2)`,
);

const RECORD_DIGEST_SQL = `
  INSERT INTO alert_digests (user_id, last_sent_at) VALUES ($1, $2)
  ON CONFLICT (user_id) DO UPDATE SET last_sent_at = $2`;

const getDigestCutoff = ({ clock }) => addMilliseconds(clock.now(), -DAY_MS);

async function notifyUser(context, userId, transaction) {
  const matches = await context.sequelize.query(CLAIM_FOR_NOTIFICATION_SQL, {
    bind: [userId],
    type: QueryTypes.SELECT,
    transaction,
  });
  for (const content of buildAlertNotifications(matches, context.config)) {
    await createNotification(
      context,
      { userId, category: CATEGORY, ...content, mail: false },
      transaction,
    );
  }
}

async function mailDigest(context, userId, transaction) {
  const { sequelize, clock, config } = context;
  const matches = await sequelize.query(CLAIM_FOR_DIGEST_SQL, {
    bind: [userId, getDigestCutoff(context)],
    type: QueryTypes.SELECT,
    transaction,
  });
  if (matches.length === 0) return;

  const content = { userId, category: CATEGORY, ...buildAlertDigest(matches, config) };
  await enqueueNotificationMail(context, content, transaction);
  await sequelize.query(RECORD_DIGEST_SQL, { bind: [userId, clock.now()], transaction });
}

/**
 * Announces the stored matches: in the app at once, and in at most one mail a day for each user.
 * @param {import("../../context").Context} context
 * @param {AbortSignal} [signal] Stops the run after the user in progress.
 * @returns {Promise<void>}
 */
async function deliverAlerts(context, signal) {
  const dueUsers = await context.queryPrepared(DUE_USERS_SQL, [getDigestCutoff(context)]);
  for (const { userId } of dueUsers) {
    if (signal?.aborted) return;
    await context.sequelize.transaction(async (transaction) => {
      // The profile lock orders this after another process's delivery, and after a deletion.
      const lock = transaction.LOCK.NO_KEY_UPDATE;
      await context.models.Profile.findByPk(userId, { attributes: ["id"], lock, transaction });
      await notifyUser(context, userId, transaction);
      await mailDigest(context, userId, transaction);
    });
  }
}

module.exports = { deliverAlerts };
