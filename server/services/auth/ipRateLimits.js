const { HOUR_MS } = require("../../domain/time");

// These are far above the limits per e-mail address: a co-working building shares one IP address.
const IP_RATE_LIMITS = {
  signUps: { name: "sign_ups_per_ip", limit: 500, windowMs: HOUR_MS },
  codeRequests: { name: "code_requests_per_ip", limit: 500, windowMs: HOUR_MS },
  credentialAttempts: { name: "credential_attempts_per_ip", limit: 2000, windowMs: HOUR_MS },
};

module.exports = { IP_RATE_LIMITS };
