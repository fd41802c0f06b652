/** WebSocket close codes. A client may reconnect after all of them except `tokenRevoked`. */
const CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  tryAgainLater: 1013,
  tokenRevoked: 4401,
};

module.exports = { CLOSE_CODES };
