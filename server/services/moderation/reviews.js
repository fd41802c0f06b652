const { Op } = require("sequelize");
const { NotFoundError } = require("../../domain/errors");
const { compareWithVerifiedVersion } = require("../../domain/listingChanges");
const {
  getModerationActions,
  getReportActions,
  getSubjectAttribute,
  isOwnItem,
} = require("../../domain/moderationActions");
const { getVisibleListing } = require("../listings/listingRecords");
const { listAuditEvents } = require("./auditLog");
const { findQueuePosition } = require("./queue");
const { getRiskIndicators } = require("./riskIndicators");

/**
 * @typedef {import("../../context").Context} Context
 * @typedef {import("../../context").Viewer} Viewer
 */

const ADJACENT_MESSAGE_COUNT = 2;

async function getAccountStanding({ models }, userId) {
  const [profile, verifiedListingCount, openReportCount, upheldReportCount] = await Promise.all([
    models.Profile.findByPk(userId),
    models.Listing.count({ where: { providerId: userId, status: "verified" } }),
    models.Report.count({ where: { reportedUserId: userId, status: "open" } }),
    models.Report.count({ where: { reportedUserId: userId, status: "upheld" } }),
  ]);
  return { profile, verifiedListingCount, openReportCount, upheldReportCount };
}

async function getCommonReviewData(context, viewer, itemType, item) {
  const [account, history] = await Promise.all([
    getAccountStanding(context, item[getSubjectAttribute(itemType)]),
    listAuditEvents(context, { itemId: item.id }),
  ]);
  return { account, history, allowedActions: getModerationActions(viewer, itemType, item) };
}

// An open report is a moderator's only access to a conversation.
async function findReportedMessages({ models }, { targetType, targetId, status, messageBody }) {
  if (targetType !== "message" || status !== "open") return [];

  const { conversationId, sequence } = await models.Message.findByPk(targetId);
  const sequenceRange = [sequence - ADJACENT_MESSAGE_COUNT, sequence + ADJACENT_MESSAGE_COUNT];
  const messages = await models.Message.findAll({
    where: { conversationId, sequence: { [Op.between]: sequenceRange } },
    order: ["sequence"],
    raw: true,
  });
  return messages.map((message) =>
    message.id === targetId ? { ...message, body: messageBody } : message,
  );
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{id: string}} input
 * @returns {Promise<object>} The data of the contract's ListingReview.
 */
async function getListingReview(context, viewer, { id }) {
  const listing = await getVisibleListing(context, viewer, id);
  const [commonData, queue, riskIndicators] = await Promise.all([
    getCommonReviewData(context, viewer, "listing", listing),
    findQueuePosition(context, viewer, "listing", listing),
    getRiskIndicators(context, listing),
  ]);
  const changes = compareWithVerifiedVersion(listing);
  return { ...commonData, queue, listing, changes, riskIndicators };
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{id: string}} input
 * @returns {Promise<object>} The data of the contract's CheckReview.
 */
async function getCheckReview(context, viewer, { id }) {
  const { BackgroundCheck } = context.models;
  const check = await BackgroundCheck.findByPk(id);
  if (!check) throw new NotFoundError("Check", id);

  const otherFailedChecks = { userId: check.userId, status: "failed", id: { [Op.ne]: id } };
  const [commonData, queue, failedCheckCount] = await Promise.all([
    getCommonReviewData(context, viewer, "check", check),
    findQueuePosition(context, viewer, "check", check),
    BackgroundCheck.count({ where: otherFailedChecks }),
  ]);
  return { ...commonData, queue, check, failedCheckCount };
}

/**
 * A report about the viewer is not visible to them, since it names the reporter.
 *
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{id: string}} input
 * @returns {Promise<object>} The data of the contract's ReportReview.
 */
async function getReportReview(context, viewer, { id }) {
  const { Listing, Report } = context.models;
  const report = await Report.findByPk(id, { include: ["reporter", "reportedUser"] });
  if (!report || isOwnItem(viewer, "report", report)) throw new NotFoundError("Report", id);

  const [commonData, queue, listing, messages] = await Promise.all([
    getCommonReviewData(context, viewer, "report", report),
    findQueuePosition(context, viewer, "report", report),
    report.targetType === "listing" ? Listing.findByPk(report.targetId) : null,
    findReportedMessages(context, report),
  ]);
  const allowedActions = getReportActions(viewer, { report, listing });
  return { ...commonData, queue, report, listing, messages, allowedActions };
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{id: string}} input
 * @returns {Promise<object>} The data of the contract's AccountReview.
 */
async function getAccountReview(context, viewer, { id }) {
  const profile = await context.models.Profile.findByPk(id);
  if (!profile) throw new NotFoundError("User", id);
  return getCommonReviewData(context, viewer, "user", profile);
}

module.exports = { getListingReview, getCheckReview, getReportReview, getAccountReview };
