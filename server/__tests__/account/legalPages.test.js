const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

test.each(["/terms", "/privacy"])("%s gives a guest the support address", async (pagePath) => {
  const response = await server.requestAsGuest().get(pagePath).expect("Content-Type", /html/);

  expect(response.text).toContain(`mailto:${server.context.config.supportEmail}`);
});
