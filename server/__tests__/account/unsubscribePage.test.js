const { randomUUID } = require("node:crypto");
const { notifyMember } = require("../../test/factories/notifications");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

/** Mails `member` a viewings notification, and returns the path of its unsubscribe link. */
async function receiveUnsubscribeLink(member) {
  await notifyMember(server.context, member, { category: "viewings" });
  const [mail] = await server.deliverMail();
  return mail.text.match(/\/unsubscribe\S+/)[0];
}

test("opening the link changes no setting", async () => {
  const member = await createMember(server.context);
  const link = await receiveUnsubscribeLink(member);

  await server
    .requestAsGuest()
    .get(link)
    .expect(200, /Stop emails about viewings/);

  expect((await member.reload()).notificationSettings.viewings).toBe(true);
});

test("the page's button switches off only the mail's category", async () => {
  const member = await createMember(server.context);
  const link = await receiveUnsubscribeLink(member);

  await server.requestAsGuest().post(link).type("form").expect(200);

  expect((await member.reload()).notificationSettings).toEqual({
    viewings: false,
    messages: true,
    listings: true,
    savedSearches: true,
  });
});

test("accepts a URL-encoded one-click request", async () => {
  const link = await receiveUnsubscribeLink(await createMember(server.context));

  await server.requestAsGuest().post(link).send("List-Unsubscribe=One-Click").expect(200);
});

test("accepts a multipart one-click request", async () => {
  const link = await receiveUnsubscribeLink(await createMember(server.context));

  await server.requestAsGuest().post(link).field("List-Unsubscribe", "One-Click").expect(200);
});

test("explains a token that belongs to no account", async () => {
  await server
    .requestAsGuest()
    .post(`/unsubscribe?token=${randomUUID()}&category=viewings`)
    .expect(404, /This link no longer works/);
});
