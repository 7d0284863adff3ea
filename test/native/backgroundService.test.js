import {device, resetDevice, setAppState, setPermissionStatus} from './mocks';
import {createBackgroundService} from '../../src/native/backgroundService';

const RADIO_CONTENT = {title: 'Radio connected', body: 'Listening'};
const TRACKING_OPTIONS = {title: 'SOS active', body: 'Attempt 1', hasLocationPermission: true};

let service;

const setUpService = async os => {
  await resetDevice({os});
  setPermissionStatus(device, 'bluetooth', 'granted');
  setPermissionStatus(device, 'location', 'granted');
  service = createBackgroundService();
};

const returnToForeground = async () => {
  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);
};

jest.useFakeTimers();
beforeEach(() => setUpService('android'));

describe('the radio service', () => {
  test('starts before the channels are named', async () => {
    await service.startRadioService(RADIO_CONTENT);

    expect(device.services.radio).toMatchObject(RADIO_CONTENT);
    expect(device.crashes).toEqual([]);
  });

  test('does not start without the Bluetooth permission', async () => {
    setPermissionStatus(device, 'bluetooth', 'denied');

    await service.startRadioService(RADIO_CONTENT);

    expect(device.services.radio).toBeNull();
  });

  test('starts on Android 11 without the location permission, which only a scan needs', async () => {
    device.apiLevel = 30;
    setPermissionStatus(device, 'location', 'denied');

    await service.startRadioService(RADIO_CONTENT);

    expect(device.services.radio).toMatchObject(RADIO_CONTENT);
  });

  test('starts in the foreground after a refusal in the background', async () => {
    setAppState('background');
    await service.startRadioService(RADIO_CONTENT);

    await returnToForeground();

    expect(device.services.radio).toMatchObject(RADIO_CONTENT);
  });

  test('reports a failure in the foreground', async () => {
    device.failures.displayNotification = new Error('Invalid notification');

    await expect(service.startRadioService(RADIO_CONTENT)).rejects.toThrow('Invalid notification');
  });

  test('starts after a failure on an earlier return to the foreground', async () => {
    setAppState('background');
    await service.startRadioService(RADIO_CONTENT);
    device.failures.displayNotification = new Error('Service unavailable');
    await returnToForeground();
    delete device.failures.displayNotification;
    setAppState('background');

    await returnToForeground();

    expect(device.services.radio).toMatchObject(RADIO_CONTENT);
  });

  test('stays stopped when the app returns to the foreground', async () => {
    await service.startRadioService(RADIO_CONTENT);
    setAppState('background');

    await service.stopRadioService();
    await returnToForeground();

    expect(device.services.radio).toBeNull();
  });

  test("does not trigger the library's placeholder service when it is not running", async () => {
    await service.stopRadioService();

    expect(device.notifications.channels.has('notifee_fg_default')).toBe(false);
  });
});

describe('the tracking service', () => {
  test.each([
    {location: 'granted', bluetooth: 'denied', expectedTypes: ['location']},
    {location: 'denied', bluetooth: 'granted', expectedTypes: ['connectedDevice']},
    {location: 'denied', bluetooth: 'denied', expectedTypes: undefined},
  ])(
    'selects a permitted type with location $location and Bluetooth $bluetooth',
    async ({location, bluetooth, expectedTypes}) => {
      setPermissionStatus(device, 'location', location);
      setPermissionStatus(device, 'bluetooth', bluetooth);

      await service.startTrackingService(TRACKING_OPTIONS);

      expect(device.services.tracking?.foregroundServiceType).toEqual(expectedTypes);
    },
  );

  test('updates its text without a restart', async () => {
    await service.startTrackingService(TRACKING_OPTIONS);

    await service.startTrackingService({...TRACKING_OPTIONS, body: 'Attempt 2'});

    expect(device.services).toMatchObject({
      tracking: {taskDesc: 'Attempt 2'},
      trackingStartCount: 1,
    });
  });

  test('changes its type when location is granted later', async () => {
    await service.startTrackingService({...TRACKING_OPTIONS, hasLocationPermission: false});

    await service.startTrackingService(TRACKING_OPTIONS);

    expect(device.services.tracking.foregroundServiceType).toEqual(['location']);
  });

  test('defers a start in the background until the app is visible', async () => {
    setAppState('background');
    await service.startTrackingService(TRACKING_OPTIONS);

    await returnToForeground();

    expect(device.services.trackingStartCount).toBe(1);
  });

  test('does not crash the process when it is stopped directly after its start', async () => {
    await service.startTrackingService(TRACKING_OPTIONS);

    await service.stopTrackingService();

    expect(device.crashes).toEqual([]);
  });

  test('stops in the background', async () => {
    await service.startTrackingService(TRACKING_OPTIONS);
    setAppState('background');

    await service.stopTrackingService();

    expect(device.services.tracking).toBeNull();
  });
});

describe('setScreenAwake', () => {
  beforeEach(() => service.setScreenAwake(true));

  test('keeps the screen on', () => {
    expect(device.isScreenAwake).toBe(true);
  });

  test('applies a release in the background when the app is visible again', async () => {
    setAppState('background');

    await service.setScreenAwake(false);
    await returnToForeground();

    expect(device.isScreenAwake).toBe(false);
  });
});

test('iOS starts no service', async () => {
  await setUpService('ios');

  await service.startRadioService(RADIO_CONTENT);
  await service.startTrackingService(TRACKING_OPTIONS);

  expect(device.services).toMatchObject({radio: null, tracking: null});
});
