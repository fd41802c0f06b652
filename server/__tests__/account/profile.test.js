const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

function patchAccount(member, changes) {
  return server.requestAs(member).patch("/account").send(changes);
}

async function getProfile(member) {
  return (await server.requestAs(member).get("/account").expect(200)).body;
}

test.each([{ displayName: "Maya Okafor" }, { showPhone: true }, { units: "imperial" }])(
  "stores %p and leaves every other field unchanged",
  async (changes) => {
    const member = await createMember(server.context, { phone: "+12125550142" });
    const expectedProfile = { ...(await getProfile(member)), ...changes };

    await patchAccount(member, changes).expect(200, expectedProfile);

    expect(await getProfile(member)).toEqual(expectedProfile);
  },
);

test("stores a phone number as E.164", async () => {
  const member = await createMember(server.context);

  const response = await patchAccount(member, { phone: "212 555-0142" }).expect(200);

  expect(response.body).toMatchObject({ phone: "+12125550142", formattedPhone: "(212) 555-0142" });
});

test("removes the phone number for null", async () => {
  const member = await createMember(server.context, { phone: "+12125550142" });

  const response = await patchAccount(member, { phone: null }).expect(200);

  expect(response.body.phone).toBeNull();
});

test("keeps both of two simultaneous changes to notification categories", async () => {
  const member = await createMember(server.context);

  await Promise.all([
    patchAccount(member, { notificationSettings: { viewings: false } }),
    patchAccount(member, { notificationSettings: { messages: false } }),
  ]);

  expect((await getProfile(member)).notificationSettings).toEqual({
    viewings: false,
    messages: false,
    listings: true,
    savedSearches: true,
  });
});

test.each([
  [{ phone: "555" }, { phone: "invalid" }],
  [{ displayName: " " }, { displayName: "required" }],
  [{ units: "nautical" }, { units: "invalid" }],
  [{ role: "moderator" }, { role: "unknown_field" }],
  [{ notificationSettings: { offers: true } }, { notificationSettings: "unknown_field" }],
])("refuses %j", async (changes, expectedFields) => {
  const response = await patchAccount(await createMember(server.context), changes).expect(400);

  expect(response.body.fields).toEqual(expectedFields);
});
