const { toPostalKey } = require("../../domain/places/searchKeys");

/**
 * Resolves a postal code as typed: case and spacing are ignored, and ZIP+4 is accepted.
 * @param {import("../../context").Context} context
 * @param {string} text
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<{postalCode: string, city: string, placeName: string, lat: number,
 *   lng: number} | null>}
 */
function resolvePostalCode(context, text, transaction) {
  return context.models.PostalCode.findOne({
    attributes: ["postalCode", "city", "placeName", "lat", "lng"],
    where: { searchKey: toPostalKey(text) },
    raw: true,
    transaction,
  });
}

module.exports = { resolvePostalCode };
