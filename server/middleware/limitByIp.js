const { ipKeyGenerator } = require("express-rate-limit");
const { consumeRateLimit } = require("../services/rateLimits");

/**
 * Applies a rate limit to the caller's IP address, or to its subnet for IPv6.
 * @param {import("../context").Context} context
 * @param {import("../services/rateLimits").RateLimitRule} rule
 */
function limitByIp(context, rule) {
  return async (request, response, next) => {
    await consumeRateLimit(context, rule, ipKeyGenerator(request.ip));
    next();
  };
}

module.exports = { limitByIp };
