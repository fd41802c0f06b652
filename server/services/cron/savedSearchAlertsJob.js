const { deliverAlerts } = require("../saved/alertDelivery");
const { matchNewListings } = require("../saved/alertMatching");

async function sendSavedSearchAlerts(context, signal) {
  await matchNewListings(context);
  await deliverAlerts(context, signal);
}

module.exports = { name: "savedSearchAlerts", schedule: "* * * * *", run: sendSavedSearchAlerts };
