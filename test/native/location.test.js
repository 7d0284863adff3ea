import {device, resetDevice, setAppState, setPermissionStatus} from './mocks';
import {createLocation} from '../../src/native/location';

// Sea level is 50 m above the ellipsoid here.
const POINT = {latitude: 46.558, longitude: 7.835};
const COORDS = {...POINT, accuracy: 4.2, altitude: 2000, altitudeAccuracy: 8};
const POSITION = {coords: COORDS, timestamp: 1000.4};
const TASK_POSITION = {...POSITION, coords: {...COORDS, altitude: 2050}};
const INVALID_POSITION = {coords: {latitude: 0, longitude: 0, accuracy: -1}, timestamp: 900};
const GPS_FIX = {...POINT, accuracyM: 4.2, ellipsoidHeightM: 2050, ageMs: 0};
const FIX = {...POINT, accuracyM: 5, altitudeM: expect.closeTo(2000, -0.5), fixedAt: 1000};
const INTERVAL_MS = 5000;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const createTestLocation = async os => {
  await resetDevice({os});
  setPermissionStatus(device, 'location', 'granted');
  return createLocation();
};

/** Starts a watch and waits until the native subscription has started or failed. */
const collectValues = async (watch, options) => {
  const values = [];
  const stop = watch(value => values.push(value), options);
  await jest.advanceTimersByTimeAsync(0);
  return {values, stop};
};

describe('getLastKnownFix on iOS', () => {
  test.each([
    ['returns the cached position', 'granted', POSITION, FIX],
    ['returns null without a position', 'granted', null, null],
    ['returns null for a negative accuracy', 'granted', INVALID_POSITION, null],
    ['returns null without the permission', 'denied', POSITION, null],
  ])('%s', async (title, status, position, expectedFix) => {
    const location = await createTestLocation('ios');
    setPermissionStatus(device, 'location', status);
    device.location.position = position;

    expect(await location.getLastKnownFix()).toEqual(expectedFix);
  });
});

describe('a foreground watch on iOS', () => {
  test('leaves no subscription when it is stopped before it has started', async () => {
    const location = await createTestLocation('ios');

    const stop = location.watchFixes(jest.fn());
    await Promise.resolve();
    stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.location.watchCount).toBe(0);
  });

  test('delivers fixes once a missing permission is granted', async () => {
    const location = await createTestLocation('ios');
    setPermissionStatus(device, 'location', 'denied');
    const {values} = await collectValues(location.watchFixes);

    setPermissionStatus(device, 'location', 'granted');
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    device.events.emit('position', POSITION);

    expect(values).toEqual([FIX]);
  });

  test('skips a position that iOS marks as invalid with a negative accuracy', async () => {
    const location = await createTestLocation('ios');
    const {values} = await collectValues(location.watchFixes);

    device.events.emit('position', INVALID_POSITION);
    device.events.emit('position', POSITION);

    expect(values).toEqual([FIX]);
  });

  test('has no altitude if iOS marks it as invalid', async () => {
    const location = await createTestLocation('ios');
    const {values} = await collectValues(location.watchFixes);

    device.events.emit('position', {...POSITION, coords: {...COORDS, altitudeAccuracy: -1}});

    expect(values).toEqual([{...FIX, altitudeM: null}]);
  });

  test('stops retrying when it is stopped', async () => {
    const location = await createTestLocation('ios');
    setPermissionStatus(device, 'location', 'blocked');
    const {stop} = await collectValues(location.watchFixes);

    stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('resumes after an error has ended the iOS stream', async () => {
    const location = await createTestLocation('ios');
    const {values} = await collectValues(location.watchFixes);

    device.events.emit('locationError', 'Location services are disabled');
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    device.events.emit('position', POSITION);

    expect(values).toEqual([FIX]);
  });
});

describe('Android', () => {
  let location;

  beforeEach(async () => {
    location = await createTestLocation('android');
  });

  test.each([
    ['converts the GPS height to one above sea level', 2050, FIX.altitudeM],
    ['has no altitude if GPS has none', null, null],
  ])('%s', async (title, ellipsoidHeightM, altitudeM) => {
    const {values} = await collectValues(location.watchFixes);

    device.events.emit('gpsFix', {...GPS_FIX, ellipsoidHeightM});

    expect(values).toEqual([{...FIX, altitudeM, fixedAt: Date.now()}]);
  });

  test("dates a cached fix by its age on the phone's clock", async () => {
    device.location.gpsFix = {...GPS_FIX, ageMs: 1_500_000.4};

    expect(await location.getLastKnownFix()).toEqual({...FIX, fixedAt: Date.now() - 1_500_000});
  });

  test('has no cached fix with approximate location', async () => {
    device.location.gpsFix = GPS_FIX;
    device.permissions.statuses['android.permission.ACCESS_FINE_LOCATION'] = 'denied';

    expect(await location.getLastKnownFix()).toBeNull();
  });

  test('starts GPS once a missing permission is granted', async () => {
    setPermissionStatus(device, 'location', 'denied');
    await collectValues(location.watchFixes);

    setPermissionStatus(device, 'location', 'granted');
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);

    expect(device.location.gpsIntervalMs).toBe(INTERVAL_MS);
  });

  test('runs GPS at the shortest interval that a watch needs', async () => {
    await collectValues(location.watchFixes, {inBackground: true, intervalMs: 60_000});

    await collectValues(location.watchFixes);

    expect(device.location.gpsIntervalMs).toBe(INTERVAL_MS);
  });

  test('slows GPS down when the faster watch stops', async () => {
    await collectValues(location.watchFixes, {inBackground: true, intervalMs: 60_000});
    const {stop} = await collectValues(location.watchFixes);

    stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.location.gpsIntervalMs).toBe(60_000);
  });

  test('stops GPS with the last watch', async () => {
    const {stop} = await collectValues(location.watchFixes);

    stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.location.gpsIntervalMs).toBeNull();
  });
});

describe('a background watch on iOS', () => {
  let location;
  let watch;

  beforeEach(async () => {
    location = await createTestLocation('ios');
    watch = await collectValues(location.watchFixes, {inBackground: true});
    setAppState('background');
  });

  test('delivers fixes after a task error', () => {
    device.events.emit('locationError', 'kCLErrorLocationUnknown');
    device.events.emit('position', TASK_POSITION);

    expect(watch.values).toEqual([FIX]);
  });

  test('does not let the system pause updates for a stationary phone', () => {
    expect(device.location.taskOptions.pausesUpdatesAutomatically).toBe(false);
  });

  test('continues at another interval without a stop, which iOS could not undo', async () => {
    const slowWatch = await collectValues(location.watchFixes, {
      inBackground: true,
      intervalMs: 60_000,
    });

    watch.stop();
    await jest.advanceTimersByTimeAsync(0);
    device.events.emit('position', TASK_POSITION);

    expect(slowWatch.values).toEqual([FIX]);
    expect(device.location.taskOptions.deferredUpdatesInterval).toBe(60_000);
  });

  test('continues when a second watch stops', async () => {
    const secondWatch = await collectValues(location.watchFixes, {inBackground: true});

    secondWatch.stop();
    await jest.advanceTimersByTimeAsync(0);
    device.events.emit('position', TASK_POSITION);

    expect(watch.values).toEqual([FIX]);
  });

  test('stops the task with the last watch', async () => {
    watch.stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.location.taskOptions).toBeNull();
  });

  test('is not affected by stopRestoredUpdates', async () => {
    await location.stopRestoredUpdates();
    device.events.emit('position', TASK_POSITION);

    expect(watch.values).toEqual([FIX]);
  });
});

describe('stopRestoredUpdates', () => {
  test.each([
    ['stops a task that iOS restored at launch', {}],
    ['succeeds without a task', null],
  ])('%s', async (title, taskOptions) => {
    const location = await createTestLocation('ios');
    device.location.taskOptions = taskOptions;

    await location.stopRestoredUpdates();

    expect(device.location.taskOptions).toBeNull();
  });
});
