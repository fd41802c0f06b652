const { Op } = require("sequelize");
const { schemas } = require("../../config/contract");
const { ConflictError, NotFoundError } = require("../../domain/errors");
const { parseSearchFilter } = require("../../domain/searchFilter");
const { createOnce } = require("../idempotency");
const { lockActiveProfile } = require("../profileLocks");
const { buildFilterSql } = require("../search/filterSql");
const { queryRows } = require("../sqlBindings");

/**
 * @typedef {import("../../context").Context} Context
 * @typedef {import("../../context").Viewer} Viewer
 * @typedef {{savedSearch: object, newMatchCount: number}} CountedSearch
 */

const MAX_SAVED_SEARCH_COUNT = schemas.SavedSearchList.properties.items.maxItems;

async function countNewMatches(context, savedSearches) {
  const [{ counts }] = await queryRows(context, (bind) => {
    const countQueries = savedSearches.map(
      ({ filter, openedAt }) => `(
        SELECT count(*) FROM listing_search
        WHERE first_verified_at > ${bind(openedAt)} AND ${buildFilterSql(filter, bind)})`,
    );
    return `SELECT ARRAY[${countQueries.join(", ")}]::integer[] AS counts`;
  });
  return savedSearches.map((savedSearch, index) => ({ savedSearch, newMatchCount: counts[index] }));
}

async function getOwnSearch({ models }, viewer, id) {
  const savedSearch = await models.SavedSearch.findOne({ where: { id, userId: viewer.id } });
  if (!savedSearch) throw new NotFoundError("SavedSearch", id);
  return savedSearch;
}

function discardPendingAlerts(context, savedSearchId) {
  return context.queryPrepared("DELETE FROM alert_matches WHERE saved_search_id = $1", [
    savedSearchId,
  ]);
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @returns {Promise<CountedSearch[]>} Newest first.
 */
async function listSavedSearches(context, viewer) {
  const savedSearches = await context.models.SavedSearch.findAll({
    where: { userId: viewer.id },
    order: [["createdAt", "DESC"], "id"],
  });
  return countNewMatches(context, savedSearches);
}

async function findOrCreateSearch(context, viewer, { name, filter, placeLabel }, transaction) {
  const { SavedSearch } = context.models;
  const userId = viewer.id;
  await lockActiveProfile(context, userId, transaction);

  const duplicate = await SavedSearch.findOne({
    where: { userId, filter: { [Op.eq]: filter } },
    transaction,
  });
  if (duplicate) return { id: duplicate.id, isCreated: false };
  if ((await SavedSearch.count({ where: { userId }, transaction })) >= MAX_SAVED_SEARCH_COUNT) {
    const message = `An account can have at most ${MAX_SAVED_SEARCH_COUNT} saved searches`;
    throw new ConflictError("too_many_saved_searches", message);
  }

  const now = context.clock.now();
  const { id } = await SavedSearch.create(
    { userId, name: name.trim(), filter, placeLabel, createdAt: now, openedAt: now },
    { transaction },
  );
  return { id, isCreated: true };
}

/**
 * Saves a search, or returns the viewer's existing one with the same filter.
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{name: string, filter: object, placeLabel?: string, idempotencyKey?: string}} input
 * @returns {Promise<CountedSearch & {isCreated: boolean}>}
 */
async function createSavedSearch(context, viewer, { idempotencyKey, ...input }) {
  const filter = parseSearchFilter(input.filter);
  const { id, isCreated } = await createOnce(
    context,
    { userId: viewer.id, operation: "createSavedSearch", key: idempotencyKey },
    (transaction) => findOrCreateSearch(context, viewer, { ...input, filter }, transaction),
  );
  const [countedSearch] = await countNewMatches(context, [await getOwnSearch(context, viewer, id)]);
  return { ...countedSearch, isCreated };
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{id: string, name?: string, muted?: boolean}} input
 * @returns {Promise<CountedSearch>}
 */
async function updateSavedSearch(context, viewer, { id, name, muted }) {
  const savedSearch = await getOwnSearch(context, viewer, id);
  await savedSearch.update({ name: name?.trim(), muted });
  if (muted) await discardPendingAlerts(context, id);
  const [countedSearch] = await countNewMatches(context, [savedSearch]);
  return countedSearch;
}

/**
 * Records that the viewer has seen the current matches, which are then left out of the next mail.
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {string} id
 * @returns {Promise<CountedSearch>}
 */
async function openSavedSearch(context, viewer, id) {
  const savedSearch = await getOwnSearch(context, viewer, id);
  await savedSearch.update({ openedAt: context.clock.now() });
  await discardPendingAlerts(context, id);
  return { savedSearch, newMatchCount: 0 };
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {string} id
 * @returns {Promise<void>}
 */
async function deleteSavedSearch(context, viewer, id) {
  const savedSearch = await getOwnSearch(context, viewer, id);
  await savedSearch.destroy();
}

module.exports = {
  listSavedSearches,
  createSavedSearch,
  updateSavedSearch,
  openSavedSearch,
  deleteSavedSearch,
};
