// Only the operator's command uses this module: no route grants a role.

const { parseEmail } = require("../../domain/accountFields");

/**
 * @param {import("../../context").Context} context
 * @param {string} email
 * @returns {Promise<object | null>} The Profile row.
 */
function findProfileByEmail(context, email) {
  return context.models.Profile.findOne({ where: { email: parseEmail(email) } });
}

/**
 * Sets an account's role, with effect from its next request.
 * @param {import("../../context").Context} context
 * @param {{email: string, role: "member" | "moderator"}} input
 * @returns {Promise<boolean>} Whether an account has the address.
 */
async function setRole(context, { email, role }) {
  const where = { email: parseEmail(email) };
  const [updatedCount] = await context.models.Profile.update({ role }, { where });
  return updatedCount > 0;
}

module.exports = { findProfileByEmail, setRole };
