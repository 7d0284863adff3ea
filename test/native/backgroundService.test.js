import {device, resetDevice, setAppState, setPermissionStatus} from './mocks';
import {createBackgroundService} from '../../src/native/backgroundService';
import {createNotifications} from '../../src/native/notifications';

const TEXTS = {title: 'Connected', body: 'Listening', refusedTitle: 'Off', refusedBody: 'Open'};
const LISTENING = {texts: TEXTS, needsLocation: false, needsTimers: false};
const SOS = {texts: {...TEXTS, title: 'SOS'}, needsLocation: true, needsTimers: true};

let backgroundService;

const setUpDevice = async options => {
  await resetDevice(options);
  setPermissionStatus(device, 'bluetooth', 'granted');
  setPermissionStatus(device, 'location', 'granted');
  await createNotifications().nameChannels({service: 'Connection', radio: 'Warnings'});
  backgroundService = createBackgroundService();
};

const returnToForeground = async () => {
  setAppState('active');
  await new Promise(setImmediate);
};

describe('the Android service', () => {
  beforeEach(() => setUpDevice());

  test('listens without a wake lock or location access', async () => {
    await backgroundService.setService(LISTENING);

    expect(device.service).toMatchObject({
      isRunning: true,
      hasLocationType: false,
      holdsWakeLock: false,
    });
  });

  test('has a wake lock and location access for an SOS', async () => {
    await backgroundService.setService(SOS);

    expect(device.service).toMatchObject({hasLocationType: true, holdsWakeLock: true});
  });

  test('keeps location access when it is updated in the background', async () => {
    await backgroundService.setService(SOS);
    setAppState('background');

    await backgroundService.setService({...SOS, needsTimers: false});

    expect(device.service).toMatchObject({hasLocationType: true, holdsWakeLock: false});
  });

  test('gains location access on the return to the foreground', async () => {
    await backgroundService.setService(LISTENING);
    setAppState('background');
    await backgroundService.setService(SOS);

    await returnToForeground();

    expect(device.service.hasLocationType).toBe(true);
  });

  test('ends stopped when a stop follows a pending start', async () => {
    await Promise.all([backgroundService.setService(SOS), backgroundService.setService(null)]);

    expect(device.service).toMatchObject({isRunning: false, isEnabled: false});
  });

  test('says that it is not listening when its start in the background is refused', async () => {
    setAppState('background');

    await backgroundService.setService(LISTENING);

    expect(device.service).toMatchObject({isRunning: false, showsRefusal: true});
  });

  test('says that it is not listening without the Bluetooth permission', async () => {
    setPermissionStatus(device, 'bluetooth', 'blocked');

    await backgroundService.setService(LISTENING);

    expect(device.service).toMatchObject({isRunning: false, showsRefusal: true});
  });

  test('repeats a refused start on the return to the foreground', async () => {
    setAppState('background');
    await backgroundService.setService(LISTENING);

    await returnToForeground();

    expect(device.service).toMatchObject({isRunning: true, showsRefusal: false});
  });

  test('keeps running when a restarted app is opened before it has loaded', async () => {
    setAppState('background');
    Object.assign(device.service, {isEnabled: true, isRunning: true});

    await returnToForeground();

    expect(device.service.isRunning).toBe(true);
  });
});

test.each([
  ['ios', false, true],
  ['ios', true, false],
  ['android', false, false],
])(
  'on %s, an SOS with needsLocation %s keeps the screen on: %s',
  async (os, needsLocation, expectedIsAwake) => {
    await setUpDevice({os});

    await backgroundService.setService({...SOS, needsLocation});

    expect(device.keepAwakeTags.size > 0).toBe(expectedIsAwake);
  },
);

describe('setScreenAwake', () => {
  test.each([true, false])(
    'applies %s, set in the background, in the foreground',
    async isAwake => {
      await setUpDevice();
      await backgroundService.setScreenAwake(!isAwake);
      setAppState('background');
      await backgroundService.setScreenAwake(isAwake);

      await returnToForeground();

      expect(device.keepAwakeTags.size > 0).toBe(isAwake);
    },
  );

  test('does not switch off a screen that an SOS keeps on', async () => {
    await setUpDevice({os: 'ios'});
    await backgroundService.setService({...SOS, needsLocation: false});

    await backgroundService.setScreenAwake(false);

    expect(device.keepAwakeTags.size).toBe(1);
  });
});
