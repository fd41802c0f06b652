const { DateTime } = require("luxon");

/** Formats a slot as the app does, for example "Tue, Jan 12 · 10:00 AM ET". */
function formatSlot(slot, timeZone) {
  const dateTime = DateTime.fromJSDate(slot, { zone: timeZone }).setLocale("en-US");
  const zoneLabel = dateTime
    .toLocaleParts({ timeZoneName: "shortGeneric" })
    .find((part) => part.type === "timeZoneName").value;
  return `${dateTime.toFormat("ccc, LLL d · h:mm a")} ${zoneLabel}`;
}

module.exports = { formatSlot };
