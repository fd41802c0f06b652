const path = require("node:path");
const express = require("express");
const helmet = require("helmet");
const { authenticateRequests } = require("./middleware/authenticateRequests");
const { deleteUploads } = require("./middleware/deleteUploads");
const { enforceContract } = require("./middleware/enforceContract");
const { handleErrors } = require("./middleware/handleErrors");
const { ignoreEmptyForm } = require("./middleware/ignoreEmptyForm");
const { logRequests } = require("./middleware/logRequests");
const { rejectInfiniteNumbers } = require("./middleware/rejectInfiniteNumbers");
const { rejectUnstorableText } = require("./middleware/rejectUnstorableText");
const { createRootRouter } = require("./routes/rootRouter");

/**
 * Builds the Express application.
 * @param {import("./context").Context} context
 * @param {{validateResponses?: boolean}} [options]
 */
function createApp(context, { validateResponses = false } = {}) {
  const app = express();
  app.set("trust proxy", context.config.trustProxy);
  app.set("etag", false);
  app.set("views", path.join(__dirname, "views"));
  app.set("view engine", "ejs");
  app.enable("view cache");

  app.use(logRequests(context));
  // The reverse proxy decides on HTTPS; upgrading here would break pages served over plain HTTP.
  app.use(
    helmet({
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
      crossOriginResourcePolicy: { policy: "cross-origin" },
    }),
  );
  app.use(
    "/photos",
    express.static(context.photoStorage.directory, {
      immutable: true,
      maxAge: "1y",
      redirect: false,
    }),
  );

  app.use(authenticateRequests(context));
  app.use(ignoreEmptyForm, express.json(), express.urlencoded());
  app.use(deleteUploads(context));
  app.use(enforceContract(context, { validateResponses }));
  app.use(rejectUnstorableText, rejectInfiniteNumbers);
  app.use(createRootRouter(context));
  app.use(handleErrors(context));
  return app;
}

module.exports = { createApp };
