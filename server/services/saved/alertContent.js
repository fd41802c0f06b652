const { groupBy } = require("../../domain/groupBy");
const { formatPrice } = require("../../domain/listingLabels");

const MAX_DIGEST_LISTINGS_PER_SEARCH = 5;

/**
 * @typedef {object} AlertMatch
 * @property {string} userId
 * @property {string} savedSearchId
 * @property {string} searchName
 * @property {string} listingId
 * @property {string} title
 * @property {string} type
 * @property {number} price
 * @property {string} pricePeriod
 * @typedef {{locale: string, currency: string}} Market
 * @typedef {import("../notifications/notificationMail").NotificationContent} NotificationContent
 */

const groupBySearch = (matches) => [...groupBy(matches, (match) => match.savedSearchId).values()];

const formatNewCount = (count) => (count === 1 ? "1 new space" : `${count} new spaces`);

const buildHeading = (matches) =>
  `${formatNewCount(matches.length)} for “${matches[0].searchName}”`;

function buildRouting([{ userId, savedSearchId }]) {
  return { userId, category: "savedSearches", target: { type: "savedSearch", id: savedSearchId } };
}

function describeListing(match, market) {
  const { amount, unit } = formatPrice(match, market);
  return `${match.title} · ${amount} ${unit}`;
}

/**
 * @param {AlertMatch[]} matches Newest first.
 * @param {Market} market
 * @returns {NotificationContent[]} One for each saved search.
 */
function buildAlertNotifications(matches, market) {
  return groupBySearch(matches).map((searchMatches) => {
    const [newest, ...others] = searchMatches;
    return {
      ...buildRouting(searchMatches),
      title: buildHeading(searchMatches),
      body:
        others.length > 0
          ? `${newest.title}, and ${others.length} more`
          : describeListing(newest, market),
      mail: false,
    };
  });
}

function listDigestLines(matches, market) {
  const listedMatches = matches.slice(0, MAX_DIGEST_LISTINGS_PER_SEARCH);
  const remainingCount = matches.length - listedMatches.length;
  return [
    `${buildHeading(matches)}:`,
    ...listedMatches.map((match) => `• ${describeListing(match, market)}`),
    ...(remainingCount > 0 ? [`And ${remainingCount} more in the app.`] : []),
  ];
}

/**
 * @param {AlertMatch[]} matches Those of one user, newest first.
 * @param {Market} market
 * @returns {NotificationContent}
 */
function buildAlertDigest(matches, market) {
  const groups = groupBySearch(matches);
  const listingCount = new Set(matches.map((match) => match.listingId)).size;
  const [body, ...paragraphs] = groups.flatMap((group) => listDigestLines(group, market));
  return {
    ...buildRouting(matches),
    title: `${formatNewCount(listingCount)} for your saved ${groups.length === 1 ? "search" : "searches"}`,
    body,
    mail: { paragraphs },
  };
}

module.exports = { buildAlertDigest, buildAlertNotifications };
