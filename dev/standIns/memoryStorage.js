/** An in-memory implementation of AsyncStorage's interface. `entries` is exposed for assertions. */
export function createMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const readValue = key => entries.get(key) ?? null;
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async key => readValue(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readValue(key)])),
    async setItem(key, value) {
      entries.set(key, value);
    },
    async setMany(values) {
      Object.entries(values).forEach(([key, value]) => entries.set(key, value));
    },
    async removeItem(key) {
      entries.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };
}
