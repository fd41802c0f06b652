const { randomUUID } = require("node:crypto");
const { notifyMember } = require("../../test/factories/notifications");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

test("mails a notification as text and HTML", async () => {
  const member = await createMember(server.context);
  await notifyMember(server.context, member, { title: "It is live", body: "See it in Browse." });

  expect(await server.deliverMail()).toMatchObject([
    {
      to: member.email,
      subject: "It is live",
      text: expect.stringContaining("See it in Browse."),
      html: expect.stringContaining("See it in Browse."),
    },
  ]);
});

test("sends no mail to an unconfirmed address", async () => {
  await notifyMember(
    server.context,
    await createMember(server.context, { emailConfirmedAt: null }),
  );

  expect(await server.deliverMail()).toEqual([]);
});

test("sends no mail for a category that is switched off", async () => {
  const member = await createMember(server.context, { notificationSettings: { viewings: false } });
  await notifyMember(server.context, member, { category: "viewings" });

  expect(await server.deliverMail()).toEqual([]);
});

test("escapes users' text in the HTML part", async () => {
  await notifyMember(server.context, await createMember(server.context), { body: "<b>Loft</b>" });

  const [mail] = await server.deliverMail();

  expect(mail.html).toContain("&lt;b&gt;Loft&lt;/b&gt;");
});

test("a line break in the title adds no mail header", async () => {
  const member = await createMember(server.context);
  await notifyMember(server.context, member, { title: "Loft\r\nX-Injected: yes" });

  const [mail] = await server.deliverMail();

  expect(mail.headers.has("x-injected")).toBe(false);
});

test("the mail's link leads to a page with the target's deep link", async () => {
  const target = { type: "viewingRequest", id: randomUUID() };
  await notifyMember(server.context, await createMember(server.context), { target });
  const [mail] = await server.deliverMail();

  const page = await server
    .requestAsGuest()
    .get(mail.text.match(/\/open\?\S+/)[0])
    .expect(200);

  expect(page.text).toContain(`href="floorlark://viewings/${target.id}"`);
});

test("sends no saved search mail to a suspended account", async () => {
  const member = await createMember(server.context, { suspendedAt: server.clock.now() });
  await notifyMember(server.context, member, { category: "savedSearches" });

  expect(await server.deliverMail()).toEqual([]);
});
