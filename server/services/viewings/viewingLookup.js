const { NotFoundError } = require("../../domain/errors");
const { getViewingRole } = require("../../domain/viewingAccess");
const { lockProfilesShared } = require("../profileLocks");

const PARTY_ATTRIBUTES = ["id", "displayName", "email", "emailConfirmedAt", "deletedAt"];

/** The associations that the serializer and the notifications read. */
function buildViewingIncludes() {
  return [
    { association: "listing", attributes: ["id", "status", "verifiedVersion"] },
    { association: "seeker", attributes: PARTY_ATTRIBUTES },
    { association: "provider", attributes: [...PARTY_ATTRIBUTES, "phone", "showPhone"] },
  ];
}

function assertIsParty(viewing, viewer, id) {
  if (!viewing || getViewingRole(viewing, viewer.id) === null) {
    throw new NotFoundError("Viewing request", id);
  }
}

/**
 * Locks the parties first: a notification needs their rows, and an account deletion locks the
 * profile before its requests, so the opposite order would deadlock.
 * @param {import("../../context").Context} context
 * @param {import("sequelize").WhereOptions} where Evaluated again once the lock is held.
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<object | null>} The ViewingRequest row, with its associations.
 */
async function lockViewing(context, where, transaction) {
  const { ViewingRequest } = context.models;
  const viewing = await ViewingRequest.findOne({ where, transaction });
  if (!viewing) return null;

  await lockProfilesShared(context, [viewing.seekerId, viewing.providerId], transaction);
  return ViewingRequest.findOne({
    where: { ...where, id: viewing.id },
    include: buildViewingIncludes(),
    lock: { level: transaction.LOCK.UPDATE, of: ViewingRequest },
    transaction,
  });
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {string} id
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<object>} The locked ViewingRequest row, with its associations.
 * @throws {NotFoundError} Unless the viewer is a party to the request.
 */
async function lockOwnViewing(context, viewer, id, transaction) {
  const viewing = await lockViewing(context, { id }, transaction);
  assertIsParty(viewing, viewer, id);
  return viewing;
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {string} id
 * @returns {Promise<object>} The ViewingRequest row, with its associations.
 * @throws {NotFoundError} Unless the viewer is a party to the request.
 */
async function getOwnViewing(context, viewer, id) {
  const viewing = await context.models.ViewingRequest.findByPk(id, {
    include: buildViewingIncludes(),
  });
  assertIsParty(viewing, viewer, id);
  return viewing;
}

module.exports = { buildViewingIncludes, getOwnViewing, lockOwnViewing, lockViewing };
