const { resolvePostalCode } = require("../../services/places/postalCodes");
const { createListing } = require("../../test/factories/listings");
const { createListings } = require("../../test/factories/search");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function getItems(path, query) {
  return (await server.requestAsGuest().get(path).query(query).expect(200)).body.items;
}

describe("GET /places", () => {
  const findLabels = async (q) => (await getItems("/places", { q })).map((place) => place.label);

  test.each([
    ["any case", "pORTLAND", "Portland, OR"],
    ["a prefix", "phoe", "Phoenix, AZ"],
    ["accents", "San José", "San Jose, CA"],
    ["missing spaces", "sanfrancisco", "San Francisco, CA"],
    ["missing punctuation", "coeur dalene", "Coeur d'Alene, ID"],
    ["St. for Saint", "St. Louis", "Saint Louis, MO"],
    ["Ft for Fort", "ft worth", "Fort Worth, TX"],
    ["the alias NYC", "NYC", "New York, NY"],
    ["the alias SF", "sf", "San Francisco, CA"],
    ["the alias LA", "L.A.", "Los Angeles, CA"],
    ["the alias DC", "DC", "Washington, DC"],
    ["a trailing state code", "Portland, ME", "Portland, ME"],
    ["a trailing state name", "charleston west virginia", "Charleston, WV"],
    ["a ZIP code", "04101", "04101 Portland, ME"],
    ["ZIP+4", "10010-1234", "10010 New York, NY"],
    ["a ZIP code after a city", "Portland, ME 04101", "04101 Portland, ME"],
    ["a district", "brooklyn", "Brooklyn, New York, NY"],
    ["a borough that is no postal place", "queens", "Queens, New York, NY"],
    ["a district's own label", "Astoria, New York, NY", "Astoria, New York, NY"],
  ])("accepts %s", async (description, text, expectedLabel) => {
    expect((await findLabels(text))[0]).toBe(expectedLabel);
  });

  test("ranks places of one name by population", async () => {
    expect((await findLabels("portland")).slice(0, 2)).toEqual(["Portland, OR", "Portland, ME"]);
  });

  test("ranks a large city above a village whose whole name was typed", async () => {
    expect((await findLabels("nash"))[0]).toBe("Nashville, TN");
  });

  test("gives a city its center and a postal code", async () => {
    const [place] = await getItems("/places", { q: "Portland, ME" });

    expect(place).toMatchObject({
      kind: "city",
      city: "Portland, ME",
      postalCode: expect.stringMatching(/^041/),
      lat: expect.closeTo(43.66, 1),
      lng: expect.closeTo(-70.26, 1),
    });
  });

  test.each(["", "%", "_", "😀", "'; --", "loft for 8"])("finds nothing for %j", async (text) => {
    expect(await findLabels(text)).toEqual([]);
  });
});

describe("resolvePostalCode", () => {
  test.each(["02110", " 02110 ", "02110-1234", "021101234"])("resolves %j", async (text) => {
    const place = await resolvePostalCode(server.context, text);

    expect(place).toMatchObject({ postalCode: "02110", city: "Boston, MA" });
  });

  test("puts a borough's postal code in New York, with its place name", async () => {
    const place = await resolvePostalCode(server.context, "11201");

    expect(place).toMatchObject({ city: "New York, NY", placeName: "Brooklyn" });
  });

  test.each([
    ["an unknown code", "00000"],
    ["a partial code", "0211"],
    ["a military code", "09001"],
  ])("does not resolve %s", async (description, text) => {
    expect(await resolvePostalCode(server.context, text)).toBeNull();
  });
});

describe("GET /cities", () => {
  const listCities = async (query) =>
    (await getItems("/cities", query)).map(({ city, listingCount }) => [city, listingCount]);

  test("lists cities by listing count, then the most populous", async () => {
    const cities = ["Portland, ME", "Austin, TX", "Austin, TX"];
    await createListings(
      server.context,
      cities.map((city) => ({ city })),
    );

    expect(await listCities({ limit: 3 })).toEqual([
      ["Austin, TX", 2],
      ["Portland, ME", 1],
      ["New York, NY", 0],
    ]);
  });

  test("puts a match with listings before a more populous one", async () => {
    await createListing(server.context, { city: "Portland, ME" });

    expect(await listCities({ q: "portland", limit: 2 })).toEqual([
      ["Portland, ME", 1],
      ["Portland, OR", 0],
    ]);
  });

  test.each(["", "  "])("ignores the blank text %j", async (q) => {
    expect(await listCities({ q, limit: 1 })).toEqual([["New York, NY", 0]]);
  });

  test("finds a city by the name of its district", async () => {
    expect(await listCities({ q: "brooklyn", limit: 1 })).toEqual([["New York, NY", 0]]);
  });

  test("stops counting a listing that leaves Browse", async () => {
    const [listing] = await createListings(server.context, [{}, {}]);

    await listing.update({ status: "archived" });

    expect(await listCities({ limit: 1 })).toEqual([["New York, NY", 1]]);
  });

  test("counts changes of overlapping transactions without making one wait", async () => {
    const [first, second] = await createListings(server.context, [{}, {}, {}]);

    await server.context.sequelize.transaction(async (transaction) => {
      await first.update({ status: "archived" }, { transaction });
      await second.update({ status: "archived" });
    });

    expect(await listCities({ limit: 1 })).toEqual([["New York, NY", 1]]);
  });
});
