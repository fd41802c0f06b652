const { HOUR_MS } = require("../../domain/time");
const { IP_RATE_LIMITS } = require("../../services/auth/ipRateLimits");
const { consumeRateLimit } = require("../../services/rateLimits");
const { readLatestCode, SIGN_UP_INPUT, signUpMember } = require("../../test/factories/accounts");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

function postSignUp(overrides) {
  return server
    .requestAsGuest()
    .post("/auth/signup")
    .send({ ...SIGN_UP_INPUT, ...overrides });
}

test("creates an unconfirmed member with private defaults", async () => {
  const response = await postSignUp().expect(201);

  expect(response.body.profile).toMatchObject({
    displayName: "Maya Chen",
    emailConfirmed: false,
    hasPassword: true,
    role: "member",
    showPhone: false,
    units: "metric",
  });
});

test("returns a token that works before the address is confirmed", async () => {
  const member = await signUpMember(server);

  const response = await server.requestAs(member).get("/account").expect(200);

  expect(response.body.id).toBe(member.id);
});

test("trims the address and converts it to lower case", async () => {
  const member = await signUpMember(server, { email: "  Maya@Example.COM " });

  expect(member.email).toBe("maya@example.com");
});

test("mails a confirmation code", async () => {
  const member = await signUpMember(server);

  expect(await server.deliverMail()).toMatchObject([
    { to: member.email, text: expect.stringMatching(/\b\d{6}\b/) },
  ]);
});

test("mails a valid code after an SMTP outage that outlasts a code's lifetime", async () => {
  server.smtp.isAvailable = false;
  const member = await signUpMember(server);
  await server.deliverMail();

  server.smtp.isAvailable = true;
  server.clock.advanceTime(HOUR_MS);
  const code = await readLatestCode(server);

  await server.requestAs(member).post("/account/email/confirm").send({ code }).expect(200);
});

test("refuses an address that differs from another account's only in case", async () => {
  await signUpMember(server, { email: "maya@example.com" });

  const response = await postSignUp({ email: "MAYA@example.com" }).expect(409);

  expect(response.body).toMatchObject({ code: "email_taken", fields: { email: "email_taken" } });
});

test("creates one account for simultaneous sign-ups with one address", async () => {
  const responses = await Promise.all([postSignUp(), postSignUp(), postSignUp()]);

  expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409]);
});

test.each([
  ["an address without a domain", { email: "maya@example" }, { email: "invalid" }],
  ["a list of addresses", { email: "a@example.com,b@example.com" }, { email: "invalid" }],
  ["a password of 7 characters", { password: "1234567" }, { password: "too_short" }],
  ["a password of 76 bytes", { password: "🔑".repeat(19) }, { password: "too_long" }],
  ["a blank name", { displayName: "   " }, { displayName: "required" }],
  ["a role", { role: "moderator" }, { role: "unknown_field" }],
])("refuses %s", async (description, overrides, expectedFields) => {
  const response = await postSignUp(overrides).expect(400);

  expect(response.body.fields).toEqual(expectedFields);
});

test("accepts a password of 72 bytes", async () => {
  await postSignUp({ password: "🔑".repeat(18) }).expect(201);
});

test("allows more than 100 sign-ups an hour from one IP address", async () => {
  await consumeRateLimit(server.context, IP_RATE_LIMITS.signUps, "127.0.0.1", { cost: 100 });

  await postSignUp().expect(201);
});

test("refuses a sign-up over the limit of its IP address", async () => {
  const rule = IP_RATE_LIMITS.signUps;
  await consumeRateLimit(server.context, rule, "127.0.0.1", { cost: rule.limit });

  await postSignUp().expect(429);
});

test("logs no password, token or code", async () => {
  const member = await signUpMember(server);
  const code = await readLatestCode(server);
  await server.requestAs(member).post("/account/email/confirm").send({ code }).expect(200);

  const logText = JSON.stringify(server.logEntries);

  expect(logText).not.toContain(member.password);
  expect(logText).not.toContain(member.token);
  expect(logText).not.toContain(`"${code}"`);
});
