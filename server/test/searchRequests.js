/** Arrays become comma-separated values, as the app sends them. */
const toQueryString = (query) => new URLSearchParams(query).toString();

/** Sends a guest's search to `path`. */
function requestSearch(server, query, path = "/listings") {
  return server.requestAsGuest().get(`${path}?${toQueryString(query)}`);
}

/** Follows nextCursor to the last page, and returns all cards. */
async function findAllCards(server, query = {}) {
  const { body } = await requestSearch(server, query).expect(200);
  if (!body.nextCursor) return body.items;
  return [...body.items, ...(await findAllCards(server, { ...query, cursor: body.nextCursor }))];
}

async function findTitles(server, query) {
  return (await findAllCards(server, query)).map((card) => card.title);
}

async function getMap(server, query) {
  return (await requestSearch(server, query, "/listings/map").expect(200)).body;
}

async function getSummary(server, query) {
  return (await requestSearch(server, query, "/listings/summary").expect(200)).body;
}

module.exports = { requestSearch, findAllCards, findTitles, getMap, getSummary };
