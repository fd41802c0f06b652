const { buildWrongCode, readLatestCode } = require("../../test/factories/accounts");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

function submitEmail(email) {
  return server.requestAsGuest().post("/delete-account").type("form").send({ email });
}

function submitCode(email, code) {
  return server.requestAsGuest().post("/delete-account/confirm").type("form").send({ email, code });
}

async function requestDeletionCode(email) {
  await submitEmail(email).expect(200, /Check your email/);
  return readLatestCode(server);
}

test("lists the consequences before it asks for the address", async () => {
  const response = await server.requestAsGuest().get("/delete-account").expect(200);

  expect(response.text).toContain("Your listings are archived");
});

test("mails a code that says what it is for", async () => {
  await submitEmail("maya@example.com");

  expect(server.smtp.mails).toMatchObject([{ subject: expect.stringContaining("delete") }]);
});

test("deletes the account after the correct code", async () => {
  const member = await createMember(server.context);
  const code = await requestDeletionCode(member.email);

  await submitCode(member.email, code).expect(200, /Your account is deleted/);

  expect((await member.reload()).email).toBeNull();
});

test("keeps the account after a wrong code", async () => {
  const member = await createMember(server.context);
  const code = await requestDeletionCode(member.email);

  await submitCode(member.email, buildWrongCode(code)).expect(400, /Check our latest email/);

  await server.requestAs(member).get("/account").expect(200);
});

test("reveals that an address has no account only after its code", async () => {
  const code = await requestDeletionCode("nobody@example.com");

  await submitCode("nobody@example.com", code).expect(200, /no account with this email/);
});

test("shows an invalid address again, escaped, with an error", async () => {
  const response = await submitEmail('"><b>').expect(400, /Enter a valid email address/);

  expect(response.text).toContain('value="&#34;&gt;&lt;b&gt;"');
});

test("explains an SMTP outage", async () => {
  server.smtp.isAvailable = false;

  await submitEmail("maya@example.com").expect(503, /send email right now/);
});
