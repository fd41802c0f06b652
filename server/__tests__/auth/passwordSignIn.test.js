const { MINUTE_MS } = require("../../domain/time");
const { postLogin, signUpMember } = require("../../test/factories/accounts");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function failLogins({ email }, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await postLogin(server, { email, password: "wrong password" }).expect(401);
  }
}

test("signs in regardless of the address's case and surrounding spaces", async () => {
  const { id, password } = await signUpMember(server, { email: "maya@example.com" });

  const response = await postLogin(server, { email: " MAYA@example.com ", password }).expect(200);

  expect(response.body.profile.id).toBe(id);
});

test("answers the same for a wrong password and an unknown address", async () => {
  const { email } = await signUpMember(server);

  const wrongPassword = await postLogin(server, { email, password: "wrong" }).expect(401);
  const unknownAddress = await postLogin(server, { email: "no@example.com", password: "wrong" });

  expect(wrongPassword.body.code).toBe("invalid_credentials");
  expect(unknownAddress.body).toEqual(wrongPassword.body);
});

test("refuses any password for an account that has none", async () => {
  const { email } = await createMember(server.context, { passwordHash: null });

  await postLogin(server, { email, password: "any password" }).expect(401);
});

test("refuses a longer password that starts with the correct 72 bytes", async () => {
  const { email, password } = await signUpMember(server, { password: "p".repeat(72) });

  await postLogin(server, { email, password: `${password}x` }).expect(401);
});

test("refuses a suspended account", async () => {
  const member = await signUpMember(server);
  await server.context.models.Profile.update({ suspendedAt: server.clock.now() }, { where: {} });

  const response = await postLogin(server, member).expect(403);

  expect(response.body.code).toBe("account_suspended");
});

test("refuses even the correct password after 10 wrong ones", async () => {
  const member = await signUpMember(server);
  await failLogins(member, 10);

  await postLogin(server, member).expect(429);
});

test("allows attempts again after 15 minutes", async () => {
  const member = await signUpMember(server);
  await failLogins(member, 10);

  server.clock.advanceTime(15 * MINUTE_MS);

  await postLogin(server, member).expect(200);
});

test("does not count one address's failures against another", async () => {
  const member = await signUpMember(server);
  await failLogins({ email: "neighbor@example.com" }, 10);

  await postLogin(server, member).expect(200);
});

test("resets the attempt count after a correct password", async () => {
  const member = await signUpMember(server);
  await failLogins(member, 9);
  await postLogin(server, member).expect(200);

  await postLogin(server, member).expect(200);
});
