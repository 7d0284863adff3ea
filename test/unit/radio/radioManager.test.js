import {createMeshtasticLink} from '../../../src/radio/meshtastic/meshtasticLink';
import {createRadioManager} from '../../../src/radio/radioManager';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {createMemorySettingsStorage} from '../../fakes/memoryStorage';
import {INITIAL_PIN} from '../../fakes/mesh/firmware/initialSettings';
import {createFirmwareLink} from '../../fakes/mesh/firmwareLink';
import {recordEvents} from './recordEvents';
import {
  createPairedManager,
  flushPromises,
  FRAME,
  OWN_RADIO,
  restartManager,
  SPARE_RADIO,
  WRITE_OPTIONS,
} from './testManager';

const EMPTY_STATE = {
  radio: null,
  connectionStatus: 'none',
  knownRadios: {},
  channelUtilizationPct: 0,
};

/** A link that throws on any use of Bluetooth, whose first use opens the iOS permission prompt. */
const createLinkWithoutBluetooth = () => createMeshtasticLink({transport: {}});

const sendFromSpareRadio = async ({mesh, clock}) => {
  const link = createFirmwareLink({mesh, clock});
  await link.connect(SPARE_RADIO.id);
  await link.writeFrame(FRAME, WRITE_OPTIONS);
};

describe('start and stop', () => {
  test('does not use Bluetooth while no radio is paired', async () => {
    const manager = createRadioManager({
      radioLink: createLinkWithoutBluetooth(),
      settingsStorage: createMemorySettingsStorage(),
    });

    await manager.start();
    await manager.stop();

    expect(manager.getState()).toEqual(EMPTY_STATE);
  });

  test('starts unpaired when the stored value is not JSON', async () => {
    const settingsStorage = {getItem: async () => '{"radio":'};
    const manager = createRadioManager({radioLink: createLinkWithoutBluetooth(), settingsStorage});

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

  test('transmits an own frame before a relay that is already queued', async () => {
    const context = await createPairedManager({role: 'member'});
    const {manager, mesh, clock} = context;
    await sendFromSpareRadio(context);
    await clock.advanceUntilSettled(new Promise(resolve => manager.on('frame', resolve)));
    const {transmission: transmissions} = recordEvents(mesh, ['transmission']);

    await manager.writeFrame(FRAME, {hopLimit: 0});
    await clock.advanceTime(MINUTE_MS);

    expect(transmissions).toMatchObject([{isRelay: false}, {isRelay: true}]);
  });

  test('does not count a queued relay in the queue length', async () => {
    const context = await createPairedManager({role: 'member'});
    const {manager, clock} = context;
    await sendFromSpareRadio(context);
    await clock.advanceUntilSettled(new Promise(resolve => manager.on('frame', resolve)));

    const result = await manager.writeFrame(FRAME, WRITE_OPTIONS);

    expect(result).toEqual({queueLength: 1});
  });

  test('reads the queue length of the paired radio', async () => {
    const {manager} = await createPairedManager();

    await manager.writeFrame(FRAME, WRITE_OPTIONS);

    expect(await manager.readQueueLength()).toBe(1);
  });

  test.each(['writeFrame', 'readQueueLength'])(
    '%s rejects while a candidate has the link',
    async methodName => {
      const {manager} = await createPairedManager();
      await manager.connectCandidate(SPARE_RADIO);
      manager.setUpCandidate('repeater');
      await flushPromises();

      const result = manager[methodName](FRAME, WRITE_OPTIONS);

      await expect(result).rejects.toMatchObject({code: 'RADIO_NOT_CONNECTED'});
    },
  );

  test('forwards a frame that arrives before the handshake completes', async () => {
    const {radioLink, events} = await createPairedManager();
    radioLink.setConnectDelay(SECOND_MS);
    radioLink.dropConnection();

    radioLink.injectFrame(FRAME, {hopCount: 2});

    expect(events.frame).toEqual([{frame: FRAME, hopCount: 2, ageMs: 0}]);
  });

  test('reports how long the radio has buffered a frame', async () => {
    const context = await createPairedManager({role: 'member'});
    const {radioLink, clock, events} = context;
    radioLink.setBluetoothState('off');
    await sendFromSpareRadio(context);
    await clock.advanceTime(HOUR_MS);

    radioLink.setBluetoothState('on');
    await flushPromises();

    expect(events.frame[0].ageMs / MINUTE_MS).toBeCloseTo(60, 1);
  });

  test('reports no age for a frame that the radio buffered after a reboot', async () => {
    const context = await createPairedManager({role: 'member'});
    const {radioLink, ownRadio, clock, events} = context;
    radioLink.setBluetoothState('off');
    ownRadio.cyclePower();
    await sendFromSpareRadio(context);
    await clock.advanceTime(HOUR_MS);

    radioLink.setBluetoothState('on');
    await flushPromises();

    expect(events.frame).toMatchObject([{ageMs: null}]);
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

    expect(events.telemetry).toMatchObject([{isCharging: false, channelUtilizationPct: 0}]);
  });

  test('puts the channel utilization in the state', async () => {
    const context = await createPairedManager({role: 'member'});
    await context.clock.advanceTime(MINUTE_MS / 2);

    await sendFromSpareRadio(context);
    await context.clock.advanceTime(MINUTE_MS / 2);

    expect(context.manager.getState().channelUtilizationPct).toBeGreaterThan(0);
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
  const isCommit = message => message.commitEditSettings;
  const getSavedPins = manager => manager.getState().knownRadios[OWN_RADIO.id].pins;

  test('resolves when the radio is connected again with the new PIN', async () => {
    const {manager, ownRadio, clock} = await createPairedManager();

    await clock.advanceUntilSettled(manager.changePin(' 481 516 '));

    expect(ownRadio.getSettings().config.bluetooth.fixedPin).toBe(481516);
    expect(manager.isConnected()).toBe(true);
  });

  test('replaces the saved PIN', async () => {
    const {manager, clock} = await createPairedManager();

    await clock.advanceUntilSettled(manager.changePin('481516'));

    expect(getSavedPins(manager)).toEqual([481516]);
  });

  test('keeps both PINs while the new one may be uncommitted', async () => {
    const {manager, radioLink, clock} = await createPairedManager();
    radioLink.interceptAdminMessage(isCommit, () => radioLink.setBluetoothState('off'));
    await clock.advanceUntilSettled(Promise.allSettled([manager.changePin('481516')]));

    radioLink.setBluetoothState('on');
    await restartManager(manager);

    expect(getSavedPins(manager)).toEqual([481516, INITIAL_PIN]);
    expect(manager.isConnected()).toBe(true);
  });

  test('drops the new PIN once the radio has lost it', async () => {
    const {manager, radioLink, ownRadio, clock} = await createPairedManager();
    radioLink.interceptAdminMessage(isCommit, () => ownRadio.setPower(false));
    await clock.advanceUntilSettled(Promise.allSettled([manager.changePin('481516')]));

    ownRadio.setPower(true);
    await flushPromises();

    expect(getSavedPins(manager)).toEqual([INITIAL_PIN]);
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

test('changeLabel gives the paired radio the name that it advertises', async () => {
  const {manager, ownRadio, clock} = await createPairedManager();

  await clock.advanceUntilSettled(manager.changeLabel('zoë'));

  expect(manager.getState().radio).toMatchObject({label: 'ZOE', name: 'ZOE_ab12'});
  expect(ownRadio.getState().name).toBe('ZOE_ab12');
});

test('playBeep sounds the paired radio without a disconnection', async () => {
  const {manager, ownRadio, events} = await createPairedManager();

  await manager.playBeep();

  expect(ownRadio.getState().beepCount).toBeGreaterThan(0);
  expect(events.disconnect).toEqual([]);
});

test('connects to the radio that release 1.0.0 set up and stored, and reports its outdated settings', async () => {
  const {manager, settingsStorage} = await createPairedManager({
    role: 'member',
    history: 'firstRelease',
  });
  const details = {model: 'T1000_E', firmwareVersion: '2.8.4'};
  const radio = {
    ...SPARE_RADIO,
    ...details,
    batteryPct: 80,
    isCharging: false,
    hasFactoryPin: true,
    lastSeenAt: 0,
  };
  await manager.stop();
  await settingsStorage.setItem(
    'radios',
    JSON.stringify({radio, knownRadios: {[radio.id]: details}}),
  );

  await restartManager(manager);

  expect(manager.getState()).toMatchObject({
    radio: {...SPARE_RADIO, hasCurrentSettings: false},
    connectionStatus: 'connected',
  });
});
