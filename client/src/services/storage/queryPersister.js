export const QUERY_CACHE_KEY = "queryCache";

const WRITE_DELAY_MS = 1000;
const MAX_PAGE_COUNT = 3;
// An AsyncStorage entry on Android holds about 2 MB, and a UTF-16 unit takes up to 3 bytes.
const MAX_CHARACTER_COUNT = 600_000;

function truncatePages(data) {
  if (!data?.pages) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

// The last good data is stored even if a refetch failed, and is refetched after a launch.
function createStoredQuery(query) {
  const state = {
    ...query.state,
    data: truncatePages(query.state.data),
    status: "success",
    error: null,
    fetchFailureReason: null,
    fetchMeta: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

/** Keeps the most recently updated queries that fit in `maxCharacterCount`. */
export function limitQueries(queries, maxCharacterCount = MAX_CHARACTER_COUNT) {
  const newestFirst = queries
    .map(createStoredQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const keptQueries = [];
  let remainingCount = maxCharacterCount;

  for (const query of newestFirst) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > remainingCount) continue;
    keptQueries.push(query);
    remainingCount -= characterCount;
  }
  return keptQueries;
}

/**
 * A bounded TanStack Query persister. Unlike the stock AsyncStorage persister, its delayed write
 * can be cancelled, so that it cannot recreate the cache that a sign-out removed.
 *
 * @param {import("./accountStorage").AccountStorage} storage
 */
export function createQueryPersister(storage) {
  let latestClient = null;
  let writeTimer = null;

  function writeLatestClient() {
    writeTimer = null;
    const queries = limitQueries(latestClient.clientState.queries);
    const storedClient = { ...latestClient, clientState: { mutations: [], queries } };
    // A failed write, as on a full disk, costs only the offline copy.
    storage.writeItem(QUERY_CACHE_KEY, storedClient).catch(() => {});
  }

  return {
    persistClient(client) {
      latestClient = client;
      writeTimer ??= setTimeout(writeLatestClient, WRITE_DELAY_MS);
    },
    restoreClient: () => storage.readItem(QUERY_CACHE_KEY),
    removeClient: () => storage.removeItem(QUERY_CACHE_KEY),
    cancelPendingWrite: () => clearTimeout(writeTimer),
  };
}
