import {HOUR_MS, SECOND_MS} from '../../../src/timeUnits';
import {
  createManagerWithCandidate,
  createPairedManager,
  createTestManager,
  flushPromises,
  OWN_RADIO,
  SPARE_RADIO,
} from './testManager';

const CONNECTED_TO_OWN_RADIO = {radio: OWN_RADIO, connectionStatus: 'connected'};

describe('connectCandidate', () => {
  test('remembers the model and firmware version', async () => {
    const details = {model: 'WISMESH_TAG', firmwareVersion: '2.7.26'};

    const {manager} = await createManagerWithCandidate(details);

    expect(manager.getState().knownRadios[SPARE_RADIO.id]).toMatchObject(details);
  });

  test('gives the link back to the paired radio once it has read the candidate', async () => {
    const {manager, spareRadio} = await createManagerWithCandidate({batteryPct: 5});

    expect(manager.getState()).toMatchObject({...CONNECTED_TO_OWN_RADIO, radio: {batteryPct: 82}});
    expect(spareRadio.isConnectable()).toBe(true);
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

test('playCandidateBeep sounds only the candidate', async () => {
  const {manager, ownRadio, spareRadio} = await createManagerWithCandidate();

  await manager.playCandidateBeep();

  expect(spareRadio.getState().beepCount).toBeGreaterThan(0);
  expect(ownRadio.getState().beepCount).toBe(0);
});

describe('adoptCandidate', () => {
  test('replaces the paired radio', async () => {
    const details = {model: 'OTHER', firmwareVersion: '2.8.4', batteryPct: 40, isCharging: false};
    const {manager, clock, setUp} = await createManagerWithCandidate(details);
    await setUp('member');

    await manager.adoptCandidate();
    await flushPromises();

    expect(manager.getState()).toMatchObject({
      radio: {id: SPARE_RADIO.id, name: 'RC_cd34', ...details, lastSeenAt: clock.getTime()},
      connectionStatus: 'connected',
    });
  });

  test('pairs a first radio over the open connection', async () => {
    const {manager, radioLink} = await createTestManager();
    await manager.connectCandidate(OWN_RADIO);
    radioLink.setConnectDelay(HOUR_MS);

    await manager.adoptCandidate();

    expect(manager.getState()).toMatchObject(CONNECTED_TO_OWN_RADIO);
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
  test('cancels a pending connection and resumes the paired radio', async () => {
    const {manager, radioLink, clock} = await createPairedManager();
    radioLink.setConnectDelay(SECOND_MS);
    const failure = manager.connectCandidate(SPARE_RADIO).catch(error => error);
    await flushPromises();

    await manager.releaseCandidate();
    await clock.advanceTime(SECOND_MS);

    expect(await failure).toMatchObject({code: 'RADIO_PAIRING_CANCELLED'});
    expect(manager.getState()).toMatchObject(CONNECTED_TO_OWN_RADIO);
  });

  test('lets a running set-up finish', async () => {
    const {manager, clock} = await createManagerWithCandidate();
    const setup = manager.setUpCandidate('repeater');

    await clock.advanceUntilSettled(manager.releaseCandidate());

    expect(await setup).toMatchObject({role: 'repeater'});
  });

  test('does nothing after adoption', async () => {
    const {manager, events} = await createPairedManager();

    await manager.releaseCandidate();

    expect(events.change).toEqual([]);
  });
});
