const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function postEmptyBody(path, type) {
  const member = await createMember(server.context);
  return server.requestAs(member).post(path).type(type).set("Content-Length", "0");
}

test("an operation without a body accepts an empty form", async () => {
  const response = await postEmptyBody("/auth/logout", "form");

  expect(response.status).toBe(204);
});

test("an operation that requires a body answers empty JSON with 400", async () => {
  const response = await postEmptyBody("/saved-searches", "json");

  expect(response.status).toBe(400);
});
