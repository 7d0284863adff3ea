/** The `secureStorage` service over a Map of secret name to bytes. */
export const createMemorySecureStorage = (secrets = new Map()) => ({
  getSecret: async name => secrets.get(name) ?? null,
  setSecret: async (name, bytes) => {
    secrets.set(name, Uint8Array.from(bytes));
  },
  deleteSecret: async name => {
    secrets.delete(name);
  },
  listSecretNames: async () => [...secrets.keys()],
});

/** The `settingsStorage` service over a Map of key to string. */
export const createMemorySettingsStorage = (items = new Map()) => ({
  getItem: async key => items.get(key) ?? null,
  setItem: async (key, value) => {
    items.set(key, value);
  },
  clearItems: async () => items.clear(),
});

export const createFakeSpaceReserve = () => {
  let isReserved = false;
  return {
    reserveSpace: () => {
      isReserved = true;
    },
    releaseSpace: () => {
      isReserved = false;
    },

    isReserved: () => isReserved,
  };
};
