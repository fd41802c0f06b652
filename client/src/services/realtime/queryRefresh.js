// A response that was requested before an event can lack that event's change. Both functions
// therefore outlast the fetches in progress, where `invalidateQueries` would join a first fetch.

function waitForFetches(queryClient, queryKey) {
  return queryClient.refetchQueries(
    { queryKey, fetchStatus: "fetching" },
    { cancelRefetch: false },
  );
}

/** Refetches the queries under `queryKey`. A burst of calls costs two requests per query. */
export async function refreshQueries(queryClient, queryKey) {
  await waitForFetches(queryClient, queryKey);
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Applies the idempotent `updateData` to a query's cached data, if it has any. */
export async function updateQueryData(queryClient, queryKey, updateData) {
  const applyUpdate = () => queryClient.setQueryData(queryKey, (data) => data && updateData(data));
  applyUpdate();
  if (queryClient.isFetching({ queryKey }) > 0) {
    await waitForFetches(queryClient, queryKey);
    applyUpdate();
  }
}
