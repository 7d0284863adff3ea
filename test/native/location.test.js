import {device, resetDevice, setAppState, setPermissionStatus} from './mocks';
import {createLocation} from '../../src/native/location';

const POSITION = {coords: {latitude: 46, longitude: 8, accuracy: 4.2}, timestamp: 1000.4};
const INVALID_POSITION = {coords: {latitude: 0, longitude: 0, accuracy: -1}, timestamp: 900};
const FIX = {latitude: 46, longitude: 8, accuracyM: 5, fixedAt: 1000};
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

describe('getLastKnownFix', () => {
  test.each([
    ['returns the cached position', 'granted', POSITION, FIX],
    ['returns null without a position', 'granted', null, null],
    ['returns null for a negative accuracy', 'granted', INVALID_POSITION, null],
    ['returns null without the permission', 'denied', POSITION, null],
  ])('%s', async (title, status, position, expectedFix) => {
    const location = await createTestLocation('android');
    setPermissionStatus(device, 'location', status);
    device.location.position = position;

    expect(await location.getLastKnownFix()).toEqual(expectedFix);
  });
});

describe('a foreground watch', () => {
  test('leaves no subscription when it is stopped before it has started', async () => {
    const location = await createTestLocation('android');

    const stop = location.watchFixes(jest.fn());
    await Promise.resolve();
    stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.location.watchCount).toBe(0);
  });

  test('delivers fixes once a missing permission is granted', async () => {
    const location = await createTestLocation('android');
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

describe('a background watch on Android', () => {
  let watch;

  beforeEach(async () => {
    const location = await createTestLocation('android');
    watch = await collectValues(location.watchFixes, {inBackground: true});
    setAppState('background');
  });

  test('keeps polling after requests without a fix', async () => {
    await jest.advanceTimersByTimeAsync(3 * INTERVAL_MS);

    device.location.position = POSITION;
    await jest.advanceTimersByTimeAsync(2 * INTERVAL_MS);

    expect(watch.values).toEqual([FIX, FIX]);
  });

  test('delivers nothing after it is stopped', async () => {
    device.location.position = POSITION;

    watch.stop();
    await jest.advanceTimersByTimeAsync(2 * INTERVAL_MS);

    expect(watch.values).toEqual([]);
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
    device.events.emit('position', POSITION);

    expect(watch.values).toEqual([FIX]);
  });

  test('does not let the system pause updates for a stationary phone', () => {
    expect(device.location.taskOptions.pausesUpdatesAutomatically).toBe(false);
  });

  test('continues when a second watch stops', async () => {
    const secondWatch = await collectValues(location.watchFixes, {inBackground: true});

    secondWatch.stop();
    await jest.advanceTimersByTimeAsync(0);
    device.events.emit('position', POSITION);

    expect(watch.values).toEqual([FIX]);
  });

  test('stops the task with the last watch', async () => {
    watch.stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.location.taskOptions).toBeNull();
  });

  test('is not affected by stopRestoredUpdates', async () => {
    await location.stopRestoredUpdates();
    device.events.emit('position', POSITION);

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

describe('watchHeading', () => {
  test.each([
    ['reports the true heading', {trueHeading: 314, magHeading: 311}, 314],
    ['uses the magnetic heading before the first fix', {trueHeading: -1, magHeading: 311}, 311],
    ['wraps a negative true heading', {trueHeading: -3, magHeading: 2}, 357],
  ])('%s', async (title, heading, expectedDegrees) => {
    const location = await createTestLocation('android');
    const {values} = await collectValues(location.watchHeading);

    device.events.emit('heading', heading);

    expect(values).toEqual([expectedDegrees]);
  });

  test('serves two listeners on Android', async () => {
    const {watchHeading} = await createTestLocation('android');
    const watches = [await collectValues(watchHeading), await collectValues(watchHeading)];

    device.events.emit('heading', {trueHeading: 90, magHeading: 87});

    expect(watches.map(watch => watch.values)).toEqual([[90], [90]]);
  });
});
