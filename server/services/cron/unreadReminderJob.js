const { sendUnreadReminders } = require("../chat/unreadReminders");

module.exports = { name: "unreadReminder", schedule: "* * * * *", run: sendUnreadReminders };
