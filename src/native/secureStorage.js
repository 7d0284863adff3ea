import {base64} from '@scure/base';
import * as Keychain from 'react-native-keychain';

// One keychain service holds one secret. On iOS the service list includes other libraries' items.
const SERVICE_PREFIX = 'app.ridgecall.';

// Readable while the phone is locked, so that frames decrypt in the background, and never
// restored to another phone.
const PROTECTION_OPTIONS = {
  accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
};

const getSecret = async name => {
  const credentials = await Keychain.getGenericPassword({service: SERVICE_PREFIX + name});
  return credentials ? base64.decode(credentials.password) : null;
};

const setSecret = async (name, bytes) => {
  const options = {service: SERVICE_PREFIX + name, ...PROTECTION_OPTIONS};
  const result = await Keychain.setGenericPassword(name, base64.encode(bytes), options);
  if (!result) {
    throw new Error(`the keychain did not store the secret "${name}"`);
  }
};

const deleteSecret = async name => {
  await Keychain.resetGenericPassword({service: SERVICE_PREFIX + name});
};

const listSecretNames = async () => {
  const services = await Keychain.getAllGenericPasswordServices();
  return services
    .filter(service => service.startsWith(SERVICE_PREFIX))
    .map(service => service.slice(SERVICE_PREFIX.length));
};

export const createSecureStorage = () => ({getSecret, setSecret, deleteSecret, listSecretNames});
