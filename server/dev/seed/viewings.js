const { DateTime } = require("luxon");
const { updateViewing } = require("../../services/viewings/viewingActions");
const { requestViewing } = require("../../services/viewings/viewingCreation");
const { closeDueViewings } = require("../../services/viewings/viewingSchedule");
const { backdateContext } = require("./backdating");

const MAYA_REQUEST = {
  teamSize: 8,
  message: "We are eight designers and one calm dog, and we could move in next month.",
};

function buildSlot({ clock }, [days, hour, minute = 0]) {
  const today = DateTime.fromJSDate(clock.now(), { zone: "America/New_York" }).startOf("day");
  return today.plus({ days }).set({ hour, minute }).toJSDate().toISOString();
}

/** `slotTimes` are [days from today, hour, minute] in New York. */
async function seedViewing(
  context,
  { seeker, listingId, ageHours, slotTimes, isAccepted, ...input },
) {
  const slots = slotTimes.map((slotTime) => buildSlot(context, slotTime));
  await requestViewing(backdateContext(context, ageHours), seeker, {
    listingId,
    slots,
    shareScreening: true,
    ...input,
  });
  if (!isAccepted) return;

  const where = { listingId, seekerId: seeker.id };
  const { id, providerId } = await context.models.ViewingRequest.findOne({ where });
  const acceptance = { id, status: "accepted", chosenSlot: slots[0] };
  await updateViewing(backdateContext(context, ageHours - 1), { id: providerId }, acceptance);
}

/** Creates pending, accepted and completed requests for the seeker and provider logins. */
async function seedViewings(context, { maya, jonah, aisha }, { featured, generated }) {
  const mayaRequests = [
    { listingId: featured.cornerLoft, ageHours: 4, slotTimes: [[3, 10]], isAccepted: true },
    {
      listingId: featured.glassOffice,
      ageHours: 20,
      slotTimes: [
        [5, 9, 30],
        [6, 16],
      ],
    },
    { listingId: featured.quietRoom, ageHours: 90, slotTimes: [[2, 11]] },
    { listingId: generated[22], ageHours: 200, slotTimes: [[-4, 15]], isAccepted: true },
  ];
  for (const request of mayaRequests) {
    await seedViewing(context, { seeker: maya, ...MAYA_REQUEST, ...request });
  }

  await seedViewing(context, {
    seeker: aisha,
    listingId: featured.glassOffice,
    ageHours: 7,
    slotTimes: [
      [3, 10],
      [4, 14, 30],
    ],
    teamSize: 7,
    message: "Our sublease ends soon. Could we test the internet speed during the visit?",
  });
  await seedViewing(context, {
    seeker: jonah,
    listingId: featured.glassOffice,
    ageHours: 60,
    slotTimes: [[4, 12]],
    teamSize: 5,
    message: "How private is the room for client meetings?",
    shareScreening: false,
  });
  await closeDueViewings(context);
}

module.exports = { seedViewings };
