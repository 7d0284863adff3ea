import {createFallibleFunctions} from './failures';

export const createKeychainMock = device => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  ...createFallibleFunctions(device, {
    setGenericPassword: (username, password, options) => {
      if (!username || !password) {
        throw new Error('you passed empty or null username/password');
      }
      device.keychainItems.set(options.service, {username, password, ...options});
      return {service: options.service, storage: options.storage};
    },
    getGenericPassword: ({service}) => device.keychainItems.get(service) ?? false,
    resetGenericPassword: ({service}) => {
      device.keychainItems.delete(service);
      return true;
    },
    getAllGenericPasswordServices: () => [...device.keychainItems.keys()],
  }),
});

export const createAsyncStorageMock = device =>
  createFallibleFunctions(device, {
    getItem: key => device.settings.get(key) ?? null,
    setItem: (key, value) => {
      device.settings.set(key, value);
    },
    clear: () => device.settings.clear(),
  });
