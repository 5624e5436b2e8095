export function fakeStorage(saved = {}) {
  const items = new Map(
    Object.entries(saved).map(([key, state]) => [key, JSON.stringify({ state, version: 1 })]),
  );
  return {
    items,
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}
