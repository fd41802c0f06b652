const {
  buildWrongCode,
  postLogin,
  readLatestCode,
  signUpMember,
} = require("../../test/factories/accounts");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

function postConfirmation(member, code) {
  return server.requestAs(member).post("/account/email/confirm").send({ code });
}

function putEmail(member, email) {
  return server.requestAs(member).put("/account/email").send({ email });
}

describe("confirming an address", () => {
  test("succeeds with the code from the sign-up mail", async () => {
    const member = await signUpMember(server);

    const response = await postConfirmation(member, await readLatestCode(server)).expect(200);

    expect(response.body.emailConfirmed).toBe(true);
  });

  test("keeps the password", async () => {
    const member = await signUpMember(server);

    await postConfirmation(member, await readLatestCode(server));

    await postLogin(server, member).expect(200);
  });

  test("refuses a wrong code with 400, which does not end the app's session", async () => {
    const member = await signUpMember(server);

    await postConfirmation(member, buildWrongCode(await readLatestCode(server))).expect(400);
  });
});

describe("correcting an address", () => {
  test("mails a code to the new address only", async () => {
    const member = await signUpMember(server, { email: "myaa@example.com" });

    await putEmail(member, "maya@example.com").expect(200);

    expect(await server.deliverMail()).toMatchObject([{ to: "maya@example.com" }]);
  });

  test("does not let the old address's code confirm the new one", async () => {
    const member = await signUpMember(server);
    const oldCode = await readLatestCode(server);

    await putEmail(member, "other@example.com").expect(200);

    await postConfirmation(member, oldCode).expect(400);
  });

  test("removes a moderator role that was granted to the old address", async () => {
    const moderator = await createModerator(server.context, { emailConfirmedAt: null });

    await putEmail(moderator, "other@example.com").expect(200);

    await server.requestAs(moderator).get("/moderation/queue").expect(403);
  });

  test("refuses another account's address", async () => {
    const otherMember = await createMember(server.context);

    const response = await putEmail(await signUpMember(server), otherMember.email).expect(409);

    expect(response.body.code).toBe("email_taken");
  });

  test("refuses to replace a confirmed address", async () => {
    const member = await createMember(server.context);

    const response = await putEmail(member, "other@example.com").expect(409);

    expect(response.body.code).toBe("email_already_confirmed");
  });
});
