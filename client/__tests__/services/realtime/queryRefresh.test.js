import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { refreshQueries } from "../../../src/services/realtime/queryRefresh";

function observeQuery(queryClient, queryKey, queryFn) {
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});
}

test("fetches once more when many refreshes occur during a query's first fetch", async () => {
  const queryClient = new QueryClient();
  const fetchInbox = jest.fn(async () => []);
  observeQuery(queryClient, ["inbox"], fetchInbox);

  await Promise.all(Array.from({ length: 20 }, () => refreshQueries(queryClient, ["inbox"])));

  expect(fetchInbox).toHaveBeenCalledTimes(2);
});
