/** Deletes a request's temporary upload files when its response ends, whatever the outcome. */
function deleteUploads({ uploadStorage, logger }) {
  return (request, response, next) => {
    response.on("close", () => {
      for (const file of request.files ?? []) {
        uploadStorage
          .deleteFile(file.filename)
          .catch((error) => logger.warn({ error }, "Deleting a temporary upload failed"));
      }
    });
    next();
  };
}

module.exports = { deleteUploads };
