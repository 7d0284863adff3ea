import {CHANNEL_ROLE} from '../../../src/radio/meshtastic/configMessages';
import {FACTORY_PIN} from '../../../src/radio/rules/pin';
import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {INITIAL_PIN} from '../../fakes/mesh/firmware/initialSettings';
import {createFirmwareLink} from '../../fakes/mesh/firmwareLink';
import {
  createManagerWithCandidate,
  createTestManager,
  flushPromises,
  FRAME,
  OWN_RADIO,
  restartManager,
  SPARE_RADIO,
  WRITE_OPTIONS,
} from './testManager';

const isCommit = message => message.commitEditSettings;
const isPositionWrite = message => message.setConfig?.position;
const isTimeWrite = message => message.setTimeOnly;

const getSavedSettings = radio => {
  radio.cyclePower();
  return radio.getSettings();
};

const getSavedPin = radio => getSavedSettings(radio).config.bluetooth.fixedPin;

describe.each(['2.7.26', '2.8.4'])('firmware %s', firmwareVersion => {
  const createContext = radioState => createManagerWithCandidate({firmwareVersion, ...radioState});

  test.each([
    ['factory radio', 'member', {}],
    ['factory radio', 'repeater', {}],
    ['used radio', 'member', {history: 'formerOwner'}],
    ['used radio', 'repeater', {history: 'formerOwner'}],
    ['radio of release 1.0.0', 'member', {role: 'member', history: 'firstRelease'}],
    ['repeater', 'member', {role: 'repeater'}],
  ])('a %s becomes a %s', async (description, role, radioState) => {
    const {setUp, spareRadio} = await createContext(radioState);

    const info = await setUp(role);

    expect(info).toMatchObject({role, hasCurrentSettings: true});
    expect(spareRadio.getState().role).toBe(role);
  });

  test("none of a former owner's settings survives", async () => {
    const {setUp, spareRadio} = await createContext({history: 'formerOwner'});

    await setUp('repeater', {label: 'TOP'});

    expect(getSavedSettings(spareRadio)).toMatchObject({
      nodeCount: 1,
      user: {longName: 'Ridgecall TOP', shortName: 'TOP'},
      channels: {2: {role: CHANNEL_ROLE.DISABLED}},
      config: {
        device: {buzzerMode: 0},
        position: {fixedPosition: false},
        power: {onBatteryShutdownAfterSecs: 0},
        security: {adminKey: new Uint8Array(0)},
        lora: {codingRate: 5, txPower: 27, frequencyOffset: 0, ignoreIncoming: new Uint8Array(0)},
      },
      moduleConfig: {
        mqtt: {enabled: false},
        serial: {enabled: false},
        rangeTest: {enabled: false},
        neighborInfo: {enabled: false},
        statusMessage: {nodeStatus: ''},
        trafficManagement: {rateLimitMaxPackets: 0},
        meshBeacon: {flags: 0},
      },
    });
  });

  test.each([
    ['a section', isPositionWrite],
    ['the commit', isCommit],
  ])('set-up finishes although the link drops before %s', async (description, isTrigger) => {
    const {setUp, radioLink, spareRadio} = await createContext();
    radioLink.interceptAdminMessage(isTrigger, radioLink.dropConnection);

    await setUp('member');

    expect(spareRadio.getState().bootCount).toBe(2);
    expect(spareRadio.getState().role).toBe('member');
  });

  test('a passkey that expires during a lost commit is not taken for a reboot', async () => {
    const {setUp, radioLink, spareRadio, clock} = await createContext();
    await clock.advanceTime(135 * SECOND_MS);
    radioLink.setConnectDelay(10 * SECOND_MS);
    radioLink.interceptAdminMessage(isCommit, radioLink.dropConnection);

    await setUp('member');

    expect(spareRadio.getState().bootCount).toBe(2);
  });

  test.each([0, 2 * MINUTE_MS])(
    'another phone finds no role %i ms after a set-up that ended before its commit',
    async delayMs => {
      const {setUp, mesh, clock, radioLink} = await createContext();
      radioLink.interceptAdminMessage(isCommit, () => radioLink.setBluetoothState('off'));
      await Promise.allSettled([setUp('member')]);
      await clock.advanceTime(delayMs);

      const info = await createFirmwareLink({mesh, clock}).connect(SPARE_RADIO.id);

      expect(info.role).toBeNull();
    },
  );

  test('the paired radio gets no frame after a lost commit and a restart of the app', async () => {
    const {manager, setUp, radioLink, spareRadio} = await createContext({role: 'member'});
    await manager.adoptCandidate();
    spareRadio.eraseSettings();
    radioLink.interceptAdminMessage(isCommit, () => radioLink.setBluetoothState('off'));
    await Promise.allSettled([setUp('member')]);

    radioLink.setBluetoothState('on');
    await restartManager(manager);
    await Promise.allSettled([manager.writeFrame(FRAME, WRITE_OPTIONS)]);

    expect(manager.getState().connectionStatus).toBe('needsSetup');
    expect(spareRadio.getState().offMeshFrameCount).toBe(0);
  });
});

describe('the PIN', () => {
  test('of a factory radio is replaced by the saved one', async () => {
    const {manager, setUp, spareRadio} = await createManagerWithCandidate();

    await setUp('member');

    expect(getSavedPin(spareRadio)).not.toBe(FACTORY_PIN);
    expect(manager.getState().knownRadios[SPARE_RADIO.id].pins).toEqual([getSavedPin(spareRadio)]);
  });

  test('is kept if the user has chosen it', async () => {
    const {setUp, spareRadio} = await createManagerWithCandidate({role: 'repeater'});

    await setUp('member');

    expect(getSavedPin(spareRadio)).toBe(INITIAL_PIN);
  });

  test('is still known if the app stops during the reboot', async () => {
    const {manager, spareRadio} = await createManagerWithCandidate();
    const setup = manager.setUpCandidate('member');
    await flushPromises();

    await Promise.allSettled([setup, restartManager(manager)]);

    expect(manager.getState().knownRadios[SPARE_RADIO.id].pins[0]).toBe(getSavedPin(spareRadio));
  });

  test('is not changed if the phone cannot save it', async () => {
    const {setUp, settingsStorage, spareRadio} = await createManagerWithCandidate();
    settingsStorage.setItem = () => Promise.reject(new Error('disk full'));

    await expect(setUp('member')).rejects.toThrow('disk full');

    expect(getSavedPin(spareRadio)).toBe(FACTORY_PIN);
  });
});

test('reports its stages in order', async () => {
  const {setUp} = await createManagerWithCandidate();
  const stages = [];

  await setUp('member', {onProgress: stage => stages.push(stage)});

  expect(stages).toEqual(['writing', 'restarting', 'verifying']);
});

test('reconnects first if the connection was lost', async () => {
  const {manager, radioLink, clock} = await createTestManager();
  await manager.connectCandidate(SPARE_RADIO);
  radioLink.dropConnection();

  const info = await clock.advanceUntilSettled(manager.setUpCandidate('member'));

  expect(info.role).toBe('member');
});

test('retries a handshake that fails after the reboot', async () => {
  const {setUp, radioLink} = await createManagerWithCandidate();
  const failNextHandshake = () =>
    radioLink.interceptAdminMessage(isTimeWrite, radioLink.dropConnection);
  radioLink.interceptAdminMessage(isCommit, failNextHandshake);

  const info = await setUp('member');

  expect(info.role).toBe('member');
});

test('fails when the radio keeps rebooting without the settings', async () => {
  const {setUp, radioLink, spareRadio} = await createManagerWithCandidate();
  const cyclePowerBeforeCommit = () =>
    radioLink.interceptAdminMessage(isCommit, () => {
      spareRadio.cyclePower();
      cyclePowerBeforeCommit();
    });
  cyclePowerBeforeCommit();

  await expect(setUp('member')).rejects.toMatchObject({code: 'RADIO_SETUP_FAILED'});
});

test('fails and resumes the paired radio when the radio does not return', async () => {
  const {manager, setUp, radioLink, spareRadio} = await createManagerWithCandidate();
  radioLink.interceptAdminMessage(isCommit, () => spareRadio.setPower(false));

  await expect(setUp('member')).rejects.toMatchObject({code: 'RADIO_RESTART_TIMEOUT'});
  await flushPromises();

  expect(manager.getState()).toMatchObject({radio: OWN_RADIO, connectionStatus: 'connected'});
});

test.each(['writing', 'restarting', 'verifying'])(
  'fails with BLUETOOTH_OFF if that happens while %s',
  async failingStage => {
    const {setUp, radioLink} = await createManagerWithCandidate();
    const onProgress = stage => stage === failingStage && radioLink.setBluetoothState('off');

    await expect(setUp('member', {onProgress})).rejects.toMatchObject({code: 'BLUETOOTH_OFF'});
  },
);

test('refuses unsupported firmware', async () => {
  const {setUp} = await createManagerWithCandidate({firmwareVersion: '2.5.0'});

  await expect(setUp('member')).rejects.toMatchObject({code: 'RADIO_FIRMWARE_TOO_OLD'});
});

test('refuses a managed radio without saving a new PIN for it', async () => {
  const {manager, setUp, spareRadio} = await createManagerWithCandidate();
  spareRadio.changeSettings([{setConfig: {security: {isManaged: true}}}]);

  await expect(setUp('member')).rejects.toMatchObject({code: 'RADIO_MANAGED'});

  expect(manager.getState().knownRadios[SPARE_RADIO.id].pins).toEqual([FACTORY_PIN]);
});
