const { MINUTE_MS } = require("../../domain/time");
const { enqueueMail } = require("../../services/mail/outbox");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

function enqueueMailTo(member, subject, transaction) {
  const message = { to: member.email, subject, text: "Body" };
  return enqueueMail(server.context, { userId: member.id, message }, transaction);
}

function refuseNextRecipient() {
  const error = Object.assign(new Error("Domain not found"), {
    command: "RCPT TO",
    responseCode: 450,
  });
  jest.spyOn(server.context.mailer, "sendMail").mockRejectedValueOnce(error);
}

async function attemptDeliveryDuringOutage() {
  server.smtp.isAvailable = false;
  await server.deliverMail();
  server.smtp.isAvailable = true;
}

test("delivers a mail after an SMTP outage", async () => {
  await enqueueMailTo(await createMember(server.context), "Invitation");
  await attemptDeliveryDuringOutage();

  server.clock.advanceTime(MINUTE_MS);

  expect(await server.deliverMail()).toMatchObject([{ subject: "Invitation" }]);
});

test("keeps a recipient's mail in order across an outage", async () => {
  const member = await createMember(server.context);
  await enqueueMailTo(member, "Invitation");
  await attemptDeliveryDuringOutage();
  await enqueueMailTo(member, "Cancellation");
  await server.deliverMail();

  server.clock.advanceTime(MINUTE_MS);

  expect(await server.deliverMail()).toMatchObject([
    { subject: "Invitation" },
    { subject: "Cancellation" },
  ]);
});

test("concurrent runs send a mail once", async () => {
  await enqueueMailTo(await createMember(server.context), "Invitation");

  await Promise.all([server.deliverMail(), server.deliverMail(), server.deliverMail()]);

  expect(server.smtp.mails).toHaveLength(1);
});

test("drops a mail whose recipient does not exist", async () => {
  await enqueueMailTo(await createMember(server.context, { email: "a@rejected.example" }), "Hello");

  await server.deliverMail();

  expect(await server.context.models.QueuedMail.count()).toBe(0);
});

test("delivers a recipient's next mail after one whose content was rejected", async () => {
  const member = await createMember(server.context);
  await enqueueMailTo(member, "Rejected as spam");
  await enqueueMailTo(member, "Invitation");
  const rejection = Object.assign(new Error("Spam"), { command: "DATA", responseCode: 554 });
  jest.spyOn(server.context.mailer, "sendMail").mockRejectedValueOnce(rejection);

  expect(await server.deliverMail()).toMatchObject([{ subject: "Invitation" }]);
});

test("sends no mail for a change that was rolled back", async () => {
  const member = await createMember(server.context);
  const transaction = await server.context.sequelize.transaction();
  await enqueueMailTo(member, "Invitation", transaction);

  await transaction.rollback();

  expect(await server.deliverMail()).toEqual([]);
});

test("a temporarily refused address does not delay other recipients", async () => {
  await enqueueMailTo(await createMember(server.context), "Refused");
  await enqueueMailTo(await createMember(server.context), "Invitation");
  refuseNextRecipient();

  expect(await server.deliverMail()).toMatchObject([{ subject: "Invitation" }]);
});

test("drops a mail whose address is still refused after 300 attempts", async () => {
  const { QueuedMail } = server.context.models;
  await enqueueMailTo(await createMember(server.context), "Refused");
  await QueuedMail.update({ attemptCount: 300 }, { where: {} });
  refuseNextRecipient();

  await server.deliverMail();

  expect(await QueuedMail.count()).toBe(0);
});
