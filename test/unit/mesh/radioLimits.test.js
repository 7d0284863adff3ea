import range from 'lodash/range';

import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {createTestMesh, getTags} from './testMesh';

describe('transmit queue', () => {
  test('a write reports the queue length with its own packet included', async () => {
    const sender = await createTestMesh().addNode();

    const results = await sender.sendFrames([1, 2]);

    expect(results).toEqual([{queueLength: 1}, {queueLength: 2}]);
  });

  test('a packet leaves the queue when its transmission starts', async () => {
    const {addNode, advanceToTransmission} = createTestMesh();
    const sender = await addNode();
    await sender.sendFrames([1, 2]);

    await advanceToTransmission();

    expect(await sender.link.readQueueLength()).toBe(1);
  });

  test('refuses the 17th packet', async () => {
    const sender = await createTestMesh().addNode();

    await sender.sendFrames(range(16));

    await expect(sender.sendFrame(16)).rejects.toMatchObject({code: 'RADIO_QUEUE_FULL'});
  });

  test('an urgent packet goes first', async () => {
    const {clock, transmissions, addNode} = createTestMesh();
    const sender = await addNode();
    await sender.sendFrames([1, 2]);

    await sender.sendFrame(3, {isUrgent: true});
    await clock.advanceTime(MINUTE_MS);

    expect(getTags(transmissions)).toEqual([3, 1, 2]);
  });

  test('an urgent packet evicts the newest packet of a full queue', async () => {
    const {clock, transmissions, addNode} = createTestMesh();
    const sender = await addNode();
    await sender.sendFrames(range(16));

    await sender.sendFrame(99, {isUrgent: true});
    await clock.advanceTime(MINUTE_MS);

    expect(getTags(transmissions)).toEqual([99, ...range(15)]);
  });

  test("the radio's own frame goes before a relay", async () => {
    const {clock, addNodesInClusters, advanceToTransmission} = createTestMesh();
    const [sender, neighbor] = await addNodesInClusters([0, 0]);
    await sender.sendFrame(1, {hopLimit: 1});
    await advanceToTransmission();

    await neighbor.sendFrame(2);
    await clock.advanceTime(MINUTE_MS);

    expect(getTags(neighbor.getTransmissions())).toEqual([2, 1]);
  });
});

describe('buffer without a phone', () => {
  const bufferFrames = async tags => {
    const {clock, addNode, addDisconnectedNode} = createTestMesh();
    const sender = await addNode();
    const receiver = addDisconnectedNode();
    await sender.sendFrames(tags);
    await clock.advanceTime(MINUTE_MS);
    return {clock, receiver};
  };

  test('delivers the first 13 frames on connection and drops the newer ones', async () => {
    const {clock, receiver} = await bufferFrames(range(15));

    await receiver.link.connect(receiver.radio.id);
    await clock.advanceTime(0);

    expect(getTags(receiver.frameEvents)).toEqual(range(13));
  });

  test('is lost when the radio is switched off', async () => {
    const {clock, receiver} = await bufferFrames([1]);

    receiver.radio.setPower(false);
    receiver.radio.setPower(true);
    await receiver.link.connect(receiver.radio.id);
    await clock.advanceTime(0);

    expect(receiver.frameEvents).toEqual([]);
  });
});

describe('duty cycle', () => {
  // 632 frames of 569 ms are just below 360 s, so the radio accepts one more.
  const ACCEPTED_FRAME_COUNT = 633;

  const exhaustDutyCycle = async () => {
    const {clock, addNodesInClusters} = createTestMesh();
    const [exhausted, neighbor] = await addNodesInClusters([0, 0]);
    for (let index = 0; index < ACCEPTED_FRAME_COUNT; index++) {
      await exhausted.sendFrame(0, {length: 200});
      await clock.advanceTime(2 * SECOND_MS);
    }
    return {clock, exhausted, neighbor};
  };

  test('refuses writes above 10% for as long as the oldest minute counts', async () => {
    const {clock, exhausted} = await exhaustDutyCycle();

    await clock.advanceTime(HOUR_MS - 1 - clock.getTime());

    await expect(exhausted.sendFrame(1)).rejects.toMatchObject({code: 'RADIO_DUTY_CYCLE'});
  });

  test('accepts writes again when the oldest minute expires', async () => {
    const {clock, exhausted} = await exhaustDutyCycle();

    await clock.advanceTime(HOUR_MS - clock.getTime());

    await expect(exhausted.sendFrame(1)).resolves.toEqual({queueLength: 1});
  });

  test('a radio above 10% receives but does not relay', async () => {
    const {clock, exhausted, neighbor} = await exhaustDutyCycle();

    await neighbor.sendFrame(1, {hopLimit: 3});
    await clock.advanceTime(MINUTE_MS);

    expect(getTags(exhausted.frameEvents)).toEqual([1]);
    expect(exhausted.getTransmissions()).toHaveLength(ACCEPTED_FRAME_COUNT);
  });

  test('a reboot resets the counter', async () => {
    const {exhausted} = await exhaustDutyCycle();

    exhausted.radio.setPower(false);
    exhausted.radio.setPower(true);
    await exhausted.link.connect(exhausted.radio.id);

    await expect(exhausted.sendFrame(1)).resolves.toEqual({queueLength: 1});
  });
});

describe('telemetry', () => {
  test('reports the current battery state every 60 s', async () => {
    const {clock, addNode} = createTestMesh();
    const node = await addNode({batteryPct: 50});

    await clock.advanceTime(MINUTE_MS);
    node.radio.setBatteryPct(51);
    node.radio.setCharging(true);
    await clock.advanceTime(MINUTE_MS);

    expect(node.telemetryEvents).toEqual([
      {batteryPct: 50, isCharging: false, channelUtilizationPct: 0},
      {batteryPct: null, isCharging: true, channelUtilizationPct: 0},
    ]);
  });

  test('counts receptions and relays in the channel utilization', async () => {
    const {clock, addNodesInClusters} = createTestMesh();
    const [sender, neighbor] = await addNodesInClusters([0, 0]);

    await clock.advanceTime(MINUTE_MS / 2);
    await sender.sendFrame(1, {length: 200, hopLimit: 1});
    await clock.advanceTime(MINUTE_MS / 2);

    expect(neighbor.telemetryEvents[0].channelUtilizationPct).toBeCloseTo(
      (100 * 2 * 569) / MINUTE_MS,
    );
  });

  test('stops when the phone disconnects', async () => {
    const {clock, addNode} = createTestMesh();
    const node = await addNode();

    await node.link.disconnect();
    await clock.advanceTime(MINUTE_MS);

    expect(node.telemetryEvents).toEqual([]);
  });
});
