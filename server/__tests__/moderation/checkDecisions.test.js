const { createMember, createModerator } = require("../../test/factories/profiles");
const { createCheck } = require("../../test/factories/screening");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let moderator;

beforeEach(async () => {
  moderator = await createModerator(server.context);
});

async function createMemberCheck(overrides) {
  const { id: userId } = await createMember(server.context);
  return createCheck(server.context, { userId, ...overrides });
}

const passCheck = ({ id }) => server.requestAs(moderator).post(`/moderation/${id}/verify`);
const failCheck = ({ id }, reason) =>
  server.requestAs(moderator).post(`/moderation/${id}/reject`).send({ reason });
const fetchReview = ({ id }) =>
  server.requestAs(moderator).get(`/moderation/checks/${id}`).expect(200);

test("a check passes without a request body", async () => {
  const response = await passCheck(await createMemberCheck()).expect(200);

  expect(response.body.status).toBe("passed");
});

test("the reason becomes the note of a failed check", async () => {
  const response = await failCheck(await createMemberCheck(), "It has expired.").expect(200);

  expect(response.body).toMatchObject({ status: "failed", note: "It has expired." });
});

test("the review of a failed check does not contain its note", async () => {
  const check = await createMemberCheck();
  await failCheck(check, "It has expired.");

  expect((await fetchReview(check)).text).not.toContain("It has expired.");
});

test("a decided check gets 409", async () => {
  await passCheck(await createMemberCheck({ status: "failed" })).expect(409);
});

test("moderators cannot decide their own check", async () => {
  await passCheck(await createCheck(server.context, { userId: moderator.id })).expect(403);
});

test("the review counts the owner's earlier failed checks", async () => {
  const { userId } = await createMemberCheck({ status: "failed" });

  const response = await fetchReview(await createCheck(server.context, { userId }));

  expect(response.body.failedCheckCount).toBe(1);
});

test("the history has the document access and the decision", async () => {
  const check = await createMemberCheck();
  await server.requestAs(moderator).get(`/checks/${check.id}/document`).expect(200);
  await passCheck(check);

  const { history } = (await fetchReview(check)).body;

  expect(history.map(({ action }) => action)).toEqual(["check_passed", "document_opened"]);
});
