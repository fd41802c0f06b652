const { MINUTE_MS } = require("../../domain/time");
const { buildWrongCode, postCode, requestCode } = require("../../test/factories/accounts");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
const EMAIL = "maya@example.com";

function verifyCode(code) {
  return postCode(server, { email: EMAIL, code });
}

function sendWrongCodes(code, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(buildWrongCode(code))));
}

test("signs in to the address's account", async () => {
  const member = await createMember(server.context, { email: EMAIL });

  const response = await verifyCode(await requestCode(server, EMAIL)).expect(200);

  expect(response.body.profile.id).toBe(member.id);
});

test("creates a confirmed account without name or password on a first sign-in", async () => {
  const response = await verifyCode(await requestCode(server, EMAIL)).expect(200);

  expect(response.body.profile).toMatchObject({
    email: EMAIL,
    emailConfirmed: true,
    displayName: null,
    hasPassword: false,
  });
});

test("refuses a wrong code", async () => {
  const code = await requestCode(server, EMAIL);

  const response = await verifyCode(buildWrongCode(code)).expect(400);

  expect(response.body.fields).toEqual({ code: "code_incorrect" });
});

test("refuses another address's code", async () => {
  await verifyCode(await requestCode(server, "other@example.com")).expect(400);
});

test("accepts a code once, even from simultaneous requests", async () => {
  const code = await requestCode(server, EMAIL);

  const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
});

test("accepts a code until just before 10 minutes have passed", async () => {
  const code = await requestCode(server, EMAIL);
  server.clock.advanceTime(10 * MINUTE_MS - 1);

  await verifyCode(code).expect(200);
});

test("refuses a code after 10 minutes", async () => {
  const code = await requestCode(server, EMAIL);
  server.clock.advanceTime(10 * MINUTE_MS);

  const response = await verifyCode(code).expect(400);

  expect(response.body.fields).toEqual({ code: "code_expired" });
});

test("accepts the correct code on the fifth attempt", async () => {
  const code = await requestCode(server, EMAIL);
  await sendWrongCodes(code, 4);

  await verifyCode(code).expect(200);
});

test("refuses the correct code on the sixth attempt", async () => {
  const code = await requestCode(server, EMAIL);
  await sendWrongCodes(code, 5);

  await verifyCode(code).expect(400);
});

test("compares only five of many simultaneous attempts", async () => {
  const responses = await sendWrongCodes(await requestCode(server, EMAIL), 20);

  const comparedResponses = responses.filter(({ body }) => body.fields.code === "code_incorrect");
  expect(comparedResponses).toHaveLength(5);
});

test("refuses a code that a newer one replaced", async () => {
  const oldCode = await requestCode(server, EMAIL);
  await requestCode(server, EMAIL);

  await verifyCode(oldCode).expect(400);
});

test("gives a new code five attempts of its own", async () => {
  await sendWrongCodes(await requestCode(server, EMAIL), 5);

  await verifyCode(await requestCode(server, EMAIL)).expect(200);
});

test("refuses a suspended account", async () => {
  await createMember(server.context, { email: EMAIL, suspendedAt: server.clock.now() });

  const response = await verifyCode(await requestCode(server, EMAIL)).expect(403);

  expect(response.body.code).toBe("account_suspended");
});
