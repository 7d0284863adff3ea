import range from 'lodash/range';

import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {createSeededRandom} from '../../fakes/seededRandom';
import {createVirtualClock} from '../../fakes/virtualClock';
import {createTestMesh, getTags} from './testMesh';

describe('determinism', () => {
  const recordFloods = async ({seed, clock = createVirtualClock()}) => {
    const random = createSeededRandom(seed);
    const {transmissions, addNodesInClusters} = createTestMesh({clock, random, lossRate: 0.2});
    const nodes = await addNodesInClusters(range(9).map(index => index % 3));
    await Promise.all(nodes.map((node, index) => node.sendFrame(index, {hopLimit: 3})));
    await clock.advanceTime(MINUTE_MS);
    return transmissions;
  };

  test('the same seed gives the same transmissions', async () => {
    expect(await recordFloods({seed: 7})).toEqual(await recordFloods({seed: 7}));
  });

  test('another seed gives other transmissions', async () => {
    expect(await recordFloods({seed: 7})).not.toEqual(await recordFloods({seed: 8}));
  });

  test('timers that fire late do not change the transmissions', async () => {
    const clock = createVirtualClock();
    const throttledClock = {
      ...clock,
      setTimeout: (callback, delayMs) => clock.setTimeout(callback, delayMs + SECOND_MS),
    };

    const transmissions = await recordFloods({seed: 7, clock: throttledClock});

    expect(transmissions).toEqual(await recordFloods({seed: 7}));
  });
});

describe('radio state', () => {
  test('a serialized state restores the radio in another mesh', () => {
    const radio = createTestMesh().mesh.addRadio({id: 'a', role: null, model: 'WISMESH_TAG'});
    radio.setCluster(2);
    radio.setInRange(false);
    radio.setPower(false);
    const savedState = JSON.parse(JSON.stringify(radio.getState()));

    const restoredRadio = createTestMesh().mesh.addRadio(savedState);

    expect(restoredRadio.getState()).toEqual(radio.getState());
  });

  test.each([
    ['setPower', false, {isPowered: false}],
    ['setInRange', false, {isInRange: false}],
    ['setCluster', 2, {cluster: 2}],
    ['setBatteryPct', 5, {batteryPct: 5}],
  ])('%s emits a change with the new state', (methodName, value, expectedState) => {
    const {mesh} = createTestMesh();
    const radio = mesh.addRadio({id: 'a'});
    const states = [];
    mesh.on('change', state => states.push(state));

    radio[methodName](value);

    expect(states).toMatchObject([{id: 'a', ...expectedState}]);
  });

  test('rejects a duplicate radio id', () => {
    const {mesh} = createTestMesh();

    mesh.addRadio({id: 'a'});

    expect(() => mesh.addRadio({id: 'a'})).toThrow(RangeError);
  });
});

describe('range', () => {
  test.each([
    ['the receiver is out of range', {}, {isInRange: false}],
    ['the sender is out of range', {isInRange: false}, {}],
    ['the clusters are not neighbors', {cluster: 0}, {cluster: 2}],
    ['the receiver is a factory radio', {}, {role: null}],
  ])('no frame arrives when %s', async (_, senderOptions, receiverOptions) => {
    const {clock, addNode} = createTestMesh();
    const sender = await addNode(senderOptions);
    const receiver = await addNode(receiverOptions);

    await sender.sendFrame(1, {hopLimit: 3});
    await clock.advanceTime(MINUTE_MS);

    expect(receiver.frameEvents).toEqual([]);
  });

  test('a radio receives after moving to a neighboring cluster', async () => {
    const {clock, addNodesInClusters} = createTestMesh();
    const [sender, receiver] = await addNodesInClusters([0, 5]);

    receiver.radio.setCluster(1);
    await sender.sendFrame(1);
    await clock.advanceTime(MINUTE_MS);

    expect(getTags(receiver.frameEvents)).toEqual([1]);
  });

  test('a factory radio refuses to send', async () => {
    const sender = await createTestMesh().addNode({role: null});

    await expect(sender.sendFrame(1)).rejects.toMatchObject({code: 'RADIO_WRITE_FAILED'});
  });
});

describe('switching a radio off', () => {
  test('disconnects its phone', async () => {
    const node = await createTestMesh().addNode();

    node.radio.setPower(false);

    expect(node.disconnectCount).toBe(1);
  });

  test('discards its queue and its retransmissions', async () => {
    const {clock, transmissions, addNode} = createTestMesh();
    const sender = await addNode();
    await sender.sendFrames([1, 2], {wantAck: true});

    sender.radio.setPower(false);
    sender.radio.setPower(true);
    await clock.advanceTime(MINUTE_MS);

    expect(transmissions).toEqual([]);
  });

  test.each(['sender', 'receiver'])('loses the packet on air when it is the %s', async nodeName => {
    const {clock, addNodesInClusters, advanceToTransmission} = createTestMesh();
    const [sender, receiver] = await addNodesInClusters([0, 0]);
    const {radio, link} = {sender, receiver}[nodeName];
    await sender.sendFrame(1);
    await advanceToTransmission();

    radio.setPower(false);
    radio.setPower(true);
    await link.connect(radio.id);
    await clock.advanceTime(MINUTE_MS);

    expect(receiver.frameEvents).toEqual([]);
  });
});
