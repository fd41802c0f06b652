const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

test("GET /health answers when the database does", async () => {
  const response = await server.requestAsGuest().get("/health").expect(200);

  expect(response.body).toEqual({ status: "ok" });
});

test("GET /market defaults to the United States", async () => {
  const response = await server.requestAsGuest().get("/market").expect(200);

  expect(response.body).toMatchObject({ countryCode: "US", currency: "USD", locale: "en-US" });
});

test("the request log has the route but no token or query value", async () => {
  const member = await createMember(server.context);

  await server.requestAs(member).get("/notifications?cursor=secret-value");

  expect(server.logEntries).toMatchObject([{ route: "/notifications", status: 400 }]);
  expect(JSON.stringify(server.logEntries)).not.toMatch(new RegExp(`${member.token}|secret-value`));
});
