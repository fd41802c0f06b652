const { ValidationError } = require("../domain/errors");

const isInfinite = (value) => value === Infinity || value === -Infinity;

/** The contract validator converts "1e400" in a query to Infinity, and then skips its limits. */
function rejectInfiniteNumbers(request, response, next) {
  for (const [name, value] of Object.entries(request.query)) {
    if ([value].flat().some(isInfinite)) throw new ValidationError({ [name]: "invalid" });
  }
  next();
}

module.exports = { rejectInfiniteNumbers };
