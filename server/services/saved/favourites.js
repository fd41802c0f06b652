const { schemas } = require("../../config/contract");
const { ConflictError, NotFoundError } = require("../../domain/errors");
const { findPage } = require("../pagination");
const { lockActiveProfile } = require("../profileLocks");
const { findVerifiedListing } = require("../search/verifiedListing");

/**
 * @typedef {import("../../context").Context} Context
 * @typedef {import("../../context").Viewer} Viewer
 */

const MAX_FAVOURITE_COUNT = schemas.FavouriteIds.properties.listingIds.maxItems;

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{cursor?: string, limit: number}} query
 * @returns {Promise<{items: object[], nextCursor: string | null}>} With `listing` loaded.
 */
function listFavourites({ models }, viewer, { cursor, limit }) {
  return findPage(models.Favourite, {
    where: { userId: viewer.id },
    include: ["listing"],
    idAttribute: "listingId",
    cursor,
    limit,
  });
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @returns {Promise<string[]>} The listing ids.
 */
async function listFavouriteIds(context, viewer) {
  const sql = "SELECT listing_id AS id FROM favourites WHERE user_id = $1";
  return (await context.queryPrepared(sql, [viewer.id])).map((row) => row.id);
}

/**
 * Saves a verified listing with its current price. Saving it again changes nothing.
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {string} listingId
 * @returns {Promise<void>}
 */
function addFavourite(context, viewer, listingId) {
  const { Favourite } = context.models;
  const userId = viewer.id;
  return context.sequelize.transaction(async (transaction) => {
    await lockActiveProfile(context, userId, transaction);
    if (await Favourite.findOne({ where: { userId, listingId }, transaction })) return;

    const listing = await findVerifiedListing(context, listingId, transaction);
    if (!listing) throw new NotFoundError("Listing", listingId);
    if ((await Favourite.count({ where: { userId }, transaction })) >= MAX_FAVOURITE_COUNT) {
      const message = `An account can have at most ${MAX_FAVOURITE_COUNT} favourites`;
      throw new ConflictError("too_many_favourites", message);
    }

    await Favourite.create(
      {
        userId,
        listingId,
        savedPrice: listing.price,
        savedPricePeriod: listing.pricePeriod,
        savedType: listing.type,
        createdAt: context.clock.now(),
      },
      { transaction },
    );
  });
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{listingId: string, note: string | null}} input A blank note clears it.
 * @returns {Promise<object>} The Favourite row, with `listing` loaded.
 */
async function setFavouriteNote({ models }, viewer, { listingId, note }) {
  const favourite = await models.Favourite.findOne({
    where: { userId: viewer.id, listingId },
    include: ["listing"],
  });
  if (!favourite) throw new NotFoundError("Favourite", listingId);
  return favourite.update({ note: note?.trim() || null });
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {string} listingId
 * @returns {Promise<void>}
 */
async function removeFavourite({ models }, viewer, listingId) {
  await models.Favourite.destroy({ where: { userId: viewer.id, listingId } });
}

module.exports = {
  listFavourites,
  listFavouriteIds,
  addFavourite,
  setFavouriteNote,
  removeFavourite,
};
