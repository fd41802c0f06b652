const { randomUUID } = require("node:crypto");
const { HOUR_MS } = require("../../domain/time");
const { issueToken } = require("../../services/auth/tokens");
const savedSearchAlertsJob = require("../../services/cron/savedSearchAlertsJob");
const unreadReminderJob = require("../../services/cron/unreadReminderJob");
const { storePhoto } = require("../../services/photos/photoFiles");
const { requestCode } = require("./accounts");
const { createConversation } = require("./chat");
const { createImage, createListing } = require("./listings");
const { createUserReport } = require("./moderation");
const { createMember, createModerator } = require("./profiles");
const { buildScreeningInput, createCheck } = require("./screening");
const { saveSearch } = require("./search");
const { buildViewingInput, createViewing } = require("./viewings");

// No other row, the postal data included, contains any of these values.
const PERSONAL_DATA = {
  email: "zq.private@example.com",
  firstName: "Zephyrine",
  lastName: "Quillfeather",
  phone: "+12125550199",
  passwordHash: "$2b$04$zqPrivatePasswordHash",
  companyName: "Marmalade Robotics",
  checkNote: "License 77-4471 has expired",
  chatMessage: "Our gate code is tangerine",
  viewingMessage: "We bring a greyhound",
  declineReason: "I am abroad that week",
  cancelReason: "My knee surgery was moved",
  favouriteNote: "Ask about the skylight",
  searchName: "Close to my daughter's school",
  reportDetails: "He asked me to wire money",
};

const TEXT_WITH_NAME = `This concerns ${PERSONAL_DATA.firstName} ${PERSONAL_DATA.lastName}.`;

/** Returns a function that sends a request as `caller`, and expects it to succeed. */
function createSender(server, caller) {
  return async (method, path, body) => {
    const agent = server.requestAs(caller);
    const response = await agent[method](path).set("Idempotency-Key", randomUUID()).send(body);
    expect(response.ok).toBe(true);
  };
}

async function saveSearchAndListing(server, member) {
  const { context } = server;
  const sendRequest = createSender(server, member);
  await saveSearch(context, member, { name: PERSONAL_DATA.searchName });
  server.clock.advanceTime(HOUR_MS);
  const listing = await createListing(context);

  await savedSearchAlertsJob.run(context);
  await sendRequest("put", `/favourites/${listing.id}`);
  await sendRequest("patch", `/favourites/${listing.id}`, { note: PERSONAL_DATA.favouriteNote });
}

async function actAsSeeker(server, member) {
  const { context } = server;
  const sendRequest = createSender(server, member);
  const { companyName, checkNote, viewingMessage, chatMessage } = PERSONAL_DATA;
  const listing = await createListing(context);
  const viewing = buildViewingInput(context, listing, { message: viewingMessage });

  await sendRequest("put", "/screening", buildScreeningInput({ companyName }));
  await createCheck(context, { userId: member.id, status: "failed", note: checkNote });
  await sendRequest("post", "/viewings", { ...viewing, shareScreening: true });
  await createConversation(context, { listing, seeker: member, body: chatMessage });
  server.clock.advanceTime(HOUR_MS);
  await unreadReminderJob.run(context);
}

async function actAsProvider(server, member) {
  const { context } = server;
  const sendRequest = createSender(server, member);
  const { firstName, phone, declineReason, cancelReason } = PERSONAL_DATA;
  const listing = await createListing(context, {
    providerId: member.id,
    description: `A bright loft. Call ${firstName} on ${phone}.`,
    photos: [await storePhoto(context, await createImage().jpeg().toBuffer())],
  });
  const { id: cancelledId, slots } = await createViewing(context, { listing });
  const { id: declinedId } = await createViewing(context, { listing });

  await createConversation(context, { listing, seeker: await createMember(context) });
  await sendRequest("patch", `/viewings/${cancelledId}`, {
    status: "accepted",
    chosenSlot: slots[0],
  });
  await sendRequest("patch", `/viewings/${cancelledId}`, { status: "cancelled", cancelReason });
  await sendRequest("patch", `/viewings/${declinedId}`, { status: "declined", declineReason });
}

async function reportAndBlock(server, member) {
  const otherMember = await createMember(server.context);
  const sendRequest = createSender(server, member);
  const report = { targetType: "user", targetId: otherMember.id, reason: "scam" };

  await sendRequest("post", "/reports", { ...report, details: PERSONAL_DATA.reportDetails });
  await sendRequest("put", `/blocked-users/${otherMember.id}`);
  await createSender(server, otherMember)("put", `/blocked-users/${member.id}`);
}

async function actAsModerator(server, member) {
  const { id: userId } = await createMember(server.context);
  const check = await createCheck(server.context, { userId });
  await member.update({ role: "moderator" });
  await createSender(server, member)("post", `/moderation/${check.id}/verify`, {});
  return check;
}

async function receiveSanctions(server, member) {
  const { context } = server;
  const sendRequest = createSender(server, await createModerator(context));
  const { id, revision } = await createListing(context, {
    providerId: member.id,
    status: "pending",
  });
  const report = await createUserReport(context, {
    reportedUserId: member.id,
    details: TEXT_WITH_NAME,
  });

  await sendRequest("post", `/moderation/${id}/reject`, { revision, reason: TEXT_WITH_NAME });
  await sendRequest("post", `/moderation/reports/${report.id}/resolve`, { status: "upheld" });
  await sendRequest("post", `/moderation/users/${member.id}/suspend`, { reason: TEXT_WITH_NAME });
  await sendRequest("post", `/moderation/users/${member.id}/restore`);
  member.token = await issueToken(context, member.id);
}

/**
 * Creates a member who has used every feature that stores PERSONAL_DATA or refers to an account.
 * `reviewedCheck` is another user's check, and has the only stored file that is not the member's.
 */
async function createActiveMember(server) {
  const { email, firstName, lastName, phone, passwordHash } = PERSONAL_DATA;
  const displayName = `${firstName} ${lastName}`;
  const attributes = { email, displayName, phone, passwordHash, showPhone: true };
  const member = await createMember(server.context, attributes);

  await receiveSanctions(server, member);
  await saveSearchAndListing(server, member);
  await actAsSeeker(server, member);
  await actAsProvider(server, member);
  await reportAndBlock(server, member);
  await requestCode(server, email);
  return { member, reviewedCheck: await actAsModerator(server, member) };
}

module.exports = { PERSONAL_DATA, createActiveMember };
