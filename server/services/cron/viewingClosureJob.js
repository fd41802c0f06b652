const { closeDueViewings } = require("../viewings/viewingSchedule");

module.exports = { name: "viewingClosure", schedule: "* * * * *", run: closeDueViewings };
