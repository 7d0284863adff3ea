import {device, resetDevice, setPermissionStatus} from './mocks';
import {createPermissions} from '../../src/native/permissions';

const NAMES = ['bluetooth', 'camera', 'microphone', 'location', 'notifications'];
const permissions = createPermissions();

describe.each(['android', 'ios'])('on %s', os => {
  beforeEach(() => resetDevice({os}));

  test.each(NAMES)('%s is denied until the user grants it', async name => {
    const initialStatus = await permissions.checkPermission(name);

    await permissions.requestPermission(name);

    expect([initialStatus, await permissions.checkPermission(name)]).toEqual(['denied', 'granted']);
  });
});

describe('Android', () => {
  beforeEach(() => resetDevice());

  test('Bluetooth needs both the scan and the connect permission', async () => {
    device.permissions.answers['android.permission.BLUETOOTH_CONNECT'] = 'blocked';

    expect(await permissions.requestPermission('bluetooth')).toBe('blocked');
  });

  test('Bluetooth requests fine location before Android 12', async () => {
    device.apiLevel = 30;

    await permissions.requestPermission('bluetooth');

    expect(device.permissions.requested).toEqual(['android.permission.ACCESS_FINE_LOCATION']);
  });

  test('approximate location does not count as granted', async () => {
    device.permissions.answers['android.permission.ACCESS_FINE_LOCATION'] = 'blocked';

    expect(await permissions.requestPermission('location')).toBe('approximate');
  });

  test('a second request upgrades approximate location', async () => {
    device.permissions.statuses['android.permission.ACCESS_COARSE_LOCATION'] = 'granted';

    expect(await permissions.requestPermission('location')).toBe('granted');
  });

  test('an unknown name is rejected', async () => {
    await expect(permissions.checkPermission('contacts')).rejects.toThrow(RangeError);
  });
});

describe('iOS', () => {
  beforeEach(() => resetDevice({os: 'ios'}));

  test('Bluetooth can be granted while it is switched off', async () => {
    device.permissions.isBluetoothOn = false;

    expect(await permissions.requestPermission('bluetooth')).toBe('granted');
  });

  test('provisional notifications count as granted', async () => {
    setPermissionStatus(device, 'notifications', 'limited');

    expect(await permissions.checkPermission('notifications')).toBe('granted');
  });

  test('reduced accuracy does not count as granted', async () => {
    setPermissionStatus(device, 'location', 'granted');
    device.permissions.accuracy = 'reduced';

    expect(await permissions.checkPermission('location')).toBe('approximate');
  });

  test.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ])('a request for precision that is answered with %s is %s', async (accuracyAnswer, status) => {
    Object.assign(device.permissions, {accuracy: 'reduced', accuracyAnswer});

    expect(await permissions.requestPermission('location')).toBe(status);
  });

  test('a restricted permission is unavailable', async () => {
    setPermissionStatus(device, 'location', 'unavailable');

    expect(await permissions.requestPermission('location')).toBe('unavailable');
  });
});
