// A response that was requested before an event can lack that event's change. Both exports
// therefore outlast a fetch in progress, where `invalidateQueries` would join a query's first fetch.

const JOIN_CURRENT_FETCH = { cancelRefetch: false };

function waitForFetch(queryClient, queryKey) {
  const filters = { queryKey, exact: true, fetchStatus: "fetching" };
  return queryClient.refetchQueries(filters, JOIN_CURRENT_FETCH);
}

async function refreshQuery(queryClient, queryKey) {
  await waitForFetch(queryClient, queryKey);
  await queryClient.invalidateQueries({ queryKey, exact: true }, JOIN_CURRENT_FETCH);
}

/** Refetches the queries under `queryKey`. A burst of calls costs two requests per query. */
export async function refreshQueries(queryClient, queryKey) {
  const queries = queryClient.getQueryCache().findAll({ queryKey });
  await Promise.all(queries.map((query) => refreshQuery(queryClient, query.queryKey)));
}

/** Applies the idempotent `updateData` to a query's cached data, if it has any. */
export async function updateQueryData(queryClient, queryKey, updateData) {
  const applyUpdate = () => queryClient.setQueryData(queryKey, (data) => data && updateData(data));
  applyUpdate();
  if (queryClient.isFetching({ queryKey }) > 0) {
    await waitForFetch(queryClient, queryKey);
    applyUpdate();
  }
}
