const path = require("node:path");
const { Op } = require("sequelize");
const { schemas } = require("../../config/contract");
const { NotFoundError } = require("../../domain/errors");
const { addMilliseconds, DAY_MS, HOUR_MS } = require("../../domain/time");
const { recordAuditEvent } = require("../moderation/auditLog");

const RETENTION_MS = schemas.CheckDocumentType["x-retention-days"] * DAY_MS;

/**
 * Reads a document for its owner, or for a moderator, whose access goes to the audit log.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{id: string}} input
 * @returns {Promise<{content: Buffer, fileName: string}>}
 */
async function readCheckDocument(context, viewer, { id }) {
  const check = await context.models.BackgroundCheck.findByPk(id);
  const isOwner = check?.userId === viewer.id;
  if (!check?.documentPath || !(isOwner || viewer.role === "moderator")) {
    throw new NotFoundError("The document of check", id);
  }

  const content = await context.documentStorage.readFile(check.documentPath);
  if (!isOwner) {
    await recordAuditEvent(context, {
      actorId: viewer.id,
      action: "document_opened",
      itemType: "check",
      itemId: check.id,
      subjectUserId: check.userId,
    });
  }
  return { content, fileName: `document${path.extname(check.documentPath)}` };
}

async function deleteExpiredDocuments({ clock, documentStorage, models }) {
  const checks = await models.BackgroundCheck.findAll({
    where: {
      documentPath: { [Op.not]: null },
      reviewedAt: { [Op.lte]: addMilliseconds(clock.now(), -RETENTION_MS) },
    },
  });
  for (const check of checks) {
    const { documentPath } = check;
    await check.update({ documentPath: null });
    await documentStorage.deleteFile(documentPath);
  }
}

// A younger file may belong to a submission whose transaction is still open.
async function deleteOrphanedDocuments({ clock, documentStorage, models }) {
  const cutoffTime = addMilliseconds(clock.now(), -HOUR_MS);
  const checks = await models.BackgroundCheck.findAll({
    attributes: ["documentPath"],
    where: { documentPath: { [Op.not]: null } },
    raw: true,
  });
  const referencedKeys = new Set(checks.map((check) => check.documentPath));
  for await (const key of documentStorage.listKeysOlderThan(cutoffTime)) {
    if (!referencedKeys.has(key)) await documentStorage.deleteFile(key);
  }
}

/**
 * Deletes the documents whose retention period has ended, and the files that no check refers to.
 * @param {import("../../context").Context} context
 * @returns {Promise<void>}
 */
async function cleanUpCheckDocuments(context) {
  await deleteExpiredDocuments(context);
  await deleteOrphanedDocuments(context);
}

module.exports = { cleanUpCheckDocuments, readCheckDocument };
