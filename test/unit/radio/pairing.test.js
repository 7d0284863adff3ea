import AppError from '../../../src/AppError';
import {HOUR_MS, SECOND_MS} from '../../../src/timeUnits';
import {
  createPairedManager,
  createTestManager,
  flushPromises,
  OWN_RADIO,
  SPARE_RADIO,
} from './testManager';

const CONNECTED_TO_OWN_RADIO = {radio: OWN_RADIO, connectionStatus: 'connected'};

/** A paired manager whose candidate is SPARE_RADIO. `setUp` runs a set-up to its end. */
const createManagerWithCandidate = async spareRadioState => {
  const context = await createPairedManager(spareRadioState);
  const {manager, clock} = context;
  const info = await manager.connectCandidate(SPARE_RADIO);
  const setUp = (role, options) => clock.advanceUntilSettled(manager.setUpCandidate(role, options));
  return {...context, info, setUp};
};

describe('connectCandidate', () => {
  test.each([
    ['2.7.9', false],
    ['2.7.26', true],
    ['2.8.1', false],
    ['2.8.2', true],
    ['2.10.0', true],
  ])('reports support for firmware %s as %s', async (firmwareVersion, isFirmwareSupported) => {
    const {info} = await createManagerWithCandidate({firmwareVersion});

    expect(info).toMatchObject({firmwareVersion, isFirmwareSupported});
  });

  test.each([
    ['T1000_E', true],
    ['WISMESH_TAG', true],
    ['OTHER', false],
  ])('reports support for model %s as %s', async (model, isModelSupported) => {
    const {info} = await createManagerWithCandidate({model});

    expect(info).toMatchObject({model, isModelSupported});
  });

  test('remembers the model and firmware version', async () => {
    const details = {model: 'WISMESH_TAG', firmwareVersion: '2.7.26'};

    const {manager} = await createManagerWithCandidate(details);

    expect(manager.getState().knownRadios[SPARE_RADIO.id]).toEqual(details);
  });

  test('suspends the paired radio and leaves its details unchanged', async () => {
    const {manager, clock} = await createManagerWithCandidate({batteryPct: 5});
    const {radio} = manager.getState();

    await clock.advanceTime(HOUR_MS);

    expect(manager.getState()).toMatchObject({radio, connectionStatus: 'connecting'});
  });

  test('resumes the paired radio after a failure', async () => {
    const {manager} = await createPairedManager({isPowered: false});

    const error = await manager.connectCandidate(SPARE_RADIO).catch(failure => failure);
    await flushPromises();

    expect(error.code).toBe('RADIO_CONNECTION_FAILED');
    expect(manager.getState()).toMatchObject(CONNECTED_TO_OWN_RADIO);
  });

  test('replaces a candidate that is still connecting', async () => {
    const {manager, radioLink, clock} = await createTestManager();
    radioLink.setConnectDelay(SECOND_MS);

    const connections = [SPARE_RADIO, OWN_RADIO].map(radio => manager.connectCandidate(radio));

    expect(await clock.advanceUntilSettled(Promise.allSettled(connections))).toMatchObject([
      {reason: {code: 'RADIO_PAIRING_CANCELLED'}},
      {value: {role: 'member'}},
    ]);
  });
});

describe('setUpCandidate', () => {
  test.each(['member', 'repeater'])('sets up a %s across the reboot', async role => {
    const {setUp} = await createManagerWithCandidate();

    const info = await setUp(role);

    expect(info.role).toBe(role);
  });

  test('reports its steps in order', async () => {
    const {setUp} = await createManagerWithCandidate();
    const steps = [];

    await setUp('member', {onProgress: step => steps.push(step)});

    expect(steps).toEqual(['writing', 'restarting', 'verifying']);
  });

  test('succeeds when the radio disconnects before the write resolves', async () => {
    const {setUp, radioLink} = await createManagerWithCandidate();
    const {writeSetup} = radioLink;
    radioLink.writeSetup = role =>
      writeSetup(role).then(() => new Promise(resolve => radioLink.on('disconnect', resolve)));

    const info = await setUp('member');

    expect(info.role).toBe('member');
  });

  test('reconnects first if the connection was lost', async () => {
    const {setUp, radioLink} = await createManagerWithCandidate();
    radioLink.dropConnection();

    const info = await setUp('member');

    expect(info.role).toBe('member');
  });

  test('retries a connection that fails during the reboot', async () => {
    const {setUp, radioLink} = await createManagerWithCandidate();
    const error = new AppError('RADIO_CONNECTION_FAILED', 'the radio is booting');
    jest.spyOn(radioLink, 'connect').mockRejectedValueOnce(error);

    const info = await setUp('member');

    expect(info.role).toBe('member');
  });

  test('fails when the radio returns without the settings', async () => {
    const {setUp, radioLink} = await createManagerWithCandidate();

    radioLink.writeSetup = async () => radioLink.dropConnection();

    await expect(setUp('member')).rejects.toMatchObject({code: 'RADIO_SETUP_FAILED'});
  });

  test('fails when the radio does not return', async () => {
    const {setUp, radioLink, spareRadio} = await createManagerWithCandidate();

    radioLink.writeSetup = async () => spareRadio.setPower(false);

    await expect(setUp('member')).rejects.toMatchObject({code: 'RADIO_RESTART_TIMEOUT'});
  });

  test('can be repeated after a radio did not restart', async () => {
    const {setUp, radioLink} = await createManagerWithCandidate();
    jest.spyOn(radioLink, 'writeSetup').mockResolvedValueOnce();
    await expect(setUp('member')).rejects.toMatchObject({code: 'RADIO_RESTART_TIMEOUT'});

    const info = await setUp('member');

    expect(info.role).toBe('member');
  });

  test('refuses unsupported firmware', async () => {
    const {setUp} = await createManagerWithCandidate({firmwareVersion: '2.5.0'});

    await expect(setUp('member')).rejects.toMatchObject({code: 'RADIO_FIRMWARE_TOO_OLD'});
  });
});

describe('adoptCandidate', () => {
  test('replaces the paired radio over the open connection', async () => {
    const details = {model: 'OTHER', firmwareVersion: '2.8.4', batteryPct: 40, isCharging: false};
    const {manager, radioLink, clock, setUp} = await createManagerWithCandidate(details);
    await setUp('member');
    radioLink.setConnectDelay(HOUR_MS);

    await manager.adoptCandidate();

    expect(manager.getState()).toMatchObject({
      radio: {...SPARE_RADIO, ...details, hasFactoryPin: true, lastSeenAt: clock.getTime()},
      connectionStatus: 'connected',
    });
  });

  test('does not report a candidate that has been switched off as connected', async () => {
    const {manager, spareRadio} = await createManagerWithCandidate({role: 'member'});
    spareRadio.setPower(false);

    await manager.adoptCandidate();

    expect(manager.getState()).toMatchObject({radio: SPARE_RADIO, connectionStatus: 'connecting'});
  });

  test.each([
    [{role: null}, 'RADIO_NEEDS_SETUP'],
    [{role: 'repeater'}, 'RADIO_NEEDS_SETUP'],
    [{role: 'member', firmwareVersion: '2.8.0'}, 'RADIO_FIRMWARE_TOO_OLD'],
  ])('refuses a radio with %j', async (spareRadioState, code) => {
    const {manager} = await createManagerWithCandidate(spareRadioState);

    await expect(manager.adoptCandidate()).rejects.toMatchObject({code});
  });

  test('keeps the previous radio when storage fails', async () => {
    const {manager, settingsStorage} = await createManagerWithCandidate({role: 'member'});
    settingsStorage.setItem = () => Promise.reject(new Error('disk full'));

    await expect(manager.adoptCandidate()).rejects.toThrow('disk full');

    expect(manager.getState().radio).toMatchObject(OWN_RADIO);
  });
});

describe('releaseCandidate', () => {
  test.each([
    ['connection', manager => manager.connectCandidate(SPARE_RADIO)],
    ['set-up', manager => manager.setUpCandidate('repeater')],
  ])('cancels a pending %s and resumes the paired radio', async (description, startOperation) => {
    const {manager, radioLink, clock, ownRadio} = await createManagerWithCandidate();
    radioLink.setConnectDelay(SECOND_MS);
    const failure = startOperation(manager).catch(error => error);
    await flushPromises();

    await manager.releaseCandidate();
    await clock.advanceTime(HOUR_MS);

    expect(await failure).toMatchObject({code: 'RADIO_PAIRING_CANCELLED'});
    expect(manager.getState()).toMatchObject(CONNECTED_TO_OWN_RADIO);
    expect(ownRadio.isConnectable()).toBe(false);
  });

  test('does nothing after adoption', async () => {
    const {manager, events} = await createPairedManager();

    await manager.releaseCandidate();

    expect(events.change).toEqual([]);
  });
});

test('changePin applies to the candidate while there is one', async () => {
  const {manager, clock, ownRadio, spareRadio} = await createManagerWithCandidate();

  await clock.advanceUntilSettled(manager.changePin('481516'));

  expect(spareRadio.getState().hasFactoryPin).toBe(false);
  expect(ownRadio.getState().hasFactoryPin).toBe(true);
});
