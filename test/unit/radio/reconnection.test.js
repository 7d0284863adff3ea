import AppError from '../../../src/AppError';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {createPairedManager, flushPromises} from './testManager';

/** Drops the connection and fails each attempt. `attemptTimes` are in seconds from now. */
const failConnections = async ({radioLink, clock}, code = 'RADIO_CONNECTION_FAILED') => {
  const startTime = clock.getTime();
  const attemptTimes = [];
  const connectSpy = jest.spyOn(radioLink, 'connect').mockImplementation(async () => {
    attemptTimes.push((clock.getTime() - startTime) / SECOND_MS);
    throw new AppError(code, 'connection refused by the test');
  });
  radioLink.dropConnection();
  await flushPromises();
  return {attemptTimes, allowConnections: () => connectSpy.mockRestore()};
};

test('reconnects after a loss without a timer', async () => {
  const {radioLink, events} = await createPairedManager();

  radioLink.dropConnection();
  await flushPromises();

  expect(events.change.map(state => state.connectionStatus)).toEqual(['connecting', 'connected']);
});

test('emits one disconnect and one connect for a radio that is off for an hour', async () => {
  const {ownRadio, clock, events} = await createPairedManager();

  ownRadio.setPower(false);
  await clock.advanceTime(HOUR_MS);
  ownRadio.setPower(true);
  await flushPromises();

  expect([events.disconnect.length, events.connect.length]).toEqual([1, 1]);
});

test('records the time of the loss as lastSeenAt', async () => {
  const {manager, ownRadio, clock} = await createPairedManager();
  await clock.advanceTime(20 * SECOND_MS);
  const lossTime = clock.getTime();

  ownRadio.setPower(false);
  await clock.advanceTime(HOUR_MS);

  expect(manager.getState().radio.lastSeenAt).toBe(lossTime);
});

test('doubles the delay between failed attempts up to 8 s', async () => {
  const context = await createPairedManager();
  const {attemptTimes} = await failConnections(context);

  await context.clock.advanceTime(31 * SECOND_MS);

  expect(attemptTimes).toEqual([0, 1, 3, 7, 15, 23, 31]);
});

test('resets the delay after a successful connection', async () => {
  const context = await createPairedManager();
  const {allowConnections} = await failConnections(context);
  await context.clock.advanceTime(MINUTE_MS);
  allowConnections();
  await context.clock.advanceTime(MINUTE_MS);

  const {attemptTimes} = await failConnections(context);
  await context.clock.advanceTime(3 * SECOND_MS);

  expect(attemptTimes).toEqual([0, 1, 3]);
});

test('retries when the deadline has passed although no timer fired', async () => {
  const context = await createPairedManager();
  const {allowConnections} = await failConnections(context);
  allowConnections();

  context.phoneClock.shiftTime(MINUTE_MS);
  context.scheduler.runDueTasks();
  await flushPromises();

  expect(context.manager.isConnected()).toBe(true);
});

test.each([
  ['off', 'bluetoothOff'],
  ['unsupported', 'bluetoothOff'],
  ['unauthorized', 'bluetoothDenied'],
])('reports the Bluetooth state %s as %s', async (bluetoothState, expectedStatus) => {
  const {manager, radioLink, clock} = await createPairedManager();

  radioLink.setBluetoothState(bluetoothState);
  await clock.advanceTime(MINUTE_MS);

  expect(manager.getState().connectionStatus).toBe(expectedStatus);
});

test('makes no attempt while Bluetooth is off', async () => {
  const context = await createPairedManager();
  const {attemptTimes} = await failConnections(context);

  context.radioLink.setBluetoothState('off');
  await context.clock.advanceTime(HOUR_MS);

  expect(attemptTimes).toEqual([0]);
});

test('reconnects on every return of Bluetooth', async () => {
  const {radioLink, events} = await createPairedManager();

  for (const bluetoothState of ['off', 'on', 'unauthorized', 'on']) {
    radioLink.setBluetoothState(bluetoothState);
    await flushPromises();
  }

  expect(events.connect).toHaveLength(2);
});

test('keeps reporting a denied permission through the retries', async () => {
  const context = await createPairedManager();

  await failConnections(context, 'BLUETOOTH_DENIED');
  await context.clock.advanceTime(MINUTE_MS);

  const statuses = context.events.change.map(state => state.connectionStatus);
  expect(statuses).toEqual(['connecting', 'bluetoothDenied']);
});

test('stops reporting a denied permission once an attempt stays pending', async () => {
  const context = await createPairedManager();
  const {allowConnections} = await failConnections(context, 'BLUETOOTH_DENIED');
  context.ownRadio.setPower(false);

  allowConnections();
  await context.clock.advanceTime(MINUTE_MS);

  expect(context.manager.getState().connectionStatus).toBe('connecting');
});

test.each(['RADIO_BOND_STALE', 'RADIO_PIN_REJECTED'])(
  'asks for set-up and retries at once, then once a minute, after %s',
  async code => {
    const context = await createPairedManager();

    const {attemptTimes} = await failConnections(context, code);
    await context.clock.advanceTime(2 * MINUTE_MS);

    expect(context.manager.getState().connectionStatus).toBe('needsSetup');
    expect(attemptTimes).toEqual([0, 1, 61]);
  },
);

test.each([
  [{role: null}, 'needsSetup'],
  [{role: 'repeater'}, 'needsSetup'],
  [{firmwareVersion: '2.6.11'}, 'firmwareTooOld'],
])('reports a radio that returns with %j as %s', async (infoChanges, expectedStatus) => {
  const {manager, radioLink} = await createPairedManager();
  const changedInfo = {...radioLink.getInfo(), ...infoChanges};
  radioLink.connect = async () => changedInfo;

  radioLink.dropConnection();
  await flushPromises();

  expect(manager.getState().connectionStatus).toBe(expectedStatus);
  expect(manager.isConnected()).toBe(false);
});
