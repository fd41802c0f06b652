const { schemas } = require("../../config/contract");
const { SECOND_MS } = require("../../domain/time");
const { createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

let seeker;

beforeEach(async () => {
  seeker = await createMember(server.context);
});

const putFavourite = (listing) => server.requestAs(seeker).put(`/favourites/${listing.id}`);

const setNote = (listing, note) =>
  server.requestAs(seeker).patch(`/favourites/${listing.id}`).send({ note });

async function saveNewListing(overrides) {
  const listing = await createListing(server.context, overrides);
  await putFavourite(listing).expect(204);
  return listing;
}

async function listFavourites(member = seeker) {
  return (await server.requestAs(member).get("/favourites").expect(200)).body.items;
}

describe("saving", () => {
  test("pages from the most recently saved listing", async () => {
    const older = await saveNewListing();
    server.clock.advanceTime(SECOND_MS);
    const newer = await saveNewListing();

    const { body: firstPage } = await server.requestAs(seeker).get("/favourites?limit=1");
    const { body: secondPage } = await server
      .requestAs(seeker)
      .get(`/favourites?cursor=${firstPage.nextCursor}`);

    const ids = [...firstPage.items, ...secondPage.items].map((item) => item.listingId);
    expect(ids).toEqual([newer.id, older.id]);
  });

  test("adds the listing to the saved ids", async () => {
    const listing = await saveNewListing();

    await server
      .requestAs(seeker)
      .get("/favourites/ids")
      .expect(200, { listingIds: [listing.id] });
  });

  test("stores simultaneous saves of one listing once", async () => {
    const listing = await createListing(server.context);

    await Promise.all([1, 2, 3].map(() => putFavourite(listing).expect(204)));

    expect(await listFavourites()).toHaveLength(1);
  });

  test("is private to the member", async () => {
    await saveNewListing();

    expect(await listFavourites(await createMember(server.context))).toEqual([]);
  });

  test("is refused for an unverified listing", async () => {
    await putFavourite(await createListing(server.context, { status: "pending" })).expect(404);
  });

  test("is refused at the limit", async () => {
    const { maxItems } = schemas.FavouriteIds.properties.listingIds;
    jest.spyOn(server.context.models.Favourite, "count").mockResolvedValue(maxItems);

    const response = await putFavourite(await createListing(server.context)).expect(409);

    expect(response.body.code).toBe("too_many_favourites");
  });

  test("can be undone after the listing is archived", async () => {
    const listing = await saveNewListing();
    await listing.update({ status: "archived" });

    await server.requestAs(seeker).delete(`/favourites/${listing.id}`).expect(204);

    expect(await listFavourites()).toEqual([]);
  });
});

describe("a listing that leaves Browse", () => {
  test.each([
    ["pending", "updating"],
    ["rejected", "unavailable"],
    ["archived", "unavailable"],
  ])("as %s is marked %s", async (status, availability) => {
    const listing = await saveNewListing();

    await listing.update({ status });

    expect(await listFavourites()).toMatchObject([{ listing: { availability } }]);
  });

  test("shows only its last verified content", async () => {
    const listing = await saveNewListing({ title: "Verified title", price: 5200 });

    await listing.update({ status: "pending", title: "Unverified title", price: 1 });

    expect(await listFavourites()).toMatchObject([
      { listing: { title: "Verified title", price: 5200 }, card: null, priceChange: null },
    ]);
  });
});

describe("the price change", () => {
  test.each([
    ["a lower price", { price: 4800 }, { direction: "dropped", savedPrice: 5200 }],
    ["a higher price", { price: 5200.5 }, { direction: "rose", savedPrice: 5200 }],
    ["the same price", {}, null],
    ["another period", { price: 300, pricePeriod: "day" }, null],
    ["another basis", { price: 520, type: "desk" }, null],
  ])("after %s", async (description, changes, priceChange) => {
    const listing = await saveNewListing({
      price: 5200,
      pricePeriod: "month",
      type: "team_office",
    });

    await listing.update(changes);

    expect(await listFavourites()).toMatchObject([{ priceChange }]);
  });
});

describe("the note", () => {
  test("survives a repeated save", async () => {
    const listing = await saveNewListing();
    await setNote(listing, "Ask about parking").expect(200);

    await putFavourite(listing);

    expect(await listFavourites()).toMatchObject([{ note: "Ask about parking" }]);
  });

  test("is cleared by blank text", async () => {
    const listing = await saveNewListing();
    await setNote(listing, "Ask about parking");

    const response = await setNote(listing, "  ");

    expect(response.body.note).toBeNull();
  });

  test("needs a saved listing", async () => {
    await setNote(await createListing(server.context), "Ask about parking").expect(404);
  });
});
