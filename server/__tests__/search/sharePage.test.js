const { schemas } = require("../../config/contract");
const { AMENITY_LABELS, TYPE_LABELS } = require("../../domain/listingLabels");
const { createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function renderPage(overrides) {
  const listing = await createListing(server.context, overrides);
  const response = await server.requestAsGuest().get(`/share/${listing.id}`);
  return { listing, html: response.text, status: response.status };
}

test("has Open Graph tags with the title, the facts and an absolute photo URL", async () => {
  const { listing, html } = await renderPage();

  const tags = [...html.matchAll(/property="og:(\w+)" content="(.*?)"/g)].map((match) =>
    match.slice(1),
  );
  expect(Object.fromEntries(tags)).toMatchObject({
    title: listing.title,
    description: "$5,200 / month · Team office · 10 people · Flatiron, New York, NY",
    image: `https://floorlark.example/photos/${listing.photos[0].path}`,
  });
});

test("links to the listing in the app", async () => {
  const { listing, html } = await renderPage();

  expect(html).toContain(`href="floorlark://listings/${listing.id}">Open in Floorlark`);
});

test.each([
  ["2027-03-01", "Mar 1, 2027"],
  ["2027-01-11", "Now"],
])("shows availableFrom=%s as %s", async (availableFrom, expectedText) => {
  const { html } = await renderPage({ availableFrom });

  expect(html).toContain(`<dd>${expectedText}</dd>`);
});

test("escapes the provider's text", async () => {
  const markup = '"><script>alert(1)</script>';

  const { html } = await renderPage({ title: markup, description: markup, district: markup });

  expect(html).not.toContain("<script>");
});

test("has no phone number", async () => {
  const provider = await createMember(server.context, { phone: "+12125550123", showPhone: true });

  const { html } = await renderPage({ providerId: provider.id });

  expect(html).not.toContain("2125550123");
});

test.each(["pending", "archived"])("shows nothing of a listing that is now %s", async (status) => {
  const page = await renderPage({ status, wasVerified: true });

  expect(page).toMatchObject({
    status: 404,
    html: expect.not.stringContaining(page.listing.title),
  });
});

test.each([
  ["ListingType", TYPE_LABELS],
  ["Amenity", AMENITY_LABELS],
])("has a label for every %s", (schemaName, labels) => {
  expect(new Set(Object.keys(labels))).toEqual(new Set(schemas[schemaName].enum));
});

test("a link with a tracking parameter opens the page", async () => {
  const { id } = await createListing(server.context);

  const response = await server.requestAsGuest().get(`/share/${id}?fbclid=abc`);

  expect(response.status).toBe(200);
});
