const { randomUUID } = require("node:crypto");
const { deleteAccount } = require("../../services/account/accountDeletion");
const { authenticateToken } = require("../../services/auth/tokens");
const { storePhoto } = require("../../services/photos/photoFiles");
const { requestCode } = require("../../test/factories/accounts");
const { createConversation } = require("../../test/factories/chat");
const { createImage, createListing } = require("../../test/factories/listings");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { buildScreeningInput, createCheck } = require("../../test/factories/screening");
const { saveSearch } = require("../../test/factories/search");
const { buildViewingInput, createViewing } = require("../../test/factories/viewings");
const { findTablesContaining, listStoredFiles } = require("../../test/storedData");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

// No other row, the postal data included, contains any of these values.
const PERSONAL_DATA = {
  email: "zq.private@example.com",
  firstName: "Zephyrine",
  lastName: "Quillfeather",
  phone: "+12125550199",
  companyName: "Marmalade Robotics",
  checkNote: "License 77-4471 has expired",
  chatMessage: "Our gate code is tangerine",
  viewingMessage: "We bring a greyhound",
  declineReason: "I am abroad that week",
  favouriteNote: "Ask about the skylight",
  searchName: "Close to my daughter's school",
  reportDetails: "He asked me to wire money",
};

async function sendRequest(member, method, path, body) {
  const agent = server.requestAs(member);
  const response = await agent[method](path).set("Idempotency-Key", randomUUID()).send(body);
  expect(response.ok).toBe(true);
  return response.body;
}

async function actAsSeeker(member) {
  const { context } = server;
  const listing = await createListing(context);
  const screening = buildScreeningInput({ companyName: PERSONAL_DATA.companyName });
  const viewing = buildViewingInput(context, listing, { message: PERSONAL_DATA.viewingMessage });

  await sendRequest(member, "put", "/screening", screening);
  await createCheck(context, {
    userId: member.id,
    status: "failed",
    note: PERSONAL_DATA.checkNote,
  });
  await sendRequest(member, "post", "/viewings", { ...viewing, shareScreening: true });
  await createConversation(context, { listing, seeker: member, body: PERSONAL_DATA.chatMessage });
  await sendRequest(member, "put", `/favourites/${listing.id}`);
  await sendRequest(member, "patch", `/favourites/${listing.id}`, {
    note: PERSONAL_DATA.favouriteNote,
  });
  await saveSearch(context, member, { name: PERSONAL_DATA.searchName });
  await sendRequest(member, "post", "/reports", {
    targetType: "listing",
    targetId: listing.id,
    reason: "scam",
    details: PERSONAL_DATA.reportDetails,
  });
}

async function actAsProvider(member) {
  const { context } = server;
  const listing = await createListing(context, {
    providerId: member.id,
    description: `A bright loft. Call ${PERSONAL_DATA.firstName} on ${PERSONAL_DATA.phone}.`,
    photos: [await storePhoto(context, await createImage().jpeg().toBuffer())],
  });
  const acceptedViewing = await createViewing(context, { listing });
  const declinedViewing = await createViewing(context, { listing });
  const pendingListing = await createListing(context, { providerId: member.id, status: "pending" });

  await sendRequest(member, "patch", `/viewings/${acceptedViewing.id}`, {
    status: "accepted",
    chosenSlot: acceptedViewing.slots[0],
  });
  await sendRequest(member, "patch", `/viewings/${declinedViewing.id}`, {
    status: "declined",
    declineReason: PERSONAL_DATA.declineReason,
  });
  await sendRequest(
    await createModerator(context),
    "post",
    `/moderation/${pendingListing.id}/reject`,
    {
      revision: pendingListing.revision,
      reason: `${PERSONAL_DATA.firstName}, the pin is not at this address.`,
    },
  );
}

/** Creates a member who has used every feature that stores personal data. */
async function createActiveMember() {
  const { email, firstName, lastName, phone } = PERSONAL_DATA;
  const displayName = `${firstName} ${lastName}`;
  const member = await createMember(server.context, { email, displayName, phone, showPhone: true });
  await requestCode(server, email);
  await actAsSeeker(member);
  await actAsProvider(member);
  return member;
}

/** Maps the name of each value of PERSONAL_DATA that is stored to the tables that contain it. */
async function locatePersonalData() {
  const tableNamesByValueName = {};
  for (const [valueName, value] of Object.entries(PERSONAL_DATA)) {
    const tableNames = await findTablesContaining(server.context, value);
    if (tableNames.length > 0) tableNamesByValueName[valueName] = tableNames;
  }
  return tableNamesByValueName;
}

test("the set-up stores every value that the deletion test searches for", async () => {
  await createActiveMember();

  expect(Object.keys(await locatePersonalData())).toEqual(Object.keys(PERSONAL_DATA));
});

test("leaves the user's personal data in no table", async () => {
  const member = await createActiveMember();

  await server.requestAs(member).delete("/account").expect(204);

  expect(await locatePersonalData()).toEqual({});
});

test("leaves the user's id only in records that other users or moderators still need", async () => {
  const member = await createActiveMember();

  await server.requestAs(member).delete("/account").expect(204);

  expect((await findTablesContaining(server.context, member.id)).sort()).toEqual([
    "audit_events",
    "conversations",
    "inbox_entries",
    "listings",
    "messages",
    "profiles",
    "reports",
    "viewing_requests",
  ]);
});

test("leaves only other users' files in storage", async () => {
  const member = await createActiveMember();
  const otherMember = await createMember(server.context);
  const otherCheck = await createCheck(server.context, { userId: otherMember.id });

  await server.requestAs(member).delete("/account").expect(204);

  expect(await listStoredFiles(server.context)).toEqual([otherCheck.documentPath]);
});

test("keeps the account and its files when the transaction fails", async () => {
  const member = await createActiveMember();
  const expectedFiles = await listStoredFiles(server.context);
  const viewer = await authenticateToken(server.context, member.token);
  const failure = new Error("Simulated database failure");
  jest.spyOn(server.context.models.QueuedMail, "destroy").mockRejectedValueOnce(failure);

  await expect(deleteAccount(server.context, viewer)).rejects.toBe(failure);

  await server.requestAs(member).get("/account").expect(200);
  expect(await listStoredFiles(server.context)).toEqual(expectedFiles);
});
