/**
 * Finds a listing if anyone may see it. Its owner and moderators get no more than a guest.
 * @param {import("../../context").Context} context
 * @param {string} id
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<object | null>} The Listing row.
 */
function findVerifiedListing(context, id, transaction) {
  return context.models.Listing.findOne({ where: { id, status: "verified" }, transaction });
}

module.exports = { findVerifiedListing };
