const { QueryTypes } = require("sequelize");
const { groupBy } = require("../../domain/groupBy");
const { addMilliseconds, DAY_MS } = require("../../domain/time");
const { enqueueNotificationMail } = require("../notifications/notificationMail");
const { createNotification } = require("../notifications/notifications");
const { buildAlertDigest, buildAlertNotifications } = require("./alertContent");

const USER_BATCH_SIZE = 50;

const DUE_USERS_SQL = `
  SELECT DISTINCT user_id AS id
  FROM alert_matches JOIN saved_searches ON id = saved_search_id
  LEFT JOIN alert_digests USING (user_id)
  WHERE NOT is_notified OR last_sent_at IS NULL OR last_sent_at <= $1`;

// The lock excludes another process's delivery, and a deletion. A skipped user stays due.
const LOCK_USERS_SQL = "SELECT id FROM profiles WHERE id = ANY ($1) FOR NO KEY UPDATE SKIP LOCKED";

// A match whose listing has left search is claimed too, and is not announced.
const buildClaimSql = (changeSql) => `
  WITH claimed AS (${changeSql} RETURNING saved_search_id, listing_id)
  SELECT user_id AS "userId", saved_search_id AS "savedSearchId", name AS "searchName",
    listing_id AS "listingId", title, type, price::float8, price_period AS "pricePeriod"
  FROM claimed
  JOIN saved_searches ON saved_searches.id = saved_search_id
  JOIN listings ON listings.id = listing_id AND status = 'verified'
  ORDER BY first_verified_at DESC, saved_searches.created_at`;

const CLAIM_FOR_NOTIFICATION_SQL = buildClaimSql(`
  UPDATE alert_matches SET is_notified = true
  WHERE NOT is_notified
    AND saved_search_id IN (SELECT id FROM saved_searches WHERE user_id = ANY ($1))`);

const CLAIM_FOR_DIGEST_SQL = buildClaimSql(`
  DELETE FROM alert_matches
  WHERE is_notified AND saved_search_id IN (
    SELECT id FROM saved_searches LEFT JOIN alert_digests USING (user_id)
    WHERE user_id = ANY ($1) AND (last_sent_at IS NULL OR last_sent_at <= $2))`);

const RECORD_DIGESTS_SQL = `
  INSERT INTO alert_digests (user_id, last_sent_at) SELECT unnest($1::uuid[]), $2
  ON CONFLICT (user_id) DO UPDATE SET last_sent_at = excluded.last_sent_at`;

const getDigestCutoff = ({ clock }) => addMilliseconds(clock.now(), -DAY_MS);

function selectRows({ sequelize }, sql, bind, transaction) {
  return sequelize.query(sql, { bind, type: QueryTypes.SELECT, transaction });
}

async function createAlertNotifications(context, userIds, transaction) {
  const matches = await selectRows(context, CLAIM_FOR_NOTIFICATION_SQL, [userIds], transaction);
  for (const content of buildAlertNotifications(matches, context.config)) {
    await createNotification(context, content, transaction);
  }
}

async function enqueueDigests(context, userIds, transaction) {
  const cutoff = getDigestCutoff(context);
  const matches = await selectRows(context, CLAIM_FOR_DIGEST_SQL, [userIds, cutoff], transaction);
  const matchesByUserId = groupBy(matches, (match) => match.userId);
  for (const userMatches of matchesByUserId.values()) {
    const content = buildAlertDigest(userMatches, context.config);
    await enqueueNotificationMail(context, content, transaction);
  }

  const bind = [[...matchesByUserId.keys()], context.clock.now()];
  await context.sequelize.query(RECORD_DIGESTS_SQL, { bind, transaction });
}

function deliverBatch(context, userIds) {
  return context.sequelize.transaction(async (transaction) => {
    const lockedUsers = await selectRows(context, LOCK_USERS_SQL, [userIds], transaction);
    const lockedIds = lockedUsers.map((user) => user.id);
    await createAlertNotifications(context, lockedIds, transaction);
    await enqueueDigests(context, lockedIds, transaction);
  });
}

/**
 * Announces the stored matches: in the app at once, and in at most one mail a day for each user.
 * @param {import("../../context").Context} context
 * @param {AbortSignal} [signal] Stops the run after the batch in progress.
 * @returns {Promise<void>}
 */
async function deliverAlerts(context, signal) {
  const dueUsers = await context.queryPrepared(DUE_USERS_SQL, [getDigestCutoff(context)]);
  const remainingIds = dueUsers.map((user) => user.id);
  while (remainingIds.length > 0 && !signal?.aborted) {
    await deliverBatch(context, remainingIds.splice(0, USER_BATCH_SIZE));
  }
}

module.exports = { deliverAlerts };
