const { Op } = require("sequelize");
const { decodeCursor, encodeCursor } = require("../domain/cursor");

// The first condition alone bounds the index scan; the second breaks ties by id.
function buildKeysetCondition(cursor, { sortAttribute, idAttribute, direction }) {
  const [instant, id] = decodeCursor(cursor, ["instant", "id"]);
  const [inclusive, exclusive] = direction === "DESC" ? [Op.lte, Op.lt] : [Op.gte, Op.gt];
  return {
    [sortAttribute]: { [inclusive]: instant },
    [Op.or]: [
      { [sortAttribute]: { [exclusive]: instant } },
      { [idAttribute]: { [exclusive]: id } },
    ],
  };
}

/**
 * Finds one page of `model`, ordered by a timestamp and then by id.
 * @template Row
 * @param {import("sequelize").ModelStatic<Row>} model
 * @param {import("sequelize").FindOptions & {cursor?: string, limit: number,
 *   sortAttribute?: string, idAttribute?: string, direction?: "ASC" | "DESC"}} options
 * @returns {Promise<{items: Row[], nextCursor: string | null}>}
 */
async function findPage(model, options) {
  const {
    cursor,
    limit,
    sortAttribute = "createdAt",
    idAttribute = "id",
    direction = "DESC",
    where = {},
    ...findOptions
  } = options;
  const keysetCondition = cursor
    ? buildKeysetCondition(cursor, { sortAttribute, idAttribute, direction })
    : {};

  const rows = await model.findAll({
    ...findOptions,
    where: { [Op.and]: [where, keysetCondition] },
    order: [
      [sortAttribute, direction],
      [idAttribute, direction],
    ],
    limit: limit + 1,
  });

  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const lastRow = rows[limit - 1];
  return {
    items: rows.slice(0, limit),
    nextCursor: encodeCursor([lastRow[sortAttribute], lastRow[idAttribute]]),
  };
}

module.exports = { findPage };
