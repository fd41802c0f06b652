const { createChat, createMessage } = require("../../test/factories/chat");
const { createListing } = require("../../test/factories/listings");
const { createUserReport } = require("../../test/factories/moderation");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let moderator;

beforeEach(async () => {
  moderator = await createModerator(server.context);
});

const requestReview = ({ id }) => server.requestAs(moderator).get(`/moderation/reports/${id}`);
const fetchReview = async (report) => (await requestReview(report).expect(200)).body;

function resolveReport({ id }, status = "upheld") {
  return server.requestAs(moderator).post(`/moderation/reports/${id}/resolve`).send({ status });
}

async function postReport(reporter, targetType, { id }) {
  const input = { targetType, targetId: id, reason: "scam", details: "Daniel asks for money." };
  return (await server.requestAs(reporter).post("/reports").send(input).expect(201)).body;
}

// The provider sends "Message 0" to "Message 6", and the seeker reports "Message 3".
async function createMessageReport() {
  const { seeker, provider, conversation } = await createChat(server.context);
  const messages = [];
  for (let index = 0; index < 7; index += 1) {
    const input = { sender: provider, body: `Message ${index}` };
    messages.push(await createMessage(server.context, conversation, input));
  }
  return { provider, report: await postReport(seeker, "message", messages[3]) };
}

test("the review of a listing report has the listing and its provider", async () => {
  const listing = await createListing(server.context);
  const report = await postReport(await createMember(server.context), "listing", listing);

  expect(await fetchReview(report)).toMatchObject({
    reporterName: "Maya Chen",
    listing: { id: listing.id },
    account: { id: listing.providerId },
  });
});

test("an open listing report offers a takedown and a suspension", async () => {
  const listing = await createListing(server.context);
  const report = await postReport(await createMember(server.context), "listing", listing);

  expect((await fetchReview(report)).allowedActions).toEqual(["resolve", "take_down", "suspend"]);
});

test("a reported message comes with two messages on either side and no others", async () => {
  const { report } = await createMessageReport();

  const { messages } = await fetchReview(report);

  expect(messages.map(({ body }) => body)).toEqual([1, 2, 3, 4, 5].map((n) => `Message ${n}`));
});

test("access to the messages ends when the report is resolved", async () => {
  const { report } = await createMessageReport();

  await resolveReport(report).expect(200);

  expect((await fetchReview(report)).messages).toEqual([]);
});

test("only the reported message outlives its sender's account", async () => {
  const { provider, report } = await createMessageReport();
  await server.requestAs(provider).delete("/account").expect(204);

  const { messages } = await fetchReview(report);

  expect(messages.map(({ body }) => body)).toEqual([null, null, "Message 3", null, null]);
});

test("resolving a report about a deleted account erases its text", async () => {
  const { provider, report } = await createMessageReport();
  await server.requestAs(provider).delete("/account").expect(204);

  await resolveReport(report);

  const row = await server.context.models.Report.findByPk(report.id, { raw: true });
  expect(row).toMatchObject({ messageBody: null, details: null });
});

test.each(["upheld", "dismissed"])(
  "a report that is %s has that in its history",
  async (status) => {
    const report = await createUserReport(server.context);

    await resolveReport(report, status);

    expect((await fetchReview(report)).history).toMatchObject([{ action: `report_${status}` }]);
  },
);

test.each([
  ["upheld", /agreed with you/],
  ["dismissed", /found nothing/],
])("the reporter is notified when the report is %s", async (status, expectedPattern) => {
  const reporter = await createMember(server.context);
  const report = await createUserReport(server.context, { reporterId: reporter.id });

  await resolveReport(report, status).expect(200);

  const response = await server.requestAs(reporter).get("/notifications");
  expect(response.body.items).toMatchObject([{ body: expect.stringMatching(expectedPattern) }]);
});

test("a resolved report gets 409", async () => {
  await resolveReport(await createUserReport(server.context, { status: "dismissed" })).expect(409);
});

test("moderators cannot read a report about themselves", async () => {
  const report = await createUserReport(server.context, { reportedUserId: moderator.id });

  await requestReview(report).expect(404);
});

test("moderators cannot resolve a report about themselves", async () => {
  const report = await createUserReport(server.context, { reportedUserId: moderator.id });

  await resolveReport(report, "dismissed").expect(403);
});
