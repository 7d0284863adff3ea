import {createRadioManager} from '../../../src/radio/radioManager';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {createMemorySettingsStorage} from '../../fakes/memoryStorage';
import {
  createPairedManager,
  flushPromises,
  FRAME,
  OWN_RADIO,
  restartManager,
  WRITE_OPTIONS,
} from './testManager';

const EMPTY_STATE = {radio: null, connectionStatus: 'none', knownRadios: {}};

describe('start and stop', () => {
  test('uses no method of the link while no radio is paired', async () => {
    const manager = createRadioManager({
      radioLink: {},
      settingsStorage: createMemorySettingsStorage(),
    });

    await manager.start();
    await manager.stop();

    expect(manager.getState()).toEqual(EMPTY_STATE);
  });

  test('starts unpaired when the stored value is not JSON', async () => {
    const settingsStorage = {getItem: async () => '{"radio":'};
    const manager = createRadioManager({radioLink: {}, settingsStorage});

    await manager.start();

    expect(manager.getState()).toEqual(EMPTY_STATE);
  });

  test('restores the state and the connection after a restart', async () => {
    const {manager} = await createPairedManager();
    const expectedState = manager.getState();

    await restartManager(manager);

    expect(manager.getState()).toEqual(expectedState);
  });

  test('starts without waiting for a radio that is off', async () => {
    const {manager, ownRadio} = await createPairedManager();
    ownRadio.setPower(false);

    await restartManager(manager);

    expect(manager.getState()).toMatchObject({radio: OWN_RADIO, connectionStatus: 'connecting'});
  });

  test('stop disconnects and resets the state', async () => {
    const {manager, ownRadio} = await createPairedManager();

    await manager.stop();

    expect(manager.getState()).toEqual(EMPTY_STATE);
    expect(ownRadio.isConnectable()).toBe(true);
  });

  test('stop also ends a start that is in progress', async () => {
    const {manager, ownRadio, clock} = await createPairedManager();
    await manager.stop();

    await Promise.all([manager.start(), manager.stop()]);
    await clock.advanceTime(HOUR_MS);

    expect(ownRadio.isConnectable()).toBe(true);
  });

  test('stores nothing after stop has resolved', async () => {
    const {manager, settingsStorage, clock} = await createPairedManager();
    const {setItem} = settingsStorage;
    settingsStorage.setItem = (key, value) => flushPromises().then(() => setItem(key, value));

    await manager.stop();
    await settingsStorage.clearItems();
    await clock.advanceTime(HOUR_MS);
    await manager.start();

    expect(manager.getState()).toEqual(EMPTY_STATE);
  });
});

describe('frames', () => {
  test('writes a frame to the paired radio', async () => {
    const {manager, radioLink} = await createPairedManager();

    const result = await manager.writeFrame(FRAME, WRITE_OPTIONS);

    expect(result).toEqual({queueLength: 1});
    expect(radioLink.getWrittenFrames()).toEqual([FRAME]);
  });

  test('reads the queue length of the paired radio', async () => {
    const {manager} = await createPairedManager();

    await manager.writeFrame(FRAME, WRITE_OPTIONS);

    expect(await manager.readQueueLength()).toBe(1);
  });

  test.each(['writeFrame', 'readQueueLength'])('%s rejects for a candidate', async methodName => {
    const {manager} = await createPairedManager();
    await manager.connectCandidate(OWN_RADIO);

    const result = manager[methodName](FRAME, WRITE_OPTIONS);

    await expect(result).rejects.toMatchObject({code: 'RADIO_NOT_CONNECTED'});
  });

  test('forwards a frame that arrives before the handshake completes', async () => {
    const {radioLink, events} = await createPairedManager();
    radioLink.setConnectDelay(SECOND_MS);
    radioLink.dropConnection();

    radioLink.injectFrame(FRAME, {hopCount: 2});

    expect(events.frame).toEqual([{frame: FRAME, hopCount: 2}]);
  });

  test('forwards a frame once after a restart', async () => {
    const {manager, radioLink, events} = await createPairedManager();
    await restartManager(manager);

    radioLink.injectFrame(FRAME);

    expect(events.frame).toHaveLength(1);
  });
});

describe('telemetry', () => {
  test('is forwarded', async () => {
    const {clock, events} = await createPairedManager();

    await clock.advanceTime(MINUTE_MS);

    expect(events.telemetry).toMatchObject([{isCharging: false, airtimePct: 0}]);
  });

  test('updates the battery level and lastSeenAt, also when storage fails', async () => {
    const {ownRadio, settingsStorage, clock, events} = await createPairedManager();
    settingsStorage.setItem = () => Promise.reject(new Error('disk full'));

    ownRadio.setBatteryPct(14);
    await clock.advanceTime(MINUTE_MS);

    expect(events.change).toMatchObject([{radio: {batteryPct: 14, lastSeenAt: clock.getTime()}}]);
  });
});

describe('forgetRadio', () => {
  test('unpairs the radio permanently', async () => {
    const {manager} = await createPairedManager();

    await manager.forgetRadio();
    await restartManager(manager);

    expect(manager.getState()).toMatchObject({radio: null, connectionStatus: 'none'});
  });

  test('disconnects', async () => {
    const {manager, ownRadio, events} = await createPairedManager();

    await manager.forgetRadio();

    expect(events.disconnect).toHaveLength(1);
    expect(ownRadio.isConnectable()).toBe(true);
  });

  test('keeps the radio when storage fails', async () => {
    const {manager, settingsStorage} = await createPairedManager();
    settingsStorage.setItem = () => Promise.reject(new Error('disk full'));

    await expect(manager.forgetRadio()).rejects.toThrow('disk full');
    await flushPromises();

    expect(manager.isConnected()).toBe(true);
  });
});

describe('changePin', () => {
  test('reconnects to the paired radio with the new PIN', async () => {
    const {manager, clock} = await createPairedManager();

    await manager.changePin(' 481 516 ');
    await clock.advanceTime(10 * SECOND_MS);

    expect(manager.getState()).toMatchObject({
      radio: {hasFactoryPin: false},
      connectionStatus: 'connected',
    });
  });

  test.each([
    ['48151', 'RADIO_PIN_INVALID'],
    ['4815162', 'RADIO_PIN_INVALID'],
    ['048151', 'RADIO_PIN_INVALID'],
    ['48151a', 'RADIO_PIN_INVALID'],
    ['123456', 'RADIO_PIN_IS_FACTORY'],
  ])('rejects %s with %s', async (pin, code) => {
    const {manager} = await createPairedManager();

    const result = manager.changePin(pin);

    await expect(result).rejects.toMatchObject({code});
  });
});
