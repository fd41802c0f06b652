const { sendViewingReminders } = require("../viewings/viewingSchedule");

module.exports = { name: "viewingReminder", schedule: "* * * * *", run: sendViewingReminders };
