import {device, resetDevice} from './mocks';
import {createSecureStorage} from '../../src/native/secureStorage';
import {createSettingsStorage} from '../../src/native/settingsStorage';

beforeEach(() => resetDevice());

describe('secure storage', () => {
  const SECRET = Uint8Array.of(0, 1, 254, 255);
  const storage = createSecureStorage();

  test('returns the bytes that were stored under a name', async () => {
    await storage.setSecret('identity', SECRET);
    await storage.setSecret('pack', Uint8Array.of(9));

    expect(await storage.getSecret('identity')).toEqual(SECRET);
  });

  test('returns null for a deleted secret', async () => {
    await storage.setSecret('identity', SECRET);

    await storage.deleteSecret('identity');

    expect(await storage.getSecret('identity')).toBeNull();
  });

  test('rejects instead of returning null while the keychain is unreadable', async () => {
    device.failures.getGenericPassword = new Error('User interaction is not allowed.');

    await expect(storage.getSecret('identity')).rejects.toThrow('not allowed');
  });

  test('keeps a secret on this phone and readable while it is locked', async () => {
    await storage.setSecret('identity', SECRET);

    expect([...device.keychainItems.values()]).toMatchObject([
      {accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth'},
    ]);
  });

  test("omits other libraries' keychain items from the names", async () => {
    device.keychainItems.set('com.mapbox.id', {});
    await storage.setSecret('identity', SECRET);

    expect(await storage.listSecretNames()).toEqual(['identity']);
  });
});

describe('settings storage', () => {
  const storage = createSettingsStorage();

  beforeEach(async () => {
    await storage.setItem('language', 'de');
    await storage.setItem('morseSpeed', '12');
  });

  test('returns the value that was stored under a key', async () => {
    expect(await storage.getItem('language')).toBe('de');
  });

  test('clears all items', async () => {
    await storage.clearItems();

    expect(device.settings.size).toBe(0);
  });
});
