const { schemas } = require("../../config/contract");
const { SECOND_MS } = require("../../domain/time");
const { createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { saveSearch } = require("../../test/factories/search");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

let seeker;

beforeEach(async () => {
  seeker = await createMember(server.context);
});

const postSearch = (filter, name = "Team space") =>
  server.requestAs(seeker).post("/saved-searches").send({ name, filter });

async function listSearches() {
  return (await server.requestAs(seeker).get("/saved-searches").expect(200)).body.items;
}

function verifyLaterListing(overrides) {
  server.clock.advanceTime(SECOND_MS);
  return createListing(server.context, overrides);
}

describe("saving a search", () => {
  test("stores its name and filter", async () => {
    const filter = { city: "Austin, TX", amenities: ["pet_friendly"], availableBy: "2027-03-01" };

    await postSearch(filter, "Eight and a dog").expect(201);

    expect(await listSearches()).toMatchObject([{ name: "Eight and a dog", filter, muted: false }]);
  });

  test("returns the existing search for an equivalent filter", async () => {
    const first = await postSearch({ types: ["desk", "studio"], q: "loft" });

    const second = await postSearch({
      q: " loft",
      types: ["studio", "desk"],
      amenities: [],
    }).expect(200);

    expect(second.body.id).toBe(first.body.id);
  });

  test("applies the validation of Browse", async () => {
    const response = await postSearch({ priceMin: 500, priceMax: 100 }).expect(400);

    expect(response.body.fields.priceMin).toBe("reversed_range");
  });

  test("needs a name", async () => {
    await postSearch({}, "  ").expect(400);
  });

  test("is refused at the limit", async () => {
    const { maxItems } = schemas.SavedSearchList.properties.items;
    for (let capacityMin = 1; capacityMin <= maxItems; capacityMin += 1) {
      await saveSearch(server.context, seeker, { filter: { capacityMin } });
    }

    const response = await postSearch({}).expect(409);

    expect(response.body.code).toBe("too_many_saved_searches");
  });
});

describe("a saved search", () => {
  test.each([{ name: "Shortlist" }, { muted: true }])(
    "takes the change %j alone",
    async (changes) => {
      const { id, name, muted } = await saveSearch(server.context, seeker);

      const response = await server.requestAs(seeker).patch(`/saved-searches/${id}`).send(changes);

      expect(response.body).toMatchObject({ name, muted, ...changes });
    },
  );

  test("can be deleted", async () => {
    const { id } = await saveSearch(server.context, seeker);

    await server.requestAs(seeker).delete(`/saved-searches/${id}`).expect(204);

    expect(await listSearches()).toEqual([]);
  });

  test("is not visible to another member", async () => {
    const { id } = await saveSearch(server.context, seeker);
    const stranger = server.requestAs(await createMember(server.context));

    await stranger.patch(`/saved-searches/${id}`).send({ muted: true }).expect(404);
    await stranger.post(`/saved-searches/${id}/open`).expect(404);
    await stranger.delete(`/saved-searches/${id}`).expect(404);
  });
});

describe("newMatchCount", () => {
  test("counts only matches that were first verified after saving", async () => {
    await createListing(server.context);
    await saveSearch(server.context, seeker, { filter: { city: "New York, NY" } });

    await verifyLaterListing();
    await verifyLaterListing({ city: "Austin, TX" });

    expect(await listSearches()).toMatchObject([{ newMatchCount: 1 }]);
  });

  test("returns to zero when the search is opened", async () => {
    const { id } = await saveSearch(server.context, seeker);
    await verifyLaterListing();

    await server.requestAs(seeker).post(`/saved-searches/${id}/open`).expect(200);

    expect(await listSearches()).toMatchObject([{ newMatchCount: 0 }]);
  });

  test("leaves out a match that has been archived", async () => {
    await saveSearch(server.context, seeker);
    const listing = await verifyLaterListing();

    await listing.update({ status: "archived" });

    expect(await listSearches()).toMatchObject([{ newMatchCount: 0 }]);
  });
});
