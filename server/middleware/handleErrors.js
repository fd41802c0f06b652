const { serializeError } = require("../serializers/errorSerializer");
const { normalizeError } = require("../services/errorNormalization");
const { ApplicationError } = require("../domain/errors");
const { convertContractError } = require("./contractErrors");

function isContractError(error) {
  return !(error instanceof ApplicationError) && error.status >= 400 && error.status < 500;
}

/** Answers every failed request with `{code, message}`. */
function handleErrors(context) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const applicationError = isContractError(error)
      ? convertContractError(error)
      : normalizeError(context, error);
    response.status(applicationError.status).type("json").json(serializeError(applicationError));
  };
}

module.exports = { handleErrors };
