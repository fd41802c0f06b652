const { MINUTE_MS } = require("../../domain/time");
const {
  postCode,
  readLatestCode,
  requestCode,
  signUpMember,
} = require("../../test/factories/accounts");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
const EMAIL = "maya@example.com";

function postCodeRequest(email) {
  return server.requestAsGuest().post("/auth/code/request").send({ email });
}

test("answers the same for a known and an unknown address", async () => {
  const member = await createMember(server.context);

  await postCodeRequest(member.email).expect(204);
  await postCodeRequest("unknown@example.com").expect(204);
});

test("mails a six-digit code as text and HTML before it answers", async () => {
  await postCodeRequest(EMAIL);

  const [mail] = server.smtp.mails;
  const [code] = mail.text.match(/\b\d{6}\b/);
  expect(mail).toMatchObject({ to: EMAIL, html: expect.stringContaining(code) });
});

test("fails during an SMTP outage", async () => {
  server.smtp.isAvailable = false;

  const response = await postCodeRequest(EMAIL).expect(503);

  expect(response.body.code).toBe("mail_unavailable");
});

test("keeps the earlier code valid when the new one cannot be sent", async () => {
  const code = await requestCode(server, EMAIL);
  server.smtp.isAvailable = false;

  await postCodeRequest(EMAIL).expect(503);

  await postCode(server, { email: EMAIL, code }).expect(200);
});

test("names the field when the SMTP server rejects the recipient", async () => {
  const response = await postCodeRequest("maya@rejected.example").expect(400);

  expect(response.body.fields).toEqual({ email: "undeliverable" });
});

test("drops a queued confirmation mail, which would cancel the new code", async () => {
  const member = await signUpMember(server);

  await postCodeRequest(member.email).expect(204);
  server.clock.advanceTime(MINUTE_MS);

  expect(await server.deliverMail()).toMatchObject([{ subject: "Your Floorlark code" }]);
});

test("keeps a queued confirmation mail when the new code cannot be sent", async () => {
  const member = await signUpMember(server);
  server.smtp.isAvailable = false;
  await postCodeRequest(member.email).expect(503);

  server.smtp.isAvailable = true;
  server.clock.advanceTime(MINUTE_MS);
  const code = await readLatestCode(server);

  await server.requestAs(member).post("/account/email/confirm").send({ code }).expect(200);
});

test("refuses an address's 11th code in an hour", async () => {
  await Promise.all(Array.from({ length: 10 }, () => postCodeRequest(EMAIL).expect(204)));

  await postCodeRequest(EMAIL).expect(429);
});

test("does not count requests that failed during an SMTP outage", async () => {
  server.smtp.isAvailable = false;
  await Promise.all(Array.from({ length: 10 }, () => postCodeRequest(EMAIL).expect(503)));

  server.smtp.isAvailable = true;

  await postCodeRequest(EMAIL).expect(204);
});
