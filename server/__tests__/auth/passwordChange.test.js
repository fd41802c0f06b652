const {
  buildWrongCode,
  postLogin,
  requestCode,
  signUpMember,
} = require("../../test/factories/accounts");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
const NEW_PASSWORD = "a new password";

describe("resetting a password", () => {
  function postReset({ email }, code, password = NEW_PASSWORD) {
    return server.requestAsGuest().post("/auth/password/reset").send({ email, code, password });
  }

  test("sets the new password", async () => {
    const member = await createMember(server.context);

    await postReset(member, await requestCode(server, member.email)).expect(200);

    await postLogin(server, { email: member.email, password: NEW_PASSWORD }).expect(200);
  });

  test("leaves only the new session's token valid", async () => {
    const member = await createMember(server.context);

    const { body: session } = await postReset(member, await requestCode(server, member.email));

    await server.requestAs(member).get("/account").expect(401);
    await server.requestAs(session).get("/account").expect(200);
  });

  test("changes nothing with a wrong code", async () => {
    const member = await signUpMember(server);
    const code = await requestCode(server, member.email);

    await postReset(member, buildWrongCode(code)).expect(400);

    await postLogin(server, member).expect(200);
  });

  test("keeps the code valid when the new password is refused", async () => {
    const member = await createMember(server.context);
    const code = await requestCode(server, member.email);

    await postReset(member, code, "🔑".repeat(19)).expect(400);

    await postReset(member, code).expect(200);
  });
});

describe("changing a password", () => {
  function putPassword(member, currentPassword) {
    const body = { currentPassword, newPassword: NEW_PASSWORD };
    return server.requestAs(member).put("/account/password").send(body);
  }

  test("replaces the old password", async () => {
    const member = await signUpMember(server);

    await putPassword(member, member.password).expect(200);

    await postLogin(server, member).expect(401);
    await postLogin(server, { email: member.email, password: NEW_PASSWORD }).expect(200);
  });

  test("leaves only the caller's token valid", async () => {
    const member = await signUpMember(server);
    const { body: otherSession } = await postLogin(server, member);

    await putPassword(member, member.password).expect(200);

    await server.requestAs(otherSession).get("/account").expect(401);
    await server.requestAs(member).get("/account").expect(200);
  });

  test.each([
    ["missing", undefined, "required"],
    ["wrong", "wrong password", "password_incorrect"],
  ])("refuses a %s current password", async (description, currentPassword, expectedCode) => {
    const response = await putPassword(await signUpMember(server), currentPassword).expect(400);

    expect(response.body.fields).toEqual({ currentPassword: expectedCode });
  });

  test("needs no current password when the account has none", async () => {
    const member = await createMember(server.context, { passwordHash: null });

    const response = await putPassword(member).expect(200);

    expect(response.body.hasPassword).toBe(true);
  });
});
