import {createAdapterPack} from './adapterPhone';
import {device} from './mocks';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/timeUnits';

const GULLY = {latitude: 46.51, longitude: 7.82};
const SADDLE = {latitude: 46.52, longitude: 7.83};

const expectNear = (fix, {latitude, longitude}) =>
  expect(fix).toMatchObject({
    latitude: expect.closeTo(latitude, 4),
    longitude: expect.closeTo(longitude, 4),
  });

describe.each(['android', 'ios'])('an SOS of a locked %s phone', os => {
  const startLockedSos = async options => {
    const pack = await createAdapterPack(os, options);
    pack.moveTo(GULLY);
    await pack.ana.startSos();
    await pack.advanceTime(10 * SECOND_MS);
    pack.lockScreen();
    return pack;
  };

  test('repeats about every 30 s with the current position', async () => {
    const {ben, advanceTime, moveTo} = await startLockedSos();

    moveTo(SADDLE);
    await advanceTime(5 * MINUTE_MS);

    const {attemptCount, fix} = await ben.getSos();
    expect(attemptCount).toBeGreaterThanOrEqual(10);
    expectNear(fix, SADDLE);
  });

  test('repeats without location, on iOS whenever the radio wakes the app', async () => {
    const {ben, advanceTime} = await startLockedSos({locationStatus: 'blocked'});

    await advanceTime(5 * MINUTE_MS);

    expect((await ben.getSos()).attemptCount).toBeGreaterThanOrEqual({android: 10, ios: 5}[os]);
  });

  test('releases GPS and the wake lock when it ends', async () => {
    const {ana, advanceTime} = await startLockedSos();

    await ana.endSos();
    await advanceTime(SECOND_MS);

    expect(device.service.holdsWakeLock).toBe(false);
    expect(device.location).toMatchObject({gpsIntervalMs: null, taskOptions: null});
  });

  describe('after a restart without a screen', () => {
    const restartDuringSos = async () => {
      const pack = await startLockedSos();
      await pack.advanceTime(MINUTE_MS);
      await pack.restartWithoutScreen();
      pack.moveTo(SADDLE);
      await pack.advanceTime(5 * MINUTE_MS);
      return pack;
    };

    test('goes on with the cached fix and its real age', async () => {
      const {ben} = await restartDuringSos();

      const {attemptCount, fix} = await ben.getSos();

      expect(attemptCount).toBeGreaterThanOrEqual(7);
      expectNear(fix, GULLY);
      expect(Math.round((Date.now() - fix.fixedAt) / MINUTE_MS)).toBe(5);
    });

    test('asks its sender to open the app, since the system withholds new fixes', async () => {
      const {listTitles} = await restartDuringSos();

      expect(listTitles()).toEqual(['Your position is not being updated']);
    });

    test('has new fixes once the app has been opened', async () => {
      const {ben, advanceTime, listTitles, lockScreen, openApp} = await restartDuringSos();

      openApp();
      await advanceTime(SECOND_MS);
      lockScreen();
      await advanceTime(MINUTE_MS);

      expectNear((await ben.getSos()).fix, SADDLE);
      expect(listTitles()).toEqual([]);
    });
  });
});

describe.each(['android', 'ios'])('live sharing on a locked %s phone', os => {
  const startLockedSharing = async () => {
    const pack = await createAdapterPack(os);
    await pack.ana.messaging.setLiveSharing({packId: pack.ana.packId, durationMs: HOUR_MS});
    await pack.advanceTime(10 * SECOND_MS);
    pack.lockScreen();
    await pack.advanceTime(SECOND_MS);
    return pack;
  };

  test('keeps the position on the other phones current', async () => {
    const {ana, ben, advanceTime, moveTo} = await startLockedSharing();

    moveTo(SADDLE);
    await advanceTime(5 * MINUTE_MS);

    const {members} = await ben.getPack();
    expectNear(members.find(member => member.nodeId === ana.nodeId).fix, SADDLE);
  });

  test('takes four fixes per sending interval, and holds no wake lock', async () => {
    const {ana} = await startLockedSharing();

    const {gpsIntervalMs, taskOptions} = device.location;

    const {liveSharingIntervalMs} = await ana.getPack();
    expect(gpsIntervalMs ?? taskOptions.deferredUpdatesInterval).toBe(liveSharingIntervalMs / 4);
    expect(device.service.holdsWakeLock).toBe(false);
  });

  test('measures sooner for a request that finds no current fix', async () => {
    const {ana, advanceTime, moveTo} = await startLockedSharing();
    const {locationTracker} = ana.core;
    moveTo(SADDLE);
    locationTracker.clearFix();
    Object.assign(device.location, {gpsFix: null, position: null});

    const pendingFix = locationTracker.waitForCurrentFix(MINUTE_MS);
    await advanceTime(0);
    const {gpsIntervalMs, taskOptions} = device.location;
    await advanceTime(MINUTE_MS);

    expect(gpsIntervalMs ?? taskOptions.deferredUpdatesInterval).toBe(5 * SECOND_MS);
    expectNear(await pendingFix, SADDLE);
  });

  test('stops GPS at its end', async () => {
    const {advanceTime} = await startLockedSharing();

    await advanceTime(HOUR_MS + 2 * MINUTE_MS);

    expect(device.location).toMatchObject({gpsIntervalMs: null, taskOptions: null});
  });
});
