const { SCREENING_FIELDS } = require("../../domain/screening");
const { createMember } = require("../../test/factories/profiles");
const { buildScreeningInput, createSeeker } = require("../../test/factories/screening");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function saveProfile(overrides) {
  const seeker = await createSeeker(server.context);
  return server.requestAs(seeker).put("/screening").send(buildScreeningInput(overrides));
}

test("a new member has an incomplete profile and no check", async () => {
  const member = await createMember(server.context);

  const { body } = await server.requestAs(member).get("/screening").expect(200);

  expect(body).toMatchObject({ companyName: null, complete: false, checkStatus: "not_started" });
});

test("saved values are read back unchanged", async () => {
  const member = await createMember(server.context);
  const input = buildScreeningInput({ monthlyBudget: 2400.5, moveInDate: "2027-03-01" });
  await server.requestAs(member).put("/screening").send(input).expect(200);

  const { body } = await server.requestAs(member).get("/screening");

  expect(body).toMatchObject({ ...input, complete: true });
});

test("a profile with zero references is complete", async () => {
  const { body } = await saveProfile({ referencesCount: 0 });

  expect(body.complete).toBe(true);
});

test.each(SCREENING_FIELDS)("a profile without %s is incomplete", async (field) => {
  const { body } = await saveProfile({ [field]: null });

  expect(body).toMatchObject({ [field]: null, complete: false });
});

test("blank text counts as not set", async () => {
  const { body } = await saveProfile({ companyName: "   " });

  expect(body).toMatchObject({ companyName: null, complete: false });
});

test.each([
  ["teamSize", 0, "too_small"],
  ["monthlyBudget", 1e15, "too_large"],
  ["moveInDate", "2027-02-30", "invalid"],
  ["referencesCount", -1, "too_small"],
])("%s of %p is refused", async (field, value, expectedCode) => {
  const { body } = await saveProfile({ [field]: value });

  expect(body.fields).toEqual({ [field]: expectedCode });
});
