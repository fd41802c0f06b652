/** An account's storage, held in memory. Values pass through JSON, as they do in AsyncStorage. */
export function createMemoryStorage() {
  const items = new Map();
  return {
    readItem: async (key) => JSON.parse(items.get(key) ?? "null"),
    writeItem: async (key, value) => {
      items.set(key, JSON.stringify(value));
    },
  };
}
