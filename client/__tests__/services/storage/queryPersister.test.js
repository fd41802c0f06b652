import { createQueryPersister, limitQueries } from "../../../src/services/storage/queryPersister";

function buildQuery(name, stateOverrides) {
  return {
    queryKey: [name],
    state: { data: "x".repeat(1000), dataUpdatedAt: 1, ...stateOverrides },
  };
}

const getNames = (queries) => queries.map(({ queryKey }) => queryKey[0]);

afterEach(() => jest.useRealTimers());

test("keeps the most recently updated queries that fit", () => {
  const queries = [
    buildQuery("old", { dataUpdatedAt: 1 }),
    buildQuery("new", { dataUpdatedAt: 2 }),
  ];

  expect(getNames(limitQueries(queries, 1500))).toEqual(["new"]);
});

test("an oversized query does not displace the others", () => {
  const oversizedQuery = buildQuery("oversized", { data: "x".repeat(9000), dataUpdatedAt: 2 });

  expect(getNames(limitQueries([oversizedQuery, buildQuery("small")], 1500))).toEqual(["small"]);
});

test("keeps only the first three pages of a list", () => {
  const data = { pages: [1, 2, 3, 4], pageParams: [null, "a", "b", "c"] };

  const [storedQuery] = limitQueries([buildQuery("list", { data })]);

  expect(storedQuery.state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, "a", "b"] });
});

test("a cancelled write never reaches storage", () => {
  jest.useFakeTimers();
  const storage = { writeItem: jest.fn(async () => {}) };
  const persister = createQueryPersister(storage);

  persister.persistClient({ clientState: { queries: [] } });
  persister.cancelPendingWrite();
  jest.runAllTimers();

  expect(storage.writeItem).not.toHaveBeenCalled();
});
