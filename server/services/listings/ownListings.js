const { Op } = require("sequelize");
const { schemas } = require("../../config/contract");
const { findPage } = require("../pagination");
const { buildListingIncludes } = require("./listingRecords");

/**
 * @typedef {import("../../context").Context} Context
 * @typedef {import("../../context").Viewer} Viewer
 * @typedef {{q?: string, status?: string, hasPhotos?: boolean}} OwnListingFilter
 */

const NEWEST_FIRST_ORDER = [
  ["createdAt", "DESC"],
  ["id", "DESC"],
];

const HAS_PHOTOS_SQL = `EXISTS (
  SELECT FROM listing_photos WHERE listing_id = "Listing".id AND position IS NOT NULL
)`;

const SEARCHED_TEXT_SQL =
  "concat_ws(' ', title, address, district, city, postal_code, external_id)";

// strpos, unlike LIKE, has no wildcard characters to escape.
function buildWordCondition(sequelize, word) {
  const foldCase = (sql) => `lower(unaccent(${sql}))`;
  return sequelize.literal(
    `strpos(${foldCase(SEARCHED_TEXT_SQL)}, ${foldCase(sequelize.escape(word))}) > 0`,
  );
}

function buildFilterCondition({ sequelize }, viewer, { q = "", status, hasPhotos }) {
  const words = q.split(/\s+/).filter(Boolean);
  const conditions = words.map((word) => buildWordCondition(sequelize, word));
  if (status) conditions.push({ status });
  if (hasPhotos) conditions.push(sequelize.literal(HAS_PHOTOS_SQL));
  return { providerId: viewer.id, [Op.and]: conditions };
}

async function countByListing(model, listingIds) {
  const groups = await model.count({ where: { listingId: listingIds }, group: ["listingId"] });
  return new Map(groups.map(({ listingId, count }) => [listingId, count]));
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {OwnListingFilter & {cursor?: string, limit: number}} query
 * @returns {Promise<{items: {listing: object, statistics: object}[], nextCursor: string | null}>}
 */
async function listOwnListings(context, viewer, { cursor, limit, ...filter }) {
  const { Listing, Favourite, Conversation, ViewingRequest } = context.models;
  const { items: listings, nextCursor } = await findPage(Listing, {
    where: buildFilterCondition(context, viewer, filter),
    include: buildListingIncludes(),
    cursor,
    limit,
  });

  const listingIds = listings.map((listing) => listing.id);
  const [saveCounts, chatCounts, requestCounts] = await Promise.all(
    [Favourite, Conversation, ViewingRequest].map((model) => countByListing(model, listingIds)),
  );
  const items = listings.map((listing) => ({
    listing,
    statistics: {
      saveCount: saveCounts.get(listing.id) ?? 0,
      chatCount: chatCounts.get(listing.id) ?? 0,
      requestCount: requestCounts.get(listing.id) ?? 0,
    },
  }));
  return { items, nextCursor };
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{q?: string}} filter
 * @returns {Promise<Record<string, number>>} The number of listings in each status.
 */
async function countOwnListings(context, viewer, filter) {
  const groups = await context.models.Listing.count({
    where: buildFilterCondition(context, viewer, filter),
    group: ["status"],
  });
  const counts = Object.fromEntries(schemas.ListingStatus.enum.map((status) => [status, 0]));
  for (const { status, count } of groups) counts[status] = count;
  return counts;
}

/**
 * Finds the newest matching listings, as many as one batch takes.
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {OwnListingFilter} filter
 * @returns {Promise<{id: string, status: string}[]>}
 */
function selectOwnListings(context, viewer, filter) {
  return context.models.Listing.findAll({
    attributes: ["id", "status"],
    where: buildFilterCondition(context, viewer, filter),
    order: NEWEST_FIRST_ORDER,
    limit: schemas.ListingBatchIds.maxItems,
    raw: true,
  });
}

module.exports = { NEWEST_FIRST_ORDER, listOwnListings, countOwnListings, selectOwnListings };
