const { SECOND_MS } = require("../../domain/time");
const { notifyMember } = require("../../test/factories/notifications");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function getUnreadCount(member) {
  const response = await server.requestAs(member).get("/notifications/summary").expect(200);
  return response.body.unreadCount;
}

test("lists notifications newest first", async () => {
  const member = await createMember(server.context);
  await notifyMember(server.context, member, { title: "Older" });
  server.clock.advanceTime(SECOND_MS);
  await notifyMember(server.context, member, { title: "Newer" });

  const response = await server.requestAs(member).get("/notifications").expect(200);

  expect(response.body.items.map((item) => item.title)).toEqual(["Newer", "Older"]);
});

test("pages through notifications that share a timestamp without repeating one", async () => {
  const member = await createMember(server.context);
  for (const title of ["A", "B", "C"]) await notifyMember(server.context, member, { title });

  const firstPage = await server.requestAs(member).get("/notifications?limit=2");
  const secondPage = await server
    .requestAs(member)
    .get(`/notifications?limit=2&cursor=${firstPage.body.nextCursor}`);

  const titles = [...firstPage.body.items, ...secondPage.body.items].map((item) => item.title);
  expect(titles.sort()).toEqual(["A", "B", "C"]);
  expect(secondPage.body.nextCursor).toBeNull();
});

test("does not list another member's notifications", async () => {
  await notifyMember(server.context, await createMember(server.context));

  const response = await server.requestAs(await createMember(server.context)).get("/notifications");

  expect(response.body.items).toEqual([]);
});

test("marks only the given notifications as read", async () => {
  const member = await createMember(server.context);
  const { id } = await notifyMember(server.context, member);
  await notifyMember(server.context, member);

  await server
    .requestAs(member)
    .post("/notifications/read")
    .send({ ids: [id] })
    .expect(204);

  expect(await getUnreadCount(member)).toBe(1);
});

test("marks all notifications as read when no ids are given", async () => {
  const member = await createMember(server.context);
  await notifyMember(server.context, member);

  await server.requestAs(member).post("/notifications/read").send({}).expect(204);

  const response = await server.requestAs(member).get("/notifications").expect(200);
  expect(response.body.items[0].readAt).toBe(server.clock.now().toISOString());
});

test("cannot mark another member's notification as read", async () => {
  const owner = await createMember(server.context);
  const { id } = await notifyMember(server.context, owner);
  const stranger = await createMember(server.context);

  await server
    .requestAs(stranger)
    .post("/notifications/read")
    .send({ ids: [id] });

  expect(await getUnreadCount(owner)).toBe(1);
});
