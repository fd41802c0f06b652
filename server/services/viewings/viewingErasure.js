/**
 * Erases the messages and reasons that a user wrote. The requests stay for the other parties.
 * @param {import("../../context").Context} context
 * @param {string} userId
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<void>}
 */
async function eraseViewingText(context, userId, transaction) {
  const updateRequests = (values, where) =>
    context.models.ViewingRequest.update(values, { where, transaction });

  await updateRequests({ message: "" }, { seekerId: userId });
  await updateRequests({ declineReason: null }, { providerId: userId, status: "declined" });
  await updateRequests({ cancelReason: null }, { seekerId: userId, cancelledBy: "seeker" });
  await updateRequests({ cancelReason: null }, { providerId: userId, cancelledBy: "provider" });
}

module.exports = { eraseViewingText };
