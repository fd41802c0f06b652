const { deliverQueuedMail } = require("../mail/outbox");

module.exports = { name: "mailDelivery", schedule: "*/2 * * * * *", run: deliverQueuedMail };
