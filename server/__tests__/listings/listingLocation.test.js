const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
const PIN = { lat: 40.6936, lng: -73.9857 };

/** Creates a draft from the first input, applies the others as edits, and returns the last body. */
async function saveInputs(firstInput, ...edits) {
  const request = server.requestAs(await createMember(server.context));
  let response = await request.post("/listings").send(firstInput);
  for (const edit of edits) {
    response = await request.patch(`/listings/${response.body.id}`).send(edit);
  }
  return response.body;
}

test("derives city, district, pin and time zone from the postal code", async () => {
  expect(await saveInputs({ postalCode: "11201" })).toMatchObject({
    city: "New York, NY",
    district: "Brooklyn",
    lat: expect.closeTo(40.69, 1),
    lng: expect.closeTo(-73.99, 1),
    timeZone: "America/New_York",
  });
});

test.each([
  ["60601", "America/Chicago"],
  ["85004", "America/Phoenix"],
  ["96813", "Pacific/Honolulu"],
])("puts postal code %s in %s", async (postalCode, timeZone) => {
  expect(await saveInputs({ postalCode })).toMatchObject({ timeZone });
});

test("stores a ZIP+4 code as its five digits", async () => {
  expect(await saveInputs({ postalCode: "02110-1234" })).toMatchObject({ postalCode: "02110" });
});

test("accepts a pin that is far from the postal code", async () => {
  expect(await saveInputs({ postalCode: "60601", ...PIN })).toMatchObject(PIN);
});

test("refuses a latitude without a longitude", async () => {
  expect(await saveInputs({ lat: PIN.lat })).toMatchObject({ fields: { lng: "required" } });
});

test("keeps the pin when another location field changes", async () => {
  const listing = await saveInputs({ postalCode: "11201", ...PIN }, { district: "Dumbo" });

  expect(listing).toMatchObject(PIN);
});

test("moves the pin to the centroid of a new postal code", async () => {
  const listing = await saveInputs({ postalCode: "11201", ...PIN }, { postalCode: "60601" });

  expect(listing.lng).toBeCloseTo(-87.62, 1);
});

test("replaces a default district when the postal code changes", async () => {
  const listing = await saveInputs({ postalCode: "11201" }, { postalCode: "60601" });

  expect(listing.district).toBe("Chicago");
});

test("keeps the provider's district when the postal code changes", async () => {
  const listing = await saveInputs(
    { postalCode: "11201", district: "Dumbo" },
    { postalCode: "11205" },
  );

  expect(listing.district).toBe("Dumbo");
});

test("returns a cleared district to its default", async () => {
  const listing = await saveInputs({ postalCode: "11201", district: "Dumbo" }, { district: "" });

  expect(listing.district).toBe("Brooklyn");
});

test("clears the derived fields with the postal code", async () => {
  const listing = await saveInputs({ postalCode: "11201" }, { postalCode: null });

  expect(listing).toMatchObject({ city: null, district: null, lat: null, timeZone: null });
});
