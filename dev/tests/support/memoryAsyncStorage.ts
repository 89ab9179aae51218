const values = new Map();

/** The part of AsyncStorage that the upload queue and the recorder use. */
export const memoryAsyncStorage = {
  getItem: async (key) => values.get(key) ?? null,
  setItem: async (key, value) => void values.set(key, value),
  removeItem: async (key) => void values.delete(key),
  getAllKeys: async () => [...values.keys()],
  multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
};
