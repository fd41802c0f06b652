const { randomUUID } = require("node:crypto");
const { detectDocumentFormat } = require("../../domain/checkDocument");
const { ConflictError, ValidationError } = require("../../domain/errors");
const { canSubmitCheck } = require("../../domain/screening");
const { lockActiveProfile } = require("../profileLocks");
const { createOnce } = require("../idempotency");
const { publishScreeningChange } = require("./screeningEvents");
const { getOwnScreening } = require("./screeningLookup");

async function readDocument(context, uploadKey) {
  if (!uploadKey) throw new ValidationError({ document: "required" });
  const content = await context.uploadStorage.readFile(uploadKey);
  const format = detectDocumentFormat(content);
  if (!format) throw new ValidationError({ document: "unsupported_document" });
  return { content, format };
}

async function insertCheck(context, viewer, uploadKey, transaction) {
  const { content, format } = await readDocument(context, uploadKey);
  await lockActiveProfile(context, viewer.id, transaction);
  const { latestCheck } = await getOwnScreening(context, viewer, transaction);
  if (!canSubmitCheck(latestCheck)) {
    throw new ConflictError("check_exists", `Check ${latestCheck.id} is ${latestCheck.status}`);
  }

  // If the transaction fails after this write, the cleanup job deletes the file.
  const documentPath = `${randomUUID()}.${format.extension}`;
  await context.documentStorage.writeFile(documentPath, content);
  const check = await context.models.BackgroundCheck.create(
    {
      userId: viewer.id,
      status: "submitted",
      consentAt: context.clock.now(),
      documentPath,
      documentType: format.mimeType,
    },
    { transaction },
  );
  await publishScreeningChange(context, { seekerId: viewer.id }, transaction);
  return check.id;
}

/**
 * Stores a document privately and queues it for a moderator.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{uploadKey?: string, idempotencyKey?: string}} input `uploadKey` is in uploadStorage.
 * @returns {Promise<object>} The BackgroundCheck row.
 */
async function submitCheck(context, viewer, { uploadKey, idempotencyKey }) {
  const scope = { userId: viewer.id, operation: "submitBackgroundCheck", key: idempotencyKey };
  const checkId = await createOnce(context, scope, (transaction) =>
    insertCheck(context, viewer, uploadKey, transaction),
  );
  return context.models.BackgroundCheck.findByPk(checkId);
}

module.exports = { submitCheck };
